import { scaleProgress } from "../dsp/jobs";
import { convertToGreyscale, createImage } from "./greyscale";
import { resizeImage } from "./resizeImage";

/** The largest whole-pixel size inside the frame that has the proportions of width x height. */
export function computeFitSize({ width, height }, frame) {
  const scale = Math.min(frame.width / width, frame.height / height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Returns a black frame with the image centred in `area`, which starts at its top left corner. */
export function letterboxImage({ pixels, width, height }, frame, area = frame) {
  const framed = createImage(frame);
  const left = Math.floor((area.width - width) / 2);
  const top = Math.floor((area.height - height) / 2);
  for (let row = 0; row < height; row++) {
    const sourceRow = pixels.subarray(row * width, (row + 1) * width);
    framed.pixels.set(sourceRow, (top + row) * frame.width + left);
  }
  return framed;
}

/** Job that converts a bitmap ({ rgba, width, height }, unpremultiplied) to an image of `size`. */
export function* convertBitmap(bitmap, size, options) {
  const image = yield* scaleProgress(convertToGreyscale(bitmap, options), 0, 0.5);
  return yield* scaleProgress(resizeImage(image, size), 0.5, 1);
}

/** Job that converts a bitmap to greyscale, scales it into the frame and letterboxes it. */
export function* fitImage(bitmap, frame) {
  const image = yield* convertBitmap(bitmap, computeFitSize(bitmap, frame));
  return letterboxImage(image, frame);
}
