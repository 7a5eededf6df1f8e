import { countValuesAbove, findPeakIndex } from "../../statistics";

/** A pixel counts as lit above this fraction of the brightest one. */
const LIT_THRESHOLD = 0.1;
const MIN_LIT_FRACTION = 0.005;

/**
 * Job that returns whether under MIN_LIT_FRACTION of the image is lit. Enhance draws so small a
 * mark that a waterfall which sets its levels by percentile fits them to the noise instead.
 */
export function* detectSparseImage({ pixels, width, height }) {
  let max = 0;
  for (let row = 0; row < height; row++) {
    max = Math.max(max, pixels[findPeakIndex(pixels, row * width, (row + 1) * width)]);
    yield 0;
  }
  let litCount = 0;
  for (let row = 0; row < height; row++) {
    litCount += countValuesAbove(pixels, row * width, (row + 1) * width, LIT_THRESHOLD * max);
    if (litCount >= MIN_LIT_FRACTION * pixels.length) return false;
    yield 0;
  }
  return true;
}
