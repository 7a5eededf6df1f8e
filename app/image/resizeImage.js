import { createImage } from "./greyscale";
import { processRowsInSteps } from "./rowSteps";

/** Writes the mean of the source rows in the fractional interval top..bottom to meanRow. */
function averageRows({ pixels, width }, top, bottom, meanRow) {
  meanRow.fill(0);
  for (let row = Math.floor(top); row < bottom; row++) {
    const weight = (Math.min(bottom, row + 1) - Math.max(top, row)) / (bottom - top);
    const offset = row * width;
    for (let column = 0; column < width; column++) {
      meanRow[column] += weight * pixels[offset + column];
    }
  }
}

/** Positions are integers: a source pixel is targetWidth long, a target pixel sourceWidth long. */
function resizeRow(sourceRow, targetRow) {
  const sourceWidth = sourceRow.length;
  const targetWidth = targetRow.length;
  let sourceColumn = 0;
  let sourceEnd = targetWidth;
  let position = 0;
  for (let column = 0; column < targetWidth; column++) {
    const targetEnd = position + sourceWidth;
    let sum = 0;
    while (sourceEnd < targetEnd) {
      sum += sourceRow[sourceColumn++] * (sourceEnd - position);
      position = sourceEnd;
      sourceEnd += targetWidth;
    }
    targetRow[column] = (sum + sourceRow[sourceColumn] * (targetEnd - position)) / sourceWidth;
    position = targetEnd;
  }
}

function resizeRows(source, target, startRow, endRow) {
  const meanRow = new Float64Array(source.width);
  for (let row = startRow; row < endRow; row++) {
    const top = (row * source.height) / target.height;
    const bottom = ((row + 1) * source.height) / target.height;
    averageRows(source, top, bottom, meanRow);
    resizeRow(meanRow, target.pixels.subarray(row * target.width, (row + 1) * target.width));
  }
}

/** Job that scales the image to `size`: each new pixel is the mean of the area that it covers. */
export function* resizeImage(source, size) {
  if (source.width === size.width && source.height === size.height) return source;
  const target = createImage(size);
  const pixelsPerRow = source.width * (source.height / size.height + 2) + size.width;
  yield* processRowsInSteps({ width: pixelsPerRow, height: size.height }, (startRow, endRow) =>
    resizeRows(source, target, startRow, endRow),
  );
  return target;
}
