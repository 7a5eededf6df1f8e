import { SAMPLE_RATE_HZ } from "../presets";

export const MIN_INPUT_RATE_HZ = 6000;
export const MAX_INPUT_RATE_HZ = 192000;

// The low-pass filter, in units of the lower of the input and output rates. At 24 kHz it is
// 3 dB down at 11 kHz, and 60 dB down from 14 kHz, the lowest frequency that aliases to 10 kHz.
const CUTOFF_FRACTION = 0.475;
const FILTER_LENGTH = 18;
const KAISER_BETA = 6.1;
const BESSEL_TERM_COUNT = 12;

/** Kernels per sample at the lower rate. Standard rates need no more; others use the nearest. */
const MAX_PHASE_COUNT = 320;

const TAPS_PER_PASS = 6;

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

/**
 * `kernels` has one kernel for each delay from 0 to 1 inclusive. The delays repeat every
 * outputPeriod output samples, which span inputPeriod input samples.
 */
function createFilter(inputRateHz) {
  const rateRatio = Math.max(1, inputRateHz / SAMPLE_RATE_HZ);
  const tapCount = TAPS_PER_PASS * Math.ceil((FILTER_LENGTH * rateRatio) / TAPS_PER_PASS);
  const gcd = computeGcd(SAMPLE_RATE_HZ, inputRateHz);
  const outputPeriod = SAMPLE_RATE_HZ / gcd;
  const phaseCount = Math.min(outputPeriod, Math.ceil(MAX_PHASE_COUNT / rateRatio));
  const kernels = Array.from({ length: phaseCount + 1 }, (_, phase) =>
    createKernel(tapCount, CUTOFF_FRACTION / rateRatio, phase / phaseCount),
  );
  return { kernels, tapCount, outputPeriod, inputPeriod: inputRateHz / gcd };
}

/**
 * Computes every output sample that shares `kernel`. Each pass keeps TAPS_PER_PASS taps in local
 * variables, because array reads dominate the time on Hermes.
 */
function applyKernel(
  kernel,
  { inputPeriod, outputPeriod },
  input,
  inputStart,
  output,
  outputStart,
) {
  const outputCount = output.length;
  for (let tap = 0, tapCount = kernel.length; tap < tapCount; tap += TAPS_PER_PASS) {
    const tap0 = kernel[tap];
    const tap1 = kernel[tap + 1];
    const tap2 = kernel[tap + 2];
    const tap3 = kernel[tap + 3];
    const tap4 = kernel[tap + 4];
    const tap5 = kernel[tap + 5];
    let index = inputStart + tap;
    for (let outputIndex = outputStart; outputIndex < outputCount; outputIndex += outputPeriod) {
      output[outputIndex] +=
        tap0 * input[index] +
        tap1 * input[index + 1] +
        tap2 * input[index + 2] +
        tap3 * input[index + 3] +
        tap4 * input[index + 4] +
        tap5 * input[index + 5];
      index += inputPeriod;
    }
  }
}

/** Positions count 1 / outputPeriod of an input sample, so they are integers and never drift. */
function applyFilter(filter, input, startPosition, output) {
  const { kernels, inputPeriod, outputPeriod } = filter;
  const phaseCount = kernels.length - 1;
  for (let start = 0, end = Math.min(outputPeriod, output.length); start < end; start++) {
    const position = startPosition + start * inputPeriod;
    const kernel = kernels[Math.round(((position % outputPeriod) * phaseCount) / outputPeriod)];
    applyKernel(kernel, filter, input, Math.floor(position / outputPeriod), output, start);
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

  const filter = createFilter(inputRateHz);
  const { tapCount, inputPeriod, outputPeriod } = filter;
  let pendingInput = new Float32Array(tapCount / 2 - 1);
  let position = 0;

  return function resampleBlock(samples) {
    const input = new Float32Array(pendingInput.length + samples.length);
    input.set(pendingInput);
    input.set(samples, pendingInput.length);

    const endPosition = (input.length - tapCount + 1) * outputPeriod;
    const output = new Float32Array(Math.max(0, Math.ceil((endPosition - position) / inputPeriod)));
    applyFilter(filter, input, position, output);

    position += output.length * inputPeriod;
    pendingInput = input.slice(Math.floor(position / outputPeriod));
    position %= outputPeriod;
    return output;
  };
}
