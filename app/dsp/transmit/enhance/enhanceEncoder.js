import { scaleProgress } from "../../jobs";
import { createBasebandGrid, createBasebandSignal } from "./basebandGrid";
import { measureLoudRms } from "./loudness";
import { fitMagnitudes, synthesizeRandomPhase } from "./magnitudeFit";
import { clipPeaks } from "./peakClipper";
import { clipPeaksShaped } from "./shapedClipper";
import { computeTargetMagnitudes } from "./targetMagnitudes";
import { upconvertSignal } from "./upconverter";

const ITERATION_COUNT = 3;
const HEADROOM_DB = 3;
const SHAPED_DB = 0;
const FINAL_DB = 0.5;
const MID_STRENGTH = 2;
const SHAPED_STRENGTH = 1.1;
const SHAPED_POINTS = 2;
const FINAL_POINTS = 3;

export function* encodeEnhanced(image, { fMinHz, fMaxHz, random }, appendBlock) {
  const range = { fMinHz, fMaxHz };
  const grid = createBasebandGrid(image, range);
  const targets = yield* scaleProgress(computeTargetMagnitudes(image, range, grid), 0, 0.05);
  const signal = createBasebandSignal(grid);
  yield* scaleProgress(synthesizeRandomPhase(signal, targets, grid, random), 0.05, 0.1);
  const threshold =
    (yield* scaleProgress(measureLoudRms(signal, grid), 0.1, 0.1)) * 10 ** (HEADROOM_DB / 20);
  const stages = [];
  for (let i = 0; i < ITERATION_COUNT; i++)
    stages.push(
      clipPeaks(signal, grid, { threshold, strength: MID_STRENGTH, pointsPerSample: 2 }),
      fitMagnitudes(signal, targets, grid),
    );
  stages.push(
    clipPeaksShaped(signal, targets, grid, {
      threshold: threshold * 10 ** (SHAPED_DB / 20),
      strength: SHAPED_STRENGTH,
      pointsPerSample: SHAPED_POINTS,
    }),
  );
  stages.push(
    clipPeaks(signal, grid, {
      threshold: threshold * 10 ** (FINAL_DB / 20),
      strength: 1,
      pointsPerSample: FINAL_POINTS,
    }),
    upconvertSignal(signal, grid, appendBlock),
  );
  for (let i = 0; i < stages.length; i++)
    yield* scaleProgress(
      stages[i],
      0.2 + (0.8 * i) / stages.length,
      0.2 + (0.8 * (i + 1)) / stages.length,
    );
}
