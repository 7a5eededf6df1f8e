import { computeCenterHz } from "../frequencyRange";
import { createCenterPeakMeter, MAX_TUNING_ERROR_HZ } from "./centerPeak";
import { BIN_WIDTH_HZ, ROW_DURATION_S } from "./spectrumAnalyzer";
import { computeQuantile, convertDbToPower } from "./statistics";

const HOLD_S = 0.5;
export const HOLD_FRAME_COUNT = Math.ceil(HOLD_S / ROW_DURATION_S);

/** A frame this far under the tone holds only its edge or its echo. */
const OFF_RATIO = convertDbToPower(-10);

/** At this level the tone is still on, even while interference hides that it is the only peak. */
const FULL_LEVEL_RATIO = convertDbToPower(-3);

const MAX_DRIFT_HZ = 1.5 * BIN_WIDTH_HZ;

/** Returns `{ power, frequencyHz }` if all of `peaks` belong to one steady tone, or else null. */
function findHeldTone(peaks, centerHz) {
  if (peaks.length < HOLD_FRAME_COUNT || !peaks.every((peak) => peak.isTone)) return null;
  const powers = peaks.map((peak) => peak.power);
  const frequenciesHz = peaks.map((peak) => peak.frequencyHz);
  const power = computeQuantile(powers, 0.5);
  const frequencyHz = computeQuantile(frequenciesHz, 0.5);
  const isHeld =
    Math.min(powers[0], powers[powers.length - 1]) >= OFF_RATIO * power &&
    Math.round(Math.abs(frequencyHz - centerHz)) <= MAX_TUNING_ERROR_HZ &&
    frequenciesHz.every((peakHz) => Math.abs(peakHz - frequencyHz) <= MAX_DRIFT_HZ);
  return isHeld ? { power, frequencyHz } : null;
}

/**
 * Finds steady tones at the centre of the range. `pushFrame(binPowers, timeS)` takes each frame
 * with the time of its centre. Per tone, it calls `onToneHeld({ power, frequencyHz, startS,
 * heldS })` after HOLD_S, then `onToneEnd(endS)`, unless a stronger tone replaces it first.
 */
export function createHeaderDetector(range, { onToneHeld, onToneEnd }) {
  const measureCenterPeak = createCenterPeakMeter(range);
  const centerHz = computeCenterHz(range);
  const recentPeaks = [];
  let activeTone = null;
  let lastOnS = 0;
  let previousPower = 0;
  // The lowest level of two consecutive frames since the last tone. A new tone must rise above
  // it, so a carrier is not reported again each time a stronger signal uncovers it.
  let troughPower = 0;

  function trackActiveTone({ power, isTone }, timeS) {
    if (power >= activeTone.power * (isTone ? OFF_RATIO : FULL_LEVEL_RATIO)) {
      lastOnS = timeS;
    } else if (timeS - lastOnS > 1.5 * ROW_DURATION_S) {
      activeTone = null;
      onToneEnd(lastOnS + ROW_DURATION_S / 2);
    }
  }

  function pushFrame(binPowers, timeS) {
    const peak = measureCenterPeak(binPowers);
    if (recentPeaks.push(peak) > HOLD_FRAME_COUNT) recentPeaks.shift();
    troughPower = Math.min(troughPower, Math.max(previousPower, peak.power));
    previousPower = peak.power;
    if (activeTone) trackActiveTone(peak, timeS);

    const tone = findHeldTone(recentPeaks, centerHz);
    if (!tone || troughPower > OFF_RATIO * tone.power) return;
    activeTone = tone;
    lastOnS = timeS;
    troughPower = Infinity;
    const startS = timeS - (HOLD_FRAME_COUNT - 0.5) * ROW_DURATION_S;
    onToneHeld({ ...tone, startS, heldS: timeS + ROW_DURATION_S });
  }

  return { pushFrame };
}
