import { clamp } from "../../../utils/clamp";

export const LEVEL_COUNT = 1024;

const MAX_INTENSITY = 255;

/** From nearly linear in amplitude, as Classic sends, to logarithmic, as Enhance sends. */
const CURVE_SPANS_DB = [1, 4, 8, 12, 16, 20, 24, 28, 32];
const MAX_MEAN_BRIGHTNESS = 0.58;

/** Lower levels are letterbox or background, and do not count towards the mean brightness. */
const MIN_LIT_LEVEL = 0.02;

// Text and line art have little between black and white, so both ends are clipped to flat tones.
const MIN_BIMODALITY = 0.28;
const FULL_BIMODALITY = 0.46;
const TWO_TONE_SPAN_DB = 20;
const TWO_TONE_CLIP = 0.115;

/** Maps a level (amplitude, 0-1) to a brightness (0-1). */
function createCurve(spanDb) {
  const ratio = 10 ** (spanDb / 20);
  const scale = 1 / Math.log(ratio);
  return (level) => scale * Math.log(1 + (ratio - 1) * level);
}

function computeMean(histogram, mapLevel, minLevel = 0) {
  let sum = 0;
  let count = 0;
  for (let index = Math.ceil(minLevel * LEVEL_COUNT); index < LEVEL_COUNT; index++) {
    sum += histogram[index] * mapLevel(index / (LEVEL_COUNT - 1));
    count += histogram[index];
  }
  return sum / Math.max(1, count);
}

/** Variance over the largest variance possible at the same mean: 1 for pure black and white. */
function measureBimodality(histogram) {
  const applyCurve = createCurve(TWO_TONE_SPAN_DB);
  const mean = computeMean(histogram, applyCurve);
  const variance = computeMean(histogram, (level) => (applyCurve(level) - mean) ** 2);
  return variance === 0 ? 0 : variance / (mean * (1 - mean));
}

function choosePhotoSpanDb(histogram) {
  const spansDb = CURVE_SPANS_DB.filter(
    (spanDb) => computeMean(histogram, createCurve(spanDb), MIN_LIT_LEVEL) <= MAX_MEAN_BRIGHTNESS,
  );
  return Math.max(CURVE_SPANS_DB[0], ...spansDb);
}

/**
 * Returns the 8-bit intensity of each of LEVEL_COUNT levels, given how many pixels have each.
 * The signal does not say which encoder made it, so the curve is chosen from the histogram.
 */
export function createToneTable(histogram) {
  const bimodality = measureBimodality(histogram);
  const twoToneWeight = clamp(
    (bimodality - MIN_BIMODALITY) / (FULL_BIMODALITY - MIN_BIMODALITY),
    0,
    1,
  );
  const photoSpanDb = choosePhotoSpanDb(histogram);
  const applyCurve = createCurve(photoSpanDb + twoToneWeight * (TWO_TONE_SPAN_DB - photoSpanDb));
  const clip = twoToneWeight * TWO_TONE_CLIP;
  return new Uint8ClampedArray(LEVEL_COUNT).map(
    (_, index) => (MAX_INTENSITY * (applyCurve(index / (LEVEL_COUNT - 1)) - clip)) / (1 - 2 * clip),
  );
}
