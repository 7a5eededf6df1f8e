import { ROW_DURATION_S } from "./spectrumAnalyzer";
import { getQuantile } from "./statistics";

const FALL_WEIGHT = 0.5;
const NOISE_WEIGHT = 0.05;
const AVERAGE_WEIGHT = 0.05;

/** The median of a row of noise scatters by less than this. */
const MEDIAN_SCATTER_DB = 1.5;

/** In flat noise, the 25th and 90th percentiles of a row are 9 dB apart. */
const MAX_NOISE_SPREAD_DB = 13;

/** Noise keeps its level within MAX_NOISE_DRIFT_DB for MIN_NOISE_ROW_COUNT rows; a picture does not. */
const MAX_NOISE_DRIFT_DB = 0.75;
const MIN_NOISE_ROW_COUNT = Math.round(8 / ROW_DURATION_S);

/** Slow enough for the longest picture, yet it reaches a background that is not plain noise. */
const RISE_DB_PER_ROW = 0.02 * ROW_DURATION_S;

/**
 * Returns `trackNoiseFloor(sortedLevelsDb)`, which takes each row's levels in ascending order and
 * returns the median level of the noise. The estimate falls at once, but rises quickly only to
 * what looks like noise, so it stays put under a picture that fills the range.
 */
export function createNoiseFloorTracker() {
  let floorDb = null;
  let meanMedianDb = null;
  let meanSpreadDb = 0;
  let steadyDb = Infinity;
  let steadyRowCount = 0;

  function detectSteadyNoise(medianDb, spreadDb) {
    meanMedianDb ??= medianDb;
    meanMedianDb += AVERAGE_WEIGHT * (medianDb - meanMedianDb);
    meanSpreadDb += AVERAGE_WEIGHT * (spreadDb - meanSpreadDb);
    steadyRowCount++;
    const hasDrifted = Math.abs(meanMedianDb - steadyDb) > MAX_NOISE_DRIFT_DB;
    if (hasDrifted || meanSpreadDb > MAX_NOISE_SPREAD_DB) {
      steadyDb = meanMedianDb;
      steadyRowCount = 0;
    }
    return steadyRowCount >= MIN_NOISE_ROW_COUNT;
  }

  return function trackNoiseFloor(sortedLevelsDb) {
    const medianDb = getQuantile(sortedLevelsDb, 0.5);
    const spreadDb = getQuantile(sortedLevelsDb, 0.9) - getQuantile(sortedLevelsDb, 0.25);
    const isSteadyNoise = detectSteadyNoise(medianDb, spreadDb);
    floorDb ??= medianDb;
    const errorDb = medianDb - floorDb;
    if (errorDb < -2 * MEDIAN_SCATTER_DB) floorDb += FALL_WEIGHT * errorDb;
    else if (errorDb < MEDIAN_SCATTER_DB || isSteadyNoise) floorDb += NOISE_WEIGHT * errorDb;
    else floorDb += RISE_DB_PER_ROW;
    return floorDb;
  };
}
