import { SAMPLE_RATE_HZ } from "../presets";
import { createCaptureTracker } from "./capture/captureTracker";
import { createFrameBuffer } from "./frameBuffer";
import { createResampler } from "./resampler";
import { createSpectrumAnalyzer, ROW_DURATION_S } from "./spectrumAnalyzer";

/**
 * Turns audio into waterfall rows, header tones and captures. Every callback is optional:
 * - onRow(levelsDb): one waterfall row; the array is reused between calls.
 * - onHeaderTone({ timeMs, frequencyHz }): once per tone; timeMs is when it had been held.
 * - onCapture(capture): a new snapshot (see createCapture) whenever a capture changes.
 *
 * `pushSamples(samples, sampleRateHz)` takes a Float32Array; the rate may change between blocks.
 * `finish()` ends the open capture with the part received. Later blocks are ignored.
 */
export function createReceiver({ fMinHz, fMaxHz, onRow, onHeaderTone, onCapture }) {
  const range = { fMinHz, fMaxHz };
  const analyzer = createSpectrumAnalyzer(range);
  const frameBuffer = createFrameBuffer();
  const captureTracker = createCaptureTracker(range, { onHeaderTone, onCapture });
  let inputRateHz = null;
  let resampleBlock = null;
  let sampleCount = 0;
  let frameCount = 0;
  let isFinished = false;

  function processFrame(frame) {
    const levelsDb = analyzer.analyzeFrame(frame);
    frameCount++;
    onRow?.(levelsDb);
    captureTracker.pushFrame(analyzer, frameCount * ROW_DURATION_S);
  }

  function pushSamples(samples, sampleRateHz) {
    if (isFinished) return;
    if (sampleRateHz !== inputRateHz) {
      resampleBlock = createResampler(sampleRateHz);
      inputRateHz = sampleRateHz;
    }
    const resampled = resampleBlock(samples);
    sampleCount += resampled.length;
    frameBuffer.pushSamples(resampled, processFrame);
  }

  function finish() {
    if (isFinished) return;
    isFinished = true;
    const paddedSpectra = [];
    frameBuffer.flushSamples((frame) => {
      analyzer.analyzeFrame(frame);
      paddedSpectra.push(analyzer.spectrum.slice());
    });
    captureTracker.finish(paddedSpectra, sampleCount / SAMPLE_RATE_HZ);
  }

  return { pushSamples, finish };
}
