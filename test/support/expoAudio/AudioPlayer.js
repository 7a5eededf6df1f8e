// Follows AudioPlayer and AudioModule in expo-audio's Swift and Kotlin source.

import { deactivateSession, IS_IOS, nativeState, SharedObject } from "./nativeState";

const DEACTIVATION_DELAY_MS = 100;

export class AudioPlayer extends SharedObject {
  isLoaded = false;
  playWhenReady = false;
  playing = false;
  /** The module pauses and resumes only registered players. remove() does not pause. */
  isRegistered = true;
  shouldAutoResume = false;
  positionMs = 0;

  constructor({ uri }, { updateInterval = 500, keepAudioSessionActive = false } = {}) {
    super();
    Object.assign(this, { uri, updateInterval, keepAudioSessionActive });
    nativeState.players.add(this);
    this.loadTimeoutId = setTimeout(() => this.finishLoading(), nativeState.loadMs);
  }

  get currentTime() {
    this.assertNotReleased();
    return (this.positionMs + (this.playing ? Date.now() - this.resumeTimeMs : 0)) / 1000;
  }

  play() {
    this.assertNotReleased();
    if (nativeState.isInCall && (IS_IOS || nativeState.isPatched)) {
      throw new Error("The audio session is held by a call");
    }
    this.setPlayWhenReady(true);
  }

  pause() {
    this.assertNotReleased();
    this.setPlayWhenReady(false);
    this.scheduleDeactivation();
  }

  remove() {
    this.assertNotReleased();
    this.isRegistered = false;
  }

  release() {
    this.setPlayWhenReady(false);
    clearTimeout(this.loadTimeoutId);
    nativeState.players.delete(this);
    super.release();
  }

  // The methods below are native, and not part of the JavaScript API.

  emitStatus(overrides) {
    this.emit("playbackStatusUpdate", {
      currentTime: this.currentTime,
      duration: this.isLoaded ? this.durationMs / 1000 : 0,
      playing: this.playing,
      timeControlStatus: this.playing ? "playing" : "paused",
      isLoaded: this.isLoaded,
      didJustFinish: false,
      error: null,
      ...overrides,
    });
  }

  finishLoading() {
    this.durationMs = nativeState.getDurationMs(this.uri);
    this.isLoaded = this.durationMs !== null;
    this.emitStatus({ error: this.isLoaded ? null : "Source error" });
    this.setPlayWhenReady(this.playWhenReady);
  }

  setPlayWhenReady(playWhenReady, statusOverrides) {
    this.playWhenReady = playWhenReady;
    const playing = playWhenReady && this.isLoaded;
    if (playing === this.playing) return;
    this.positionMs = Math.round(this.currentTime * 1000);
    this.resumeTimeMs = Date.now();
    this.playing = playing;
    clearInterval(this.statusIntervalId);
    clearTimeout(this.endTimeoutId);
    if (playing) {
      nativeState.playbackStarts.push({ uri: this.uri, positionMs: this.positionMs });
      this.statusIntervalId = setInterval(() => this.emitStatus(), this.updateInterval);
      this.endTimeoutId = setTimeout(() => this.reachEnd(), this.durationMs - this.positionMs);
    }
    this.emitStatus(statusOverrides);
  }

  // On iOS the time observer reports the pause separately from the end notification.
  reachEnd() {
    this.setPlayWhenReady(false, { didJustFinish: !IS_IOS });
    if (IS_IOS) this.emitStatus({ didJustFinish: true });
    this.scheduleDeactivation();
  }

  scheduleDeactivation() {
    if (this.keepAudioSessionActive) return;
    setTimeout(() => {
      if (![...nativeState.players].some((player) => player.playing)) deactivateSession();
    }, DEACTIVATION_DELAY_MS);
  }

  /** Without the patch, the module skips a player that is still loading. */
  interrupt() {
    if (!this.isRegistered || !(this.playing || nativeState.isPatched)) return;
    this.shouldAutoResume = !nativeState.isPatched;
    this.setPlayWhenReady(false);
  }

  autoResume() {
    if (this.isRegistered && this.shouldAutoResume) this.setPlayWhenReady(true);
    this.shouldAutoResume = false;
  }

  isAudible() {
    const { category, isSilentSwitchOn } = nativeState;
    const isMuted = category === "record" || (category === "ambient" && isSilentSwitchOn);
    return this.playing && !(IS_IOS && isMuted);
  }
}
