import { createWavFile } from "./wavFile";

test("the header describes mono 16-bit PCM at 24,000 Hz", () => {
  const bytes = Buffer.from(createWavFile(100).wavBytes);
  expect({
    tags: [0, 8, 12, 36].map((offset) => bytes.toString("ascii", offset, offset + 4)),
    riffByteCount: bytes.readUInt32LE(4),
    formatByteCount: bytes.readUInt32LE(16),
    format: bytes.readUInt16LE(20),
    channelCount: bytes.readUInt16LE(22),
    sampleRateHz: bytes.readUInt32LE(24),
    bytesPerSecond: bytes.readUInt32LE(28),
    bytesPerFrame: bytes.readUInt16LE(32),
    bitsPerSample: bytes.readUInt16LE(34),
    dataByteCount: bytes.readUInt32LE(40),
  }).toEqual({
    tags: ["RIFF", "WAVE", "fmt ", "data"],
    riffByteCount: 236,
    formatByteCount: 16,
    format: 1,
    channelCount: 1,
    sampleRateHz: 24000,
    bytesPerSecond: 48000,
    bytesPerFrame: 2,
    bitsPerSample: 16,
    dataByteCount: 200,
  });
});

test("a written sample appears in wavBytes, low byte first", () => {
  const { wavBytes, samples } = createWavFile(1);
  samples[0] = 0x1234;
  expect([...wavBytes.subarray(44)]).toEqual([0x34, 0x12]);
});
