import {
  dragMouse,
  interruptAudio,
  openTab,
  repeatRecording,
  selectChip,
  setFault,
  tapButton,
  tapControl,
  waitForText,
} from "../../test/browser/pageActions.mjs";

async function showReception(page, takeScreenshot) {
  await openTab(page, "Receive");
  await takeScreenshot("receive-empty");
  await tapButton(page, "START");
  await waitForText(page, "Header tone detected");
  await takeScreenshot("receive-header-tone");
  await waitForText(page, /Receiving [89] s/);
  await takeScreenshot("receive-receiving");
  await tapControl(page, "switch", "Auto contrast");
  await waitForText(page, "Listening");
  await takeScreenshot("receive-auto-contrast");
  await interruptAudio(page, "system");
  await takeScreenshot("receive-interrupted");
  await selectChip(page, "Time in view 5 s");
  await dragMouse(page, page.getByRole("img", { name: "Waterfall", exact: true }), 0, -60);
  await takeScreenshot("receive-history");
  await tapButton(page, "Last picture");
  await takeScreenshot("receive-pictures");
  await tapButton(page, "Back");
  await tapButton(page, "Open a recording");
  await takeScreenshot("receive-unsaved-dialog");
  await tapButton(page, "Cancel");
  await tapButton(page, "Save");
  await takeScreenshot("receive-saved-toast");
  await setFault(page, "diskFull");
  await tapButton(page, "Save");
  await takeScreenshot("receive-full-disk-toast");
}

async function showRecording(page, takeScreenshot) {
  await openTab(page, "Receive");
  await repeatRecording(page, 150);
  await tapButton(page, "Open a recording");
  await waitForText(page, /Reading ([2-9]|\d\d)%/);
  await takeScreenshot("receive-reading-recording");
}

async function showFailures(page, takeScreenshot) {
  await openTab(page, "Receive");
  const screenshotNames = {
    microphoneDenied: "receive-denied",
    microphoneBusy: "receive-microphone-busy",
    inputSilent: "receive-silent",
    inputClips: "receive-clipping",
  };
  for (const [faultName, screenshotName] of Object.entries(screenshotNames)) {
    await setFault(page, faultName);
    await tapButton(page, "START");
    if (faultName === "inputClips") await waitForText(page, "Receiving");
    await takeScreenshot(screenshotName);
    await interruptAudio(page, "background");
    await setFault(page, faultName, false);
  }
  await setFault(page, "recordingUnreadable");
  await tapButton(page, "Open a recording");
  await takeScreenshot("receive-recording-toast");
}

export const RECEIVE_SCENES = [
  { name: "receive live", runScene: showReception },
  {
    name: "receive recording",
    runScene: showRecording,
    options: { settings: { autoContrastEnabled: true, palette: "phosphor" } },
  },
  { name: "receive failures", runScene: showFailures },
];
