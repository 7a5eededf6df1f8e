import { MAX_FREQUENCY_HZ } from "../dsp/frequencyRange";
import { clamp } from "./clamp";

// The ruler has a square-root scale, which gives the voice band half of the track.

/** Returns the position on the ruler as a fraction of its width. */
export function convertHzToPosition(frequencyHz) {
  return Math.sqrt(frequencyHz / MAX_FREQUENCY_HZ);
}

export function convertPositionToHz(position) {
  return clamp(position, 0, 1) ** 2 * MAX_FREQUENCY_HZ;
}
