function measurePower(values) {
  let energy = 0;
  for (let index = 0, end = values.length; index < end; index++) {
    const value = values[index];
    energy += value * value;
  }
  return (2 * energy) / values.length;
}

/**
 * Job that returns the RMS of the signal's louder parts: each hop's power is weighted by its own
 * square. A threshold from the plain RMS would crush the few bright rows of a dark picture.
 */
export function* measureLoudRms(signal, { hop }) {
  let weightedPowerSum = 0;
  let weightSum = 0;
  for (let start = 0; start < signal.length; start += 2 * hop) {
    yield start / signal.length;
    const power = measurePower(signal.subarray(start, start + 2 * hop));
    const weight = power ** 2;
    weightedPowerSum += weight * power;
    weightSum += weight;
  }
  return Math.sqrt(weightedPowerSum / weightSum);
}
