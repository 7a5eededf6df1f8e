import { SAMPLE_RATE_HZ } from "../presets";
import { computeFftSize } from "../timing";
import { createFadeIn } from "./fades";
import { createRealInverseFft } from "./realInverseFft";

const CROSSFADE_FRACTION = 0.05;

function computeColumnBins({ width, fMinHz, fMaxHz }, fftSize) {
  return new Int32Array(width).map((_, column) => {
    const frequencyHz = fMinHz + ((column + 0.5) * (fMaxHz - fMinHz)) / width;
    return Math.round((frequencyHz * fftSize) / SAMPLE_RATE_HZ);
  });
}

/** Writes one interleaved complex coefficient per magnitude, with uniform random phase. */
export function assignRandomPhases(magnitudes, random, coefficients) {
  const { cos, sin, PI } = Math;
  for (let index = 0, end = magnitudes.length; index < end; index++) {
    const phase = 2 * PI * random();
    coefficients[2 * index] = magnitudes[index] * cos(phase);
    coefficients[2 * index + 1] = magnitudes[index] * sin(phase);
  }
}

/**
 * A row is periodic, so its first samples are also its continuation. Fades from the previous
 * row's `continuation` into `block`, and leaves this row's continuation in its place.
 */
function crossfadeRow(block, continuation, fadeIn) {
  for (let index = 0, end = fadeIn.length; index < end; index++) {
    const previous = continuation[index];
    const current = block[index];
    continuation[index] = current;
    block[index] = previous + (current - previous) * fadeIn[index];
  }
}

function fadeOutRow(block, fadeIn) {
  for (let index = 0; index < fadeIn.length; index++) {
    block[block.length - 1 - index] *= fadeIn[index];
  }
}

/**
 * One random-phase inverse FFT per row, with amplitude proportional to brightness.
 * The image's rows are in transmit order; each row's samples go to `appendBlock`.
 */
export function* encodeClassic({ pixels, width, height }, { fMinHz, fMaxHz, random }, appendBlock) {
  const fftSize = computeFftSize({ width, fMinHz, fMaxHz });
  const bins = computeColumnBins({ width, fMinHz, fMaxHz }, fftSize);
  const computeSamples = createRealInverseFft(fftSize, bins);
  const coefficients = new Float64Array(2 * width);
  const fadeIn = createFadeIn(Math.round(CROSSFADE_FRACTION * fftSize));
  const continuation = new Float64Array(fadeIn.length);

  for (let row = 0; row < height; row++) {
    yield row / height;
    assignRandomPhases(pixels.subarray(row * width, (row + 1) * width), random, coefficients);
    const block = computeSamples(coefficients);
    crossfadeRow(block, continuation, fadeIn);
    if (row === height - 1) fadeOutRow(block, fadeIn);
    appendBlock(block);
  }
}
