// A bilateral filter: each pixel becomes a mean of those neighbours that are close to it in value.
// Values are compared on a lightly blurred guide, so that a speckle does not count as an edge.

const RADIUS = 2;
const SPATIAL_DEVIATION = 1.1;
const GUIDE_NEIGHBOR_WEIGHT = 0.12;

/** A difference of this many standard deviations of the speckle gets a quarter of the weight. */
const EDGE_DEVIATION_COUNT = 2.5;

/** Mean magnitude of the 3x3 second difference of unit Gaussian noise. */
const SECOND_DIFFERENCE_GAIN = 6 * Math.sqrt(2 / Math.PI);

const SPATIAL_WEIGHTS = new Float64Array(2 * RADIUS + 1).map((_, index) =>
  Math.exp(-0.5 * ((index - RADIUS) / SPATIAL_DEVIATION) ** 2),
);

/**
 * Writes one row of the guide, and returns the sum of the magnitudes of its second differences,
 * which respond to speckle but not to gradients or straight edges.
 */
function prepareRow(values, width, offset, guide) {
  const above = Math.max(0, offset - width);
  const below = Math.min(values.length - width, offset + width);
  let differenceSum = 0;
  for (let column = 0; column < width; column++) {
    const left = column === 0 ? column : column - 1;
    const right = column === width - 1 ? column : column + 1;
    const center = values[offset + column];
    const sides =
      values[offset + left] +
      values[offset + right] +
      values[above + column] +
      values[below + column];
    const corners =
      values[above + left] + values[above + right] + values[below + left] + values[below + right];
    guide[offset + column] = center + GUIDE_NEIGHBOR_WEIGHT * (sides - 4 * center);
    differenceSum += Math.abs(4 * center - 2 * sides + corners);
  }
  return differenceSum;
}

function filterRow({ values, guide, width, edgeContrast }, row, output) {
  const spatialWeights = SPATIAL_WEIGHTS;
  const top = Math.max(0, row - RADIUS);
  const bottom = Math.min(values.length / width - 1, row + RADIUS);
  for (let column = 0; column < width; column++) {
    const left = Math.max(0, column - RADIUS);
    const right = Math.min(width - 1, column + RADIUS);
    const center = guide[row * width + column];
    let sum = 0;
    let weightSum = 0;
    for (let y = top; y <= bottom; y++) {
      const rowWeight = spatialWeights[y - row + RADIUS];
      for (let x = left, index = y * width + left; x <= right; x++, index++) {
        const contrast = (guide[index] - center) / edgeContrast;
        const penalty = 1 + contrast * contrast;
        const weight = (rowWeight * spatialWeights[x - column + RADIUS]) / (penalty * penalty);
        sum += weight * values[index];
        weightSum += weight;
      }
    }
    output[row * width + column] = sum / weightSum;
  }
}

/** Job that returns a smoothed copy of a picture. The more speckle it has, the more is smoothed. */
export function* reduceSpeckle(values, width) {
  const rowCount = values.length / width;
  const guide = new Float32Array(values.length);
  let differenceSum = Number.EPSILON;
  for (let row = 0; row < rowCount; row++) {
    yield (0.2 * row) / rowCount;
    differenceSum += prepareRow(values, width, row * width, guide);
  }
  const speckleDeviation = differenceSum / values.length / SECOND_DIFFERENCE_GAIN;
  const input = { values, guide, width, edgeContrast: EDGE_DEVIATION_COUNT * speckleDeviation };
  const output = new Float32Array(values.length);
  for (let row = 0; row < rowCount; row++) {
    yield 0.2 + (0.8 * row) / rowCount;
    filterRow(input, row, output);
  }
  return output;
}
