import { scaleProgress } from "../../jobs";
import { createBasebandGrid, createBasebandSignal } from "./basebandGrid";
import { fitMagnitudes } from "./magnitudeFit";
import { clipPeaks } from "./peakClipper";
import { clipPeaksShaped } from "./shapedClipper";
import { computeTargetMagnitudes } from "./targetMagnitudes";
import { upconvertSignal } from "./upconverter";

const REFIT_COUNT = 2;
const SHAPED_COUNT = 1;
const HEADROOM_DB = 3;
const FINAL_DB = 0.5;
const MID_STRENGTH = 2;
const SHAPED_STRENGTH = 1.1;
const SHAPED_POINTS = 2;
const FINAL_POINTS = 3;
const FINAL_STRENGTH = 1;
const NOISE_AMPLITUDE = 1e-5;

function measureLoudRms(signal, { frameLength }) {
  let a = 0,
    b = 0;
  for (let start = 0; start + frameLength <= signal.length; start += frameLength) {
    let energy = 0;
    for (let index = start; index < start + frameLength; index++)
      energy += signal[index] * signal[index];
    const power = (2 * energy) / frameLength;
    a += power ** 3;
    b += power ** 2;
  }
  return Math.sqrt(a / b);
}

export function* encodeEnhanced(image, { fMinHz, fMaxHz, random }, appendBlock) {
  const range = { fMinHz, fMaxHz };
  const grid = createBasebandGrid(image, range);
  const targets = yield* scaleProgress(computeTargetMagnitudes(image, range, grid), 0, 0.05);
  const signal = createBasebandSignal(grid).map(() => NOISE_AMPLITUDE * (random() - 0.5));
  yield* scaleProgress(fitMagnitudes(signal, targets, grid), 0.05, 0.2);
  const threshold = measureLoudRms(signal, grid) * 10 ** (HEADROOM_DB / 20);
  const stages = [];
  for (let i = 0; i < REFIT_COUNT; i++)
    stages.push(
      clipPeaks(signal, grid, { threshold, strength: MID_STRENGTH, pointsPerSample: 2 }),
      fitMagnitudes(signal, targets, grid),
    );
  for (let i = 0; i < SHAPED_COUNT; i++)
    stages.push(
      clipPeaksShaped(signal, targets, grid, {
        threshold,
        strength: SHAPED_STRENGTH,
        pointsPerSample: SHAPED_POINTS,
      }),
    );
  stages.push(
    clipPeaks(signal, grid, {
      threshold: threshold * 10 ** (FINAL_DB / 20),
      strength: FINAL_STRENGTH,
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
