import { createStore } from "zustand";
import { createAutoContrast } from "../../dsp/receive/autoContrast";
import { COLUMN_COUNT, ROW_DURATION_S } from "../../dsp/receive/spectrumAnalyzer";
import { createWaterfallHistory, HISTORY_ROW_COUNT } from "../../dsp/receive/waterfallHistory";
import { createRaster } from "../../image/waterfall/raster";
import { clamp } from "../../utils/clamp";

export const MIN_SAVED_ROW_COUNT = 10;

/** Rows in view for 5, 15 and 45 s, and for the whole history. */
export const VIEW_ROW_COUNTS = [
  ...[5, 15, 45].map((durationS) => Math.round(durationS / ROW_DURATION_S)),
  HISTORY_ROW_COUNT,
];

const EMPTY_VIEW = {
  /** The frequency range that the rows were received with. */
  range: null,
  rowCount: 0,
  /** Rows between the newest row and the top of the view. */
  offset: 0,
  /** The rows in view, newest first, and AUTO's levels for them. */
  raster: null,
  autoLevels: null,
};

/** The received rows and the part of them that is in view. */
export function createWaterfall() {
  const store = createStore(() => ({
    ...EMPTY_VIEW,
    viewRowCount: VIEW_ROW_COUNTS[1],
    viewAspectRatio: 1,
  }));
  let history = createWaterfallHistory();
  let autoContrast = createAutoContrast();
  let publishedRowCount = 0;
  let savedRowCount = 0;
  let firstHeaderRowIndex = Infinity;

  function publishView(requestedOffset, viewRowCount) {
    const rowCount = history.getRowCount();
    if (rowCount === 0) return store.setState({ viewRowCount });
    const offset = clamp(Math.round(requestedOffset), 0, Math.max(0, rowCount - viewRowCount));
    const rows = { offset, rowCount: Math.min(rowCount, viewRowCount) };
    const intensities = history.readRows(rows);
    const raster = createRaster({ intensities, width: COLUMN_COUNT, height: rows.rowCount });
    store.setState({
      rowCount,
      offset,
      viewRowCount,
      raster,
      autoLevels: autoContrast.getLevels(rows),
    });
  }

  /** Shows the rows pushed since the last call. A view that was dragged back stays on its rows. */
  function publishRows() {
    const addedRowCount = history.getTotalRowCount() - publishedRowCount;
    if (addedRowCount === 0) return;
    publishedRowCount += addedRowCount;
    const { offset, viewRowCount } = store.getState();
    publishView(offset > 0 ? offset + addedRowCount : 0, viewRowCount);
  }

  function clearRows(range) {
    history = createWaterfallHistory();
    autoContrast = createAutoContrast();
    publishedRowCount = 0;
    savedRowCount = 0;
    firstHeaderRowIndex = Infinity;
    store.setState({ ...EMPTY_VIEW, range });
  }

  return {
    store,
    pushRow(levelsDb) {
      history.pushRow(levelsDb);
      autoContrast.pushRow(levelsDb);
    },
    publishRows,
    clearRows,
    setOffset: (offset) => publishView(offset, store.getState().viewRowCount),
    setViewRowCount: (viewRowCount) => publishView(store.getState().offset, viewRowCount),
    setViewAspectRatio: (viewAspectRatio) => store.setState({ viewAspectRatio }),
    markHeaderTone() {
      firstHeaderRowIndex = Math.min(firstHeaderRowIndex, history.getTotalRowCount());
    },
    /** True if a header tone arrived in or before the rows in view. */
    hasHeaderTone: () => firstHeaderRowIndex <= publishedRowCount - store.getState().offset,
    markRowsSaved() {
      savedRowCount = publishedRowCount;
    },
    hasUnsavedRows: () => publishedRowCount - savedRowCount >= MIN_SAVED_ROW_COUNT,
  };
}
