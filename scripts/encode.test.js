import { spawnSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { PNG } from "pngjs";
import {
  findPeak,
  getRowSamples,
  measureAmplitude,
  measureFrequencyHz,
} from "../app/dsp/transmit/__fixtures__/signals";

const directory = mkdtempSync(path.join(tmpdir(), "glowfall-encode-"));
const inputPath = path.join(directory, "input.png");
const outputPath = path.join(directory, "output.wav");

function runEncode(...args) {
  const scriptPath = path.join(__dirname, "encode.js");
  return spawnSync(process.execPath, [require.resolve("tsx/cli"), scriptPath, ...args], {
    encoding: "utf8",
  });
}

function encodeInput(...options) {
  expect(runEncode(inputPath, outputPath, ...options)).toMatchObject({ status: 0, stderr: "" });
  return new Int16Array(new Uint8Array(readFileSync(outputPath)).buffer, 44);
}

// A wide white picture whose right two thirds are transparent.
beforeAll(() => {
  const png = new PNG({ width: 300, height: 100 });
  png.data = png.data.map((_, index) => (index % 4 === 3 && (index >> 2) % 300 >= 100 ? 0 : 255));
  writeFileSync(inputPath, PNG.sync.write(png));
});

afterAll(() => rmSync(directory, { recursive: true }));

test("the default is STANDARD without a header tone", () => {
  expect(encodeInput()).toHaveLength(128 * 2048);
});

test("a wide picture is letterboxed with silence", () => {
  const samples = encodeInput("--resolution", "QUICK", "--enhance");
  const isRowAudible = (row) => findPeak(getRowSamples(samples, row)) > 10;
  expect([2, 32, 61].map(isRowAudible)).toEqual([false, true, false]);
});

test("--sideband LSB moves the left of the picture to high frequencies", () => {
  const samples = encodeInput("--resolution", "quick", "--sideband", "lsb");
  expect(measureFrequencyHz(getRowSamples(samples, 32))).toBeGreaterThan(1900);
});

test("--header-ms adds a tone at the centre of --range", () => {
  const samples = encodeInput("--header-ms", "500", "--range", "500-3500");
  expect(measureAmplitude(samples.subarray(0, 12000), 2000)).toBeGreaterThan(23000);
});

test("--morse-id takes a callsign as people type it", () => {
  const dotCount = 7 + "===_=___===_===_===_===_===___=".length + 7;
  expect(encodeInput("--morse-id", " nø e")).toHaveLength(128 * 2048 + dotCount * 1600);
});

test.each([
  ["usage: npm run -s encode", [inputPath]],
  ["is not a readable PNG", [__filename, outputPath]],
  ["--range must be MIN-MAX", [inputPath, outputPath, "--range", "wide"]],
  ["--header-ms must be 0 or 300-2000", [inputPath, outputPath, "--header-ms", "1e9"]],
  ["--morse-id must be a callsign", [inputPath, outputPath, "--morse-id", "hello!"]],
])('fails with "%s"', (message, args) => {
  expect(runEncode(...args)).toMatchObject({ status: 1, stderr: expect.stringContaining(message) });
});
