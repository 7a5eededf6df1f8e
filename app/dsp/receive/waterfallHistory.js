import { COLUMN_COUNT, MIN_LEVEL_DB } from "./spectrumAnalyzer";

export { MIN_LEVEL_DB };
export const MAX_LEVEL_DB = 0;
export const HISTORY_ROW_COUNT = 1024;

const STEPS_PER_DB = 255 / (MAX_LEVEL_DB - MIN_LEVEL_DB);

/**
 * Rows are numbered from 0 in order of arrival. Returns the numbers of the stored rows among the
 * rowCount rows that end `offset` rows before the newest: startRow inclusive, endRow exclusive.
 */
export function findStoredRows(totalRowCount, { offset, rowCount }) {
  return {
    startRow: Math.max(0, totalRowCount - HISTORY_ROW_COUNT, totalRowCount - offset - rowCount),
    endRow: Math.min(totalRowCount, totalRowCount - offset),
  };
}

/** Keeps the newest HISTORY_ROW_COUNT rows as bytes; 0-255 is MIN_LEVEL_DB to MAX_LEVEL_DB. */
export function createWaterfallHistory() {
  const levels = new Uint8Array(HISTORY_ROW_COUNT * COLUMN_COUNT);
  const clampedLevels = new Uint8ClampedArray(levels.buffer);
  const getRowStart = (row) => (row % HISTORY_ROW_COUNT) * COLUMN_COUNT;
  let totalRowCount = 0;

  function pushRow(levelsDb) {
    const start = getRowStart(totalRowCount++);
    for (let column = 0; column < COLUMN_COUNT; column++) {
      clampedLevels[start + column] = (levelsDb[column] - MIN_LEVEL_DB) * STEPS_PER_DB;
    }
  }

  /** Returns a new array of rowCount rows, newest first. Rows that are not stored are 0. */
  function readRows({ offset, rowCount }) {
    const rows = new Uint8Array(rowCount * COLUMN_COUNT);
    const { startRow, endRow } = findStoredRows(totalRowCount, { offset, rowCount });
    for (let row = startRow; row < endRow; row++) {
      const start = getRowStart(row);
      const outputRow = totalRowCount - 1 - offset - row;
      rows.set(levels.subarray(start, start + COLUMN_COUNT), outputRow * COLUMN_COUNT);
    }
    return rows;
  }

  return {
    pushRow,
    readRows,
    getRowCount: () => Math.min(totalRowCount, HISTORY_ROW_COUNT),
    getTotalRowCount: () => totalRowCount,
  };
}
