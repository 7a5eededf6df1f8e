import { runJob } from "../../dsp/jobs";

export const ENCODE_DEBOUNCE_MS = 400;

/**
 * Runs one encode at a time, ENCODE_DEBOUNCE_MS after the last request, and keeps only its WAV.
 * createJob returns a prepareTransmission job for the current inputs.
 */
export function createEncodeScheduler({ audioCache, createJob, onProgress, onFinish, onError }) {
  let timeoutId;
  let abortController;
  let wavPath = null;

  async function runEncode(signal) {
    let errorCode = "encoder";
    try {
      const transmission = await runJob(createJob(), { signal, onProgress });
      if (transmission === null) return onError("black");

      errorCode = "storage";
      const { wavBytes, ...result } = transmission;
      const { path, uri } = await audioCache.writeWav(wavBytes);
      if (signal.aborted) return audioCache.deleteWav(path);

      wavPath = path;
      onFinish({ ...result, audioPath: path, audioUri: uri });
    } catch {
      if (!signal.aborted) onError(errorCode);
    }
  }

  function cancelEncode() {
    clearTimeout(timeoutId);
    abortController?.abort();
    if (wavPath) audioCache.deleteWav(wavPath);
    wavPath = null;
  }

  function scheduleEncode() {
    cancelEncode();
    abortController = new AbortController();
    timeoutId = setTimeout(runEncode, ENCODE_DEBOUNCE_MS, abortController.signal);
  }

  return { scheduleEncode, cancelEncode };
}
