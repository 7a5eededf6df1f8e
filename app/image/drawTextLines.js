import { FontHinting, Skia } from "@shopify/react-native-skia";
import { runWithDisposal } from "./skiaBitmap";

// Lines are laid out at FONT_SIZE, in whose units these lengths are, and then scaled to fit.
const FONT_SIZE = 100;
const MIN_ASCENT = 72;
const MIN_DESCENT = 2;
const EXTENT_STEP = 5;
const LINE_GAP = 14;

/** Share of the width and of the height that the text may cover. */
const FILL_FRACTION = 0.94;

// Type is stretched to use the frame. Height matters most: a receiver blurs several rows into one.
const MAX_VERTICAL_STRETCH = 2.6;
const MAX_HORIZONTAL_STRETCH = 1.8;

/** Finds the ink's extent with getGlyphIntercepts, since CanvasKit has no measureText. */
function measureLine(text, font) {
  const glyphIds = font.getGlyphIDs(text);
  const origins = glyphIds.map(() => ({ x: 0, y: 0 }));
  const hasInk = (top, bottom) =>
    font.getGlyphIntercepts(glyphIds, origins, top, bottom).length > 0;

  let ascent = MIN_ASCENT;
  while (hasInk(-ascent - FONT_SIZE, -ascent)) ascent += EXTENT_STEP;
  let descent = MIN_DESCENT;
  while (hasInk(descent, descent + FONT_SIZE)) descent += EXTENT_STEP;
  const width = font.getGlyphWidths(glyphIds).reduce((sum, advance) => sum + advance, 0);
  return { width, ascent, descent };
}

function layOutLines(lines, font) {
  let bottom = -LINE_GAP;
  const rows = lines.map((line) => {
    const text = line || " ";
    const { width, ascent, descent } = measureLine(text, font);
    const baseline = bottom + LINE_GAP + ascent;
    bottom = baseline + descent;
    // The thin stem of a lone small "I" at the centre frequency would be taken for a header tone.
    const isLoneCharacter = text.length === 1 && lines.length > 1;
    return { text, baseline, left: isLoneCharacter ? -width : -width / 2 };
  });
  return { rows, width: -2 * Math.min(...rows.map(({ left }) => left)), height: bottom };
}

/** Draws the lines centred, as large as `size` allows. */
export function drawTextLines(canvas, paint, { lines, typeface }, size) {
  if (lines.length === 0) return;
  runWithDisposal((track) => {
    const font = track(Skia.Font(typeface, FONT_SIZE));
    font.setHinting(FontHinting.None);
    const { rows, width, height } = layOutLines(lines, font);
    const maxScaleX = (size.width * FILL_FRACTION) / width;
    const maxScaleY = (size.height * FILL_FRACTION) / height;

    canvas.translate(size.width / 2, size.height / 2);
    canvas.scale(
      Math.min(maxScaleX, maxScaleY * MAX_HORIZONTAL_STRETCH),
      Math.min(maxScaleY, maxScaleX * MAX_VERTICAL_STRETCH),
    );
    rows.forEach(({ text, left, baseline }) =>
      canvas.drawText(text, left, baseline - height / 2, paint, font),
    );
  });
}
