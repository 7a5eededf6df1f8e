import { clamp } from "../../utils/clamp";
import { computeCenterHz } from "../frequencyRange";
import { scaleProgress } from "../jobs";
import { getResolutionPreset } from "../presets";
import { computePictureDurationS } from "../timing";
import { synthesizeSignal } from "./capture/bandRecording";
import { convertToIntensities } from "./capture/pictureContrast";
import { measurePixelAmplitudes } from "./capture/pictureSpectrogram";
import { findPictureStartS } from "./capture/pictureStart";
import { reduceSpeckle } from "./capture/speckleFilter";

/**
 * Job that draws a capture snapshot as the preset `resolution`, during or after its recording.
 * Returns `{ intensities, width, height, durationS }`: an upright 8-bit picture, top row first,
 * and the time of it that was received. The rest is black.
 */
export function* analyzeCapture({ fMinHz, fMaxHz, readAudio }, resolution) {
  const range = { fMinHz, fMaxHz };
  const preset = getResolutionPreset(resolution);
  const { width, height } = preset;
  const presetDurationS = computePictureDurationS(preset, range);
  const rowS = presetDurationS / height;
  const { recording, toneHz, pictureStartS, endS } = readAudio();

  const signalJob = synthesizeSignal(recording, pictureStartS + presetDurationS + 2 * rowS);
  const signal = yield* scaleProgress(signalJob, 0, 0.15);
  const startS = findPictureStartS(signal, toneHz, pictureStartS);
  const rowCount = clamp(Math.round((endS - startS) / rowS), 0, height);
  if (rowCount === 0) {
    return { intensities: new Uint8Array(width * height), width, height, durationS: 0 };
  }

  const startHz = fMinHz + toneHz - computeCenterHz(range);
  const grid = { startS, rowS, rowCount, startHz, columnHz: (fMaxHz - fMinHz) / width, width };

  const amplitudes = yield* scaleProgress(measurePixelAmplitudes(signal, grid), 0.15, 0.8);
  const smoothed = yield* scaleProgress(reduceSpeckle(amplitudes, width), 0.8, 0.95);
  const intensities = yield* scaleProgress(convertToIntensities(smoothed, preset), 0.95, 1);
  return { intensities, width, height, durationS: rowCount * rowS };
}
