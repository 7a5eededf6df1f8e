import { runJobSync } from "../../jobs";
import { createImage } from "../__fixtures__/signals";
import { applyToneCurve, chooseToneCurve } from "./toneCurve";

function convertBrightness(values) {
  applyToneCurve(values, { whiteBrightness: 0.5, spanDb: 40 });
  return values;
}

test("black is silent and whiteBrightness has a magnitude of 1", () => {
  expect(convertBrightness([0, 0.5])).toEqual([0, 1]);
});

test("a tenth less brightness is a tenth of spanDb lower", () => {
  const [magnitude] = convertBrightness([0.45]);
  expect(20 * Math.log10(magnitude)).toBeCloseTo(-4, 0);
});

test.each([
  ["a flat, bright picture", (x) => 0.9 + 0.1 * (x % 2), 40],
  ["a black and white picture", (x) => x % 2, 20],
  ["a uniform picture", () => 0.7, 40],
])("%s gets the limit of the span", (_, computeBrightness, expectedDb) => {
  expect(runJobSync(chooseToneCurve(createImage(computeBrightness))).spanDb).toBe(expectedDb);
});
