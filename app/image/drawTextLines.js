import { BlendMode, FontHinting, Skia } from "@shopify/react-native-skia";
import { runWithDisposal } from "./skiaBitmap";

// Lines are laid out at FONT_SIZE, in whose units these lengths are, and then scaled to fit.
const FONT_SIZE = 100;
const MIN_ASCENT = 72;
const MIN_DESCENT = 2;
const EXTENT_STEP = 5;
const LINE_GAP = 14;
const LETTER_SPACING = 5;

/** Share of the width and of the height that the text may cover. */
const FILL_FRACTION = 0.97;

// Type is stretched to use the frame. Height matters most: a receiver blurs several rows into one.
const MAX_VERTICAL_STRETCH = 2.4;
const MAX_HORIZONTAL_STRETCH = 1.8;

/** Finds the ink's extent with getGlyphIntercepts, since CanvasKit has no measureText. */
function measureExtent(glyphIds, font) {
  const origins = glyphIds.map(() => ({ x: 0, y: 0 }));
  const hasInk = (top, bottom) =>
    font.getGlyphIntercepts(glyphIds, origins, top, bottom).length > 0;

  let ascent = MIN_ASCENT;
  while (hasInk(-ascent - FONT_SIZE, -ascent)) ascent += EXTENT_STEP;
  let descent = MIN_DESCENT;
  while (hasInk(descent, descent + FONT_SIZE)) descent += EXTENT_STEP;
  return { ascent, descent };
}

/** Positions the glyphs with each line centred on x = 0, from y = 0 downward. */
function layOutLines(lines, font) {
  const layout = { glyphIds: [], positions: [], width: 0, height: -LINE_GAP };
  for (const line of lines) {
    // On a waterfall the font's dotted zero looks like O or 8. Operators write zero with a slash.
    const glyphIds = font.getGlyphIDs(line.replace(/0/g, "Ø") || " ");
    const advances = font.getGlyphWidths(glyphIds).map((width) => width + LETTER_SPACING);
    const lineWidth = advances.reduce((sum, advance) => sum + advance, -LETTER_SPACING);
    const { ascent, descent } = measureExtent(glyphIds, font);
    const y = layout.height + LINE_GAP + ascent;

    // At the centre frequency, a lone small "I" or "!" would be detected as a header tone.
    const isLoneCharacter = line.length === 1 && lines.length > 1;
    let x = -lineWidth / 2 - (isLoneCharacter ? lineWidth : 0);
    layout.width = Math.max(layout.width, -2 * x);
    layout.height = y + descent;
    layout.glyphIds.push(...glyphIds);
    for (const advance of advances) {
      layout.positions.push({ x, y });
      x += advance;
    }
  }
  return layout;
}

/**
 * Maps brightness 0.5-1 onto 0-1. In decibels a grey edge pixel is nearly white, so plain
 * anti-aliasing would thicken the strokes and close the gaps in M, W and 8.
 */
function darkenEdges(canvas) {
  canvas.drawColor(Skia.Color("#808080"), BlendMode.ColorBurn);
}

/** Draws the lines on a black canvas, centred and as large as `size` allows. */
export function drawTextLines(canvas, paint, { lines, typeface }, size) {
  if (lines.length === 0) return;
  runWithDisposal((track) => {
    const font = track(Skia.Font(typeface, FONT_SIZE));
    font.setHinting(FontHinting.None);
    const { glyphIds, positions, width, height } = layOutLines(lines, font);
    const maxScaleX = (size.width * FILL_FRACTION) / width;
    const maxScaleY = (size.height * FILL_FRACTION) / height;

    canvas.translate(size.width / 2, size.height / 2);
    canvas.scale(
      Math.min(maxScaleX, maxScaleY * MAX_HORIZONTAL_STRETCH),
      Math.min(maxScaleY, maxScaleX * MAX_VERTICAL_STRETCH),
    );
    canvas.drawGlyphs(glyphIds, positions, 0, -height / 2, font, paint);
  });
  darkenEdges(canvas);
}
