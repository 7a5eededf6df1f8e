import { DEFAULT_RANGE } from "../frequencyRange";
import { runJobSync } from "../jobs";
import { encodeImage, TOP_LEFT_IMAGE } from "./__fixtures__/signals";
import { renderPreview } from "./preview";

function previewImage(options) {
  const { samples } = encodeImage(TOP_LEFT_IMAGE, { enhance: true, ...options });
  return runJobSync(renderPreview(samples, { ...DEFAULT_RANGE, ...options }));
}

/** Intensities of the row at y, from xStart to xEnd; all three are fractions from the top left. */
function readRow({ intensities, width, height }, y, xStart, xEnd) {
  const offset = Math.floor(y * height) * width;
  return intensities.subarray(offset + xStart * width, offset + xEnd * width);
}

function computeMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

test.each([
  { sideband: "USB", flip: false },
  { sideband: "LSB", flip: false },
  { sideband: "USB", flip: true },
  { sideband: "LSB", flip: true },
  { enhance: false },
])("the picture is upright and unmirrored for %j", (options) => {
  const preview = previewImage(options);
  const litQuadrants = [0.2, 0.8].map((y) =>
    [0.05, 0.7].map((x) => computeMean(readRow(preview, y, x, x + 0.25)) > 128),
  );
  expect(litQuadrants).toEqual([
    [true, false],
    [false, false],
  ]);
});

test.each([
  { flip: false, edge: "bottom", y: 0.9 },
  { flip: true, edge: "top", y: 0.1 },
])("the header tone is at the $edge when flip is $flip", ({ flip, y }) => {
  const preview = previewImage({ flip, headerToneMs: 800 });
  expect(readRow(preview, y, 0.5, 1)[0]).toBe(255);
});

test.each([
  [{}, 0.2],
  [{ headerToneMs: 2000 }, 0.1],
  [{ voxHold: true }, 0.2],
  [{ morseCallsign: "N0CALL" }, 0.74],
  [{ headerToneMs: 800, voxHold: true, morseCallsign: "N0CALL" }, 0.68],
])("white is within 6 dB of the top for %j", (options, y) => {
  const whiteIntensity = computeMean(readRow(previewImage(options), y, 0.05, 0.3));
  expect(whiteIntensity).toBeGreaterThan(255 * (1 - 6 / 40));
  expect(whiteIntensity).toBeLessThan(250);
});

test.each([
  { durationS: 1, height: 128 },
  { durationS: 20, height: 234 },
  { durationS: 200, height: 384 },
])("$durationS s of silence is $height black rows of 512 columns", ({ durationS, height }) => {
  const preview = runJobSync(renderPreview(new Int16Array(24000 * durationS), DEFAULT_RANGE));
  expect(preview).toMatchObject({ width: 512, height });
  expect(computeMean(preview.intensities)).toBe(0);
});
