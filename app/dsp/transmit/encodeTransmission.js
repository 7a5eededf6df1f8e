import { scaleProgress } from "../jobs";
import { convertSamplesToMs } from "../timing";
import { encodeClassic } from "./classicEncoder";
import { encodeEnhanced } from "./enhance/enhanceEncoder";
import { detectSparseImage } from "./enhance/sparseImage";
import { createNormalizingWriter } from "./level";
import { mixTones } from "./tones";
import { planTransmission } from "./transmissionPlan";
import { createWavFile } from "./wavFile";

const SIDEBANDS = ["USB", "LSB"];

/** Brightness that rounds to 0 in an 8-bit picture. */
const BLACK_THRESHOLD = 0.5 / 255;

export function isImageBlack({ pixels }) {
  for (let index = 0, end = pixels.length; index < end; index++) {
    if (pixels[index] >= BLACK_THRESHOLD) return false;
  }
  return true;
}

/** The totalMs that encodeTransmission returns for an image of this size, without encoding. */
export function computeTotalMs(size, options) {
  return convertSamplesToMs(planTransmission(size, options).sampleCount);
}

/**
 * Puts rows in transmit order and columns in order of audio frequency. Waterfalls draw the newest
 * row at the top, so the bottom row goes first; LSB inverts the spectrum, so it mirrors columns.
 */
function orientImage({ pixels, width, height }, { sideband, flip }) {
  const orientedPixels = new Float32Array(width * height);
  for (let row = 0; row < height; row++) {
    const sourceOffset = (flip ? row : height - 1 - row) * width;
    const rowPixels = orientedPixels.subarray(row * width, (row + 1) * width);
    rowPixels.set(pixels.subarray(sourceOffset, sourceOffset + width));
    if (sideband === "LSB") rowPixels.reverse();
  }
  return { pixels: orientedPixels, width, height };
}

/**
 * Job that encodes `image` ({ pixels, width, height }, top row first) as a WAV.
 * Returns `{ wavBytes, samples, rowMs, totalMs }`, where `samples` is a view into `wavBytes`.
 *
 * Options: fMinHz, fMaxHz, enhance, headerToneMs (0 for none), sideband ("USB" or "LSB"), flip,
 * morseCallsign (canonical, "" for none), voxHold and random.
 */
export function* encodeTransmission(image, options) {
  const { fMinHz, fMaxHz, sideband = "USB", flip = false, random = Math.random } = options;
  const { pictureStart, pictureEnd, sampleCount, tones } = planTransmission(image, options);
  if (!SIDEBANDS.includes(sideband)) {
    throw new RangeError(`sideband must be ${SIDEBANDS.join(" or ")}, got ${sideband}`);
  }
  if (isImageBlack(image)) throw new RangeError("image must have a pixel that is not black");
  yield 0;

  const { wavBytes, samples } = createWavFile(sampleCount);
  yield 0;

  const writer = createNormalizingWriter(samples.subarray(pictureStart, pictureEnd));
  const orientedImage = orientImage(image, { sideband, flip });
  const isEnhanced = options.enhance && !(yield* detectSparseImage(image));
  const encodePicture = isEnhanced ? encodeEnhanced : encodeClassic;
  const pictureJob = encodePicture(orientedImage, { fMinHz, fMaxHz, random }, writer.appendBlock);
  yield* scaleProgress(pictureJob, 0, 0.94);
  yield* scaleProgress(writer.normalize(), 0.94, 0.99);
  yield* scaleProgress(mixTones(samples, tones), 0.99, 1);

  return {
    wavBytes,
    samples,
    rowMs: convertSamplesToMs((pictureEnd - pictureStart) / image.height),
    totalMs: convertSamplesToMs(sampleCount),
  };
}
