// A picture whose brightness has TYPICAL_DEVIATION spans TYPICAL_SPAN_DB from black to white.
const TYPICAL_SPAN_DB = 27;
const TYPICAL_DEVIATION = 0.25;
const CONTRAST_EXPONENT = 0.7;
const MAX_SPAN_DB = 40;
const MAX_MEAN_DEPTH_DB = 13;

function accumulateBrightness(pixels, totals) {
  let { sum, squareSum, max } = totals;
  for (let index = 0, end = pixels.length; index < end; index++) {
    const brightness = pixels[index];
    sum += brightness;
    squareSum += brightness * brightness;
    if (brightness > max) max = brightness;
  }
  return { sum, squareSum, max };
}

/**
 * Job that chooses how brightness maps to level: whiteBrightness is 0 dB, and the level falls
 * linearly over spanDb. A flat picture gets a wider span, so that its detail stands out from the
 * speckle, unless that would put its mean brightness more than MAX_MEAN_DEPTH_DB under white.
 */
export function* chooseToneCurve({ pixels, width, height }) {
  let totals = { sum: 0, squareSum: 0, max: 0 };
  for (let row = 0; row < height; row++) {
    totals = accumulateBrightness(pixels.subarray(row * width, (row + 1) * width), totals);
    yield (row + 1) / height;
  }
  const mean = Math.min(1, totals.sum / pixels.length / totals.max);
  const meanSquare = totals.squareSum / pixels.length / totals.max ** 2;
  const deviation = Math.sqrt(Math.max(0, meanSquare - mean ** 2));
  const contrastSpanDb = TYPICAL_SPAN_DB * (TYPICAL_DEVIATION / deviation) ** CONTRAST_EXPONENT;
  const spanDb = Math.min(contrastSpanDb, MAX_MEAN_DEPTH_DB / (1 - mean), MAX_SPAN_DB);
  return { whiteBrightness: totals.max, spanDb };
}

/** Converts brightness to magnitude in place: exponential, with black at 0 and white at 1. */
export function applyToneCurve(values, { whiteBrightness, spanDb }) {
  const whiteRatio = 10 ** (spanDb / 20);
  const exponentScale = Math.log(whiteRatio) / whiteBrightness;
  const magnitudeScale = 1 / (whiteRatio - 1);
  const { exp } = Math;
  for (let index = 0, end = values.length; index < end; index++) {
    const brightness = values[index];
    if (brightness <= 0) values[index] = 0;
    else if (brightness >= whiteBrightness) values[index] = 1;
    else values[index] = (exp(brightness * exponentScale) - 1) * magnitudeScale;
  }
}
