export function convertDbToPower(levelDb) {
  return 10 ** (levelDb / 10);
}

/** Sum of values[start] to values[end - 1]. */
export function computeSum(values, start, end) {
  let sum = 0;
  for (let index = start; index < end; index++) sum += values[index];
  return sum;
}

/** Index of the first largest of values[start] to values[end - 1]. */
export function findPeakIndex(values, start = 0, end = values.length) {
  let peakIndex = start;
  for (let index = start + 1; index < end; index++) {
    if (values[index] > values[peakIndex]) peakIndex = index;
  }
  return peakIndex;
}

/** The value at `fraction` (0-1) of an ascending array. */
export function getQuantile(sortedValues, fraction) {
  return sortedValues[Math.round(fraction * (sortedValues.length - 1))];
}

export function computeQuantile(values, fraction) {
  return getQuantile(new Float64Array(values).sort(), fraction);
}

export function countValuesAbove(values, start, end, threshold) {
  let count = 0;
  for (let index = start; index < end; index++) {
    if (values[index] > threshold) count++;
  }
  return count;
}
