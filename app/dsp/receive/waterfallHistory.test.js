import { COLUMN_COUNT } from "./spectrumAnalyzer";
import { createWaterfallHistory, HISTORY_ROW_COUNT } from "./waterfallHistory";

function createHistory(rowLevelsDb) {
  const history = createWaterfallHistory();
  for (const levelDb of rowLevelsDb) history.pushRow(new Float32Array(COLUMN_COUNT).fill(levelDb));
  return history;
}

function readFirstColumn(history, view) {
  return Array.from(history.readRows(view).filter((_, index) => index % COLUMN_COUNT === 0));
}

const overflowingLevelsDb = [0, -28, ...new Array(HISTORY_ROW_COUNT - 2).fill(-56), -84];

test("rows are read newest first, with -140 to 0 dB as 0 to 255", () => {
  const history = createHistory([-140, -28, 0]);
  expect(readFirstColumn(history, { offset: 0, rowCount: 3 })).toEqual([255, 204, 0]);
});

test("levels beyond the scale are clamped", () => {
  expect(readFirstColumn(createHistory([-200, 6]), { offset: 0, rowCount: 2 })).toEqual([255, 0]);
});

test("an offset skips the newest rows, and rows before the first are 0", () => {
  const history = createHistory([-28, 0]);
  expect(readFirstColumn(history, { offset: 1, rowCount: 3 })).toEqual([204, 0, 0]);
});

test("rows stay in order across the end of the ring buffer", () => {
  const history = createHistory(overflowingLevelsDb);
  expect(readFirstColumn(history, { offset: 0, rowCount: 2 })).toEqual([102, 153]);
});

test("a row that has been overwritten reads as 0", () => {
  const view = { offset: HISTORY_ROW_COUNT - 1, rowCount: 2 };
  expect(readFirstColumn(createHistory(overflowingLevelsDb), view)).toEqual([204, 0]);
});

test("the stored count stops at 1024 while the total goes on", () => {
  const history = createHistory(overflowingLevelsDb);
  expect([history.getRowCount(), history.getTotalRowCount()]).toEqual([1024, 1025]);
});
