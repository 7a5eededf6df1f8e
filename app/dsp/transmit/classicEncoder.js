import { SAMPLE_RATE_HZ } from "../presets";
import { computeFftSize } from "../timing";
import { createFadeIn, crossfadeBlock, fadeOutBlock } from "./fades";
import { assignRandomPhases } from "./randomPhases";
import { createRealInverseFft } from "./realInverseFft";

const CROSSFADE_FRACTION = 0.05;

function computeColumnBins({ width, fMinHz, fMaxHz }, fftSize) {
  return new Int32Array(width).map((_, column) => {
    const frequencyHz = fMinHz + ((column + 0.5) * (fMaxHz - fMinHz)) / width;
    return Math.round((frequencyHz * fftSize) / SAMPLE_RATE_HZ);
  });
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
  let continuation = new Float64Array(fadeIn.length);

  for (let row = 0; row < height; row++) {
    yield row / height;
    assignRandomPhases(pixels.subarray(row * width, (row + 1) * width), random, coefficients);
    const block = computeSamples(coefficients);
    // A row is periodic, so its first samples are also its continuation into the next row.
    const nextContinuation = new Float64Array(block.subarray(0, fadeIn.length));
    crossfadeBlock(block, continuation, fadeIn);
    continuation = nextContinuation;
    if (row === height - 1) fadeOutBlock(block, fadeIn);
    appendBlock(block);
  }
}
