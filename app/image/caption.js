import { drawTextLines } from "./drawTextLines";
import { convertToGreyscale } from "./greyscale";
import { renderBitmap } from "./skiaBitmap";

// The fixed rows keep the callsign legible at QUICK, of which a receiver draws only 32 rows.
const FIXED_ROW_COUNT = 12;
const HEIGHT_FRACTION = 0.125;

/** Share of the caption's height that stays black between the picture and the callsign. */
const GAP_FRACTION = 0.15;

export function computeCaptionHeight(frame) {
  return Math.floor(Math.min(FIXED_ROW_COUNT + frame.height * HEIGHT_FRACTION, frame.height / 3));
}

/** Job that replaces the bottom rows of `image` with the callsign, white on a black band. */
export function* drawCaption(image, { callsign, typeface }) {
  const { width } = image;
  const height = computeCaptionHeight(image);
  const bitmap = renderBitmap({ width, height }, (canvas, paint) => {
    const gap = height * GAP_FRACTION;
    canvas.translate(0, gap);
    drawTextLines(canvas, paint, { lines: [callsign], typeface }, { width, height: height - gap });
  });
  const caption = yield* convertToGreyscale(bitmap);
  image.pixels.set(caption.pixels, (image.height - height) * width);
}
