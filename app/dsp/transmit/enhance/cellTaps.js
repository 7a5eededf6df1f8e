// Resampling from pixels to the grid's cells (bins or frames), one axis at a time.
// An axis gives firstCenter, cellSize and typicalCellSize in pixels.
import { clamp } from "../../../utils/clamp";
import { TYPICAL_WINDOW_LENGTH } from "./basebandGrid";

/** Pixels are interpolated linearly, over at most this many cells of the typical window. */
const MAX_EDGE_CELL_COUNT = 4;

// An unsharp mask offsets part of the blur that the receiver's window adds.
const SHARPEN_AMOUNT = 0.15;
const SHARPEN_CELL_COUNT = 7;

export function createColumnAxis({ width }, { fMinHz, fMaxHz }, grid) {
  const columnsPerHz = width / (fMaxHz - fMinHz);
  const firstBinHz = (grid.carrierBin + grid.firstBin) * grid.binWidthHz;
  const cellSize = grid.binWidthHz * columnsPerHz;
  return {
    pixelCount: width,
    firstCenter: (firstBinHz - fMinHz) * columnsPerHz,
    cellSize,
    typicalCellSize: (cellSize * grid.windowLength) / TYPICAL_WINDOW_LENGTH,
  };
}

export function createRowAxis({ height }, grid) {
  const cellSize = (height * grid.hop) / grid.length;
  return {
    pixelCount: height,
    firstCenter: 0,
    cellSize,
    typicalCellSize: (cellSize * TYPICAL_WINDOW_LENGTH) / grid.windowLength,
  };
}

/** The share of a box of `size` around `center` that lies on the pixel. */
function computeCoverage(pixel, center, size) {
  const overlap = Math.min(center + size / 2, pixel + 1) - Math.max(center - size / 2, pixel);
  return Math.max(0, overlap) / size;
}

/** Weights of consecutive pixels from firstIndex for one cell. Edge pixels repeat outwards. */
export function computeCellTaps({ pixelCount, firstCenter, cellSize, typicalCellSize }, cellIndex) {
  const center = firstCenter + cellIndex * cellSize;
  const size = Math.max(cellSize, Math.min(1, MAX_EDGE_CELL_COUNT * typicalCellSize));
  const blurSize = SHARPEN_CELL_COUNT * typicalCellSize;
  const firstPixel = Math.floor(center - blurSize / 2);
  const firstIndex = clamp(firstPixel, 0, pixelCount - 1);
  const weights = [];
  for (let pixel = firstPixel; pixel < center + blurSize / 2; pixel++) {
    const weight =
      (1 + SHARPEN_AMOUNT) * computeCoverage(pixel, center, size) -
      SHARPEN_AMOUNT * computeCoverage(pixel, center, blurSize);
    const tap = clamp(pixel, 0, pixelCount - 1) - firstIndex;
    weights[tap] = (weights[tap] ?? 0) + weight;
  }
  return { firstIndex, weights };
}
