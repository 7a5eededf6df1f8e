import { computeCenterHz } from "../frequencyRange";
import { SAMPLE_RATE_HZ } from "../presets";
import { convertMsToSamples } from "../timing";
import { computeFadeGain } from "./fades";
import { PEAK_AMPLITUDE } from "./level";

const DEFAULT_FADE_MS = 20;
const SAMPLES_PER_STEP = 8192;

/** Receivers take a steady tone near the centre of the range for a header tone. */
const MIN_CENTER_DISTANCE_HZ = 80;

/** Frequency of the Morse ID and of the level check. */
export function computeIdFrequencyHz({ fMinHz, fMaxHz }) {
  const quarterHz = fMinHz + (fMaxHz - fMinHz) / 4;
  return Math.min(quarterHz, computeCenterHz({ fMinHz, fMaxHz }) - MIN_CENTER_DISTANCE_HZ);
}

function mixToneSection(samples, tone, startIndex, endIndex) {
  const { offset, length, frequencyHz, amplitude = PEAK_AMPLITUDE } = tone;
  const fadeLength = convertMsToSamples(tone.fadeMs ?? DEFAULT_FADE_MS);
  const phaseStep = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  const { min, round, sin } = Math;
  for (let index = startIndex; index < endIndex; index++) {
    const edgeDistance = min(index, length - 1 - index);
    const gain = edgeDistance < fadeLength ? computeFadeGain(edgeDistance, fadeLength) : 1;
    samples[offset + index] += round(amplitude * gain * sin(phaseStep * index));
  }
}

/**
 * Adds sine tones with raised-cosine edges to `samples`. A tone is
 * `{ offset, length, frequencyHz, amplitude?, fadeMs? }`, with offset and length in samples.
 */
export function* mixTones(samples, tones) {
  const totalLength = tones.reduce((sum, { length }) => sum + length, 0);
  let mixedLength = 0;
  for (const tone of tones) {
    for (let startIndex = 0; startIndex < tone.length; startIndex += SAMPLES_PER_STEP) {
      const endIndex = Math.min(tone.length, startIndex + SAMPLES_PER_STEP);
      mixToneSection(samples, tone, startIndex, endIndex);
      yield (mixedLength + endIndex) / totalLength;
    }
    mixedLength += tone.length;
  }
}
