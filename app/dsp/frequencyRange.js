import { clamp } from "../utils/clamp";

export const MAX_FREQUENCY_HZ = 10000;
export const MIN_SPAN_HZ = 200;
export const FREQUENCY_STEP_HZ = 10;
export const DEFAULT_RANGE = { fMinHz: 200, fMaxHz: 2800 };

function findRangeViolation({ fMinHz, fMaxHz }) {
  if (!Number.isInteger(fMinHz) || fMinHz < 0) {
    return `fMinHz must be an integer of at least 0, got ${fMinHz}`;
  }
  if (!Number.isInteger(fMaxHz) || fMaxHz > MAX_FREQUENCY_HZ) {
    return `fMaxHz must be an integer of at most ${MAX_FREQUENCY_HZ}, got ${fMaxHz}`;
  }
  if (fMaxHz - fMinHz < MIN_SPAN_HZ) {
    return `fMaxHz - fMinHz must be at least ${MIN_SPAN_HZ}, got ${fMaxHz - fMinHz}`;
  }
  return null;
}

export function isValidRange(range) {
  return findRangeViolation(range) === null;
}

/** Throws a RangeError that names the invalid parameter. */
export function validateRange(range) {
  const violation = findRangeViolation(range);
  if (violation) throw new RangeError(violation);
}

export function selectRange({ fMinHz, fMaxHz }) {
  return { fMinHz, fMaxHz };
}

export function computeCenterHz({ fMinHz, fMaxHz }) {
  return (fMinHz + fMaxHz) / 2;
}

/** Limits of `edge` ("fMinHz" or "fMaxHz") while the other edge stays fixed. */
export function getEdgeLimits({ fMinHz, fMaxHz }, edge) {
  return edge === "fMinHz"
    ? { minHz: 0, maxHz: fMaxHz - MIN_SPAN_HZ }
    : { minHz: fMinHz + MIN_SPAN_HZ, maxHz: MAX_FREQUENCY_HZ };
}

/** Returns the valid range whose `edge` is nearest to frequencyHz, snapped to FREQUENCY_STEP_HZ. */
export function moveRangeEdge({ fMinHz, fMaxHz }, edge, frequencyHz) {
  const { minHz, maxHz } = getEdgeLimits({ fMinHz, fMaxHz }, edge);
  const snappedHz = Math.round(frequencyHz / FREQUENCY_STEP_HZ) * FREQUENCY_STEP_HZ;
  return { fMinHz, fMaxHz, [edge]: clamp(snappedHz, minHz, maxHz) };
}
