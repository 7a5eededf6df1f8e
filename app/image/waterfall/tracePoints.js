import { clamp } from "../../utils/clamp";

const COLUMNS_PER_POINT = 4;

/** Returns SVG points for the raster's top row. Each is the peak of its columns. */
export function createTracePoints(raster, { width, height }, { blackLevel, whiteLevel }) {
  const intensities = raster.readIntensities();
  const pointCount = raster.width / COLUMNS_PER_POINT;
  const points = [];
  for (let index = 0; index < pointCount; index++) {
    let peak = 0;
    for (let column = 0; column < COLUMNS_PER_POINT; column++) {
      peak = Math.max(peak, intensities[index * COLUMNS_PER_POINT + column]);
    }
    const level = (peak / 255 - blackLevel) / (whiteLevel - blackLevel);
    const y = clamp((1 - level) * height, 1, height - 1);
    points.push(`${Math.round((index * width) / (pointCount - 1))},${Math.round(y)}`);
  }
  return points.join(" ");
}
