import { processRowsInSteps } from "./rowSteps";

// Rec. 709 luma weights. They are integers so that white converts to exactly 1.
const RED_WEIGHT = 2126;
const GREEN_WEIGHT = 7152;
const BLUE_WEIGHT = 722;
const WHITE_LUMA = (RED_WEIGHT + GREEN_WEIGHT + BLUE_WEIGHT) * 255;
const FULL_SCALE = WHITE_LUMA * 255;

/** Returns a black image: brightness 0-1, row-major, top row first. */
export function createImage({ width, height }) {
  return { pixels: new Float32Array(width * height), width, height };
}

function convertPixels(rgba, pixels, invert, startIndex, endIndex) {
  for (let index = startIndex; index < endIndex; index++) {
    const offset = index * 4;
    const luma =
      RED_WEIGHT * rgba[offset] + GREEN_WEIGHT * rgba[offset + 1] + BLUE_WEIGHT * rgba[offset + 2];
    pixels[index] = ((invert ? WHITE_LUMA - luma : luma) * rgba[offset + 3]) / FULL_SCALE;
  }
}

/** Job that converts unpremultiplied RGBA to an image. Transparency is black, also with `invert`. */
export function* convertToGreyscale({ rgba, width, height }, { invert = false } = {}) {
  if (!(width >= 1 && height >= 1) || rgba.length !== width * height * 4) {
    throw new RangeError(
      `rgba must hold 4 bytes for each of at least 1 pixel, got ${rgba.length} for ${width}x${height}`,
    );
  }
  const image = createImage({ width, height });
  yield* processRowsInSteps(image, (startRow, endRow) =>
    convertPixels(rgba, image.pixels, invert, startRow * width, endRow * width),
  );
  return image;
}
