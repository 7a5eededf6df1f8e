import {
  fillField,
  interruptAudio,
  openTab,
  selectChip,
  setFault,
  tapButton,
  tapControl,
  waitForText,
} from "../../test/browser/pageActions.mjs";

async function showSending(page, takeScreenshot) {
  await takeScreenshot("transmit-empty");
  await selectChip(page, "Resolution DETAIL");
  await tapButton(page, "Photos");
  await waitForText(page, "Ready");
  await takeScreenshot("transmit-ready-classic");
  await tapControl(page, "switch", "Enhance");
  await waitForText(page, "Ready");
  await takeScreenshot("transmit-ready-enhanced");
  await tapButton(page, "SEND");
  await takeScreenshot("transmit-licence-dialog");
  await tapButton(page, "Send");
  await waitForText(page, /Sending 1\d\./);
  await takeScreenshot("transmit-sending");
  await openTab(page, "Receive");
  await takeScreenshot("receive-while-sending");
  await tapButton(page, "Settings");
  await takeScreenshot("settings-while-sending");
  await tapButton(page, "Back");
  await openTab(page, "Transmit");
  await interruptAudio(page, "route");
  await takeScreenshot("transmit-interrupted");
}

async function showSheets(page, takeScreenshot) {
  await tapButton(page, "Pattern");
  await takeScreenshot("transmit-pattern-sheet");
  await selectChip(page, "Circles");
  await tapButton(page, "Text");
  await takeScreenshot("transmit-text-sheet-empty");
  await fillField(page, "Message", "73 日本");
  await takeScreenshot("transmit-text-sheet-error");
  await tapButton(page, "CQ");
  await takeScreenshot("transmit-text-sheet");
  await tapButton(page, "Use this text");
  await selectChip(page, "Range WIDE");
  await waitForText(page, "Ready");
  await takeScreenshot("transmit-all-options");
  await tapButton(page, "Type the highest frequency");
  await fillField(page, "Highest frequency", "250");
  await tapButton(page, "Set");
  await takeScreenshot("transmit-frequency-sheet");
  await tapButton(page, "Close");
  await tapButton(page, "Camera");
  await tapButton(page, "Adjust");
  await selectChip(page, "Framing FILL");
  await tapControl(page, "switch", "Callsign");
  await takeScreenshot("transmit-adjust-sheet");
}

async function showLongEncode(page, takeScreenshot) {
  // However fast the machine, the encode must outlast the screenshots.
  await page.evaluate(() => {
    globalThis.fakeDevice.services.fileStore.writeBytes = () => new Promise(() => {});
  });
  await tapButton(page, "Photos");
  await waitForText(page, /Encoding \d\d/);
  await takeScreenshot("transmit-encoding");
  await tapButton(page, "SEND");
  await takeScreenshot("transmit-long-send-dialog");
  await tapButton(page, "Send anyway");
  await takeScreenshot("transmit-queued");
}

async function showFailures(page, takeScreenshot) {
  await setFault(page, "diskFull");
  await tapButton(page, "Photos");
  await waitForText(page, "Couldn't store the audio");
  await takeScreenshot("transmit-full-disk");
  await setFault(page, "diskFull", false);
  await setFault(page, "playbackFails");
  await tapButton(page, "Try again");
  await tapButton(page, "SEND");
  await waitForText(page, "Couldn't play the audio");
  await takeScreenshot("transmit-playback-failed");
  await setFault(page, "pictureUnreadable");
  await tapButton(page, "Photos");
  await takeScreenshot("transmit-unreadable-toast");
  await setFault(page, "pictureAccessDenied");
  await tapButton(page, "Camera");
  await takeScreenshot("transmit-denied-toast");
}

const ALL_OPTIONS = {
  callsign: "N0CALL",
  enhanceEnabled: true,
  sideband: "LSB",
  flipEnabled: true,
  morseIdEnabled: true,
  voxHoldEnabled: true,
};
const LONG_SEND = {
  resolution: "SLOW",
  fMinHz: 1500,
  fMaxHz: 2300,
  enhanceEnabled: true,
  licenceAckHidden: true,
};

export const TRANSMIT_SCENES = [
  { name: "transmit sending", runScene: showSending },
  { name: "transmit sheets", runScene: showSheets, options: { settings: ALL_OPTIONS } },
  { name: "transmit long encode", runScene: showLongEncode, options: { settings: LONG_SEND } },
  {
    name: "transmit failures",
    runScene: showFailures,
    options: { settings: { licenceAckHidden: true } },
  },
];
