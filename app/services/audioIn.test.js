import { audioDevice, resetAudioDevice } from "../../test/support/expoAudioMock";
import { BLOCK_TIMEOUT_MS } from "./audioIn";
import { createAudioServices } from "./audioServices";
import { START_TIMEOUT_MS } from "./audioSession";

jest.mock("expo-audio", () => require("../../test/support/expoAudioMock").expoAudio);
jest.mock(
  "../../modules/audio-route",
  () => require("../../test/support/expoAudioMock").audioRoute,
);

const URI = "file:///cache/audio/first.wav";
/** The mock checks the permission in 10 ms, starts in 40 ms and fills a block in 100 ms. */
const FIRST_BLOCK_MS = 150;
/** During the permission check, the native start, the first block, and capture. */
const STOP_DELAYS_MS = [0, 20, 100, 500];

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

let audioIn;
let audioOut;

function requestCapture() {
  const callbacks = { onSamples: jest.fn(), onEnd: jest.fn() };
  return { ...callbacks, ...audioIn.start(callbacks) };
}

async function startCapture() {
  const capture = requestCapture();
  await advanceTime(FIRST_BLOCK_MS);
  return capture;
}

beforeEach(() => {
  jest.useFakeTimers();
  resetAudioDevice({ isPatched: true });
  ({ audioIn, audioOut } = createAudioServices());
});

describe("capture", () => {
  test.each([48000, 44100])("blocks carry their samples and rate at %i Hz", async (rateHz) => {
    audioDevice.configure({ inputSampleRateHz: rateHz, readSamples: () => [0.5, -0.25] });
    const { onSamples } = await startCapture();
    const [samples, sampleRateHz] = onSamples.mock.calls[0];
    expect(samples.subarray(0, 2)).toEqual(Float32Array.of(0.5, -0.25));
    expect(samples).toHaveLength(rateHz / 10);
    expect(sampleRateHz).toBe(rateHz);
  });

  test("a minute of silence does not end the capture", async () => {
    const { onEnd } = await startCapture();
    await advanceTime(60000);
    expect(onEnd).not.toHaveBeenCalled();
  });

  test("a busy microphone fails", async () => {
    audioDevice.configure({ isMicrophoneBusy: true });
    const { onEnd } = await startCapture();
    expect(onEnd.mock.calls).toEqual([[{ reason: "failed" }]]);
  });

  test("a start during a call fails", async () => {
    audioDevice.beginCall();
    const { onEnd } = await startCapture();
    await advanceTime(START_TIMEOUT_MS);
    expect(onEnd.mock.calls).toEqual([[{ reason: "failed" }]]);
  });

  test("a stream that starts after the timeout is released", async () => {
    audioDevice.configure({ streamStartMs: START_TIMEOUT_MS + 1000 });
    const { onEnd } = requestCapture();
    await advanceTime(2 * START_TIMEOUT_MS);
    expect(onEnd.mock.calls).toEqual([[{ reason: "failed" }]]);
    expect(audioDevice.listRunningStreams()).toEqual([]);
  });
});

describe("permission", () => {
  beforeEach(() => audioDevice.configure({ permission: "undetermined" }));

  test("a prompt that stays open for a minute is no interruption or timeout", async () => {
    const { onSamples, onEnd } = requestCapture();
    await advanceTime(60000);
    audioDevice.answerPermissionPrompt(true);
    await advanceTime(FIRST_BLOCK_MS);
    expect(onSamples).toHaveBeenCalled();
    expect(onEnd).not.toHaveBeenCalled();
  });

  test("a refused prompt ends with denied", async () => {
    const { onEnd } = await startCapture();
    audioDevice.answerPermissionPrompt(false);
    await advanceTime(FIRST_BLOCK_MS);
    expect(onEnd.mock.calls).toEqual([[{ reason: "denied" }]]);
  });

  test("an earlier refusal ends with denied", async () => {
    audioDevice.configure({ permission: "denied" });
    const { onEnd } = await startCapture();
    expect(onEnd.mock.calls).toEqual([[{ reason: "denied" }]]);
  });

  test("stop() before the prompt shows none", async () => {
    requestCapture().stop();
    await advanceTime(FIRST_BLOCK_MS);
    expect(audioDevice.isPermissionPromptOpen()).toBe(false);
  });

  test("stop() during the prompt starts no stream", async () => {
    (await startCapture()).stop();
    audioDevice.answerPermissionPrompt(true);
    await advanceTime(FIRST_BLOCK_MS);
    expect(audioDevice.listRunningStreams()).toEqual([]);
  });

  test("backgrounding right after the prompt starts no stream", async () => {
    const { onEnd } = await startCapture();
    audioDevice.answerPermissionPrompt(true);
    audioDevice.enterBackground();
    await advanceTime(FIRST_BLOCK_MS);
    expect(audioDevice.listRunningStreams()).toEqual([]);
    expect(onEnd.mock.calls).toEqual([[{ reason: "interrupted", cause: "background" }]]);
  });
});

describe("interruptions", () => {
  test.each([
    ["system", audioDevice.beginCall],
    ["background", audioDevice.enterBackground],
    ["route", () => audioDevice.changeRoute({ inputName: "USB audio" })],
  ])("cause %s ends capture and releases the microphone", async (cause, interrupt) => {
    const { onEnd } = await startCapture();
    interrupt();
    await advanceTime(BLOCK_TIMEOUT_MS);
    expect(onEnd.mock.calls).toEqual([[{ reason: "interrupted", cause }]]);
    expect(audioDevice.listRunningStreams()).toEqual([]);
  });

  test("the inactive app state is no interruption", async () => {
    const { onEnd } = await startCapture();
    audioDevice.enterInactive();
    await advanceTime(2 * BLOCK_TIMEOUT_MS);
    expect(onEnd).not.toHaveBeenCalled();
  });
});

test("capture started right after a send is stopped keeps running", async () => {
  const playback = audioOut.play(URI, { onStart: jest.fn(), onEnd: jest.fn() });
  await advanceTime(500);
  playback.stop();
  const { onEnd } = requestCapture();
  await advanceTime(2 * START_TIMEOUT_MS);
  expect(onEnd).not.toHaveBeenCalled();
});

describe.each(STOP_DELAYS_MS)("%i ms after start()", (delayMs) => {
  let capture;

  beforeEach(async () => {
    capture = requestCapture();
    await advanceTime(delayMs);
  });

  test("stop() releases the microphone and ends all callbacks", async () => {
    capture.stop();
    jest.clearAllMocks();
    await advanceTime(2 * START_TIMEOUT_MS);
    expect(audioDevice.listRunningStreams()).toEqual([]);
    expect(capture.onSamples).not.toHaveBeenCalled();
    expect(capture.onEnd).not.toHaveBeenCalled();
  });

  test("a second start() leaves one working stream", async () => {
    audioDevice.configure({ streamStartMs: 1 });
    const { onEnd } = requestCapture();
    await advanceTime(2 * START_TIMEOUT_MS);
    expect(audioDevice.listRunningStreams()).toHaveLength(1);
    expect(onEnd).not.toHaveBeenCalled();
  });

  test("stop() and then play() sends audibly to the end", async () => {
    const onEnd = jest.fn();
    capture.stop();
    audioOut.play(URI, { onStart: jest.fn(), onEnd });
    await advanceTime(1000);
    expect(audioDevice.listAudibleUris()).toEqual([URI]);
    await advanceTime(2000);
    expect(onEnd.mock.calls).toEqual([[{ reason: "finished" }]]);
  });
});
