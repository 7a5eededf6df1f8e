import { audioDevice, expoAudio, resetAudioDevice } from "../../test/support/expoAudioMock";
import { createAudioServices } from "./audioServices";
import { START_TIMEOUT_MS } from "./audioSession";

jest.mock("expo-audio", () => require("../../test/support/expoAudioMock").expoAudio);
jest.mock(
  "../../modules/audio-route",
  () => require("../../test/support/expoAudioMock").audioRoute,
);

const URI = "file:///cache/audio/first.wav";
const OTHER_URI = "file:///cache/audio/second.wav";
const DURATION_MS = 2000;
/** The mock sets the audio mode in 10 ms and loads the file in 40 ms. */
const START_LATENCY_MS = 50;

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

let audioOut;

function requestPlayback(uri = URI) {
  const callbacks = { onStart: jest.fn(), onEnd: jest.fn() };
  return { ...callbacks, ...audioOut.play(uri, callbacks) };
}

async function startPlayback() {
  const playback = requestPlayback();
  await advanceTime(START_LATENCY_MS);
  return playback;
}

beforeEach(() => {
  jest.useFakeTimers();
  resetAudioDevice({ getDurationMs: () => DURATION_MS });
  ({ audioOut } = createAudioServices());
});

describe("playback", () => {
  test("onStart fires when sound starts, not when it is requested", async () => {
    const { onStart } = requestPlayback();
    await advanceTime(START_LATENCY_MS - 1);
    expect(onStart).not.toHaveBeenCalled();
    await advanceTime(1);
    expect(onStart).toHaveBeenCalled();
    expect(audioDevice.listAudibleUris()).toEqual([URI]);
  });

  test("a whole file reports one start and one finish", async () => {
    const { onStart, onEnd } = await startPlayback();
    await advanceTime(10 * DURATION_MS);
    expect(onStart).toHaveBeenCalledTimes(1);
    expect(onEnd.mock.calls).toEqual([[{ reason: "finished" }]]);
  });

  test("a finished send leaves no player and no timer", async () => {
    await startPlayback();
    await advanceTime(DURATION_MS);
    expect(audioDevice.listPlayers()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test("elapsed time counts from the start of sound", async () => {
    const { getElapsedMs } = requestPlayback();
    expect(getElapsedMs()).toBe(0);
    await advanceTime(START_LATENCY_MS + 730);
    expect(getElapsedMs()).toBeCloseTo(730);
  });

  test("elapsed time keeps its last value after the player is released", async () => {
    const { getElapsedMs } = await startPlayback();
    await advanceTime(2 * DURATION_MS);
    expect(getElapsedMs()).toBe(DURATION_MS);
  });

  test("a send is audible with the silent switch on", async () => {
    audioDevice.configure({ isSilentSwitchOn: true });
    await startPlayback();
    expect(audioDevice.listAudibleUris()).toEqual([URI]);
  });
});

describe("stopping", () => {
  test("stop() releases the player synchronously and reports no end", async () => {
    const { stop, onEnd } = await startPlayback();
    stop();
    expect(audioDevice.listPlayers()).toEqual([]);
    await advanceTime(START_TIMEOUT_MS);
    expect(onEnd).not.toHaveBeenCalled();
  });

  test.each([0, 5, 30])("stop() %i ms into a pending start makes no sound", async (delayMs) => {
    const { stop, onStart, onEnd } = requestPlayback();
    await advanceTime(delayMs);
    stop();
    await advanceTime(START_TIMEOUT_MS);
    expect(audioDevice.listPlaybackStarts()).toEqual([]);
    expect(onStart).not.toHaveBeenCalled();
    expect(onEnd).not.toHaveBeenCalled();
  });

  test("stop() suppresses an end that is not yet delivered", async () => {
    audioDevice.enterBackground();
    await advanceTime(0);
    const { stop, onEnd } = requestPlayback();
    stop();
    await advanceTime(0);
    expect(onEnd).not.toHaveBeenCalled();
  });

  test.each([0, 5, 30, 500])("a second play() after %i ms replaces the first", async (delayMs) => {
    audioDevice.configure({ loadMs: 200 });
    requestPlayback();
    await advanceTime(delayMs);
    requestPlayback(OTHER_URI);
    await advanceTime(500);
    expect(audioDevice.listAudibleUris()).toEqual([OTHER_URI]);
    expect(audioDevice.listPlayers()).toHaveLength(1);
  });

  test("stop() of an earlier send does not affect the current one", async () => {
    const { stop } = await startPlayback();
    await startPlayback();
    stop();
    expect(audioDevice.listAudibleUris()).toEqual([URI]);
  });
});

describe.each([
  ["a call", "system", audioDevice.beginCall, audioDevice.endCall],
  ["backgrounding", "background", audioDevice.enterBackground, audioDevice.enterForeground],
])("%s", (_, cause, beginInterruption, endInterruption) => {
  test(`ends the send with cause ${cause}`, async () => {
    const { onEnd } = await startPlayback();
    beginInterruption();
    await advanceTime(200);
    expect(onEnd.mock.calls).toEqual([[{ reason: "interrupted", cause }]]);
  });

  test("is followed by auto-resume when expo-audio is used directly", async () => {
    expoAudio.createAudioPlayer({ uri: URI }).play();
    await advanceTime(START_LATENCY_MS);
    beginInterruption();
    await advanceTime(0);
    endInterruption();
    expect(audioDevice.listPlaybackStarts()).toHaveLength(2);
  });

  test("is followed by no sound through AudioOut", async () => {
    await startPlayback();
    beginInterruption();
    await advanceTime(0);
    endInterruption();
    await advanceTime(DURATION_MS);
    expect(audioDevice.listPlaybackStarts()).toHaveLength(1);
  });

  test("that ends before JavaScript sees it still ends the send", async () => {
    const { onEnd } = await startPlayback();
    beginInterruption();
    endInterruption();
    await advanceTime(200);
    expect(audioDevice.listPlayers()).toEqual([]);
    expect(onEnd.mock.calls).toEqual([[{ reason: "interrupted", cause }]]);
  });

  test("while the file loads ends the send without sound, given the patch", async () => {
    audioDevice.configure({ isPatched: true });
    const { onEnd } = requestPlayback();
    await advanceTime(START_LATENCY_MS / 2);
    beginInterruption();
    await advanceTime(100);
    endInterruption();
    await advanceTime(START_TIMEOUT_MS);
    expect(audioDevice.listPlaybackStarts()).toEqual([]);
    expect(onEnd).toHaveBeenCalledTimes(1);
  });
});

describe("other interruptions", () => {
  test.each(["USB audio", "Speaker"])("a route change to %s ends the send", async (outputName) => {
    const { onEnd } = await startPlayback();
    audioDevice.changeRoute({ outputName });
    await advanceTime(0);
    expect(audioDevice.listPlayers()).toEqual([]);
    expect(onEnd.mock.calls).toEqual([[{ reason: "interrupted", cause: "route" }]]);
  });

  test("the inactive app state is no interruption", async () => {
    const { onEnd } = await startPlayback();
    audioDevice.enterInactive();
    await advanceTime(DURATION_MS);
    expect(onEnd.mock.calls).toEqual([[{ reason: "finished" }]]);
  });

  test("play() in the background ends asynchronously and never plays", async () => {
    audioDevice.enterBackground();
    await advanceTime(0);
    const { onEnd } = requestPlayback();
    expect(onEnd).not.toHaveBeenCalled();
    audioDevice.enterForeground();
    await advanceTime(DURATION_MS);
    expect(onEnd.mock.calls).toEqual([[{ reason: "interrupted", cause: "background" }]]);
    expect(audioDevice.listPlaybackStarts()).toEqual([]);
  });

  test("a player that stops reporting its status is interrupted", async () => {
    const { onEnd } = await startPlayback();
    jest.spyOn(audioDevice.listPlayers()[0], "emitStatus").mockImplementation(() => {});
    await advanceTime(5000);
    expect(onEnd.mock.calls).toEqual([[{ reason: "interrupted", cause: "system" }]]);
  });
});

describe("failures", () => {
  test("a file that cannot be loaded fails", async () => {
    audioDevice.configure({ getDurationMs: () => null });
    const { onEnd } = await startPlayback();
    expect(onEnd.mock.calls).toEqual([[{ reason: "failed" }]]);
  });

  test("playback that misses the start timeout fails and never starts late", async () => {
    audioDevice.configure({ loadMs: START_TIMEOUT_MS + 1000 });
    const { onEnd } = requestPlayback();
    await advanceTime(2 * START_TIMEOUT_MS);
    expect(onEnd.mock.calls).toEqual([[{ reason: "failed" }]]);
    expect(audioDevice.listPlaybackStarts()).toEqual([]);
  });

  test("play() during a call fails and leaves no player, given the patch", async () => {
    audioDevice.configure({ isPatched: true });
    audioDevice.beginCall();
    const { onEnd } = await startPlayback();
    expect(onEnd.mock.calls).toEqual([[{ reason: "failed" }]]);
    expect(audioDevice.listPlayers()).toEqual([]);
  });
});
