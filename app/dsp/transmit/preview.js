import { clamp } from "../../utils/clamp";
import {
  COLUMN_COUNT,
  createSpectrumAnalyzer,
  FFT_SIZE,
  HOP_SIZE,
} from "../receive/spectrumAnalyzer";
import { createPictureLevelMeter } from "./pictureLevelMeter";

const DISPLAY_SPAN_DB = 40;
const MAX_INTENSITY = 255;

/** Between these limits, the preview has the receiver's own row rate. */
const MIN_ROW_COUNT = 128;
const MAX_ROW_COUNT = 384;

function convertLevelsToIntensities(levelsDb, topDb, intensities) {
  const floorDb = topDb - DISPLAY_SPAN_DB;
  const scale = MAX_INTENSITY / DISPLAY_SPAN_DB;
  for (let column = 0, end = levelsDb.length; column < end; column++) {
    intensities[column] = (levelsDb[column] - floorDb) * scale;
  }
}

/**
 * Job that draws the whole transmission as the intended receiver sees it, top row first.
 * Returns `{ intensities, width, height }`, with 0-255 covering the picture's top DISPLAY_SPAN_DB.
 */
export function* renderPreview(samples, { fMinHz, fMaxHz, sideband = "USB", flip = false }) {
  const { analyzeFrame } = createSpectrumAnalyzer({ fMinHz, fMaxHz });
  const meter = createPictureLevelMeter({ fMinHz, fMaxHz });
  const width = COLUMN_COUNT;
  const height = clamp(Math.round(samples.length / HOP_SIZE), MIN_ROW_COUNT, MAX_ROW_COUNT);
  const levelsDb = new Float32Array(width * height);
  const intensities = new Uint8ClampedArray(width * height);
  const getRow = (values, row) => values.subarray(row * width, (row + 1) * width);

  for (let row = 0; row < height; row++) {
    yield (0.95 * row) / height;
    const frameIndex = flip ? row : height - 1 - row;
    const centerIndex = Math.round(((frameIndex + 0.5) * samples.length) / height);
    const rowLevelsDb = analyzeFrame(samples, centerIndex - FFT_SIZE / 2);
    meter.addRow(rowLevelsDb);
    levelsDb.set(rowLevelsDb, row * width);
  }

  const topDb = meter.computeTopDb();
  for (let row = 0; row < height; row++) {
    yield 0.95 + (0.05 * row) / height;
    const rowIntensities = getRow(intensities, row);
    convertLevelsToIntensities(getRow(levelsDb, row), topDb, rowIntensities);
    if (sideband === "LSB") rowIntensities.reverse();
  }
  return { intensities: new Uint8Array(intensities.buffer), width, height };
}
