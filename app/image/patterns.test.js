import { composeImage, formatRows } from "../../test/support/photos";
import { getResolutionPreset, RESOLUTION_PRESETS } from "../dsp/presets";

const QUICK = getResolutionPreset("QUICK");

function composePattern(patternId, frame) {
  return composeImage({ kind: "pattern", patternId }, frame);
}

describe.each(RESOLUTION_PRESETS)("at $id", (frame) => {
  test("bars are five equal vertical bars from edge to edge", () => {
    const expectedRow = Array(5)
      .fill("#".repeat(frame.width / 10))
      .join(".".repeat(frame.width / 8));
    expect(new Set(formatRows(composePattern("bars", frame)))).toEqual(new Set([expectedRow]));
  });

  test("the gradient rises from left to right by a square law", () => {
    const { pixels } = composePattern("gradient", frame);
    const samples = [0, frame.width / 2, frame.width - 1].map((column) => pixels[column]);
    expect(samples).toEqual([0, expect.closeTo(0.25, 1), 1]);
  });

  test("the checkerboard has only black and white pixels", () => {
    expect(new Set(composePattern("checker", frame).pixels)).toEqual(new Set([0, 1]));
  });

  test("the circles are at least two rings about a central disc", () => {
    const middleRow = formatRows(composePattern("circles", frame))[frame.height / 2];
    expect(middleRow.slice(frame.width / 2)).toMatch(/^#+(\.+#+){2,}\.*$/);
  });
});

test("the checkerboard at QUICK has 5x4 cells", () => {
  const rows = formatRows(composePattern("checker", QUICK));
  const cells = [8, 24, 40, 56].map((row) => rows[row].replace(/(.)\1{15}/g, "$1"));
  expect(cells).toEqual(["#.#.#", ".#.#.", "#.#.#", ".#.#."]);
});

test("an unknown patternId is rejected", () => {
  expect(() => composePattern("stars", QUICK)).toThrow("got stars");
});
