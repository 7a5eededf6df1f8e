import { computeCenterHz } from "../frequencyRange";
import { BIN_WIDTH_HZ } from "./spectrumAnalyzer";
import { computeSum, convertDbToPower, countValuesAbove, findPeakIndex } from "../statistics";

export const MAX_TUNING_ERROR_HZ = 30;

const CENTER_RADIUS_HZ = 60;
const MIN_RATIO_TO_MEDIAN = convertDbToPower(20);
const MIN_RATIO_TO_OUTER_BINS = convertDbToPower(6);

/** Half the width of the Hann window's main lobe. */
const LOBE_RADIUS_BINS = 2;

/** Share of the power within CENTER_RADIUS_HZ. A vertical stroke of a picture is wider. */
const MIN_LOBE_SHARE = 0.6;

/** The bins whose centres lie in fMinHz..fMaxHz: start inclusive, end exclusive. */
function findBins(fMinHz, fMaxHz) {
  return { start: Math.ceil(fMinHz / BIN_WIDTH_HZ), end: Math.floor(fMaxHz / BIN_WIDTH_HZ) + 1 };
}

/**
 * Returns `measureCenterPeak(binPowers)`, which describes the strongest peak near the centre of the
 * range in one frame as `{ power, frequencyHz, isTone }`. isTone: it is the range's one peak.
 */
export function createCenterPeakMeter(range) {
  const centerHz = computeCenterHz(range);
  const findCenterBins = (radiusHz) => findBins(centerHz - radiusHz, centerHz + radiusHz);
  const searchBins = findCenterBins(MAX_TUNING_ERROR_HZ + BIN_WIDTH_HZ / 2);
  const centerBins = findCenterBins(CENTER_RADIUS_HZ);
  const { start, end } = findBins(range.fMinHz, range.fMaxHz);

  function isOnlyPeak(binPowers, peakPower, lobePower) {
    const outerLimit = peakPower / MIN_RATIO_TO_OUTER_BINS;
    return (
      lobePower >= MIN_LOBE_SHARE * computeSum(binPowers, centerBins.start, centerBins.end) &&
      countValuesAbove(binPowers, start, centerBins.start, outerLimit) === 0 &&
      countValuesAbove(binPowers, centerBins.end, end, outerLimit) === 0 &&
      countValuesAbove(binPowers, start, end, peakPower / MIN_RATIO_TO_MEDIAN) < (end - start) / 2
    );
  }

  return function measureCenterPeak(binPowers) {
    const peakBin = findPeakIndex(binPowers, searchBins.start, searchBins.end);
    let power = 0;
    let weightedBinSum = 0;
    for (let bin = peakBin - LOBE_RADIUS_BINS; bin <= peakBin + LOBE_RADIUS_BINS; bin++) {
      power += binPowers[bin];
      weightedBinSum += bin * binPowers[bin];
    }
    return {
      power,
      frequencyHz: (weightedBinSum / power) * BIN_WIDTH_HZ,
      isTone: isOnlyPeak(binPowers, binPowers[peakBin], power),
    };
  };
}
