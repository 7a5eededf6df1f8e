import { computeCrop, rotateSize } from "./adjustments";
import { drawTextLines } from "./drawTextLines";
import { drawPattern } from "./patterns";
import { halveBitmap, renderBitmap, resampleBitmap, unpremultiplyBitmap } from "./skiaBitmap";
import { splitPaintableLines } from "./text";
import { wrapLines } from "./wrapLines";

/** Up to this size each pixel is the mean of 4x4 samples; above it, for speed, of 2x2. */
const MAX_PIXEL_COUNT_FOR_TWO_HALVINGS = 160 * 128;

/** Maps the unrotated source onto the canvas, so that `crop` of the rotated source covers `size`. */
function transformCanvas(canvas, { sourceSize, quarterTurns, crop, size }) {
  const rotatedSize = rotateSize(sourceSize, quarterTurns);
  canvas.scale(size.width / crop.width, size.height / crop.height);
  canvas.translate(rotatedSize.width / 2 - crop.x, rotatedSize.height / 2 - crop.y);
  canvas.rotate(90 * quarterTurns, 0, 0);
  canvas.translate(-sourceSize.width / 2, -sourceSize.height / 2);
}

/**
 * Job that returns the visible part of a photo as an unpremultiplied bitmap of at most maxSize.
 * Exact halvings do most of the reduction. The one step at another ratio stays within a factor
 * of 1.41, where bilinear sampling skips no pixel.
 */
export function* renderPhoto(picture, frame, maxSize) {
  const { photo } = picture.source;
  const { quarterTurns } = picture.adjustments;
  const crop = computeCrop(picture, frame);
  const width = Math.min(crop.width, maxSize.width);
  const height = Math.min(crop.height, maxSize.height);

  const octaveCount = Math.round(Math.log2(Math.max(crop.width / width, crop.height / height)));
  const maxHalvingCount = width * height <= MAX_PIXEL_COUNT_FOR_TWO_HALVINGS ? 2 : 1;
  const halvingCount = Math.min(octaveCount, maxHalvingCount);
  const mipIndex = octaveCount - halvingCount;
  const mipLevel = photo.getMipLevel(mipIndex);
  yield 0;

  const size = { width: width * 2 ** halvingCount, height: height * 2 ** halvingCount };
  let bitmap = resampleBitmap(mipLevel, size, (canvas) => {
    transformCanvas(canvas, { sourceSize: photo, quarterTurns, crop, size });
    canvas.scale(2 ** mipIndex, 2 ** mipIndex);
  });
  for (let index = 1; index <= halvingCount; index++) {
    yield index / halvingCount;
    bitmap = halveBitmap(bitmap);
  }
  return unpremultiplyBitmap(bitmap);
}

/** Returns the visible part of a pattern or of text as an opaque bitmap of the frame's size. */
export function renderGraphic(picture, frame) {
  const { source, typeface } = picture;
  const { quarterTurns } = picture.adjustments;
  const sourceSize = rotateSize(frame, quarterTurns);
  const crop = computeCrop(picture, frame);

  return renderBitmap(frame, (canvas, paint) => {
    transformCanvas(canvas, { sourceSize, quarterTurns, crop, size: frame });
    if (source.kind === "pattern") {
      drawPattern(canvas, paint, source.patternId, sourceSize);
    } else {
      const lines = wrapLines(splitPaintableLines(source.text, typeface), sourceSize);
      drawTextLines(canvas, paint, { lines, typeface }, sourceSize);
    }
  });
}
