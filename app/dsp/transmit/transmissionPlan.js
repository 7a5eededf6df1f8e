import { computeCenterHz, validateRange } from "../frequencyRange";
import { computePictureSampleCount, convertMsToSamples } from "../timing";
import { PEAK_AMPLITUDE } from "./level";
import { planMorseId } from "./morse";
import { computeIdFrequencyHz } from "./tones";

/** 20 dB under the picture's peak, so their sum stays 2.2 dB under full scale. */
const VOX_HOLD_AMPLITUDE = PEAK_AMPLITUDE / 10;

/** A range may start at 0 Hz, where a tone is silence. */
const MIN_VOX_HOLD_HZ = 100;

export function computeVoxHoldFrequencyHz(range) {
  return Math.max(range.fMinHz, Math.min(MIN_VOX_HOLD_HZ, computeIdFrequencyHz(range)));
}

/**
 * Lays out header tone, picture and Morse ID in that order, in samples. `tones` holds everything
 * but the picture, for mixTones.
 */
export function planTransmission({ width, height }, options) {
  const { fMinHz, fMaxHz, headerToneMs = 0, morseCallsign = "", voxHold = false } = options;
  const range = { fMinHz, fMaxHz };
  validateRange(range);
  if (!Number.isFinite(headerToneMs) || headerToneMs < 0) {
    throw new RangeError(`headerToneMs must be at least 0, got ${headerToneMs}`);
  }

  const pictureStart = convertMsToSamples(headerToneMs);
  const pictureEnd = pictureStart + computePictureSampleCount({ width, height, ...range });
  const tones = [];
  let sampleCount = pictureEnd;
  if (pictureStart > 0) {
    tones.push({ offset: 0, length: pictureStart, frequencyHz: computeCenterHz(range) });
  }
  if (morseCallsign) {
    const frequencyHz = computeIdFrequencyHz(range);
    const morseId = planMorseId(morseCallsign, { startOffset: pictureEnd, frequencyHz });
    tones.push(...morseId.tones);
    sampleCount = morseId.endOffset;
  }
  if (voxHold) {
    tones.push({
      offset: pictureStart,
      length: sampleCount - pictureStart,
      frequencyHz: computeVoxHoldFrequencyHz(range),
      amplitude: VOX_HOLD_AMPLITUDE,
    });
  }
  return { pictureStart, pictureEnd, sampleCount, tones };
}
