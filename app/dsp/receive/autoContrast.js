import { createNoiseFloorTracker } from "./noiseFloor";
import { COLUMN_COUNT, MIN_LEVEL_DB } from "./spectrumAnalyzer";
import { findPeakIndex, getQuantile } from "../statistics";
import { findStoredRows, HISTORY_ROW_COUNT } from "./waterfallHistory";

/** The waterfall's scale without AUTO, and with AUTO until there are rows to fit. */
export const FIXED_LEVELS = { floorDb: -100, ceilingDb: 0 };

/** A signal sets the ceiling only if it fills 3% of the columns for SIGNAL_ROW_COUNT rows. */
const SIGNAL_QUANTILE = 0.97;
const SIGNAL_ROW_COUNT = 4;
const ATTACK_WEIGHT = 0.25;
const RELEASE_DB_PER_ROW = 0.25;

const FLOOR_MARGIN_DB = 3;
const CEILING_MARGIN_DB = 2;
const MIN_SPAN_DB = 20;
const MAX_SPAN_DB = 32;

const MAX_HEADER_OFFSET_COLUMNS = 6;
const MIN_HEADER_PROMINENCE_DB = 15;

/** An input delivers digital silence while it starts, which says nothing about its noise. */
const STARTUP_ROW_COUNT = 12;

/** The strongest peak, with the columns at the foot of its two slopes. */
function findStrongestPeak(levelsDb) {
  const peak = findPeakIndex(levelsDb);
  let left = peak;
  while (left > 0 && levelsDb[left - 1] <= levelsDb[left]) left--;
  let right = peak;
  while (right < COLUMN_COUNT - 1 && levelsDb[right + 1] <= levelsDb[right]) right++;
  return { peakDb: levelsDb[peak], left, right };
}

/**
 * Fits the colour map between the noise floor and the signal. Push the same rows as to the
 * waterfall history; `getLevels({ offset, rowCount })` returns `{ floorDb, ceilingDb }` for them.
 */
export function createAutoContrast() {
  const trackNoiseFloor = createNoiseFloorTracker();
  const noiseLevelsDb = new Float32Array(HISTORY_ROW_COUNT);
  const signalLevelsDb = new Float32Array(HISTORY_ROW_COUNT);
  const recentTopsDb = new Array(SIGNAL_ROW_COUNT).fill(MIN_LEVEL_DB);
  const sortedLevelsDb = new Float32Array(COLUMN_COUNT);
  let totalRowCount = 0;
  let firstNoiseRow = 0;
  let noiseDb = MIN_LEVEL_DB;
  let signalDb = MIN_LEVEL_DB;

  function pushRow(levelsDb) {
    const { peakDb, left, right } = findStrongestPeak(levelsDb);
    // Without its strongest peak, a row shows neither a header tone nor a carrier.
    sortedLevelsDb.set(levelsDb);
    sortedLevelsDb.fill(Math.min(levelsDb[left], levelsDb[right]), left, right + 1).sort();
    const topDb = getQuantile(sortedLevelsDb, SIGNAL_QUANTILE);

    const hasHeaderTone =
      Math.max(left - COLUMN_COUNT / 2, COLUMN_COUNT / 2 - right) <= MAX_HEADER_OFFSET_COLUMNS &&
      peakDb - topDb >= MIN_HEADER_PROMINENCE_DB;
    const isStarting = peakDb <= MIN_LEVEL_DB && totalRowCount < STARTUP_ROW_COUNT;
    // The two rows after the silence still overlap it.
    if (isStarting) firstNoiseRow = totalRowCount + 3;
    if (totalRowCount >= firstNoiseRow) noiseDb = trackNoiseFloor(sortedLevelsDb, hasHeaderTone);

    recentTopsDb[totalRowCount % SIGNAL_ROW_COUNT] = topDb;
    const errorDb = Math.min(...recentTopsDb) - signalDb;
    signalDb += Math.max(ATTACK_WEIGHT * errorDb, -RELEASE_DB_PER_ROW);

    noiseLevelsDb[totalRowCount % HISTORY_ROW_COUNT] = noiseDb;
    signalLevelsDb[totalRowCount % HISTORY_ROW_COUNT] = signalDb;
    totalRowCount++;
  }

  function getLevels(view) {
    const { startRow, endRow } = findStoredRows(totalRowCount, view);
    if (endRow <= Math.max(startRow, firstNoiseRow)) return FIXED_LEVELS;
    let highestDb = MIN_LEVEL_DB;
    for (let row = startRow; row < endRow; row++) {
      const levelDb = signalLevelsDb[row % HISTORY_ROW_COUNT];
      if (levelDb > highestDb) highestDb = levelDb;
    }
    const noiseTopDb = noiseLevelsDb[(endRow - 1) % HISTORY_ROW_COUNT] + FLOOR_MARGIN_DB;
    const ceilingDb = Math.max(highestDb + CEILING_MARGIN_DB, noiseTopDb + MIN_SPAN_DB);
    return { floorDb: Math.max(noiseTopDb, ceilingDb - MAX_SPAN_DB), ceilingDb };
  }

  return { pushRow, getLevels };
}
