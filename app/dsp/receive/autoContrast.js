import { createNoiseFloorTracker } from "./noiseFloor";
import { COLUMN_COUNT, MIN_LEVEL_DB } from "./spectrumAnalyzer";
import { getQuantile } from "./statistics";
import { findStoredRows, HISTORY_ROW_COUNT } from "./waterfallHistory";

const DEFAULT_LEVELS = { floorDb: -100, ceilingDb: 0 };

/** A signal sets the ceiling only if it fills the top 3% of the columns for SIGNAL_ROW_COUNT rows. */
const SIGNAL_QUANTILE = 0.97;
const SIGNAL_ROW_COUNT = 4;
const ATTACK_WEIGHT = 0.25;
const RELEASE_DB_PER_ROW = 0.25;

const FLOOR_MARGIN_DB = 3;
const CEILING_MARGIN_DB = 2;
const MIN_SPAN_DB = 20;
const MAX_SPAN_DB = 36;

/** Sets the strongest peak and both of its slopes to the level at their foot. */
function removeStrongestPeak(levelsDb) {
  let peak = 0;
  for (let column = 1; column < COLUMN_COUNT; column++) {
    if (levelsDb[column] > levelsDb[peak]) peak = column;
  }
  let left = peak;
  while (left > 0 && levelsDb[left - 1] <= levelsDb[left]) left--;
  let right = peak;
  while (right < COLUMN_COUNT - 1 && levelsDb[right + 1] <= levelsDb[right]) right++;
  levelsDb.fill(Math.min(levelsDb[left], levelsDb[right]), left, right + 1);
}

/**
 * Fits the colour map between the noise floor and the signal. Push the same rows as to the
 * waterfall history; `getLevels({ offset, rowCount })` returns `{ floorDb, ceilingDb }` for them.
 */
export function createAutoContrast() {
  const trackNoiseFloor = createNoiseFloorTracker();
  const noiseLevelsDb = new Float32Array(HISTORY_ROW_COUNT);
  const signalLevelsDb = new Float32Array(HISTORY_ROW_COUNT);
  const recentPeaksDb = new Array(SIGNAL_ROW_COUNT).fill(MIN_LEVEL_DB);
  const sortedLevelsDb = new Float32Array(COLUMN_COUNT);
  let totalRowCount = 0;
  let noiseDb = Infinity;
  let signalDb = MIN_LEVEL_DB;

  function pushRow(levelsDb) {
    sortedLevelsDb.set(levelsDb);
    // Digital silence, as from a microphone that is starting, says nothing about the noise.
    const isSilent = levelsDb.every((levelDb) => levelDb <= MIN_LEVEL_DB);
    removeStrongestPeak(sortedLevelsDb);
    sortedLevelsDb.sort();
    if (!isSilent) noiseDb = trackNoiseFloor(sortedLevelsDb);

    recentPeaksDb[totalRowCount % SIGNAL_ROW_COUNT] = getQuantile(sortedLevelsDb, SIGNAL_QUANTILE);
    const errorDb = Math.min(...recentPeaksDb) - signalDb;
    signalDb += Math.max(ATTACK_WEIGHT * errorDb, -RELEASE_DB_PER_ROW);

    noiseLevelsDb[totalRowCount % HISTORY_ROW_COUNT] = noiseDb;
    signalLevelsDb[totalRowCount % HISTORY_ROW_COUNT] = signalDb;
    totalRowCount++;
  }

  function getLevels(view) {
    const { startRow, endRow } = findStoredRows(totalRowCount, view);
    let lowestDb = Infinity;
    let highestDb = MIN_LEVEL_DB;
    for (let row = startRow; row < endRow; row++) {
      const index = row % HISTORY_ROW_COUNT;
      if (noiseLevelsDb[index] < lowestDb) lowestDb = noiseLevelsDb[index];
      if (signalLevelsDb[index] > highestDb) highestDb = signalLevelsDb[index];
    }
    if (lowestDb === Infinity) return DEFAULT_LEVELS;
    const noiseTopDb = lowestDb + FLOOR_MARGIN_DB;
    const ceilingDb = Math.max(highestDb + CEILING_MARGIN_DB, noiseTopDb + MIN_SPAN_DB);
    return { floorDb: Math.max(noiseTopDb, ceilingDb - MAX_SPAN_DB), ceilingDb };
  }

  return { pushRow, getLevels };
}
