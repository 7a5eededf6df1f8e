import { computeQuantile, getQuantile } from "../statistics";

const MAX_INTENSITY = 255;

/** Amplitude is mapped to brightness on a logarithmic curve of this span that reaches black at 0. */
const CURVE_SPAN_DB = 26;
const CURVE_GAIN = 10 ** (CURVE_SPAN_DB / 20) - 1;

/** Share of pixels, and then of columns, that may lie beyond black or white. */
const CLIPPED_FRACTION = 0.05;

function sortColumn(powers, width, column) {
  const values = new Float32Array(powers.length / width);
  for (let row = 0; row < values.length; row++) values[row] = powers[row * width + column];
  return values.sort();
}

/** Levels are taken per column first, so that a carrier or the VOX hold tone does not set white. */
function* measureLevels(powers, width) {
  const lowPowers = new Float64Array(width);
  const highPowers = new Float64Array(width);
  for (let column = 0; column < width; column++) {
    yield (0.5 * column) / width;
    const sortedPowers = sortColumn(powers, width, column);
    lowPowers[column] = getQuantile(sortedPowers, CLIPPED_FRACTION);
    highPowers[column] = getQuantile(sortedPowers, 1 - CLIPPED_FRACTION);
  }
  return {
    blackPower: computeQuantile(lowPowers, CLIPPED_FRACTION),
    whitePower: computeQuantile(highPowers, 1 - CLIPPED_FRACTION),
  };
}

function convertRow(rowPowers, { blackPower, whitePower }, rowIntensities) {
  const { log, sqrt } = Math;
  const gain = CURVE_GAIN / sqrt(whitePower);
  const black = log(1 + gain * sqrt(blackPower));
  const scale = MAX_INTENSITY / (log(1 + CURVE_GAIN) - black);
  for (let column = 0, end = rowPowers.length; column < end; column++) {
    rowIntensities[column] = scale * (log(1 + gain * sqrt(rowPowers[column])) - black);
  }
}

/**
 * Job that converts pixel powers, bottom row first, to the 8-bit intensities of an upright picture.
 * Rows that `powers` lacks are black.
 */
export function* convertPowersToIntensities(powers, { width, height }) {
  const levels = yield* measureLevels(powers, width);
  const intensities = new Uint8ClampedArray(width * height);
  const getRow = (values, row) => values.subarray(row * width, (row + 1) * width);
  for (let row = 0; row < powers.length / width; row++) {
    yield 0.5 + (0.5 * row) / height;
    convertRow(getRow(powers, row), levels, getRow(intensities, height - 1 - row));
  }
  return new Uint8Array(intensities.buffer);
}
