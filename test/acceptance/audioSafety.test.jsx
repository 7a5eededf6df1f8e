// The rendered app on the real audio services, over a mock of expo-audio that resumes by itself.
import { act, fireEvent, screen } from "@testing-library/react-native";
import { createAudioServices } from "../../app/services/audioServices";
import { audioDevice, resetAudioDevice } from "../support/expoAudioMock";
import {
  advanceTime,
  choosePattern,
  getControl,
  openTab,
  preparePattern,
  startReceiving,
  startSending,
  tapButton,
} from "./support/actions";
import { launchApp, QUICK_SETTINGS } from "./support/launchApp";

const mockWakeLocks = new Set();

jest.mock("expo-audio", () => require("../support/expoAudioMock").expoAudio);
jest.mock("../../modules/audio-route", () => require("../support/expoAudioMock").audioRoute);
jest.mock("expo-keep-awake", () => ({
  useKeepAwake() {
    require("react").useEffect(() => {
      const wakeLock = {};
      mockWakeLocks.add(wakeLock);
      return () => mockWakeLocks.delete(wakeLock);
    }, []);
  },
}));

const connectCable = () => audioDevice.changeRoute({ inputName: "USB", outputName: "USB" });
const disconnectCable = () =>
  audioDevice.changeRoute({ inputName: "Built-in mic", outputName: "Speaker" });

const INTERRUPTIONS = [
  ["a call", audioDevice.beginCall, audioDevice.endCall],
  ["backgrounding", audioDevice.enterBackground, audioDevice.enterForeground],
  ["a route change", connectCable, disconnectCable],
];

async function applyDeviceEvents(events, intervalMs = 1200) {
  for (const applyEvent of events) {
    await act(async () => applyEvent());
    await advanceTime(intervalMs);
  }
}

beforeEach(async () => {
  resetAudioDevice({ getDurationMs: () => 3500 });
  await launchApp({ settings: QUICK_SETTINGS, services: createAudioServices() });
});

describe("sending", () => {
  beforeEach(() => preparePattern());

  test.each(INTERRUPTIONS)("%s interrupts it for good", async (_, ...events) => {
    await startSending();
    await applyDeviceEvents(events);
    expect(screen.getByText("Interrupted")).toBeOnTheScreen();
    expect(audioDevice.listPlaybackStarts()).toHaveLength(1);
  });

  test("the status names a cable change and the new route", async () => {
    await startSending();
    await applyDeviceEvents([connectCable]);
    expect(screen.getByText("Headphones or cable changed.")).toBeOnTheScreen();
    expect(screen.getByText("USB")).toBeOnTheScreen();
  });

  test("Control Centre does not interrupt it", async () => {
    await startSending();
    await applyDeviceEvents([audioDevice.enterInactive]);
    expect(audioDevice.listAudibleUris()).toHaveLength(1);
  });

  test("it is audible after receiving, with the silent switch on", async () => {
    audioDevice.configure({ isSilentSwitchOn: true });
    await startReceiving(500);
    await openTab("Transmit");
    await startSending();
    expect(audioDevice.listAudibleUris()).toHaveLength(1);
  });

  test("two SEND taps in one frame create one player", async () => {
    const sendButton = getControl("button", "SEND");
    act(() => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });
    await advanceTime(500);
    expect(audioDevice.listPlaybackStarts()).toHaveLength(1);
  });

  test("playback that fails to start ends in a clear status", async () => {
    audioDevice.configure({ getDurationMs: () => null });
    await tapButton("SEND");
    await advanceTime(5000);
    expect(screen.getByText("Couldn't play the audio")).toBeOnTheScreen();
  });

  test("the screen stays awake until it ends", async () => {
    await startSending();
    expect(mockWakeLocks.size).toBe(1);
    await advanceTime(4000);
    expect(mockWakeLocks.size).toBe(0);
  });
});

describe("a queued SEND", () => {
  beforeEach(async () => {
    await choosePattern();
    await tapButton("SEND");
  });

  test.each(INTERRUPTIONS.slice(1))("is dropped by %s", async (_, ...events) => {
    await applyDeviceEvents(events, 10);
    await advanceTime(2000);
    expect(audioDevice.listPlaybackStarts()).toEqual([]);
  });

  test("keeps the screen awake", () => {
    expect(mockWakeLocks.size).toBe(1);
  });
});

describe("receiving", () => {
  // Without the patch, Android delivers zeros during a call.
  beforeEach(() => audioDevice.configure({ isPatched: true }));

  test.each(INTERRUPTIONS)("%s interrupts it for good", async (_, ...events) => {
    await startReceiving(500);
    await applyDeviceEvents(events);
    expect(screen.getByText("Interrupted")).toBeOnTheScreen();
    expect(audioDevice.listRunningStreams()).toEqual([]);
  });

  test("its rows can be saved after an interruption", async () => {
    await startReceiving(2000);
    await applyDeviceEvents([audioDevice.beginCall]);
    await tapButton("Save");
    expect(screen.getByText("Saved to log")).toBeOnTheScreen();
  });

  test("the permission prompt is no interruption", async () => {
    audioDevice.configure({ permission: "undetermined" });
    await startReceiving(5000);
    await applyDeviceEvents([() => audioDevice.answerPermissionPrompt(true)]);
    expect(audioDevice.listRunningStreams()).toHaveLength(1);
  });

  test("STOP releases the microphone", async () => {
    await startReceiving(500);
    await tapButton("STOP");
    expect(audioDevice.listRunningStreams()).toEqual([]);
  });

  test("rapid START, STOP and START leave one stream", async () => {
    await startReceiving(15);
    await tapButton("STOP");
    await tapButton("START");
    await advanceTime(500);
    expect(audioDevice.listRunningStreams()).toHaveLength(1);
  });

  test("a busy microphone ends in a clear status", async () => {
    audioDevice.configure({ isMicrophoneBusy: true });
    await startReceiving(500);
    expect(screen.getByText("Microphone unavailable")).toBeOnTheScreen();
  });

  test("the screen stays awake until STOP", async () => {
    await startReceiving(500);
    expect(mockWakeLocks.size).toBe(1);
    await tapButton("STOP");
    expect(mockWakeLocks.size).toBe(0);
  });
});
