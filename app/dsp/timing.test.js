import { DEFAULT_RANGE } from "./frequencyRange";
import { getResolutionPreset } from "./presets";
import { computeFftSize, computePictureSampleCount, convertSamplesToMs } from "./timing";

test.each([
  ["QUICK", 1024],
  ["STANDARD", 2048],
  ["DETAIL", 4096],
  ["SLOW", 8192],
])("%s at 200-2800 Hz uses an FFT size of %i", (resolution, expectedFftSize) => {
  expect(computeFftSize({ ...getResolutionPreset(resolution), ...DEFAULT_RANGE })).toBe(
    expectedFftSize,
  );
});

test("a bin spacing equal to the column spacing is sufficient", () => {
  expect(computeFftSize({ width: 80, fMinHz: 0, fMaxHz: 3750 })).toBe(512);
});

test("SLOW over 200 Hz lasts 23.3 minutes", () => {
  const sampleCount = computePictureSampleCount({
    ...getResolutionPreset("SLOW"),
    fMinHz: 1000,
    fMaxHz: 1200,
  });
  expect(convertSamplesToMs(sampleCount) / 60000).toBeCloseTo(23.3, 1);
});
