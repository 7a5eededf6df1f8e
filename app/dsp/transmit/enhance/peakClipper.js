const KERNEL_RADIUS = 6;
const SAMPLES_PER_STEP = 1024;

/** A point is interpolated only if its two neighbours predict this fraction of the threshold. */
const CANDIDATE_FRACTION = 0.5;

/**
 * Windowed sinc for a point `fraction` of a sample after tap KERNEL_RADIUS - 1. The range lies
 * around half the baseband sample rate, so the taps alternate in sign.
 */
function createKernel(fraction, bandwidth) {
  return new Float64Array(2 * KERNEL_RADIUS).map((_, tap) => {
    const distance = tap - (KERNEL_RADIUS - 1) - fraction;
    const angle = Math.PI * distance * bandwidth;
    const taper = Math.cos((Math.PI * distance) / (2 * KERNEL_RADIUS + 1));
    return (-1) ** tap * taper * (angle === 0 ? 1 : Math.sin(angle) / angle);
  });
}

function clipSection(signal, startSample, endSample, point, { threshold, strength }) {
  const { interpolator, pulse, isOnSample } = point;
  const tapCount = pulse.length;
  const leftWeight = interpolator[KERNEL_RADIUS - 1];
  const rightWeight = interpolator[KERNEL_RADIUS];
  const kernelOffset = 2 * (KERNEL_RADIUS - 1);
  const thresholdPower = threshold ** 2;
  const candidatePower = (CANDIDATE_FRACTION * threshold) ** 2;
  for (let offset = 2 * startSample, end = 2 * endSample; offset < end; offset += 2) {
    let real = leftWeight * signal[offset] + rightWeight * signal[offset + 2];
    let imaginary = leftWeight * signal[offset + 1] + rightWeight * signal[offset + 3];
    if (real * real + imaginary * imaginary < candidatePower) continue;

    if (!isOnSample) {
      real = 0;
      imaginary = 0;
      for (let tap = 0, index = offset - kernelOffset; tap < tapCount; tap++, index += 2) {
        const weight = interpolator[tap];
        real += weight * signal[index];
        imaginary += weight * signal[index + 1];
      }
    }
    const power = real * real + imaginary * imaginary;
    if (power <= thresholdPower) continue;

    const excess = strength * (1 - threshold / Math.sqrt(power));
    for (let tap = 0, index = offset - kernelOffset; tap < tapCount; tap++, index += 2) {
      const weight = excess * pulse[tap];
      signal[index] -= weight * real;
      signal[index + 1] -= weight * imaginary;
    }
  }
}

/**
 * Job that limits the envelope in place to headroomDb above loudRms. It checks pointsPerSample
 * points for each sample, because peaks also lie between samples. From a point over the limit it
 * subtracts a pulse that is as wide in frequency as the range, and `strength` times the excess.
 */
export function* clipPeaks(signal, grid, { loudRms, headroomDb, strength, pointsPerSample }) {
  const threshold = loudRms * 10 ** (headroomDb / 20);
  const points = Array.from({ length: pointsPerSample }, (_, index) => ({
    interpolator: createKernel(index / pointsPerSample, 1),
    pulse: createKernel(index / pointsPerSample, grid.binCount / grid.frameLength),
    isOnSample: index === 0,
  }));
  const { length, padding } = grid;
  for (let start = 0; start < length; start += SAMPLES_PER_STEP) {
    yield start / length;
    const end = Math.min(length, start + SAMPLES_PER_STEP);
    for (const point of points) {
      clipSection(signal, padding + start, padding + end, point, { threshold, strength });
    }
  }
}
