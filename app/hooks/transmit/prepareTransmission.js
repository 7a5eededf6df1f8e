import { scaleProgress } from "../../dsp/jobs";
import { getResolutionPreset } from "../../dsp/presets";
import { encodeTransmission, isImageBlack } from "../../dsp/transmit/encodeTransmission";
import { renderPreview } from "../../dsp/transmit/preview";
import { composePicture } from "../../image/composePicture";
import { createRaster } from "../../image/waterfall/raster";

/** Progress at the end of each stage, roughly in proportion to its run time. */
const COMPOSE_PROGRESS = 0.05;
const CLASSIC_PROGRESS = 0.45;
const ENHANCE_PROGRESS = 0.85;

/**
 * The job from a picture source to { wavBytes, rowMs, totalMs, preview }.
 * Returns null for a black picture, which has no audio.
 */
export function* prepareTransmission({ source, adjustments, typeface }, signalSettings) {
  const { resolution, callsign, ...options } = signalSettings;
  const frame = getResolutionPreset(resolution);
  const encodeProgress = options.enhance ? ENHANCE_PROGRESS : CLASSIC_PROGRESS;

  const composeJob = composePicture({ source, adjustments, callsign, typeface }, frame);
  const image = yield* scaleProgress(composeJob, 0, COMPOSE_PROGRESS);
  if (isImageBlack(image)) return null;

  const encodeJob = encodeTransmission(image, options);
  const { wavBytes, samples, rowMs, totalMs } = yield* scaleProgress(
    encodeJob,
    COMPOSE_PROGRESS,
    encodeProgress,
  );

  const waterfall = yield* scaleProgress(renderPreview(samples, options), encodeProgress, 1);
  const preview = { raster: createRaster(waterfall), aspectRatio: frame.width / (totalMs / rowMs) };
  return { wavBytes, rowMs, totalMs, preview };
}
