import { PaintStyle, Skia } from "@shopify/react-native-skia";

// A waterfall shows decibels, on which half brightness is nearly white. Shapes are therefore
// white on black, and wide enough that spectral leakage does not fill the gaps at QUICK.
const BAR_COUNT = 5;
const BAR_WIDTH_FRACTION = 0.1;
const CHECKER_CELLS_ON_SHORT_SIDE = 4;
const RING_WIDTH_FRACTION = 0.09;
const RING_SPACING_FRACTION = 0.22;
const GRADIENT_STEP_COUNT = 80;

/** Rounds the edges to whole pixels, so that none is grey. */
function fillRect(canvas, paint, { left, top, right, bottom }) {
  const x = Math.round(left);
  const y = Math.round(top);
  canvas.drawRect({ x, y, width: Math.round(right) - x, height: Math.round(bottom) - y }, paint);
}

function drawBars(canvas, paint, { width, height }) {
  const barWidth = width * BAR_WIDTH_FRACTION;
  for (let index = 0; index < BAR_COUNT; index++) {
    const left = (index * (width - barWidth)) / (BAR_COUNT - 1);
    fillRect(canvas, paint, { left, top: 0, right: left + barWidth, bottom: height });
  }
}

/** A square law: a linear ramp would spend half of its width in the top 6 dB. */
function drawGradient(canvas, paint, { width, height }) {
  const stepWidth = width / GRADIENT_STEP_COUNT;
  for (let index = 0; index < GRADIENT_STEP_COUNT; index++) {
    const grey = Math.ceil(255 * (index / (GRADIENT_STEP_COUNT - 1)) ** 2);
    paint.setColor(Skia.Color(`rgb(${grey}, ${grey}, ${grey})`));
    const right = (index + 1) * stepWidth;
    fillRect(canvas, paint, { left: index * stepWidth, top: 0, right, bottom: height });
  }
}

function drawChecker(canvas, paint, { width, height }) {
  const cellSize = Math.min(width, height) / CHECKER_CELLS_ON_SHORT_SIDE;
  const columnCount = Math.round(width / cellSize);
  const rowCount = Math.round(height / cellSize);
  for (let row = 0; row < rowCount; row++) {
    for (let column = row % 2; column < columnCount; column += 2) {
      fillRect(canvas, paint, {
        left: (column * width) / columnCount,
        top: (row * height) / rowCount,
        right: ((column + 1) * width) / columnCount,
        bottom: ((row + 1) * height) / rowCount,
      });
    }
  }
}

function drawCircles(canvas, paint, { width, height }) {
  const ringWidth = Math.min(width, height) * RING_WIDTH_FRACTION;
  const ringSpacing = Math.min(width, height) * RING_SPACING_FRACTION;
  const cornerRadius = Math.hypot(width, height) / 2;
  canvas.drawCircle(width / 2, height / 2, ringWidth, paint);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(ringWidth);
  for (let radius = ringSpacing + ringWidth / 2; radius < cornerRadius; radius += ringSpacing) {
    canvas.drawCircle(width / 2, height / 2, radius, paint);
  }
}

const DRAW_FUNCTIONS = {
  bars: drawBars,
  gradient: drawGradient,
  checker: drawChecker,
  circles: drawCircles,
};

export const PATTERN_IDS = Object.keys(DRAW_FUNCTIONS);

/** Draws the pattern over `size` on a black canvas. Modifies `paint`, which starts white. */
export function drawPattern(canvas, paint, patternId, size) {
  if (!PATTERN_IDS.includes(patternId)) {
    throw new RangeError(`patternId must be one of ${PATTERN_IDS.join(", ")}, got ${patternId}`);
  }
  DRAW_FUNCTIONS[patternId](canvas, paint, size);
}
