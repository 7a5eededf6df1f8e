import { computeCenterHz } from "../frequencyRange";
import { BIN_WIDTH_HZ, COLUMN_COUNT } from "../receive/spectrumAnalyzer";
import { findPeakIndex } from "../statistics";
import { computeIdFrequencyHz } from "./tones";
import { computeVoxHoldFrequencyHz } from "./transmissionPlan";

const VOX_HOLD_GUARD_HZ = 4 * BIN_WIDTH_HZ;

/** A picture with a -3 dBFS peak has columns above this level, even across 10,000 Hz. */
const MIN_TOP_DB = -50;

/** Rows whose peak is this far under the brightest row's do not count towards the top. */
const HIGHLIGHT_SPAN_DB = 4;

/**
 * Finds the level of the picture's highlights from waterfall rows. The header tone, Morse ID and
 * VOX hold each put their power in one column, up to 35 dB above the picture's, so they are ignored.
 */
export function createPictureLevelMeter(range) {
  const columnWidthHz = (range.fMaxHz - range.fMinHz) / COLUMN_COUNT;
  const toneFrequenciesHz = [computeCenterHz(range), computeIdFrequencyHz(range)];
  const firstColumn = Math.ceil(
    (computeVoxHoldFrequencyHz(range) + VOX_HOLD_GUARD_HZ - range.fMinHz) / columnWidthHz,
  );
  const peaksDb = [MIN_TOP_DB];

  function addRow(levelsDb) {
    const peakColumn = findPeakIndex(levelsDb, firstColumn);
    const peakHz = range.fMinHz + (peakColumn + 0.5) * columnWidthHz;
    const isTone = toneFrequenciesHz.some(
      (frequencyHz) => Math.abs(peakHz - frequencyHz) <= 2 * BIN_WIDTH_HZ + columnWidthHz,
    );
    if (!isTone) peaksDb.push(levelsDb[peakColumn]);
  }

  function computeTopDb() {
    const thresholdDb = Math.max(...peaksDb) - HIGHLIGHT_SPAN_DB;
    const highlightsDb = peaksDb.filter((peakDb) => peakDb >= thresholdDb);
    return highlightsDb.reduce((sum, peakDb) => sum + peakDb, 0) / highlightsDb.length;
  }

  return { addRow, computeTopDb };
}
