import { assignRandomPhases } from "../randomPhases";
import { FRAMES_PER_WINDOW } from "./basebandGrid";
import { createFrameTransform } from "./frameTransform";

const WINDOW_EXPONENT = 3;
const WINDOW_MEAN_SQUARE = 5 / 16;
const CORRECTION_GAIN = 1.1;

/** Makes overlapping frames of unrelated phase add up to the power of their targets. */
const RANDOM_PHASE_GAIN = 1 / (WINDOW_MEAN_SQUARE * Math.sqrt(FRAMES_PER_WINDOW));

/** Keeps the division finite for a silent bin. */
const MIN_POWER = 1e-24;

/** Job that adds an inverse FFT of the targets with random phase: the start for fitMagnitudes. */
export function* synthesizeRandomPhase(signal, targets, grid, random) {
  const { addFrame } = createFrameTransform(grid, WINDOW_EXPONENT);
  const spectrum = new Float64Array(2 * grid.frameLength);
  for (let frame = 0; frame < grid.frameCount; frame++) {
    yield frame / grid.frameCount;
    assignRandomPhases(targets[frame], random, spectrum.subarray(2 * grid.firstBin));
    addFrame(signal, frame, spectrum, RANDOM_PHASE_GAIN);
  }
}

/** Replaces each bin with the change that gives it the target magnitude, or 0 outside the range. */
function computeCorrection(spectrum, firstBin, target) {
  const { sqrt } = Math;
  const minPower = MIN_POWER;
  const endBin = firstBin + target.length;
  for (let bin = 0, end = spectrum.length / 2; bin < end; bin++) {
    const index = 2 * bin;
    const real = spectrum[index];
    const imaginary = spectrum[index + 1];
    const magnitude = bin >= firstBin && bin < endBin ? target[bin - firstBin] : 0;
    const gain = magnitude / sqrt(real * real + imaginary * imaginary + minPower) - 1;
    spectrum[index] = gain * real;
    spectrum[index + 1] = gain * imaginary;
  }
}

/**
 * Job that runs one Griffin-Lim iteration in place: each frame keeps its phases and takes the
 * target magnitudes. A frame sees the corrections of the frames before it, so few iterations do.
 */
export function* fitMagnitudes(signal, targets, grid) {
  const { analyzeFrame, addFrame } = createFrameTransform(grid, WINDOW_EXPONENT);
  for (let frame = 0; frame < grid.frameCount; frame++) {
    yield frame / grid.frameCount;
    const spectrum = analyzeFrame(signal, frame);
    computeCorrection(spectrum, grid.firstBin, targets[frame]);
    addFrame(signal, frame, spectrum, CORRECTION_GAIN);
  }
}
