import { AudioModule } from "expo-audio";

import { createInterruption, FAILED } from "./audioOperation";

const STREAM_OPTIONS = { sampleRate: 48000, channels: 1, encoding: "float32" };

/** A stream has no interruption event: its blocks, normally 100 ms apart, just stop. */
export const BLOCK_TIMEOUT_MS = 1000;

/** AudioIn on expo-audio, with one stream per capture. */
export function createAudioIn(audioSession) {
  /**
   * Requests the permission and starts capture, after stopping any playback or capture. Calls
   * onSamples(samples, sampleRateHz) for each block, and onEnd({ reason, cause }) with reason
   * "denied", "interrupted" or "failed".
   */
  function start({ onSamples, onEnd }) {
    let stream = null;
    let subscription = null;
    const operation = audioSession.beginOperation({ onRelease: releaseStream, onEnd });

    function releaseStream() {
      if (!stream) return;
      subscription.remove();
      stream.stop();
      stream.release();
      stream = null;
    }

    function handleBlock({ data, sampleRate }) {
      operation.setWatchdog(BLOCK_TIMEOUT_MS, createInterruption("system"));
      if (operation.isActive()) onSamples(new Float32Array(data), sampleRate);
    }

    // The native stop() does nothing until start() has settled, so `stream` is only set then.
    async function startStream() {
      // eslint-disable-next-line import/namespace -- AudioModule is a native object.
      const pendingStream = new AudioModule.AudioStream(STREAM_OPTIONS);
      subscription = pendingStream.addListener("audioStreamBuffer", handleBlock);
      try {
        await pendingStream.start();
      } finally {
        stream = pendingStream;
        if (!operation.isActive()) releaseStream();
      }
    }

    audioSession.requestMicrophone(operation).then(
      (isGranted) => {
        if (isGranted) audioSession.startOperation(operation, startStream);
        else operation.end({ reason: "denied" });
      },
      () => operation.end(FAILED),
    );

    return { stop: operation.stop };
  }

  return { start };
}
