import { HOLD_FRAME_COUNT } from "../headerDetector";
import { BIN_WIDTH_HZ } from "../spectrumAnalyzer";
import { computeQuantile, convertDbToPower } from "../../statistics";
import { averageFrames } from "./bandHistory";

/** Bands nearer than this to the header tone hold its leakage, and no measure of the background. */
const TONE_RADIUS_HZ = 20;

/** Assumed power of the whole background, relative to the header tone, when it is lower still. */
const MIN_BACKGROUND_RATIO = convertDbToPower(-50);

/** Stations come and go, so every band is expected to reach the level of the busier ones. */
const BUSY_QUANTILE = 0.85;

/** Bands at this quantile are dark in most picture rows, so they follow the noise. */
const QUIET_QUANTILE = 0.25;

export function measureQuietPower(bandPowers) {
  return computeQuantile(bandPowers, QUIET_QUANTILE);
}

/**
 * Measures what the channel holds besides the picture, at the moment that `tone` has been held:
 * - bandPowers: the power to expect in each band.
 * - quietPower: measureQuietPower of the background.
 * - maxGain: how much louder the background was before the tone. A radio's AGC lowers the noise
 *   during a transmission, and restores it afterwards.
 */
export function measureBackground({ frames, bandCount, binsPerBand, getBandCenterHz }, tone) {
  const minPower = (MIN_BACKGROUND_RATIO * tone.power) / bandCount;
  const minDistanceHz = TONE_RADIUS_HZ + (binsPerBand * BIN_WIDTH_HZ) / 2;
  const isClearOfTone = (band) =>
    Math.abs(getBandCenterHz(band) - tone.frequencyHz) > minDistanceHz;

  // The first held frame is left out: it has the click of the tone's onset.
  const toneFrames = frames.slice(1 - HOLD_FRAME_COUNT);
  const powers = averageFrames(toneFrames).map((power) => Math.max(power, minPower));
  const clearPowers = powers.filter((_, band) => isClearOfTone(band));
  const busyPower = computeQuantile(clearPowers, BUSY_QUANTILE);
  const quietPower = measureQuietPower(clearPowers);

  const earlierPowers = frames.slice(0, 1 - HOLD_FRAME_COUNT).map(measureQuietPower);
  return {
    bandPowers: powers.map((power, band) => Math.max(busyPower, isClearOfTone(band) ? power : 0)),
    quietPower,
    maxGain: Math.max(1, computeQuantile(earlierPowers, 0.5) / quietPower),
  };
}
