import {
  fillField,
  openTab,
  selectChip,
  tapButton,
  waitForText,
} from "../../test/browser/pageActions.mjs";

const LONG_NAME = "Field day on twenty metres, second attempt after the rain 73";

async function saveSampleTwice(page) {
  await openTab(page, "Receive");
  await tapButton(page, "Open a recording");
  await waitForText(page, "End of recording");
  await tapButton(page, "Save");
  await tapButton(page, "Settings");
  await selectChip(page, "Phosphor");
  await tapButton(page, "Back");
  await tapButton(page, "Last picture");
  await tapButton(page, "Save to log");
  await waitForText(page, "In the log");
  await reloadAtLog(page);
}

async function reloadAtLog(page) {
  await page.waitForTimeout(300);
  await page.reload();
  await openTab(page, "Log");
}

async function showEntries(page, takeScreenshot) {
  await openTab(page, "Log");
  await takeScreenshot("log-empty");
  await saveSampleTwice(page);
  await tapButton(page, /^Untitled/);
  await takeScreenshot("log-detail");
  await fillField(page, "Name", LONG_NAME);
  await takeScreenshot("log-detail-long-name");
  await tapButton(page, "Back");
  await takeScreenshot("log-list");

  await page.evaluate(() => {
    const { fileStore } = globalThis.fakeDevice.services;
    const { entries } = JSON.parse(
      new TextDecoder().decode(fileStore.readFile("documents/log/index.json")),
    );
    fileStore.removeFile(`documents/${entries[1].imagePath}`);
  });
  await reloadAtLog(page);
  await takeScreenshot("log-list-missing-picture");
  await tapButton(page, /^Untitled/);
  await takeScreenshot("log-detail-missing-picture");
  await tapButton(page, "Delete");
  await takeScreenshot("log-delete-dialog");

  await page.evaluate(() =>
    globalThis.fakeDevice.services.fileStore.putFile("documents/log/index.json", "{"),
  );
  await reloadAtLog(page);
  await takeScreenshot("log-recovered");
}

function createLoadScene(screenshotName, fileStoreMode) {
  async function runScene(page, takeScreenshot) {
    await openTab(page, "Log");
    await takeScreenshot(screenshotName);
  }
  return { name: screenshotName, runScene, options: { fileStoreMode } };
}

export const LOG_SCENES = [
  {
    name: "log entries",
    runScene: showEntries,
    options: { settings: { autoContrastEnabled: true } },
  },
  createLoadScene("log-loading", "stalled"),
  createLoadScene("log-error", "failing"),
];
