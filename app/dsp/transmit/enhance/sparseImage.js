/** A pixel counts as lit above this fraction of the brightest one. */
const LIT_THRESHOLD = 0.1;
const MIN_LIT_FRACTION = 0.005;

function findMaxBrightness(pixels, initialMax) {
  let max = initialMax;
  for (let index = 0, end = pixels.length; index < end; index++) {
    if (pixels[index] > max) max = pixels[index];
  }
  return max;
}

function countBrighterPixels(pixels, threshold) {
  let count = 0;
  for (let index = 0, end = pixels.length; index < end; index++) {
    if (pixels[index] > threshold) count++;
  }
  return count;
}

/**
 * Job that returns whether under MIN_LIT_FRACTION of the image is lit. Enhance draws so small a
 * mark that a waterfall which sets its levels by percentile fits them to the noise instead.
 */
export function* detectSparseImage({ pixels, width, height }) {
  const getRow = (row) => pixels.subarray(row * width, (row + 1) * width);
  let max = 0;
  for (let row = 0; row < height; row++) {
    max = findMaxBrightness(getRow(row), max);
    yield 0;
  }
  let litCount = 0;
  for (let row = 0; row < height; row++) {
    litCount += countBrighterPixels(getRow(row), LIT_THRESHOLD * max);
    if (litCount >= MIN_LIT_FRACTION * pixels.length) return false;
    yield 0;
  }
  return true;
}
