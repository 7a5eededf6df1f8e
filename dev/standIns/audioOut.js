import { convertSamplesToMs } from "../../app/dsp/timing";
import { readWavSamples } from "./wavSamples";

const START_DELAY_MS = 30;

/** An AudioOut that makes no sound and reports time from a timer. */
export function createFakeAudioOut({ fileStore, faults }) {
  const playedWavs = [];
  let activePlayback = null;

  function play(uri, { onStart, onEnd }) {
    const wavBytes = fileStore.readUri(uri);
    let startTimeMs = null;
    let timeoutId = setTimeout(startPlayback, START_DELAY_MS);

    function stop() {
      clearTimeout(timeoutId);
      activePlayback = null;
    }

    function endPlayback(playbackEnd) {
      stop();
      onEnd(playbackEnd);
    }

    function startPlayback() {
      if (faults.playbackFails) return endPlayback({ reason: "failed" });
      const durationMs = convertSamplesToMs(readWavSamples(wavBytes).length);
      playedWavs.push(wavBytes);
      startTimeMs = Date.now();
      timeoutId = setTimeout(endPlayback, durationMs, { reason: "finished" });
      onStart();
    }

    activePlayback = { endPlayback };
    return { stop, getElapsedMs: () => (startTimeMs === null ? 0 : Date.now() - startTimeMs) };
  }

  return {
    play,
    playedWavs,
    isPlaying: () => activePlayback !== null,
    interruptAudio: (cause) => activePlayback?.endPlayback({ reason: "interrupted", cause }),
  };
}
