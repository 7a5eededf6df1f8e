import { SAMPLE_RATE_HZ } from "./presets";

export function convertSamplesToMs(sampleCount) {
  return (sampleCount * 1000) / SAMPLE_RATE_HZ;
}

export function convertMsToSamples(durationMs) {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

/** Samples per picture row: the smallest power of two whose bin spacing resolves every column. */
export function computeFftSize({ width, fMinHz, fMaxHz }) {
  const columnSpacingHz = (fMaxHz - fMinHz) / width;
  let fftSize = 2;
  while (SAMPLE_RATE_HZ / fftSize > columnSpacingHz) fftSize *= 2;
  return fftSize;
}

/** Length of the picture alone, without header tone or Morse ID. */
export function computePictureSampleCount({ width, height, fMinHz, fMaxHz }) {
  return height * computeFftSize({ width, fMinHz, fMaxHz });
}

export function computePictureDurationS(preset, range) {
  return computePictureSampleCount({ ...preset, ...range }) / SAMPLE_RATE_HZ;
}
