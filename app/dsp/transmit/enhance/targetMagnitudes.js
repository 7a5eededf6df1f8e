import { clamp } from "../../../utils/clamp";
import { scaleProgress } from "../../jobs";
import { applyToneCurve, chooseToneCurve } from "./toneCurve";

/** Pixels are interpolated linearly, but an edge between two large pixels is no wider than this. */
const MAX_EDGE_CELL_COUNT = 4;

// An unsharp mask offsets part of the blur that the receiver's window adds.
const SHARPEN_AMOUNT = 0.5;
const SHARPEN_CELL_COUNT = 7;

/** Adds to `taps` the weights of a mean over `size` pixels, repeating the edge pixels. */
function addBoxTaps(taps, { center, size, pixelCount }, gain) {
  const start = center - size / 2;
  const end = center + size / 2;
  for (let pixel = Math.floor(start); pixel < end; pixel++) {
    const index = clamp(pixel, 0, pixelCount - 1);
    const coverage = Math.min(end, pixel + 1) - Math.max(start, pixel);
    taps.set(index, (taps.get(index) ?? 0) + (gain * coverage) / size);
  }
}

/** Pixel weights along one axis for the grid cell at `center`; all lengths are in pixels. */
function computeCellTaps(center, cellSize, pixelCount) {
  const taps = new Map();
  const blurSize = SHARPEN_CELL_COUNT * cellSize;
  const size = clamp(1, cellSize, MAX_EDGE_CELL_COUNT * cellSize);
  addBoxTaps(taps, { center, size: blurSize, pixelCount }, -SHARPEN_AMOUNT);
  addBoxTaps(taps, { center, size, pixelCount }, 1 + SHARPEN_AMOUNT);
  return { firstIndex: Math.min(...taps.keys()), weights: Array.from(taps.values()) };
}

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
export function* computeTargetMagnitudes(image, { fMinHz, fMaxHz }, grid) {
  const { pixels, width, height } = image;
  const toneCurve = yield* scaleProgress(chooseToneCurve(image), 0, 0.1);

  const columnsPerHz = width / (fMaxHz - fMinHz);
  const tapsByBin = [];
  for (let bin = 0; bin < grid.binCount; bin++) {
    const frequencyHz = (grid.carrierBin + grid.firstBin + bin) * grid.binWidthHz;
    const center = (frequencyHz - fMinHz) * columnsPerHz;
    tapsByBin.push(computeCellTaps(center, grid.binWidthHz * columnsPerHz, width));
    yield 0.1;
  }
  const rows = [];
  for (let row = 0; row < height; row++) {
    rows.push(resampleRow(pixels, row * width, tapsByBin));
    yield 0.1 + (0.3 * row) / height;
  }

  const rowsPerFrame = (height * grid.hop) / grid.length;
  const targets = [];
  for (let frame = 0; frame < grid.frameCount; frame++) {
    const target = blendRows(rows, computeCellTaps(frame * rowsPerFrame, rowsPerFrame, height));
    applyToneCurve(target, toneCurve);
    targets.push(target);
    yield 0.4 + (0.6 * frame) / grid.frameCount;
  }
  return targets;
}
