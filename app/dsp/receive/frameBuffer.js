import { FFT_SIZE, HOP_SIZE } from "./spectrumAnalyzer";

/** Cuts a stream into frames of FFT_SIZE samples, HOP_SIZE apart. The frame array is reused. */
export function createFrameBuffer() {
  const frame = new Float32Array(FFT_SIZE);
  const overlap = frame.subarray(HOP_SIZE);
  let filledCount = 0;

  /** Calls onFrame(frame) for each frame that `samples` completes. */
  function pushSamples(samples, onFrame) {
    let offset = 0;
    while (offset < samples.length) {
      const copyCount = Math.min(FFT_SIZE - filledCount, samples.length - offset);
      frame.set(samples.subarray(offset, offset + copyCount), filledCount);
      offset += copyCount;
      filledCount += copyCount;
      if (filledCount === FFT_SIZE) {
        onFrame(frame);
        frame.set(overlap);
        filledCount = overlap.length;
      }
    }
  }

  /** Pads the stream with silence until every sample has been in both frames that overlap it. */
  function flushSamples(onFrame) {
    pushSamples(new Float32Array(FFT_SIZE - 1), onFrame);
  }

  return { pushSamples, flushSamples };
}
