import * as fc from "fast-check";
import { createTone, joinSignals } from "../../../test/support/channel";
import { createRandom } from "../../../test/support/random";
import { createResampler } from "./resampler";

function resampleTone(frequencyHz, sampleRateHz) {
  const tone = createTone({ frequencyHz, sampleRateHz, amplitude: 1, durationS: 0.12 });
  return createResampler(sampleRateHz)(tone);
}

/** Level in dB of 100 ms after the filter has settled; a sine of amplitude 1 is 0 dB. */
function measureLevelDb(samples) {
  const settled = samples.subarray(240, 2640);
  const energy = settled.reduce((sum, sample) => sum + sample * sample, 0);
  return 10 * Math.log10((2 * energy) / settled.length);
}

function measureGainsDb(sampleRateHz, startHz, endHz) {
  const gainsDb = [];
  for (let frequencyHz = startHz; frequencyHz <= endHz; frequencyHz += 100) {
    gainsDb.push(measureLevelDb(resampleTone(frequencyHz, sampleRateHz)));
  }
  return gainsDb;
}

describe.each([44100, 48000, 96000])("from %i Hz", (sampleRateHz) => {
  test("the response is within 1 dB up to 10 kHz", () => {
    expect(Math.max(...measureGainsDb(sampleRateHz, 100, 10000).map(Math.abs))).toBeLessThan(1);
  });

  test("the response is 3 to 4 dB down at 11 kHz", () => {
    expect(measureLevelDb(resampleTone(11000, sampleRateHz))).toBeCloseTo(-3.5, 0);
  });

  test("aliases into 0-10 kHz are at least 60 dB down", () => {
    expect(Math.max(...measureGainsDb(sampleRateHz, 14000, sampleRateHz / 2))).toBeLessThan(-60);
  });
});

test.each([6000, 6400, 8000, 11025, 22050, 24000, 44100, 44101, 48000, 192000])(
  "a 2 kHz tone from %i Hz matches the same tone at 24 kHz within -55 dB",
  (sampleRateHz) => {
    const expected = createTone({ frequencyHz: 2000, amplitude: 1, durationS: 0.12 });
    const error = resampleTone(2000, sampleRateHz).map((sample, index) => sample - expected[index]);
    expect(measureLevelDb(error)).toBeLessThan(-55);
  },
);

test("the output is the same for any sequence of block sizes", () => {
  const input = Float32Array.from({ length: 3000 }, createRandom(1));
  const anyRateHz = fc.oneof(fc.constantFrom(44100, 48000), fc.integer({ min: 6000, max: 192000 }));
  const anyBlockSizes = fc.array(fc.oneof(fc.nat(3), fc.nat(500)), { maxLength: 40 });
  const property = fc.property(anyRateHz, anyBlockSizes, (sampleRateHz, blockSizes) => {
    const resampleBlock = createResampler(sampleRateHz);
    let offset = 0;
    const outputs = [...blockSizes, input.length].map((blockSize) => {
      offset += blockSize;
      return resampleBlock(input.subarray(offset - blockSize, offset));
    });
    expect(joinSignals(...outputs)).toEqual(createResampler(sampleRateHz)(input));
  });
  fc.assert(property, { seed: 73, numRuns: 100 });
});

test.each([5999, 192001, NaN])("a rate of %d Hz is refused", (sampleRateHz) => {
  expect(() => createResampler(sampleRateHz)).toThrow(
    `sampleRateHz must be 6000-192000, got ${sampleRateHz}`,
  );
});
