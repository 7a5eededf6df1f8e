import { composeImage, formatRows } from "../../test/support/photos";
import { getResolutionPreset, RESOLUTION_PRESETS } from "../dsp/presets";

const QUICK = getResolutionPreset("QUICK");

function composeTextRows(text, frame = QUICK) {
  return formatRows(composeImage({ kind: "text", text }, frame));
}

function hasInk(row) {
  return row.includes("#");
}

function countInkPixels(text) {
  return composeTextRows(text).join("").replaceAll(".", "").length;
}

test.each(RESOLUTION_PRESETS)("a callsign spans over 85% of the width at $id", (frame) => {
  const spans = composeTextRows("N0CALL", frame).map(
    (row) => row.lastIndexOf("#") - row.indexOf("#"),
  );
  expect(Math.max(...spans)).toBeGreaterThan(0.85 * frame.width);
});

test.each(RESOLUTION_PRESETS)("a callsign spans over half of the height at $id", (frame) => {
  expect(composeTextRows("N0CALL", frame).filter(hasInk).length).toBeGreaterThan(frame.height / 2);
});

test("accents and descenders stay inside the frame", () => {
  const rows = composeTextRows("ÅÉ\ngQ", getResolutionPreset("DETAIL"));
  expect([rows[0], rows.at(-1)].filter(hasInk)).toEqual([]);
});

test("zeros have over 10% more ink than letters O at QUICK", () => {
  expect(countInkPixels("000000")).toBeGreaterThan(1.1 * countInkPixels("OOOOOO"));
});

test("wide letters are separated by silent columns at QUICK", () => {
  const { pixels } = composeImage({ kind: "text", text: "MMMMMM" }, QUICK);
  const upperRow = pixels.subarray(22 * QUICK.width, 23 * QUICK.width);
  const runStarts = upperRow.filter(
    (brightness, column) => brightness > 0 && !upperRow[column - 1],
  );
  expect(runStarts.length).toBeGreaterThanOrEqual(6);
});

test("a lone narrow character avoids the centre columns, where the header tone is", () => {
  const firstInkRow = composeTextRows("!\nQRZ DE N0CALL").find(hasInk);
  expect(firstInkRow.slice(39, 41)).toBe("..");
});

test.each(["", " \n ", "📻"])("%j gives a black image", (text) => {
  expect(countInkPixels(text)).toBe(0);
});
