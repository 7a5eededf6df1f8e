import { scaleProgress } from "../../jobs";
import { createBasebandGrid, createBasebandSignal } from "./basebandGrid";
import { measureLoudRms } from "./loudness";
import { fitMagnitudes, synthesizeRandomPhase } from "./magnitudeFit";
import { clipPeaks } from "./peakClipper";
import { clipPeaksShaped } from "./shapedClipper";
import { computeTargetMagnitudes } from "./targetMagnitudes";
import { upconvertSignal } from "./upconverter";

const ITERATION_COUNT = 4;

/** Each fit restores about half of a clipped peak, so the clipping before it overshoots. */
const ITERATION_CLIP = { headroomDb: 1.8, strength: 1.8, pointsPerSample: 2 };
const SHAPED_CLIP = { headroomDb: 2.3, strength: 1, pointsPerSample: 3 };

/** Its noise is not shaped, so it only catches the few peaks that are left. */
const FINAL_CLIP = { headroomDb: 2.9, strength: 1, pointsPerSample: 3 };

function* refineSignal(signal, targets, grid, loudRms) {
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const [start, middle, end] = [0, 0.2, 1].map((part) => (iteration + part) / ITERATION_COUNT);
    yield* scaleProgress(clipPeaks(signal, grid, { ...ITERATION_CLIP, loudRms }), start, middle);
    yield* scaleProgress(fitMagnitudes(signal, targets, grid), middle, end);
  }
}

/**
 * Searches for a signal with low peaks whose spectrogram, in decibels, is the image.
 * Takes the same arguments as encodeClassic, and gives the same number of samples.
 */
export function* encodeEnhanced(image, { fMinHz, fMaxHz, random }, appendBlock) {
  const range = { fMinHz, fMaxHz };
  const grid = createBasebandGrid(image, range);
  const targets = yield* scaleProgress(computeTargetMagnitudes(image, range, grid), 0, 0.06);
  const signal = createBasebandSignal(grid);
  yield* scaleProgress(synthesizeRandomPhase(signal, targets, grid, random), 0.06, 0.1);
  const loudRms = yield* scaleProgress(measureLoudRms(signal, grid), 0.1, 0.11);
  yield* scaleProgress(refineSignal(signal, targets, grid, loudRms), 0.11, 0.75);

  const shapedClipJob = clipPeaksShaped(signal, targets, grid, { ...SHAPED_CLIP, loudRms });
  yield* scaleProgress(shapedClipJob, 0.75, 0.85);
  yield* scaleProgress(clipPeaks(signal, grid, { ...FINAL_CLIP, loudRms }), 0.85, 0.88);
  yield* scaleProgress(upconvertSignal(signal, grid, appendBlock), 0.88, 1);
}
