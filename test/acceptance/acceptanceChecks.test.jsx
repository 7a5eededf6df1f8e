import { screen } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import * as encoder from "../../app/dsp/transmit/encodeTransmission";
import {
  advanceTime,
  choosePattern,
  getControl,
  loopBack,
  openTab,
  performGesture,
  preparePattern,
  selectChip,
  startReceiving,
  tapButton,
  waitForEncode,
} from "./support/actions";
import { launchApp, QUICK_SETTINGS } from "./support/launchApp";
import { ENTRY_PNG, launchAtLogDetail, listLogPngs } from "./support/logEntries";
import { formatLine, readDrawnImage } from "./support/pixels";

jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));

async function launchFreshInstall() {
  const app = await launchApp({ settings: null });
  await tapButton("Skip");
  return app;
}

describe("1. Default range", () => {
  beforeEach(launchFreshInstall);

  test("the range is 200-2,800 Hz", () => {
    expect(getControl("adjustable", "Lowest frequency")).toHaveAccessibilityValue({
      text: "200 Hz",
    });
    expect(getControl("adjustable", "Highest frequency")).toHaveAccessibilityValue({
      text: "2,800 Hz",
    });
  });

  test("the STANDARD chip is highlighted", () => {
    expect(getControl("radio", /^Range STANDARD/)).toBeChecked();
  });

  test("SEND is disabled", () => {
    expect(getControl("button", "SEND")).toBeDisabled();
  });
});

describe("2. QUICK encode", () => {
  beforeEach(async () => {
    await launchFreshInstall();
    await choosePattern("Bars");
    await selectChip("Resolution QUICK");
  });

  test("the status shows the progress, then a send time under 4 s", async () => {
    expect(screen.getByText(/^Encoding \d+%$/)).toBeOnTheScreen();
    await waitForEncode();
    expect(screen.getByText("Ready — 3.5 s")).toBeOnTheScreen();
  });

  test("the preview shows vertical bars", async () => {
    await waitForEncode();
    const preview = readDrawnImage("Waterfall preview");
    expect([0.1, 0.4, 0.7].map((y) => formatLine(preview, y, 9))).toEqual(
      Array(3).fill("#.#.#.#.#"),
    );
  });
});

describe("3. Encode waits for drag pause", () => {
  test.each([
    ["changes the range", 1],
    ["stays within one 10 Hz step", 0.01],
  ])("a 2 s drag that %s encodes once, 400 ms after its end", async (_, translationX) => {
    await launchApp({ settings: QUICK_SETTINGS });
    await preparePattern();
    const encodeSpy = jest.spyOn(encoder, "encodeTransmission").mockClear();
    await performGesture("fMaxHz-drag", { translationX: 5 });
    for (let step = 0; step < 20; step++) {
      await advanceTime(100);
      await performGesture("fMaxHz-drag", { translationX });
    }
    await advanceTime(390);
    expect(encodeSpy).not.toHaveBeenCalled();
    await advanceTime(20);
    expect(encodeSpy).toHaveBeenCalledTimes(1);
  });
});

describe("4. Queued SEND", () => {
  test("playback starts when the encode completes", async () => {
    const { audioOut } = await launchApp({ settings: QUICK_SETTINGS });
    await choosePattern();
    await tapButton("SEND");
    expect(audioOut.isPlaying()).toBe(false);
    await waitForEncode();
    expect(audioOut.isPlaying()).toBe(true);
  });
});

describe("5. Minimum span", () => {
  test.each([
    ["fMinHz", 300],
    ["fMaxHz", -300],
  ])("dragging %s past the other knob leaves 200 Hz", async (edge, translationX) => {
    await launchApp();
    await performGesture(`${edge}-drag`, { translationX });
    expect(screen.getByText("200 Hz wide")).toBeOnTheScreen();
  });
});

describe("6. Loopback receive", () => {
  beforeEach(async () => {
    await launchApp({ settings: { ...QUICK_SETTINGS, palette: "grey" } });
    await preparePattern("Checkerboard");
  });

  test("the status reports the header tone", async () => {
    await loopBack(2000);
    expect(screen.getByText("Header tone detected 1,500 Hz")).toBeOnTheScreen();
  });

  test("a checkerboard forms on the waterfall", async () => {
    await loopBack(4600);
    await selectChip("Time in view 5 s");
    const waterfall = readDrawnImage("Waterfall");
    const lines = [0.08, 0.21, 0.35, 0.48].map((y) => formatLine(waterfall, y, 5));
    expect(lines).toEqual(["#.#.#", ".#.#.", "#.#.#", ".#.#."]);
  });
});

describe("7. Microphone denied", () => {
  beforeEach(async () => {
    const { setFault } = await launchApp();
    setFault("microphoneDenied");
    await startReceiving(200);
  });

  test("the status explains the problem", () => {
    expect(screen.getByText("Microphone access needed")).toBeOnTheScreen();
  });

  test("Open Settings opens the system settings", async () => {
    await tapButton("Open Settings");
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe("8. Save to log", () => {
  beforeEach(async () => {
    await launchApp();
    await startReceiving(3000);
    await tapButton("Save");
  });

  test("a toast appears", () => {
    expect(screen.getByText("Saved to log")).toBeOnTheScreen();
  });

  test("the Log shows the entry with its range and duration", async () => {
    await openTab("Log");
    expect(getControl("button", /^Untitled/)).toHaveTextContent(/200–2,800 Hz(2\.9|3\.0) s/);
  });
});

describe("9. Delete from log", () => {
  test("Cancel keeps the entry", async () => {
    await launchAtLogDetail();
    await tapButton("Delete");
    await tapButton("Cancel");
    await tapButton("Back");
    expect(screen.getByText("Field day")).toBeOnTheScreen();
  });

  test("confirming removes the entry and its file", async () => {
    const { fileStore } = await launchAtLogDetail();
    await tapButton("Delete");
    await tapButton("Delete picture");
    expect(screen.getByText("No saved images yet — capture one on Receive.")).toBeOnTheScreen();
    expect(listLogPngs(fileStore)).toEqual([]);
  });
});

describe("10. Share", () => {
  test("the share sheet gets the PNG", async () => {
    const { sharedFiles } = await launchAtLogDetail();
    await tapButton("Share");
    expect(sharedFiles).toEqual([
      { fileName: "Field day.png", mimeType: "image/png", bytes: ENTRY_PNG },
    ]);
  });
});

describe("11. Theme", () => {
  test("amber persists after a relaunch", async () => {
    const { relaunchApp } = await launchFreshInstall();
    await tapButton("Settings");
    await selectChip("Amber");
    await relaunchApp();
    expect(getControl("header", "Transmit")).toHaveStyle({ color: "#ffaa00" });
  });
});

describe("12. Licence reminder", () => {
  test("it appears before any audio plays", async () => {
    const { audioOut } = await launchFreshInstall();
    await preparePattern();
    await tapButton("SEND");
    await advanceTime(5000);
    expect(screen.getByText("Licensed frequencies only")).toBeOnTheScreen();
    expect(audioOut.playedWavs).toHaveLength(0);
  });
});
