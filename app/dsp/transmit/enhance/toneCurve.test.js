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

function chooseSpanDb(computeBrightness) {
  return runJobSync(chooseToneCurve(createImage(computeBrightness))).spanDb;
}

test.each([
  ["a flat, bright picture", (x) => 0.9 + 0.1 * (x % 2)],
  ["a uniform picture", () => 0.7],
])("%s spans 40 dB", (_, computeBrightness) => {
  expect(chooseSpanDb(computeBrightness)).toBe(40);
});

test("the mean brightness of a dark picture is 13 dB under white", () => {
  const spanDb = chooseSpanDb((x) => (x % 10 === 0 ? 1 : 0));
  expect((1 - 0.1) * spanDb).toBeCloseTo(13, 6);
});
