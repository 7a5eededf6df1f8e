import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { createInterruption, FAILED } from "./audioOperation";

// Set before every send, because capture leaves iOS in the record category.
const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: "doNotMix" };

// Without keepAudioSessionActive, iOS deactivates the session 100 ms after a pause. That stops
// whatever started in between, and lets other apps resume their music into the radio.
const PLAYER_OPTIONS = { updateInterval: 100, keepAudioSessionActive: true };

const STATUS_TIMEOUT_MS = 3000;
/** A native pause can arrive before the AppState or route event that caused it. */
const CAUSE_TIMEOUT_MS = 200;
/** iOS can report the pause at the end of the file before it reports didJustFinish. */
const END_TOLERANCE_S = 0.02;

function hasFinished({ didJustFinish, playing, currentTime, duration }) {
  return didJustFinish || (!playing && duration > 0 && currentTime >= duration - END_TOLERANCE_S);
}

/**
 * AudioOut on expo-audio. With VOX, any sound keys the transmitter, so each send has its own player
 * and that player is destroyed, never left paused.
 */
export function createAudioOut(audioSession) {
  /**
   * Plays the file at `uri`, after stopping any playback or capture. Calls onStart() when sound
   * starts, and onEnd({ reason, cause }) with reason "finished", "interrupted" or "failed".
   */
  function play(uri, { onStart, onEnd }) {
    let player = null;
    let subscription = null;
    let hasStarted = false;
    let finalElapsedMs = 0;
    const operation = audioSession.beginOperation({ onRelease: releasePlayer, onEnd });

    function getElapsedMs() {
      return player && hasStarted ? Math.max(0, player.currentTime * 1000) : finalElapsedMs;
    }

    function releasePlayer() {
      if (!player) return;
      subscription.remove();
      player.pause();
      finalElapsedMs = getElapsedMs();
      player.remove();
      player.release();
      player = null;
    }

    function handleStatus(status) {
      if (status.error) {
        operation.end(FAILED);
      } else if (hasFinished(status)) {
        operation.end({ reason: "finished" });
      } else if (status.playing && status.isLoaded) {
        operation.setWatchdog(STATUS_TIMEOUT_MS, createInterruption("system"));
        if (hasStarted) return;
        hasStarted = true;
        onStart();
      } else if (hasStarted && status.timeControlStatus === "paused") {
        releasePlayer();
        operation.setWatchdog(CAUSE_TIMEOUT_MS, createInterruption("system"));
      }
    }

    audioSession.startOperation(operation, async () => {
      await setAudioModeAsync(AUDIO_MODE);
      if (!operation.isActive()) return;
      player = createAudioPlayer({ uri }, PLAYER_OPTIONS);
      subscription = player.addListener("playbackStatusUpdate", handleStatus);
      player.play();
    });

    return { stop: operation.stop, getElapsedMs };
  }

  return { play };
}
