import { createRandom } from "../../../../test/support/random";
import { DEFAULT_RANGE } from "../../frequencyRange";
import { runJobSync } from "../../jobs";
import { getResolutionPreset, SAMPLE_RATE_HZ } from "../../presets";
import { encodeTransmission } from "../encodeTransmission";

export const QUICK = getResolutionPreset("QUICK");

// QUICK at DEFAULT_RANGE, in samples.
export const ROW_LENGTH = 1024;
export const PICTURE_LENGTH = QUICK.height * ROW_LENGTH;

/** computeBrightness(column, row) counts from the top left. */
export function createImage(computeBrightness, { width, height } = QUICK) {
  const pixels = new Float32Array(width * height).map((_, index) =>
    computeBrightness(index % width, Math.floor(index / width)),
  );
  return { pixels, width, height };
}

export const WHITE_IMAGE = createImage(() => 1);
export const TOP_LEFT_IMAGE = createImage((column, row) => (column < 30 && row < 24 ? 1 : 0));

export function encodeImage(image, options) {
  const random = createRandom(1);
  return runJobSync(encodeTransmission(image, { ...DEFAULT_RANGE, random, ...options }));
}

export function getRowSamples(samples, rowIndex) {
  return samples.subarray(rowIndex * ROW_LENGTH, (rowIndex + 1) * ROW_LENGTH);
}

export function convertToDbfs(amplitude) {
  return 20 * Math.log10(amplitude / 32767);
}

export function findPeak(samples) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Amplitude of the sine at frequencyHz, measured through a Hann window. */
export function measureAmplitude(samples, frequencyHz) {
  let real = 0;
  let imaginary = 0;
  for (let index = 0; index < samples.length; index++) {
    const weighted = samples[index] * Math.sin((Math.PI * index) / samples.length) ** 2;
    const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ;
    real += weighted * Math.cos(phase);
    imaginary += weighted * Math.sin(phase);
  }
  return (4 * Math.hypot(real, imaginary)) / samples.length;
}

/** Mean frequency from rising zero crossings; exact for one sine. */
export function measureFrequencyHz(samples) {
  const crossings = [];
  for (let index = 1; index < samples.length; index++) {
    const [before, after] = [samples[index - 1], samples[index]];
    if (before < 0 && after >= 0) crossings.push(index - after / (after - before));
  }
  return ((crossings.length - 1) * SAMPLE_RATE_HZ) / (crossings.at(-1) - crossings[0]);
}
