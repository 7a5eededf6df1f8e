import * as fc from "fast-check";
import { runJobSync } from "../dsp/jobs";
import { convertBitmap, fitImage } from "./fitImage";

function createGreyBitmap(rows) {
  const rgba = Uint8Array.from(rows.flat().flatMap((grey) => [grey, grey, grey, 255]));
  return { rgba, width: rows[0].length, height: rows.length };
}

function fitPixels(bitmap, width, height) {
  return [...runJobSync(fitImage(bitmap, { width, height })).pixels];
}

function computeMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

test.each([
  ["white", [255, 255, 255, 255], 1],
  ["red", [255, 0, 0, 255], 0.2126],
  ["green", [0, 255, 0, 255], 0.7152],
  ["blue", [0, 0, 255, 255], 0.0722],
  ["white at 20% opacity", [255, 255, 255, 51], 0.2],
  ["transparent white", [255, 255, 255, 0], 0],
])("%s %j has a brightness of %f", (_name, color, expected) => {
  const bitmap = { rgba: Uint8Array.from(color), width: 1, height: 1 };
  expect(fitPixels(bitmap, 1, 1)[0]).toBeCloseTo(expected, 6);
});

test("a picture narrower than the frame is centred between black columns", () => {
  expect(fitPixels(createGreyBitmap([[255]]), 4, 2)).toEqual([0, 1, 1, 0, 0, 1, 1, 0]);
});

test("a panorama too thin for one row still gets one, between black rows", () => {
  const bitmap = createGreyBitmap([Array(100).fill(255)]);
  expect(fitPixels(bitmap, 2, 3)).toEqual([0, 0, 1, 1, 0, 0]);
});

test("a source pixel that straddles two pixels is shared by area", () => {
  const [left, right] = fitPixels(createGreyBitmap([[255, 255, 0]]), 2, 1);
  expect([left, right]).toEqual([1, expect.closeTo(1 / 3, 6)]);
});

test("scaling between any two sizes keeps the mean brightness", () => {
  const anyLength = fc.integer({ min: 1, max: 24 });
  const anyRows = anyLength.chain((width) =>
    fc.array(fc.array(fc.nat(255), { minLength: width, maxLength: width }), { minLength: 1 }),
  );
  const property = fc.property(anyRows, anyLength, anyLength, (rows, width, height) => {
    const { pixels } = runJobSync(convertBitmap(createGreyBitmap(rows), { width, height }));
    expect(computeMean(pixels)).toBeCloseTo(computeMean(rows.flat()) / 255, 5);
  });
  fc.assert(property, { seed: 73, numRuns: 200 });
});

test("a byte count that does not match the size is rejected", () => {
  const bitmap = { rgba: new Uint8Array(12), width: 2, height: 2 };
  expect(() => fitPixels(bitmap, 2, 2)).toThrow("got 12 for 2x2");
});
