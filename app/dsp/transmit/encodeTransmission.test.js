import { DEFAULT_RANGE } from "../frequencyRange";
import {
  convertToDbfs,
  createImage,
  encodeImage,
  findPeak,
  getRowSamples,
  measureFrequencyHz,
  PICTURE_LENGTH,
  QUICK,
  TOP_LEFT_IMAGE,
  WHITE_IMAGE,
} from "./__fixtures__/signals";
import { computeTotalMs, encodeTransmission, isImageBlack } from "./encodeTransmission";

const EARLY_ROW = 10;
const LATE_ROW = 53;

describe.each([
  ["Classic", false],
  ["Enhance", true],
])("%s", (_, enhance) => {
  test("QUICK lasts exactly 64 rows of 1,024 samples", () => {
    const { samples, rowMs, totalMs } = encodeImage(WHITE_IMAGE, { enhance });
    expect(samples).toHaveLength(PICTURE_LENGTH);
    expect(rowMs).toBeCloseTo(1024 / 24, 9);
    expect(totalMs).toBeCloseTo((64 * 1024) / 24, 9);
  });

  test.each([
    ["a white picture", WHITE_IMAGE, DEFAULT_RANGE],
    ["a very dim picture", createImage(() => 1 / 255), DEFAULT_RANGE],
    ["one corner pixel", createImage((x, y) => (x + y === 0 ? 1 : 0)), DEFAULT_RANGE],
    ["0-200 Hz", WHITE_IMAGE, { fMinHz: 0, fMaxHz: 200 }],
    ["9800-10000 Hz", WHITE_IMAGE, { fMinHz: 9800, fMaxHz: 10000 }],
    ["0-10000 Hz", WHITE_IMAGE, { fMinHz: 0, fMaxHz: 10000 }],
  ])("peaks at -3 dBFS for %s", (_, image, range) => {
    const { samples } = encodeImage(image, { ...range, enhance });
    expect(convertToDbfs(findPeak(samples))).toBeCloseTo(-3, 2);
  });

  test("starts and ends without a step", () => {
    const { samples } = encodeImage(WHITE_IMAGE, { enhance });
    expect(convertToDbfs(findPeak([samples[0], samples.at(-1)]))).toBeLessThan(-70);
  });

  test.each([
    { flip: false, order: "last", litRow: LATE_ROW, blackRow: EARLY_ROW },
    { flip: true, order: "first", litRow: EARLY_ROW, blackRow: LATE_ROW },
  ])("sends the top of the picture $order when flip is $flip", ({ flip, litRow, blackRow }) => {
    const { samples } = encodeImage(TOP_LEFT_IMAGE, { enhance, flip });
    expect(convertToDbfs(findPeak(getRowSamples(samples, litRow)))).toBeGreaterThan(-12);
    expect(convertToDbfs(findPeak(getRowSamples(samples, blackRow)))).toBeLessThan(-80);
  });

  test("USB sends the left of the picture at low frequencies", () => {
    const { samples } = encodeImage(TOP_LEFT_IMAGE, { enhance });
    expect(measureFrequencyHz(getRowSamples(samples, LATE_ROW))).toBeLessThan(1200);
  });

  test("LSB sends the left of the picture at high frequencies", () => {
    const { samples } = encodeImage(TOP_LEFT_IMAGE, { enhance, sideband: "LSB" });
    expect(measureFrequencyHz(getRowSamples(samples, LATE_ROW))).toBeGreaterThan(1800);
  });

  test("progress rises from 0 to 1", () => {
    const options = { ...DEFAULT_RANGE, enhance, headerToneMs: 800 };
    const percentages = [...encodeTransmission(WHITE_IMAGE, options)].map((progress) =>
      Number((100 * progress).toFixed(6)),
    );
    expect(percentages).toEqual(percentages.toSorted((first, second) => first - second));
    expect([percentages[0], percentages.at(-1)]).toEqual([0, 100]);
  });

  test("leaves the image unchanged", () => {
    const image = { ...TOP_LEFT_IMAGE, pixels: TOP_LEFT_IMAGE.pixels.slice() };
    encodeImage(image, { enhance, sideband: "LSB" });
    expect(image).toEqual(TOP_LEFT_IMAGE);
  });
});

test.each([
  {},
  { headerToneMs: 333 },
  { headerToneMs: 800, morseCallsign: "N0CALL/P", voxHold: true },
])("computeTotalMs equals the length of the audio for %j", (options) => {
  const { samples, totalMs } = encodeImage(WHITE_IMAGE, options);
  expect(computeTotalMs(QUICK, { ...DEFAULT_RANGE, ...options })).toBe(totalMs);
  expect(totalMs).toBeCloseTo(samples.length / 24, 9);
});

test.each([
  [0, true],
  [0.001, true],
  [1 / 255, false],
])("isImageBlack for a brightest pixel of %f is %s", (brightness, expected) => {
  expect(isImageBlack(createImage((x, y) => (x === 5 && y === 5 ? brightness : 0)))).toBe(expected);
});

test("a black image is rejected", () => {
  expect(() => encodeImage(createImage(() => 0))).toThrow("not black");
});

test.each([
  [{ fMinHz: 1000, fMaxHz: 1150 }, "fMaxHz - fMinHz must be at least 200, got 150"],
  [{ headerToneMs: -1 }, "headerToneMs must be at least 0, got -1"],
  [{ sideband: "AM" }, "sideband must be USB or LSB, got AM"],
  [{ morseCallsign: "N0?" }, "morseCallsign must hold only A-Z, 0-9 and /, got ?"],
])("%j is rejected", (options, message) => {
  expect(() => encodeImage(WHITE_IMAGE, options)).toThrow(message);
});
