import { scaleProgress } from "../../jobs";
import { createColumnAxis, createRowAxis, computeCellTaps } from "./cellTaps";
import { applyToneCurve, chooseToneCurve } from "./toneCurve";

function resampleRow(pixels, rowOffset, tapsByBin) {
  const row = new Float32Array(tapsByBin.length);
  for (let bin = 0; bin < tapsByBin.length; bin++) {
    const { firstIndex, weights } = tapsByBin[bin];
    const offset = rowOffset + firstIndex;
    let sum = 0;
    for (let tap = 0, end = weights.length; tap < end; tap++) {
      sum += weights[tap] * pixels[offset + tap];
    }
    row[bin] = sum;
  }
  return row;
}

function blendRows(rows, { firstIndex, weights }) {
  const blend = new Float32Array(rows[0].length);
  for (let tap = 0; tap < weights.length; tap++) {
    const row = rows[firstIndex + tap];
    const weight = weights[tap];
    for (let bin = 0, end = row.length; bin < end; bin++) blend[bin] += weight * row[bin];
  }
  return blend;
}

/** Job that returns, for each frame of the grid, the magnitudes that its in-range bins should have. */
export function* computeTargetMagnitudes(image, range, grid) {
  const { pixels, width, height } = image;
  const toneCurve = yield* scaleProgress(chooseToneCurve(image), 0, 0.1);

  const columnAxis = createColumnAxis(image, range, grid);
  const tapsByBin = [];
  for (let bin = 0; bin < grid.binCount; bin++) {
    tapsByBin.push(computeCellTaps(columnAxis, bin));
    yield 0.1;
  }
  const rows = [];
  for (let row = 0; row < height; row++) {
    rows.push(resampleRow(pixels, row * width, tapsByBin));
    yield 0.1 + (0.3 * row) / height;
  }

  const rowAxis = createRowAxis(image, grid);
  const targets = [];
  for (let frame = 0; frame < grid.frameCount; frame++) {
    const target = blendRows(rows, computeCellTaps(rowAxis, frame));
    applyToneCurve(target, toneCurve);
    targets.push(target);
    yield 0.4 + (0.6 * frame) / grid.frameCount;
  }
  return targets;
}
