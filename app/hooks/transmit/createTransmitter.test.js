// Random use of the transmitter and the receiver on the real audio services.
import * as fc from "fast-check";
import { createStore } from "zustand";
import { createFakeFileStore } from "../../../dev/standIns/fileStore";
import { audioDevice, resetAudioDevice } from "../../../test/support/expoAudioMock";
import { createAudioServices } from "../../services/audioServices";
import { createAudioCache } from "../../storage/audioCache";
import { DEFAULT_SETTINGS } from "../../storage/settingsStore";
import { createReception } from "../receive/createReception";
import { createTransmitter } from "./createTransmitter";

jest.mock("expo-audio", () => require("../../../test/support/expoAudioMock").expoAudio);
jest.mock(
  "../../../modules/audio-route",
  () => require("../../../test/support/expoAudioMock").audioRoute,
);
// The "WAV" is two bytes that identify the inputs it was made from.
jest.mock("./prepareTransmission", () => ({
  *prepareTransmission({ source }, { fMinHz }) {
    yield 0.5;
    return { wavBytes: Uint8Array.of(source.version, fMinHz), totalMs: 600 };
  },
}));

const WRITE_DELAY_MS = 60;
const WAIT_TIMES_MS = [0, 0, 15, 50, 420, 700];

function createSlowAudioCache(fileStore) {
  const audioCache = createAudioCache(fileStore);
  async function writeWav(wavBytes) {
    await new Promise((resolve) => setTimeout(resolve, WRITE_DELAY_MS));
    return audioCache.writeWav(wavBytes);
  }
  return { ...audioCache, writeWav };
}

function createFixture() {
  resetAudioDevice({ isPatched: true, getDurationMs: () => 600 });
  const services = createAudioServices();
  const wavsByUri = new Map();
  const fileStore = createFakeFileStore({
    onChange: (path, bytes) => bytes && wavsByUri.set(fileStore.getUri(path), bytes),
  });
  const settingsState = createStore(() => ({
    ...DEFAULT_SETTINGS,
    fMinHz: 0,
    licenceAckHidden: true,
  }));
  const transmitter = createTransmitter({
    ...services,
    settingsState,
    audioCache: createSlowAudioCache(fileStore),
  });
  const { session } = createReception({
    ...services,
    settingsState,
    txJobStore: transmitter.store,
  });
  transmitter.connectTransmitter();
  session.connectSession();
  transmitter.setSource({ version: 0 });

  const getSourceVersion = () => transmitter.store.getState().source.version;
  const actions = {
    send: transmitter.requestSend,
    levelCheck: transmitter.requestLevelCheck,
    stop: transmitter.stopSending,
    changeSource: () => transmitter.setSource({ version: getSourceVersion() + 1 }),
    changeRange: () => settingsState.setState(({ fMinHz }) => ({ fMinHz: fMinHz + 1 })),
    changeRoute: () => audioDevice.changeRoute({ outputName: "Speaker" }),
    enterBackground: audioDevice.enterBackground,
    enterForeground: audioDevice.enterForeground,
    beginCall: audioDevice.beginCall,
    endCall: audioDevice.endCall,
    startListening: session.startListening,
    stopListening: session.stopInput,
  };
  return {
    actions,
    describeInputs: () => [getSourceVersion(), settingsState.getState().fMinHz].join(),
    describeWav: (uri) => (wavsByUri.get(uri).length > 2 ? "tone" : wavsByUri.get(uri).join()),
  };
}

const CANCELLING_ACTIONS = [
  "stop",
  "changeSource",
  "changeRange",
  "changeRoute",
  "enterBackground",
];
const anyAction = fc.oneof(
  { weight: 3, arbitrary: fc.constant("send") },
  { weight: 3, arbitrary: fc.constantFrom(...CANCELLING_ACTIONS) },
  { weight: 2, arbitrary: fc.constantFrom("enterForeground", "endCall") },
  {
    weight: 2,
    arbitrary: fc.constantFrom("levelCheck", "beginCall", "startListening", "stopListening"),
  },
);
const anySequence = fc.array(fc.tuple(anyAction, fc.constantFrom(...WAIT_TIMES_MS)), {
  minLength: 5,
  maxLength: 25,
});

/** Asserts the invariants after each step, and returns the number of playbacks. */
async function runSequence(steps) {
  const { actions, describeInputs, describeWav } = createFixture();
  /** Audio that was requested since the last cancellation or playback. */
  let requestedAudio = [];
  let playbackCount = 0;

  for (const [actionName, waitMs] of steps) {
    actions[actionName]();
    if (actionName === "send") requestedAudio.push(describeInputs());
    if (actionName === "levelCheck") requestedAudio.push("tone");
    if (CANCELLING_ACTIONS.includes(actionName)) requestedAudio = [];
    await jest.advanceTimersByTimeAsync(waitMs);

    for (const { uri } of audioDevice.listPlaybackStarts().slice(playbackCount)) {
      expect(requestedAudio).toContain(describeWav(uri));
      requestedAudio = [];
      playbackCount += 1;
    }
    const audibleCount = audioDevice.listAudibleUris().length;
    if (CANCELLING_ACTIONS.includes(actionName)) expect(audibleCount).toBe(0);
    expect(audibleCount + audioDevice.listRunningStreams().length).toBeLessThanOrEqual(1);
    expect(audioDevice.listPlayers().length).toBeLessThanOrEqual(1);
  }
  return playbackCount;
}

test("1,000 random sequences play nothing unrequested or stale", async () => {
  jest.useFakeTimers();
  let playbackCount = 0;
  const property = fc.asyncProperty(anySequence, async (steps) => {
    playbackCount += await runSequence(steps);
  });
  await fc.assert(property, { seed: 73, numRuns: 1000 });
  // The invariants would also hold if nothing ever played.
  expect(playbackCount).toBeGreaterThan(500);
}, 600000);
