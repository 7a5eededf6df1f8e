import { fillField, selectChip, tapButton } from "../../test/browser/pageActions.mjs";

function scrollToHeading(page, name) {
  return page
    .getByRole("heading", { name, exact: true })
    .evaluate((element) => element.scrollIntoView({ block: "center" }));
}

async function showIntro(page, takeScreenshot) {
  await takeScreenshot("intro-welcome");
  await tapButton(page, "Continue");
  await takeScreenshot("intro-encoder");
  await selectChip(page, "Enhanced");
  await tapButton(page, "Continue");
  await takeScreenshot("intro-callsign");
}

async function showSettings(page, takeScreenshot) {
  await tapButton(page, "Settings");
  await takeScreenshot("settings-top");
  await scrollToHeading(page, "Receive");
  await takeScreenshot("settings-bottom");
  await tapButton(page, "Callsign");
  await fillField(page, "Callsign", "hello!");
  await tapButton(page, "Save");
  await takeScreenshot("settings-callsign-sheet");
  await tapButton(page, "Close");
  await tapButton(page, "Output volume");
  await takeScreenshot("settings-output-volume");
  await tapButton(page, "Level check");
  await takeScreenshot("settings-level-check");
  await tapButton(page, "Stop sending");
  await tapButton(page, "Back");
  await tapButton(page, "About");
  await takeScreenshot("settings-about");
  await tapButton(page, "Back");
  await tapButton(page, "Guide");
  await takeScreenshot("guide-top");
  await scrollToHeading(page, "VOX or manual PTT");
  await takeScreenshot("guide-middle");
  await scrollToHeading(page, "Choose a preset");
  await takeScreenshot("guide-bottom");
}

async function showErrorBoundary(page, takeScreenshot) {
  await page.evaluate(() => {
    const { audioRoute } = globalThis.fakeDevice.services;
    audioRoute.getRoute = () => null;
    audioRoute.toggleCable();
  });
  // Expo's development overlay would cover the app's own error screen.
  await page.addStyleTag({ content: "body > :not(#root) { display: none !important; }" });
  await takeScreenshot("error-boundary");
}

export const SETTINGS_SCENES = [
  {
    name: "intro",
    runScene: showIntro,
    options: { settings: { introCompleted: false }, reducedMotion: "reduce" },
  },
  {
    name: "settings",
    runScene: showSettings,
    options: { settings: { licenceAckHidden: true, headerToneMs: 500 } },
  },
  { name: "error boundary", runScene: showErrorBoundary, expectedError: /outputName/ },
];
