import { runJob } from "../../dsp/jobs";
import { encodeLevelCheck, LEVEL_CHECK_MS } from "../../dsp/transmit/levelCheck";

/** The only caller of AudioOut. */
export function createPlayback({ audioOut, audioCache, dispatch }) {
  /** { player, temporaryWavPath } of the current playback; both are unset while it is prepared. */
  let activeSession = null;

  function endPlayback(playbackEnd) {
    if (!activeSession) return;
    const { player, temporaryWavPath } = activeSession;
    activeSession = null;
    player?.stop();
    if (temporaryWavPath) audioCache.deleteWav(temporaryWavPath);
    dispatch({ type: "playbackEnded", playbackEnd });
  }

  function openSession(kind, totalMs) {
    activeSession = {};
    dispatch({ type: "playbackRequested", kind, totalMs });
    return activeSession;
  }

  function startPlayer(uri) {
    activeSession.player = audioOut.play(uri, {
      onStart: () => dispatch({ type: "playbackStarted" }),
      onEnd: endPlayback,
    });
  }

  function playPicture({ audioUri, totalMs }) {
    openSession("picture", totalMs);
    startPlayer(audioUri);
  }

  async function playLevelCheck(range) {
    const session = openSession("levelCheck", LEVEL_CHECK_MS);
    try {
      const { wavBytes } = await runJob(encodeLevelCheck(range));
      const { path, uri } = await audioCache.writeWav(wavBytes);
      if (session !== activeSession) return audioCache.deleteWav(path);
      session.temporaryWavPath = path;
      startPlayer(uri);
    } catch {
      if (session === activeSession) endPlayback({ reason: "failed" });
    }
  }

  return {
    playPicture,
    playLevelCheck,
    endPlayback,
    getElapsedMs: () => activeSession?.player?.getElapsedMs() ?? 0,
  };
}
