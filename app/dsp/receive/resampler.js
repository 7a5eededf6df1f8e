import { SAMPLE_RATE_HZ } from "../presets";

export const MIN_INPUT_RATE_HZ = 6000;
export const MAX_INPUT_RATE_HZ = 192000;

// The low-pass filter, as fractions of the lower of the input and output rates. At 24 kHz it is
// 3 dB down at 11 kHz, and 60 dB down from 14 kHz, the lowest frequency that aliases to 10 kHz.
const CUTOFF_FRACTION = 0.475;
const FILTER_LENGTH = 18;
const KAISER_BETA = 6.1;
const BESSEL_TERM_COUNT = 12;

/** Enough for every standard rate. Other rates round the filter's position to this many steps. */
const MAX_PHASE_COUNT = 320;

/** convolve adds this many taps per iteration, which saves a fifth of its time on Hermes. */
const TAPS_PER_ITERATION = 4;

export function isSupportedRate(sampleRateHz) {
  return sampleRateHz >= MIN_INPUT_RATE_HZ && sampleRateHz <= MAX_INPUT_RATE_HZ;
}

function computeGcd(first, second) {
  return second === 0 ? first : computeGcd(second, first % second);
}

function computeBesselI0(x) {
  const quarterSquare = (x * x) / 4;
  let sum = 1;
  for (let order = BESSEL_TERM_COUNT; order > 0; order--) {
    sum = 1 + (sum * quarterSquare) / (order * order);
  }
  return sum;
}

/** Kaiser-windowed sinc of unit gain, centred `delay` (0-1) samples after tap tapCount / 2 - 1. */
function createKernel(tapCount, cutoffCyclesPerSample, delay) {
  const kernel = new Float32Array(tapCount);
  const radius = tapCount / 2;
  let sum = 0;
  for (let tap = 0; tap < tapCount; tap++) {
    const distance = tap - (radius - 1) - delay;
    const angle = 2 * Math.PI * cutoffCyclesPerSample * distance;
    const window = computeBesselI0(KAISER_BETA * Math.sqrt(1 - (distance / radius) ** 2));
    kernel[tap] = window * (angle === 0 ? 1 : Math.sin(angle) / angle);
    sum += kernel[tap];
  }
  for (let tap = 0; tap < tapCount; tap++) kernel[tap] /= sum;
  return kernel;
}

/** One kernel for each delay from 0 to 1 inclusive. */
function createKernels(inputRateHz) {
  const rateRatio = Math.max(1, inputRateHz / SAMPLE_RATE_HZ);
  const tapCount = TAPS_PER_ITERATION * Math.ceil((FILTER_LENGTH * rateRatio) / TAPS_PER_ITERATION);
  const exactPhaseCount = SAMPLE_RATE_HZ / computeGcd(SAMPLE_RATE_HZ, inputRateHz);
  const phaseCount = Math.min(exactPhaseCount, MAX_PHASE_COUNT);
  return Array.from({ length: phaseCount + 1 }, (_, phase) =>
    createKernel(tapCount, CUTOFF_FRACTION / rateRatio, phase / phaseCount),
  );
}

/** Positions count 1 / SAMPLE_RATE_HZ of an input sample, so they are integers and never drift. */
function convolve(input, kernels, startPosition, positionStep, output) {
  const tapCount = kernels[0].length;
  const phasesPerPosition = (kernels.length - 1) / SAMPLE_RATE_HZ;
  const outputCount = output.length;
  let position = startPosition;
  for (let outputIndex = 0; outputIndex < outputCount; outputIndex++) {
    let index = (position / SAMPLE_RATE_HZ) | 0;
    const kernel = kernels[((position - index * SAMPLE_RATE_HZ) * phasesPerPosition + 0.5) | 0];
    let sum = 0;
    for (let tap = 0; tap < tapCount; tap += 4, index += 4) {
      sum +=
        input[index] * kernel[tap] +
        input[index + 1] * kernel[tap + 1] +
        input[index + 2] * kernel[tap + 2] +
        input[index + 3] * kernel[tap + 3];
    }
    output[outputIndex] = sum;
    position += positionStep;
  }
}

/**
 * Returns `resampleBlock(samples)`, which converts consecutive Float32Array blocks from
 * sampleRateHz to SAMPLE_RATE_HZ. The output is not delayed and does not depend on block sizes.
 */
export function createResampler(sampleRateHz) {
  if (!isSupportedRate(sampleRateHz)) {
    throw new RangeError(
      `sampleRateHz must be ${MIN_INPUT_RATE_HZ}-${MAX_INPUT_RATE_HZ}, got ${sampleRateHz}`,
    );
  }
  const inputRateHz = Math.round(sampleRateHz);
  if (inputRateHz === SAMPLE_RATE_HZ) return (samples) => samples;

  const kernels = createKernels(inputRateHz);
  const tapCount = kernels[0].length;
  let pendingInput = new Float32Array(tapCount / 2 - 1);
  let position = 0;

  return function resampleBlock(samples) {
    const input = new Float32Array(pendingInput.length + samples.length);
    input.set(pendingInput);
    input.set(samples, pendingInput.length);

    const endPosition = (input.length - tapCount + 1) * SAMPLE_RATE_HZ;
    const output = new Float32Array(Math.max(0, Math.ceil((endPosition - position) / inputRateHz)));
    convolve(input, kernels, position, inputRateHz, output);

    position += output.length * inputRateHz;
    pendingInput = input.slice(Math.floor(position / SAMPLE_RATE_HZ));
    position %= SAMPLE_RATE_HZ;
    return output;
  };
}
