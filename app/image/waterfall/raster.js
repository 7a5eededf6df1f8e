/**
 * A raster is an 8-bit, single-channel picture, top row first. Its bytes sit behind a function
 * because development builds of React enumerate typed arrays found in props and state.
 */
export function createRaster({ intensities, width, height }) {
  return { width, height, readIntensities: () => intensities };
}

/** Converts an encoder input image, whose pixels are 0-1. */
export function createRasterFromImage({ pixels, width, height }) {
  const intensities = new Uint8Array(pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    intensities[index] = pixels[index] * 255 + 0.5;
  }
  return createRaster({ intensities, width, height });
}
