import { composeImage, createPhotoSource, createPng, formatRows } from "../../test/support/photos";
import { runJobSync } from "../dsp/jobs";
import { getResolutionPreset, RESOLUTION_PRESETS } from "../dsp/presets";
import { computeCaptionHeight } from "./caption";
import { decodePhoto } from "./decodePhoto";
import { fitImage } from "./fitImage";

const QUICK = getResolutionPreset("QUICK");
const SQUARE = { width: 4, height: 4 };

describe("framing", () => {
  const topLeftQuarter = createPhotoSource(64, 32, (x, y) => (x < 32 && y < 16 ? 255 : 0));

  test.each([
    [0, ["....", "##..", "....", "...."]],
    [1, ["..#.", "..#.", "....", "...."]],
    [2, ["....", "....", "..##", "...."]],
    [3, ["....", "....", ".#..", ".#.."]],
  ])("fit letterboxes a photo after %i clockwise quarter turns", (quarterTurns, expected) => {
    expect(formatRows(composeImage(topLeftQuarter, SQUARE, { quarterTurns }))).toEqual(expected);
  });

  test.each([
    ["the centre", {}, ["##..", "##..", "....", "...."]],
    ["the left edge after a pan to the right", { panX: 1 }, ["####", "####", "....", "...."]],
    ["the top after a zoom and a pan down", { zoom: 2, panY: 1 }, ["##..", "##..", "##..", "##.."]],
  ])("fill shows %s", (_name, adjustments, expected) => {
    const image = composeImage(topLeftQuarter, SQUARE, { framing: "fill", ...adjustments });
    expect(formatRows(image)).toEqual(expected);
  });

  test.each([
    [1, 1],
    [2001, 3],
    [3, 2001],
    [1001, 777],
  ])("a white %ix%i photo fills every pixel", (width, height) => {
    const source = createPhotoSource(width, height, () => 255);
    const { pixels } = composeImage(source, QUICK, { framing: "fill", panX: -1, panY: -1 });
    expect(Math.min(...pixels)).toBeCloseTo(1, 5);
  });

  test("a rotated pattern still fills the frame", () => {
    const image = composeImage({ kind: "pattern", patternId: "bars" }, QUICK, { quarterTurns: 1 });
    expect(new Set(formatRows(image))).toEqual(new Set(["#".repeat(80), ".".repeat(80)]));
  });
});

describe("scaling", () => {
  const checkerboard = createPhotoSource(1210, 700, (x, y) =>
    x % 46 < 23 === y % 46 < 23 ? 255 : 0,
  );
  const stripes = createPhotoSource(1210, 700, (x) => (x % 2) * 255);

  function computeRmsError(source, frame) {
    const expected = runJobSync(fitImage(source.photo.getMipLevel(0), frame)).pixels;
    const { pixels } = composeImage(source, frame);
    const squaredError = pixels.reduce(
      (sum, value, index) => sum + (value - expected[index]) ** 2,
      0,
    );
    return Math.sqrt(squaredError / pixels.length);
  }

  test.each(RESOLUTION_PRESETS)(
    "hard edges are within 4% RMS of the area average at $id",
    (frame) => {
      expect(computeRmsError(checkerboard, frame)).toBeLessThan(0.04);
    },
  );

  test("1 px stripes become an even grey, without moiré", () => {
    const { pixels } = composeImage(stripes, QUICK, { framing: "fill" });
    expect(Math.max(...pixels) - Math.min(...pixels)).toBeLessThan(0.02);
  });

  test("the colour of transparent pixels does not spread to their neighbours", () => {
    const png = createPng(30, 30, (x) => (x % 2 ? [255, 255, 255, 0] : [0, 0, 0, 255]));
    const { pixels } = composeImage({ kind: "photo", photo: decodePhoto(png) }, SQUARE);
    expect(Math.max(...pixels)).toBe(0);
  });
});

test("invert lights a dark logo and leaves its background and the letterbox silent", () => {
  const png = createPng(32, 16, (x) => [0, 0, 0, x < 16 ? 255 : 0]);
  const image = composeImage({ kind: "photo", photo: decodePhoto(png) }, SQUARE, { invert: true });
  expect([...image.pixels]).toEqual([0, 0, 0, 0, 1, 1, 0, 0, 1, 1, 0, 0, 0, 0, 0, 0]);
});

describe("automatic contrast", () => {
  test("spreads a dull photo from black to white, whatever the letterbox", () => {
    const source = createPhotoSource(3, 1, (x) => 100 + 20 * x);
    const { pixels } = composeImage(source, { width: 5, height: 1 }, { autoContrast: true });
    expect([...pixels]).toEqual([0, 0, 0.5, 1, 0].map((value) => expect.closeTo(value, 5)));
  });

  test("leaves a flat photo unchanged", () => {
    const source = createPhotoSource(4, 4, () => 102);
    expect(composeImage(source, SQUARE, { autoContrast: true })).toEqual(
      composeImage(source, SQUARE),
    );
  });
});

describe("caption", () => {
  const captionHeight = computeCaptionHeight(QUICK);
  const white = createPhotoSource(80, 64, () => 255);
  const black = createPhotoSource(80, 64, () => 0);

  function composeCaptionRows(source, adjustments) {
    const image = composeImage(source, QUICK, { caption: true, ...adjustments });
    return formatRows(image).slice(-captionHeight);
  }

  test("is at least 14 rows high at QUICK", () => {
    const inkRows = composeCaptionRows(black).filter((row) => row.includes("#"));
    expect(inkRows.length).toBeGreaterThanOrEqual(14);
  });

  test("looks the same over a white photo as over a black one", () => {
    expect(composeCaptionRows(white)).toEqual(composeCaptionRows(black));
  });

  test("is neither inverted nor rotated with the photo", () => {
    expect(composeCaptionRows(black, { invert: true, quarterTurns: 1 })).toEqual(
      composeCaptionRows(black),
    );
  });

  test("is left out without a callsign", () => {
    const { pixels } = composeImage(white, QUICK, { caption: true, callsign: "" });
    expect(Math.min(...pixels)).toBe(1);
  });

  test("covers none of a text source", () => {
    const source = { kind: "text", text: "CQ\nCQ" };
    const area = { width: QUICK.width, height: QUICK.height - captionHeight };
    const rows = formatRows(composeImage(source, QUICK, { caption: true }));
    expect(rows.slice(0, area.height)).toEqual(formatRows(composeImage(source, area)));
  });
});
