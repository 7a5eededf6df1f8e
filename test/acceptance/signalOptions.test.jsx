import { fireEvent, screen } from "@testing-library/react-native";
import { SAMPLE_RATE_HZ } from "../../app/dsp/presets";
import { readWavSamples } from "../../dev/standIns/wavSamples";
import {
  advanceTime,
  getControl,
  performGesture,
  preparePhoto,
  selectChip,
  startSending,
  tapButton,
  toggleSwitch,
  typeText,
  waitForEncode,
} from "./support/actions";
import { launchApp, QUICK_SETTINGS } from "./support/launchApp";
import { formatQuadrants, readDrawnImage } from "./support/pixels";

const SETTINGS = { ...QUICK_SETTINGS, headerToneEnabled: false, callsign: "N0CALL" };

/** Amplitude (1 is full scale) of the component at frequencyHz between startS and endS. */
function measureTone(wavBytes, frequencyHz, startS, endS) {
  const samples = readWavSamples(wavBytes).subarray(startS * SAMPLE_RATE_HZ, endS * SAMPLE_RATE_HZ);
  const correlateWith = (wave) =>
    samples.reduce(
      (sum, sample, index) =>
        sum + sample * wave((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ),
      0,
    );
  return (
    (2 * Math.hypot(correlateWith(Math.sin), correlateWith(Math.cos))) / samples.length / 32768
  );
}

function measurePower(wavBytes) {
  return readWavSamples(wavBytes).reduce((sum, sample) => sum + sample * sample, 0);
}

function countZeroCrossings(wavBytes) {
  return readWavSamples(wavBytes).filter(
    (sample, index, samples) => sample * samples[index - 1] < 0,
  ).length;
}

describe("a signal setting", () => {
  let app;
  let defaultWav;

  async function exportWav() {
    await waitForEncode();
    await tapButton("Export WAV");
    return app.sharedFiles.at(-1).bytes;
  }

  async function changeSetting(performChange) {
    await tapButton("Settings");
    await performChange();
    await tapButton("Back");
    await waitForEncode();
  }

  beforeEach(async () => {
    app = await launchApp({ settings: SETTINGS });
    await preparePhoto();
    defaultWav = await exportWav();
  });

  const ORIENTATION_CHANGES = [
    ["LSB", () => selectChip("Sideband LSB")],
    ["Flipped", () => toggleSwitch("Flip")],
  ];

  test.each(ORIENTATION_CHANGES)("%s shows on Transmit", async (badge, performChange) => {
    await changeSetting(performChange);
    expect(screen.getByText(badge)).toBeOnTheScreen();
  });

  test.each(ORIENTATION_CHANGES)("%s leaves the preview upright", async (_, performChange) => {
    await changeSetting(performChange);
    expect(formatQuadrants(readDrawnImage("Waterfall preview"))).toBe("#. ..");
  });

  test("LSB moves the left of the picture to the high audio frequencies", async () => {
    await changeSetting(() => selectChip("Sideband LSB"));
    expect(countZeroCrossings(await exportWav())).toBeGreaterThan(
      2 * countZeroCrossings(defaultWav),
    );
  });

  test("Flip sends the top row first", async () => {
    await changeSetting(() => toggleSwitch("Flip"));
    const firstSecond = (await exportWav()).slice(0, 2 * SAMPLE_RATE_HZ);
    expect(measurePower(firstSecond)).toBeGreaterThan(measurePower(defaultWav) / 4);
  });

  test("VOX hold sounds the lower edge during black rows", async () => {
    await changeSetting(() => toggleSwitch("VOX hold"));
    expect(measureTone(await exportWav(), 200, 0.2, 1)).toBeGreaterThan(0.02);
  });

  test("Morse ID is keyed a quarter of the way up the range, after the picture", async () => {
    await changeSetting(() => toggleSwitch("Morse ID"));
    expect(measureTone(await exportWav(), 850, 2.8, 3.8)).toBeGreaterThan(0.05);
  });

  test("Morse ID counts in the send time", async () => {
    await changeSetting(() => toggleSwitch("Morse ID"));
    const durationS = readWavSamples(await exportWav()).length / SAMPLE_RATE_HZ;
    expect(durationS).toBeGreaterThan(7);
    expect(screen.getByText(`Ready — ${durationS.toFixed(1)} s`)).toBeOnTheScreen();
  });

  test("the header tone switch adds a tone at the centre of the range", async () => {
    await toggleSwitch("Header tone");
    expect(measureTone(await exportWav(), 1500, 0.1, 0.7)).toBeCloseTo(0.708, 2);
  });

  test("Enhance raises the average power", async () => {
    await toggleSwitch("Enhance");
    expect(measurePower(await exportWav())).toBeGreaterThan(1.5 * measurePower(defaultWav));
  });
});

describe("Export", () => {
  test("shares the WAV that SEND would play", async () => {
    const { audioOut, sharedFiles } = await launchApp({ settings: SETTINGS });
    await preparePhoto();
    await tapButton("Export WAV");
    await startSending();
    expect(sharedFiles).toEqual([
      {
        fileName: "Glowfall QUICK 200-2800 Hz USB.wav",
        mimeType: "audio/wav",
        bytes: audioOut.playedWavs[0],
      },
    ]);
  });

  test("plays nothing", async () => {
    const { audioOut } = await launchApp({ settings: SETTINGS });
    await preparePhoto();
    await tapButton("Export WAV");
    await advanceTime(1000);
    expect(audioOut.playedWavs).toHaveLength(0);
  });
});

describe("the level check", () => {
  async function requestLevelCheck(settings) {
    const app = await launchApp({ settings });
    await tapButton("Settings");
    await tapButton("Output volume");
    await tapButton("Level check");
    await advanceTime(200);
    return app;
  }

  test("is a five-second tone at the Morse ID's frequency and -3 dBFS", async () => {
    const { audioOut } = await requestLevelCheck(SETTINGS);
    expect(readWavSamples(audioOut.playedWavs[0])).toHaveLength(5 * SAMPLE_RATE_HZ);
    expect(measureTone(audioOut.playedWavs[0], 850, 1, 4)).toBeCloseTo(0.708, 2);
  });

  test("waits for the licence reminder", async () => {
    const { audioOut } = await requestLevelCheck({});
    expect(audioOut.isPlaying()).toBe(false);
    await tapButton("Send");
    await advanceTime(200);
    expect(audioOut.isPlaying()).toBe(true);
  });

  test("leaves no WAV in the cache", async () => {
    const { fileStore } = await requestLevelCheck(SETTINGS);
    await tapButton("Stop sending");
    expect(fileStore.listFiles("cache/")).toEqual([]);
  });
});

describe("the range", () => {
  beforeEach(() => launchApp());

  test("a preset sets both knobs", async () => {
    await selectChip("Range SSTV-FIT");
    expect(getControl("adjustable", "Lowest frequency")).toHaveAccessibilityValue({
      text: "1,500 Hz",
    });
    expect(getControl("adjustable", "Highest frequency")).toHaveAccessibilityValue({
      text: "2,300 Hz",
    });
  });

  test("a drag clears the preset highlight", async () => {
    await performGesture("fMaxHz-drag", { translationX: -10 });
    expect(screen.queryByRole("radio", { name: /^Range/, checked: true })).toBeNull();
  });

  test("a typed value is applied exactly", async () => {
    await tapButton("Type the highest frequency");
    await typeText("Highest frequency, Hz", "2345");
    await tapButton("Set");
    expect(screen.getByText("2,345 Hz")).toBeOnTheScreen();
  });

  test("a typed value that leaves under 200 Hz is refused", async () => {
    await tapButton("Type the highest frequency");
    await typeText("Highest frequency, Hz", "350");
    await tapButton("Set");
    expect(screen.getByText(/^Enter 400 to 10,000 Hz/)).toBeOnTheScreen();
  });

  test("a screen reader can adjust a knob", () => {
    fireEvent(getControl("adjustable", "Lowest frequency"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });
    expect(screen.getByText("250 Hz")).toBeOnTheScreen();
  });

  test("WIDE notes the HF limit", async () => {
    await selectChip("Range WIDE");
    expect(screen.getByText("Wider than 2,700 Hz, the usual HF limit")).toBeOnTheScreen();
  });
});
