import {
  createImage,
  encodeImage,
  findPeak,
  getRowSamples,
  measureAmplitude,
  measureFrequencyHz,
  ROW_LENGTH,
} from "./__fixtures__/signals";

const BIN_WIDTH_HZ = 24000 / ROW_LENGTH;
const CROSSFADE_LENGTH = 51;

test.each([
  { column: 0, centerHz: 216.25, bin: 9 },
  { column: 40, centerHz: 1516.25, bin: 65 },
  { column: 79, centerHz: 2783.75, bin: 119 },
])("column $column is a tone at the bin nearest $centerHz Hz", ({ column, bin }) => {
  const { samples } = encodeImage(createImage((x) => (x === column ? 1 : 0)));
  const steadySamples = getRowSamples(samples, 10).subarray(CROSSFADE_LENGTH);
  expect(measureFrequencyHz(steadySamples)).toBeCloseTo(bin * BIN_WIDTH_HZ, 0);
});

test("a tone's amplitude is proportional to its pixel's brightness", () => {
  const { samples } = encodeImage(createImage((x) => ({ 0: 1, 40: 0.25 })[x] ?? 0));
  const row = getRowSamples(samples, 10);
  const ratio = measureAmplitude(row, 65 * BIN_WIDTH_HZ) / measureAmplitude(row, 9 * BIN_WIDTH_HZ);
  expect(ratio).toBeCloseTo(0.25, 3);
});

test("the phase of a tone comes from `random`", () => {
  const image = createImage((x) => (x === 0 ? 1 : 0));
  const { samples } = encodeImage(image, { random: () => 0.5 });
  expect(samples[ROW_LENGTH]).toBe(-findPeak(samples));
});

test("rows of equal phase join without a dip in level", () => {
  const image = createImage((x) => (x === 40 ? 1 : 0));
  const { samples } = encodeImage(image, { random: () => 0 });
  const peak = findPeak(samples);
  const errors = getRowSamples(samples, 10).map(
    (sample, index) =>
      sample - Math.round(peak * Math.cos((2 * Math.PI * 65 * index) / ROW_LENGTH)),
  );
  expect(findPeak(errors)).toBeLessThanOrEqual(1);
});

test("a row overlaps the next by 5%", () => {
  const image = createImage((x, y) => (x === 0 && y === 63 ? 1 : 0));
  const { samples } = encodeImage(image, { random: () => 0 });
  const audibleLength = samples.findLastIndex((sample) => sample !== 0) + 1;
  expect(audibleLength).toBe(ROW_LENGTH + CROSSFADE_LENGTH);
});

test("a dim row keeps its level relative to a bright row", () => {
  const image = createImage((x, y) => (x === 40 ? (y < 32 ? 0.1 : 1) : 0));
  const { samples } = encodeImage(image);
  const ratio = findPeak(getRowSamples(samples, 50)) / findPeak(getRowSamples(samples, 10));
  expect(ratio).toBeCloseTo(0.1, 3);
});
