/** A few milliseconds of per-pixel work on Hermes. */
const PIXELS_PER_STEP = 16384;

/**
 * Job that calls processRows(startRow, endRow) on consecutive bands of rows 0..height.
 * `width` is the number of pixels that processRows reads for one row.
 */
export function* processRowsInSteps({ width, height }, processRows) {
  const rowsPerStep = Math.ceil(PIXELS_PER_STEP / width);
  for (let startRow = 0; startRow < height; startRow += rowsPerStep) {
    const endRow = Math.min(height, startRow + rowsPerStep);
    processRows(startRow, endRow);
    yield endRow / height;
  }
}
