import { clamp } from "../utils/clamp";

export const MAX_ZOOM = 5;

/**
 * zoom (1 to MAX_ZOOM), panX and panY apply when framing is "fill". A pan runs from -1 to 1 over
 * the travel that keeps the frame covered, positive to the right and down, so it stays valid when
 * the frame or the rotation changes. quarterTurns counts clockwise.
 */
export const DEFAULT_ADJUSTMENTS = {
  framing: "fit",
  zoom: 1,
  panX: 0,
  panY: 0,
  quarterTurns: 0,
  invert: false,
  autoContrast: false,
  caption: false,
};

export function rotateSize({ width, height }, quarterTurns) {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Size of the source after rotation. Patterns and text are drawn to the size of the frame. */
function getRotatedSize({ source, adjustments }, frame) {
  return source.photo ? rotateSize(source.photo, adjustments.quarterTurns) : frame;
}

/** The fractions of the source's width and height that the frame shows in "fill". */
function computeVisibleFractions(size, frame, zoom) {
  const relativeAspect = (size.width * frame.height) / (size.height * frame.width);
  return { x: Math.min(1, 1 / relativeAspect) / zoom, y: Math.min(1, relativeAspect) / zoom };
}

/** The part of the rotated source that the frame shows, in whole source pixels. */
export function computeCrop(picture, frame) {
  const { framing, zoom, panX, panY } = picture.adjustments;
  const size = getRotatedSize(picture, frame);
  if (framing === "fit") return { x: 0, y: 0, width: size.width, height: size.height };

  const visible = computeVisibleFractions(size, frame, zoom);
  const width = Math.max(1, Math.round(size.width * visible.x));
  const height = Math.max(1, Math.round(size.height * visible.y));
  return {
    x: Math.round(((size.width - width) * (1 - panX)) / 2),
    y: Math.round(((size.height - height) * (1 - panY)) / 2),
    width,
    height,
  };
}

/** Keeps the source point at the frame's centre in place, then moves it by `translation`. */
function movePan(pan, translation, oldVisibleFraction, newVisibleFraction) {
  if (newVisibleFraction === 1) return 0;
  const offset = (pan * (1 - oldVisibleFraction)) / 2 + translation * newVisibleFraction;
  return clamp((2 * offset) / (1 - newVisibleFraction), -1, 1);
}

/**
 * Returns the adjustments after one increment of a pinch about the frame's centre and a pan.
 * translateX and translateY are fractions of the frame's width and height. "fit" ignores gestures.
 */
export function applyGesture(picture, frame, { scale = 1, translateX = 0, translateY = 0 }) {
  const { adjustments } = picture;
  if (adjustments.framing === "fit") return adjustments;

  const size = getRotatedSize(picture, frame);
  const zoom = clamp(adjustments.zoom * scale, 1, MAX_ZOOM);
  const oldVisible = computeVisibleFractions(size, frame, adjustments.zoom);
  const newVisible = computeVisibleFractions(size, frame, zoom);
  return {
    ...adjustments,
    zoom,
    panX: movePan(adjustments.panX, translateX, oldVisible.x, newVisible.x),
    panY: movePan(adjustments.panY, translateY, oldVisible.y, newVisible.y),
  };
}
