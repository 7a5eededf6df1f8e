import { scaleProgress } from "../../jobs";
import { createFrameTransform } from "./frameTransform";
import { clipPeaks } from "./peakClipper";

// Sine windows reconstruct exactly at half overlap, so every second frame is enough.
const WINDOW_EXPONENT = 1;
const FRAME_STEP = 2;

const VALUES_PER_STEP = 16384;

/** Weight of a black bin, which bounds the gain in a frame that is nearly all black. */
const MIN_WEIGHT = 0.002;

function subtractSection(minuend, values, start, end) {
  for (let index = start; index < end; index++) values[index] = minuend[index] - values[index];
}

/** Weights each bin by its brightness, and returns the gain that restores the pulses' height. */
function weightSpectrum(spectrum, firstBin, target) {
  const { sqrt } = Math;
  const minWeight = MIN_WEIGHT;
  let power = 0;
  let weightedPower = 0;
  for (let bin = 0, end = target.length; bin < end; bin++) {
    const index = 2 * (firstBin + bin);
    const real = spectrum[index];
    const imaginary = spectrum[index + 1];
    const weight = sqrt(target[bin]) + minWeight;
    const binPower = real * real + imaginary * imaginary;
    power += binPower;
    weightedPower += weight * binPower;
    spectrum[index] = weight * real;
    spectrum[index + 1] = weight * imaginary;
  }
  spectrum.fill(0, 0, 2 * firstBin).fill(0, 2 * (firstBin + target.length));
  return weightedPower > 0 ? power / weightedPower : 0;
}

/**
 * Job that lowers peaks as clipPeaks does, but moves the resulting noise into the bright parts of
 * each frame, where a decibel display hides it. Black stays black.
 */
export function* clipPeaksShaped(signal, targets, grid, clipOptions) {
  const change = signal.slice();
  yield* scaleProgress(clipPeaks(change, grid, clipOptions), 0, 0.3);
  for (let start = 0; start < signal.length; start += VALUES_PER_STEP) {
    subtractSection(signal, change, start, Math.min(signal.length, start + VALUES_PER_STEP));
    yield 0.3;
  }

  const { analyzeFrame, addFrame } = createFrameTransform(grid, WINDOW_EXPONENT);
  for (let frame = 0; frame < grid.frameCount; frame += FRAME_STEP) {
    yield 0.3 + (0.7 * frame) / grid.frameCount;
    const spectrum = analyzeFrame(change, frame);
    const gain = weightSpectrum(spectrum, grid.firstBin, targets[frame]);
    addFrame(signal, frame, spectrum, -gain);
  }
}
