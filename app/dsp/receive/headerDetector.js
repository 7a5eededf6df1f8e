import { computeCenterHz } from "../frequencyRange";
import { createCenterPeakMeter, MAX_TUNING_ERROR_HZ } from "./centerPeak";
import { BIN_WIDTH_HZ, ROW_DURATION_S } from "./spectrumAnalyzer";
import { computeQuantile, convertDbToPower } from "../statistics";

const HOLD_S = 0.5;
export const HOLD_FRAME_COUNT = Math.ceil(HOLD_S / ROW_DURATION_S);

/** A frame under this level holds less than half of a tone, or only its echo. */
const ON_RATIO = convertDbToPower(-5);

/** A tone that has been held may fade to this level. */
const OFF_RATIO = convertDbToPower(-10);

const MAX_DRIFT_HZ = BIN_WIDTH_HZ;

/** Over STEADY_FRAME_COUNT frames, a sine varies less than this, and a painted line more. */
const STEADY_FRAME_COUNT = 5;
const STEADY_POWER_RATIO = convertDbToPower(2);
const STEADY_DRIFT_HZ = 0.5;

/** Returns `{ power, frequencyHz }` if all of `peaks` belong to one tone, or else null. */
function findHeldTone(peaks, centerHz) {
  if (peaks.length < HOLD_FRAME_COUNT || !peaks.every((peak) => peak.isTone)) return null;
  const powers = peaks.map((peak) => peak.power);
  const frequenciesHz = peaks.map((peak) => peak.frequencyHz);
  const power = computeQuantile(powers, 0.5);
  const frequencyHz = computeQuantile(frequenciesHz, 0.5);
  const isHeld =
    Math.min(powers[0], powers[powers.length - 1]) >= ON_RATIO * power &&
    Math.round(Math.abs(frequencyHz - centerHz)) <= MAX_TUNING_ERROR_HZ &&
    frequenciesHz.every((peakHz) => Math.abs(peakHz - frequencyHz) <= MAX_DRIFT_HZ);
  return isHeld ? { power, frequencyHz } : null;
}

function arePeaksSteady(peaks) {
  const powers = peaks.map((peak) => peak.power);
  const frequenciesHz = peaks.map((peak) => peak.frequencyHz);
  return (
    Math.max(...powers) <= STEADY_POWER_RATIO * Math.min(...powers) &&
    Math.max(...frequenciesHz) <= STEADY_DRIFT_HZ + Math.min(...frequenciesHz)
  );
}

/**
 * Finds tones at the centre of the range. `pushFrame(binPowers, timeS)` takes each frame with the
 * time of its centre. Per tone, it calls `onToneHeld({ power, frequencyHz, startS, heldS })` after
 * HOLD_S, then `onToneEnd({ endS, wasSteady })`, unless a stronger tone replaces it first.
 */
export function createHeaderDetector(range, { onToneHeld, onToneEnd }) {
  const measureCenterPeak = createCenterPeakMeter(range);
  const centerHz = computeCenterHz(range);
  const recentPeaks = [];
  let activeTone = null;
  let lastOnS = 0;
  let wasSteady = false;
  let previousPower = 0;
  // The lowest level of two consecutive frames since the last tone. A new tone must rise above
  // it, so a carrier is not reported again each time a stronger signal uncovers it.
  let troughPower = 0;

  function trackActiveTone(peak, timeS) {
    // Under interference the tone is no longer the only peak, but it keeps its level and frequency.
    const isOn = peak.isTone
      ? peak.power >= OFF_RATIO * activeTone.power
      : arePeaksSteady([activeTone, peak]);
    if (isOn) {
      lastOnS = timeS;
    } else if (timeS - lastOnS > 1.5 * ROW_DURATION_S) {
      activeTone = null;
      onToneEnd({ endS: lastOnS + ROW_DURATION_S / 2, wasSteady });
    }
  }

  function startTone(tone, timeS) {
    activeTone = tone;
    lastOnS = timeS;
    wasSteady = false;
    troughPower = Infinity;
    const startS = timeS - (HOLD_FRAME_COUNT - 0.5) * ROW_DURATION_S;
    onToneHeld({ ...tone, startS, heldS: timeS + ROW_DURATION_S });
  }

  function pushFrame(binPowers, timeS) {
    const peak = measureCenterPeak(binPowers);
    if (recentPeaks.push(peak) > HOLD_FRAME_COUNT) recentPeaks.shift();
    troughPower = Math.min(troughPower, Math.max(previousPower, peak.power));
    previousPower = peak.power;
    if (activeTone) trackActiveTone(peak, timeS);

    const tone = findHeldTone(recentPeaks, centerHz);
    if (!tone) return;
    if (troughPower <= OFF_RATIO * tone.power) startTone(tone, timeS);
    wasSteady ||= arePeaksSteady(recentPeaks.slice(-STEADY_FRAME_COUNT));
  }

  return { pushFrame };
}
