import { spawnSync } from "node:child_process";
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { PNG } from "pngjs";
import { DEFAULT_RANGE } from "../app/dsp/frequencyRange";
import { getResolutionPreset, SAMPLE_RATE_HZ } from "../app/dsp/presets";
import { createWavBytes } from "../app/dsp/receive/wav/__fixtures__/wavFiles";
import { createTone, drawImage, transmitImage } from "../test/support/channel";
import { createRandom } from "../test/support/random";

const COMMAND = [require.resolve("tsx/cli"), path.join(__dirname, "decode.js")];

function runDecode(inputBytes, ...options) {
  const directory = mkdtempSync(path.join(tmpdir(), "glowfall-decode-"));
  const inputPath = path.join(directory, "input.wav");
  const outputPath = path.join(directory, "output.png");
  try {
    writeFileSync(inputPath, inputBytes);
    const commandArguments = [...COMMAND, inputPath, outputPath, ...options];
    const result = spawnSync(process.execPath, commandArguments, { encoding: "utf8" });
    const png = existsSync(outputPath) ? PNG.sync.read(readFileSync(outputPath)) : null;
    return { ...result, png };
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function encodeWav(samples) {
  return createWavBytes([samples], { sampleRateHz: SAMPLE_RATE_HZ });
}

/** Whether the top left, top right and bottom left quadrants have a bright green channel. */
function findBrightQuadrants({ data, width, height }) {
  const isBright = (x, y) => data[4 * (Math.floor(y * height) + x) * width + 1] > 128;
  return [isBright(0.25, 0.2), isBright(0.75, 0.2), isBright(0.25, 0.6)];
}

const cornerImage = drawImage(getResolutionPreset("QUICK"), (x, y) => Number(x < 0.5 && y < 0.5));
const cornerWav = encodeWav(
  transmitImage(cornerImage, { ...DEFAULT_RANGE, random: createRandom(1) }),
);

describe("by default", () => {
  let result;
  beforeAll(() => {
    result = runDecode(cornerWav);
  });

  test("it prints the row count and the header tones", () => {
    expect(JSON.parse(result.stdout)).toEqual({
      rowCount: 40,
      headerTones: [{ timeMs: 597, frequencyHz: 1500 }],
    });
  });

  test("the PNG has one pixel row per waterfall row", () => {
    expect(result.png).toMatchObject({ width: 512, height: 40 });
  });

  test("the picture is upright on the waterfall", () => {
    expect(findBrightQuadrants(result.png)).toEqual([true, false, false]);
  });
});

describe("with --capture", () => {
  let result;
  beforeAll(() => {
    result = runDecode(cornerWav, "--capture");
  });

  test("it adds the captures to the JSON", () => {
    expect(JSON.parse(result.stdout).captures).toEqual([{ resolution: "QUICK" }]);
  });

  test("the PNG is grey and has the preset's size", () => {
    expect(result.png).toMatchObject({ width: 80, height: 64, color: false });
  });

  test("the picture is upright", () => {
    expect(findBrightQuadrants(result.png)).toEqual([true, false, false]);
  });

  test("a tone with no picture gives no capture and no PNG", () => {
    const toneWav = encodeWav(createTone({ frequencyHz: 1900, durationS: 1 }));
    const { stdout, png } = runDecode(toneWav, "--capture", "--range", "1500-2300");
    expect(JSON.parse(stdout)).toMatchObject({
      headerTones: [{ frequencyHz: 1900 }],
      captures: [],
    });
    expect(png).toBeNull();
  });
});

test("a file that is not a WAV fails with a one-line message", () => {
  expect(runDecode(Buffer.from("fLaC".padEnd(100)))).toMatchObject({
    status: 1,
    stderr: "not a WAV file: it has no RIFF WAVE signature\n",
  });
});
