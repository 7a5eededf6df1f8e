import {
  convertRate,
  createTone,
  drawImage,
  receiveSignal,
  transmitImage,
} from "../../../test/support/channel";
import { createRandom } from "../../../test/support/random";
import { DEFAULT_RANGE } from "../frequencyRange";
import { getResolutionPreset } from "../presets";
import { createReceiver } from "./receiver";
import { computeQuantile } from "../statistics";

function createRowCollector() {
  const rows = [];
  const onRow = (levelsDb) => rows.push(levelsDb.slice());
  return { rows, receiver: createReceiver({ ...DEFAULT_RANGE, onRow }) };
}

function createTestTone(sampleRateHz) {
  return createTone({ frequencyHz: 750, amplitude: 0.1, durationS: 1, sampleRateHz });
}

function receiveInBlocks(samples, blockSize) {
  const { rows, receiver } = createRowCollector();
  for (let offset = 0; offset < samples.length; offset += blockSize) {
    receiver.pushSamples(samples.subarray(offset, offset + blockSize), 44100);
  }
  return rows;
}

describe.each([6000, 44100, 48000, 192000])("at %i Hz", (sampleRateHz) => {
  const { rows } = receiveSignal(createTestTone(sampleRateHz), { ...DEFAULT_RANGE, sampleRateHz });

  test("one second gives 10 rows", () => {
    expect(rows).toHaveLength(10);
  });

  test("a -20 dBFS tone at 750 Hz reads -20 dB in column 108", () => {
    expect(rows[5][108]).toBeCloseTo(-20, 1);
  });
});

test.each([1, 997, 4410])("blocks of %i samples give the same rows as one block", (blockSize) => {
  const samples = createTestTone(44100);
  expect(receiveInBlocks(samples, blockSize)).toEqual(receiveInBlocks(samples, samples.length));
});

test("a tone stays in its column when the rate changes between blocks", () => {
  const { rows, receiver } = createRowCollector();
  receiver.pushSamples(createTestTone(48000), 48000);
  receiver.pushSamples(createTestTone(16000), 16000);
  expect(rows[20][108]).toBeCloseTo(-20, 1);
});

test("a bright top left corner arrives in the newest rows and the lowest columns", () => {
  const image = drawImage(getResolutionPreset("QUICK"), (x, y) => Number(x < 0.5 && y < 0.5));
  const audio = transmitImage(image, {
    ...DEFAULT_RANGE,
    headerToneMs: 0,
    random: createRandom(1),
  });
  const { rows } = receiveSignal(convertRate(audio, 48000), {
    ...DEFAULT_RANGE,
    sampleRateHz: 48000,
  });
  const isBright = (levelsDb) => computeQuantile(levelsDb, 0.5) > -50;
  const quadrants = [rows.at(-5), rows[5]].map((row) =>
    [row.subarray(0, 256), row.subarray(256)].map(isBright),
  );
  expect(quadrants).toEqual([
    [true, false],
    [false, false],
  ]);
});

test("a block that arrives after finish gives no rows", () => {
  const { rows, receiver } = createRowCollector();
  receiver.finish();
  receiver.pushSamples(createTestTone(48000), 48000);
  expect(rows).toEqual([]);
});
