import { SAMPLE_RATE_HZ } from "../../presets";
import { computeFftSize } from "../../timing";

/** 171 ms, the window of most audio waterfalls. */
export const TYPICAL_WINDOW_LENGTH = 4096;
export const FRAMES_PER_WINDOW = 4;

/** Least ratio of the baseband sample rate to the span of the range. */
const MIN_OVERSAMPLING = 1.12;

/** Very short and very long rows are watched on waterfalls with a window to suit. */
function chooseWindowLength(rowLength) {
  if (rowLength <= 512) return TYPICAL_WINDOW_LENGTH / 2;
  if (rowLength <= 8192) return TYPICAL_WINDOW_LENGTH;
  return 2 * TYPICAL_WINDOW_LENGTH;
}

/**
 * Enhance works on the range alone, as a complex signal at a fraction of the sample rate.
 *
 * The signal is interleaved (real, imaginary) and holds `length` samples with `padding` on each
 * side. Frame i starts at sample i * hop of the padded signal, so it is centred on sample i * hop of
 * the picture. A frame of frameLength baseband samples covers windowLength output samples, and its
 * bin k is output bin carrierBin + k. The range lies in the middle bins, from firstBin.
 */
export function createBasebandGrid({ width, height }, { fMinHz, fMaxHz }) {
  const rowLength = computeFftSize({ width, fMinHz, fMaxHz });
  const windowLength = chooseWindowLength(rowLength);
  const binWidthHz = SAMPLE_RATE_HZ / windowLength;
  const firstOutputBin = Math.max(1, Math.round(fMinHz / binWidthHz));
  const binCount = Math.round(fMaxHz / binWidthHz) - firstOutputBin + 1;
  const frameLength = 2 ** Math.ceil(Math.log2(MIN_OVERSAMPLING * binCount));
  const firstBin = Math.ceil((frameLength - binCount) / 2);
  const length = (height * rowLength * frameLength) / windowLength;
  const hop = frameLength / FRAMES_PER_WINDOW;
  return {
    windowLength,
    binWidthHz,
    carrierBin: firstOutputBin - firstBin,
    firstBin,
    binCount,
    frameLength,
    hop,
    frameCount: Math.floor(length / hop) + 1,
    length,
    padding: frameLength / 2,
  };
}

export function createBasebandSignal({ length, padding }) {
  return new Float32Array(2 * (length + 2 * padding));
}
