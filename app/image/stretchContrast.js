import { scaleProgress } from "../dsp/jobs";
import { processRowsInSteps } from "./rowSteps";

const MAX_LEVEL = 255;

/** Share of the pixels that may clip at each end, so that a few outliers do not set the range. */
const CLIPPED_FRACTION = 0.01;

/** A narrower range of levels is a flat picture, and stretching it would only amplify noise. */
const MIN_LEVEL_SPAN = 8;

function countLevels(pixels, histogram) {
  const pixelCount = pixels.length;
  for (let index = 0; index < pixelCount; index++) {
    histogram[(pixels[index] * MAX_LEVEL + 0.5) | 0]++;
  }
}

function findLevelAtRank(histogram, rank) {
  let cumulativeCount = 0;
  return histogram.findIndex((count) => (cumulativeCount += count) >= rank);
}

function rescalePixels(pixels, black, white) {
  const pixelCount = pixels.length;
  for (let index = 0; index < pixelCount; index++) {
    const brightness = (pixels[index] - black) / (white - black);
    pixels[index] = brightness < 0 ? 0 : brightness > 1 ? 1 : brightness;
  }
}

/** Job that spreads the brightness of `image` over 0-1, in place. Black stays black. */
export function* stretchContrast(image) {
  const { pixels, width } = image;
  const processBands = (processBand) =>
    processRowsInSteps(image, (startRow, endRow) =>
      processBand(pixels.subarray(startRow * width, endRow * width)),
    );

  const histogram = new Uint32Array(MAX_LEVEL + 1);
  const countJob = processBands((band) => countLevels(band, histogram));
  yield* scaleProgress(countJob, 0, 0.5);

  const blackLevel = findLevelAtRank(histogram, pixels.length * CLIPPED_FRACTION);
  const whiteLevel = findLevelAtRank(histogram, pixels.length * (1 - CLIPPED_FRACTION));
  if (whiteLevel - blackLevel < MIN_LEVEL_SPAN) return;

  const rescaleJob = processBands((band) =>
    rescalePixels(band, blackLevel / MAX_LEVEL, whiteLevel / MAX_LEVEL),
  );
  yield* scaleProgress(rescaleJob, 0.5, 1);
}
