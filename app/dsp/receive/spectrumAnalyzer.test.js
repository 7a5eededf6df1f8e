import { DEFAULT_RANGE } from "../frequencyRange";
import { SAMPLE_RATE_HZ } from "../presets";
import { BIN_WIDTH_HZ, createSpectrumAnalyzer, FFT_SIZE, MIN_LEVEL_DB } from "./spectrumAnalyzer";

function createSine(frequencyHz) {
  return Float32Array.from({ length: FFT_SIZE }, (_, index) =>
    Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ),
  );
}

function findPeak(levelsDb) {
  const levelDb = Math.max(...levelsDb);
  return { levelDb, column: levelsDb.indexOf(levelDb) };
}

const { analyzeFrame } = createSpectrumAnalyzer(DEFAULT_RANGE);

test("a full-scale sine reads 0 dB", () => {
  expect(findPeak(analyzeFrame(createSine(1500))).levelDb).toBeCloseTo(0, 2);
});

test("a full-scale 16-bit sine reads 0 dB", () => {
  const samples = Int16Array.from(createSine(1500), (sample) => sample * 32767);
  expect(findPeak(analyzeFrame(samples)).levelDb).toBeCloseTo(0, 2);
});

test("750 Hz falls in column 108 of 200-2800 Hz", () => {
  expect(findPeak(analyzeFrame(createSine(750))).column).toBe(108);
});

test.each([700, 701, 702, 703])("bin %i keeps its level when bins outnumber columns", (bin) => {
  const analyzer = createSpectrumAnalyzer({ fMinHz: 0, fMaxHz: 10000 });
  expect(findPeak(analyzer.analyzeFrame(createSine(bin * BIN_WIDTH_HZ))).levelDb).toBeCloseTo(0, 2);
});

test.each([-FFT_SIZE / 2, FFT_SIZE / 2])("a frame at offset %i is half silence", (offset) => {
  expect(findPeak(analyzeFrame(createSine(1500), offset)).levelDb).toBeCloseTo(-6, 1);
});

test("silence reads MIN_LEVEL_DB in every column of a range from 0 Hz", () => {
  const analyzer = createSpectrumAnalyzer({ fMinHz: 0, fMaxHz: 200 });
  expect(new Set(analyzer.analyzeFrame(new Float32Array(0)))).toEqual(new Set([MIN_LEVEL_DB]));
});
