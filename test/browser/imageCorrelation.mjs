const GRID_SIZE = 24;
const SEARCH_STEP = 0.005;

/** Mean red level of each cell of a grid over a band whose top and height are fractions. */
function sampleGrid({ width, height, data }, top, bandHeight) {
  const sums = new Float64Array(GRID_SIZE ** 2);
  const counts = new Float64Array(GRID_SIZE ** 2);
  const firstRow = Math.floor(top * height);
  const rowCount = Math.floor(bandHeight * height);
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < width; column++) {
      const cellIndex =
        Math.floor((row * GRID_SIZE) / rowCount) * GRID_SIZE +
        Math.floor((column * GRID_SIZE) / width);
      sums[cellIndex] += data[4 * ((firstRow + row) * width + column)];
      counts[cellIndex] += 1;
    }
  }
  return sums.map((sum, index) => sum / counts[index]);
}

function normalizeVector(values) {
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  const centered = values.map((value) => value - mean);
  const length = Math.hypot(...centered);
  return centered.map((value) => value / length);
}

/** The best correlation between `reference` and any full-width band of `image` of heightShare. */
export function correlateImages(image, reference, heightShare) {
  const expected = normalizeVector(sampleGrid(reference, 0, 1));
  let bestCorrelation = 0;
  for (let top = 0; top + heightShare <= 1; top += SEARCH_STEP) {
    const actual = normalizeVector(sampleGrid(image, top, heightShare));
    const correlation = actual.reduce((sum, value, index) => sum + value * expected[index], 0);
    if (correlation > bestCorrelation) bestCorrelation = correlation;
  }
  return bestCorrelation;
}
