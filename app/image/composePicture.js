import { scaleProgress } from "../dsp/jobs";
import { computeCrop } from "./adjustments";
import { computeCaptionHeight, drawCaption } from "./caption";
import { computeFitSize, convertBitmap, letterboxImage } from "./fitImage";
import { renderGraphic, renderPhoto } from "./renderSource";
import { stretchContrast } from "./stretchContrast";

function hasCaption({ adjustments, callsign }) {
  return adjustments.caption && Boolean(callsign);
}

/** The caption covers the bottom of a photo or pattern, but text is laid out above it. */
function computeContentArea(picture, frame) {
  const isAboveCaption = picture.source.kind === "text" && hasCaption(picture);
  const height = frame.height - (isAboveCaption ? computeCaptionHeight(frame) : 0);
  return { width: frame.width, height };
}

/**
 * Job that turns a picture ({ source, adjustments, callsign, typeface }) into the image to encode,
 * of the frame's size. `typeface` is needed only for text and for a caption.
 */
export function* composePicture(picture, frame) {
  const { photo } = picture.source;
  const { framing, invert, autoContrast } = picture.adjustments;
  const area = computeContentArea(picture, frame);
  const size = photo && framing === "fit" ? computeFitSize(computeCrop(picture, area), area) : area;

  const bitmap = photo
    ? yield* scaleProgress(renderPhoto(picture, area, size), 0, 0.3)
    : renderGraphic(picture, area);
  const content = yield* scaleProgress(convertBitmap(bitmap, size, { invert }), 0.3, 0.7);
  if (autoContrast) yield* scaleProgress(stretchContrast(content), 0.7, 0.9);

  const image = letterboxImage(content, frame, area);
  if (hasCaption(picture)) yield* scaleProgress(drawCaption(image, picture), 0.9, 1);
  return image;
}
