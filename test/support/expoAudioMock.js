// A simulated phone behind expo-audio, modules/audio-route and AppState, for the Jest preset's
// platform. By default it behaves as expo-audio's unpatched source does: a paused player resumes by
// itself after a call and on foregrounding.
//
//   jest.mock("expo-audio", () => require("../support/expoAudioMock").expoAudio);
//   jest.mock("../../modules/audio-route", () => require("../support/expoAudioMock").audioRoute);
//
//   jest.useFakeTimers();
//   resetAudioDevice({ getDurationMs: (uri) => 3000 });
//   const { audioOut, audioIn, audioRoute } = createAudioServices();
//
// Reset before creating the services or rendering: it replaces AppState's listeners and clears all
// timers. Native calls take fake time (playback starts within 100 ms and the first block arrives
// within 200 ms), so advance with `await jest.advanceTimersByTimeAsync(ms)`. An `audioDevice` action
// changes the native state at once; its events reach JavaScript at the next `await`.

import { AppState } from "react-native";

import { AudioPlayer } from "./expoAudio/AudioPlayer";
import { AudioStream } from "./expoAudio/AudioStream";
import {
  deactivateSession,
  IS_IOS,
  nativeState,
  setCategory,
  SharedObject,
  waitForNativeCall,
} from "./expoAudio/nativeState";

const DEFAULT_OPTIONS = {
  /** Whether to behave as expo-audio does with the patch in patches/. */
  isPatched: false,
  /** Returns the length of the file at `uri`, or null if it cannot be loaded. */
  getDurationMs: (uri) => 2000,
  /** Returns the next microphone samples; fewer than sampleCount are padded with zeros. */
  readSamples: (sampleCount) => [],
  inputSampleRateHz: 48000,
  /** "granted", "denied" or "undetermined", which prompts until answerPermissionPrompt. */
  permission: "granted",
  isMicrophoneBusy: false,
  isSilentSwitchOn: false,
  loadMs: 40,
  streamStartMs: 40,
};

export function resetAudioDevice(options) {
  jest.clearAllTimers();
  const appStateEmitter = new SharedObject();
  Object.assign(nativeState, DEFAULT_OPTIONS, options, {
    appStateEmitter,
    routeEmitter: new SharedObject(),
    route: { inputName: "Built-in mic", outputName: "Speaker" },
    appState: "active",
    category: "ambient",
    isInCall: false,
    players: new Set(),
    streams: new Set(),
    playbackStarts: [],
    promptResolvers: [],
  });
  AppState.currentState = "active";
  AppState.addEventListener = (type, listener) => appStateEmitter.addListener(type, listener);
  AppState.addEventListener("change", (appState) => {
    AppState.currentState = appState;
  });
}

function interruptPlayers() {
  nativeState.players.forEach((player) => player.interrupt());
}

function autoResumePlayers() {
  nativeState.players.forEach((player) => player.autoResume());
}

function setAppState(appState) {
  if (appState === nativeState.appState) return;
  if (appState === "background") interruptPlayers();
  if (nativeState.appState === "background") autoResumePlayers();
  nativeState.appState = appState;
  nativeState.appStateEmitter.emit("change", appState);
}

async function getRecordingPermissionsAsync() {
  await waitForNativeCall();
  return { status: nativeState.permission, granted: nativeState.permission === "granted" };
}

/** Replaces the "expo-audio" module. */
export const expoAudio = {
  AudioModule: { AudioStream },
  createAudioPlayer: (source, options) => new AudioPlayer(source, options),
  getRecordingPermissionsAsync,
  async requestRecordingPermissionsAsync() {
    if (nativeState.permission === "undetermined") {
      setAppState(IS_IOS ? "inactive" : "background");
      await new Promise((resolve) => nativeState.promptResolvers.push(resolve));
    }
    return getRecordingPermissionsAsync();
  },
  async setAudioModeAsync({ playsInSilentMode }) {
    await waitForNativeCall();
    setCategory(playsInSilentMode ? "playback" : "ambient");
  },
};

/** Replaces modules/audio-route. iOS names only the side that its session category uses. */
export const audioRoute = {
  AudioRouteModule: {
    addListener: (eventName, listener) => nativeState.routeEmitter.addListener(eventName, listener),
    getRoute() {
      const unusedSide = nativeState.category === "record" ? "outputName" : "inputName";
      return IS_IOS ? { ...nativeState.route, [unusedSide]: null } : { ...nativeState.route };
    },
  },
};

export const audioDevice = {
  /** Changes any of DEFAULT_OPTIONS. */
  configure(options) {
    Object.assign(nativeState, options);
  },
  beginCall() {
    nativeState.isInCall = true;
    interruptPlayers();
    deactivateSession();
  },
  endCall() {
    if (!nativeState.isInCall) return;
    nativeState.isInCall = false;
    autoResumePlayers();
  },
  enterBackground: () => setAppState("background"),
  enterForeground: () => setAppState("active"),
  /** Control Centre or the app switcher. */
  enterInactive: () => setAppState("inactive"),
  /** Connects or disconnects a device. Takes inputName, outputName or both. */
  changeRoute(names) {
    nativeState.route = { ...nativeState.route, ...names };
    // iOS pauses when its output is disconnected; Android plays on through the speaker.
    if (IS_IOS && names.outputName === "Speaker") interruptPlayers();
    nativeState.routeEmitter.emit("onRouteChange", { isDeviceChange: true });
  },
  isPermissionPromptOpen: () => nativeState.promptResolvers.length > 0,
  answerPermissionPrompt(isGranted) {
    nativeState.permission = isGranted ? "granted" : "denied";
    setAppState("active");
    nativeState.promptResolvers.splice(0).forEach((resolve) => resolve());
  },

  /** The uri of each player that makes sound now. */
  listAudibleUris: () =>
    [...nativeState.players].filter((player) => player.isAudible()).map(({ uri }) => uri),
  /** Every start or resumption of playback since the reset, as { uri, positionMs }. */
  listPlaybackStarts: () => [...nativeState.playbackStarts],
  /** Players that are not released, whether playing or not. */
  listPlayers: () => [...nativeState.players],
  /** Streams that hold the microphone. */
  listRunningStreams: () => [...nativeState.streams],
};
