import { clamp } from "../../utils/clamp";
import { ROW_DURATION_S } from "./spectrumAnalyzer";
import { getQuantile } from "../statistics";

// Weights of one row in an exponential average.
const FAST_WEIGHT = 0.5;
const MEDIUM_WEIGHT = 0.1;
const SLOW_WEIGHT = 0.06;

/** The median of a row of noise is within this of the floor. */
const MAX_SCATTER_DB = 3;

/** Within a picture, a row that is further above the floor may be dark grey. */
const PICTURE_SCATTER_DB = 0.5;

/** In flat noise, the 25th and 90th percentiles of a row are 9 dB apart. */
const MAX_NOISE_SPREAD_DB = 13;
const MAX_NOISE_DRIFT_DB = 1;
const MIN_NOISE_ROW_COUNT = Math.round(5 / ROW_DURATION_S);

/** After a header tone, a picture is over once the level has been at the floor for this long. */
const PICTURE_TIMEOUT_ROW_COUNT = Math.round(10 / ROW_DURATION_S);

/** Slow enough for a long picture, yet it reaches a background that is not plain noise. */
const CREEP_DB_PER_ROW = 0.02 * ROW_DURATION_S;
const MAX_RISE_DB_PER_ROW = 1;

/** Slow enough that a dropout in the input does not light up the noise. */
const MAX_FALL_DB_PER_ROW = 0.25;

/** Returns a function that tells whether the latest rows have been flat and level, as noise is. */
function createSteadyNoiseDetector() {
  let meanMedianDb = null;
  let meanSpreadDb = 0;
  let steadyDb = Infinity;
  let steadyRowCount = 0;

  return function detectSteadyNoise(medianDb, spreadDb) {
    meanMedianDb ??= medianDb;
    meanMedianDb += MEDIUM_WEIGHT * (medianDb - meanMedianDb);
    meanSpreadDb += MEDIUM_WEIGHT * (spreadDb - meanSpreadDb);
    steadyRowCount++;
    const hasDrifted = Math.abs(meanMedianDb - steadyDb) > MAX_NOISE_DRIFT_DB;
    if (hasDrifted || meanSpreadDb > MAX_NOISE_SPREAD_DB) {
      steadyDb = meanMedianDb;
      steadyRowCount = 0;
    }
    return steadyRowCount >= MIN_NOISE_ROW_COUNT;
  };
}

/**
 * Returns `trackNoiseFloor(sortedLevelsDb, hasHeaderTone)`, which takes each row's levels in
 * ascending order and returns the median level of the noise. The estimate rises only to steady
 * noise, and not while a picture follows a header tone, since a clear sky also looks like noise.
 */
export function createNoiseFloorTracker() {
  const detectSteadyNoise = createSteadyNoiseDetector();
  let floorDb = null;
  let quietRowCount = PICTURE_TIMEOUT_ROW_COUNT;

  return function trackNoiseFloor(sortedLevelsDb, hasHeaderTone) {
    const medianDb = getQuantile(sortedLevelsDb, 0.5);
    const spreadDb = getQuantile(sortedLevelsDb, 0.9) - getQuantile(sortedLevelsDb, 0.25);
    const isSteadyNoise = detectSteadyNoise(medianDb, spreadDb);
    floorDb ??= medianDb;
    const errorDb = medianDb - floorDb;

    const isInPicture = hasHeaderTone || quietRowCount < PICTURE_TIMEOUT_ROW_COUNT;
    const isQuiet = !hasHeaderTone && errorDb <= MAX_SCATTER_DB;
    if (isInPicture) quietRowCount = isQuiet ? quietRowCount + 1 : 0;

    if (hasHeaderTone && errorDb < -MAX_SCATTER_DB) {
      floorDb += FAST_WEIGHT * errorDb;
    } else {
      const canRise = !isInPicture && (isQuiet || isSteadyNoise);
      const stepDb =
        canRise || errorDb < PICTURE_SCATTER_DB ? SLOW_WEIGHT * errorDb : CREEP_DB_PER_ROW;
      floorDb += clamp(stepDb, -MAX_FALL_DB_PER_ROW, MAX_RISE_DB_PER_ROW);
    }
    return floorDb;
  };
}
