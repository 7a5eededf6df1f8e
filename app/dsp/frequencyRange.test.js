import * as fc from "fast-check";
import { DEFAULT_RANGE, isValidRange, moveRangeEdge, validateRange } from "./frequencyRange";

const PROPERTY_OPTIONS = { seed: 73, numRuns: 1000 };
const anyFrequencyHz = fc.integer({ min: -2000, max: 12000 });

test("a range is valid exactly when it lies in 0-10000 Hz and spans at least 200 Hz", () => {
  const property = fc.property(anyFrequencyHz, anyFrequencyHz, (fMinHz, fMaxHz) => {
    const expected = fMinHz >= 0 && fMaxHz <= 10000 && fMaxHz - fMinHz >= 200;
    expect(isValidRange({ fMinHz, fMaxHz })).toBe(expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("any sequence of edge moves leaves a valid range", () => {
  const anyMove = fc.tuple(fc.constantFrom("fMinHz", "fMaxHz"), anyFrequencyHz);
  const property = fc.property(fc.array(anyMove), (moves) => {
    const range = moves.reduce((current, move) => moveRangeEdge(current, ...move), DEFAULT_RANGE);
    expect(isValidRange(range)).toBe(true);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("a moved edge snaps to 10 Hz", () => {
  expect(moveRangeEdge(DEFAULT_RANGE, "fMaxHz", 2436)).toEqual({ fMinHz: 200, fMaxHz: 2440 });
});

test("validateRange names the span that is too narrow", () => {
  expect(() => validateRange({ fMinHz: 1000, fMaxHz: 1150 })).toThrow(
    "fMaxHz - fMinHz must be at least 200, got 150",
  );
});

test("NaN is not a valid edge", () => {
  expect(isValidRange({ fMinHz: NaN, fMaxHz: 2800 })).toBe(false);
});
