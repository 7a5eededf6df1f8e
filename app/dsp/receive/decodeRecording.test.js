import { createTone, joinSignals, scaleSignal } from "../../../test/support/channel";
import { runJobSync } from "../jobs";
import { decodeRecording, MAX_RECORDING_BYTES, validateRecording } from "./decodeRecording";
import { createChunk, createWavBytes, openBytes } from "./wav/__fixtures__/wavFiles";

const TONE = createTone({ frequencyHz: 700, durationS: 0.2, sampleRateHz: 8000, amplitude: 0.5 });
const SILENCE = scaleSignal(TONE, 0);
const ODD_CHUNK = createChunk("LIST", new Uint8Array(33));

function decodeBytes(bytes) {
  const blocks = [];
  runJobSync(decodeRecording(openBytes(bytes), { pushSamples: (block) => blocks.push(block) }));
  return joinSignals(...blocks);
}

function expectTone(samples, tolerance = 1e-4) {
  expect(samples).toHaveLength(TONE.length);
  const errors = samples.map((sample, index) => Math.abs(sample - TONE[index]));
  expect(Math.max(...errors)).toBeLessThan(tolerance);
}

describe.each([
  ["plain", false],
  ["extensible", true],
])("the %s format", (_, isExtensible) => {
  test.each([
    [8, 1e-2],
    [16, 1e-4],
    [24, 1e-6],
    [32, 1e-7],
  ])("decodes %i-bit PCM within %d", (bitDepth, tolerance) => {
    expectTone(decodeBytes(createWavBytes([TONE], { bitDepth, isExtensible })), tolerance);
  });

  test.each([32, 64])("decodes %i-bit float exactly", (bitDepth) => {
    const bytes = createWavBytes([TONE], { bitDepth, isFloat: true, isExtensible });
    expect(decodeBytes(bytes)).toEqual(TONE);
  });
});

test.each([
  ["a silent right channel", [TONE, SILENCE]],
  ["a silent left channel", [SILENCE, TONE]],
  ["only a DC offset on the left", [SILENCE.map(() => 0.8), TONE]],
  ["channels of opposite polarity", [TONE, scaleSignal(TONE, -1)]],
  ["the signal on the third of four channels", [SILENCE, SILENCE, TONE, SILENCE]],
])("a file with %s keeps its level", (_, channels) => {
  expectTone(decodeBytes(createWavBytes(channels)));
});

test("odd-sized chunks before and after the audio are skipped", () => {
  const options = { leadingChunks: [ODD_CHUNK], trailingChunks: [ODD_CHUNK] };
  expectTone(decodeBytes(createWavBytes([TONE], options)));
});

test.each([0, 0x7ffff000, 0xffffffff])("an unset data size of %i reads to the end", (dataSize) => {
  expectTone(decodeBytes(createWavBytes([TONE], { dataSize })));
});

test("NaN, infinite and corrupt floats become silence", () => {
  const channels = [[NaN, 0.5, -Infinity, 1e30]];
  const samples = decodeBytes(createWavBytes(channels, { bitDepth: 32, isFloat: true }));
  expect(samples).toEqual(Float32Array.of(0, 0.5, 0, 0));
});

test.each([6000, 192000])("a rate of %i Hz reaches the receiver", (sampleRateHz) => {
  const receiver = { pushSamples: jest.fn() };
  runJobSync(decodeRecording(openBytes(createWavBytes([TONE], { sampleRateHz })), receiver));
  expect(receiver.pushSamples).toHaveBeenLastCalledWith(expect.any(Float32Array), sampleRateHz);
});

test("each step of 50 ms reports progress", () => {
  const job = decodeRecording(openBytes(createWavBytes([TONE])), { pushSamples: jest.fn() });
  expect([...job]).toEqual([0.25, 0.5, 0.75, 1]);
});

test.each([
  ["an MP3 file", "not-wav", Buffer.from("ID3".padEnd(100))],
  ["a file of five bytes", "not-wav", Buffer.from("hello")],
  ["a file of no bytes", "empty", new Uint8Array(0)],
  ["a WAV with no samples", "empty", createWavBytes([[]], { trailingChunks: [ODD_CHUNK] })],
  ["a WAV cut inside its format", "damaged", createWavBytes([TONE]).subarray(0, 30)],
  ["a WAV cut inside its audio", "damaged", createWavBytes([TONE]).subarray(0, 500)],
  ["a WAV with no chunks", "damaged", createWavBytes([TONE]).fill(0, 12)],
  ["a WAV with no channels", "damaged", createWavBytes([TONE]).fill(0, 22, 24)],
  ["ADPCM", "unsupported-encoding", createWavBytes([TONE], { formatTag: 2 })],
  ["a rate of 4 kHz", "unsupported-rate", createWavBytes([TONE], { sampleRateHz: 4000 })],
  ["a rate of 384 kHz", "unsupported-rate", createWavBytes([TONE], { sampleRateHz: 384000 })],
])("%s is refused as %s", (_, code, bytes) => {
  expect(() => validateRecording(openBytes(bytes))).toThrow(expect.objectContaining({ code }));
});

test("a file over 100 MB is refused without being read", () => {
  const file = { sizeBytes: MAX_RECORDING_BYTES + 1, readBytes: jest.fn() };
  expect(() => validateRecording(file)).toThrow(expect.objectContaining({ code: "too-large" }));
  expect(file.readBytes).not.toHaveBeenCalled();
});

test("a file that is shorter than its reported size fails as damaged while decoding", () => {
  const bytes = createWavBytes([TONE]);
  const file = { ...openBytes(bytes.subarray(0, 1000)), sizeBytes: bytes.length };
  expect(() => runJobSync(decodeRecording(file, { pushSamples: jest.fn() }))).toThrow(
    expect.objectContaining({ code: "damaged" }),
  );
});
