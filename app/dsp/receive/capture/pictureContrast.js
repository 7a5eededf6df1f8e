import { computeQuantile, getQuantile } from "../../statistics";
import { createToneTable, LEVEL_COUNT } from "./toneCurve";

// Black and white are quantiles within each column, then across the columns.
const BLACK_PIXEL_QUANTILE = 0.02;
const BLACK_COLUMN_QUANTILE = 0.12;
const WHITE_PIXEL_QUANTILE = 0.99;
const WHITE_COLUMN_QUANTILE = 0.96;

/** A stroke too thin for WHITE_PIXEL_QUANTILE sets white at this fraction of its amplitude. */
const MIN_WHITE_FRACTION = 0.5;

/** If the median is within this ratio of the lowest pixels, it is the noise behind sparse text. */
const MAX_NOISE_RATIO = 1.8;

/** Without this limit, the speckle of an evenly bright picture would be stretched to black. */
const MAX_BLACK_FRACTION = 0.35;

function sortColumn(amplitudes, width, column) {
  const values = new Float32Array(amplitudes.length / width);
  for (let row = 0; row < values.length; row++) values[row] = amplitudes[row * width + column];
  return values.sort();
}

/** A carrier or the VOX hold tone fills too few columns to set white. */
function* measureBlackAndWhite(amplitudes, width) {
  const columnLows = new Float64Array(width);
  const columnMedians = new Float64Array(width);
  const columnHighs = new Float64Array(width);
  for (let column = 0; column < width; column++) {
    yield (0.5 * column) / width;
    const sortedAmplitudes = sortColumn(amplitudes, width, column);
    columnLows[column] = getQuantile(sortedAmplitudes, BLACK_PIXEL_QUANTILE);
    columnMedians[column] = getQuantile(sortedAmplitudes, 0.5);
    columnHighs[column] = Math.max(
      getQuantile(sortedAmplitudes, WHITE_PIXEL_QUANTILE),
      MIN_WHITE_FRACTION * getQuantile(sortedAmplitudes, 1),
    );
  }
  const white = computeQuantile(columnHighs, WHITE_COLUMN_QUANTILE);
  const low = computeQuantile(columnLows, BLACK_COLUMN_QUANTILE);
  const median = computeQuantile(columnMedians, 0.5);
  const black = median <= MAX_NOISE_RATIO * low ? median : low;
  return { black: Math.min(black, MAX_BLACK_FRACTION * white), white };
}

function quantizeRow(rowAmplitudes, { black, white }, rowLevels, histogram) {
  const { max, min } = Math;
  const scale = white > black ? LEVEL_COUNT / (white - black) : 0;
  for (let column = 0, end = rowLevels.length; column < end; column++) {
    rowLevels[column] = max(0, min(LEVEL_COUNT - 1, scale * (rowAmplitudes[column] - black)));
    histogram[rowLevels[column]]++;
  }
}

function applyToneTable(rowLevels, toneTable, rowIntensities) {
  for (let column = 0, end = rowLevels.length; column < end; column++) {
    rowIntensities[column] = toneTable[rowLevels[column]];
  }
}

/**
 * Job that converts pixel amplitudes, bottom row first, to the 8-bit intensities of an upright
 * picture. Rows that `amplitudes` lacks are black.
 */
export function* convertToIntensities(amplitudes, { width, height }) {
  const rowCount = amplitudes.length / width;
  const getRow = (values, row) => values.subarray(row * width, (row + 1) * width);
  const limits = yield* measureBlackAndWhite(amplitudes, width);
  const levels = new Uint16Array(amplitudes.length);
  const histogram = new Uint32Array(LEVEL_COUNT);
  for (let row = 0; row < rowCount; row++) {
    yield 0.5 + (0.3 * row) / rowCount;
    quantizeRow(getRow(amplitudes, row), limits, getRow(levels, row), histogram);
  }
  const toneTable = createToneTable(histogram);
  const intensities = new Uint8Array(width * height);
  for (let row = 0; row < rowCount; row++) {
    yield 0.8 + (0.2 * row) / rowCount;
    applyToneTable(getRow(levels, row), toneTable, getRow(intensities, height - 1 - row));
  }
  return intensities;
}
