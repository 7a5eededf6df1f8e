import { SAMPLE_RATE_HZ } from "../presets";

const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;

function writeAscii(bytes, offset, text) {
  for (let index = 0; index < text.length; index++) bytes[offset + index] = text.charCodeAt(index);
}

/** Allocates a silent mono 16-bit WAV. `samples` is a view of the data chunk of `wavBytes`. */
export function createWavFile(sampleCount) {
  const dataByteCount = sampleCount * BYTES_PER_SAMPLE;
  const wavBytes = new Uint8Array(HEADER_BYTE_COUNT + dataByteCount);
  const view = new DataView(wavBytes.buffer);
  writeAscii(wavBytes, 0, "RIFF");
  view.setUint32(4, wavBytes.length - 8, true);
  writeAscii(wavBytes, 8, "WAVEfmt ");
  view.setUint32(16, 16, true);
  view.setUint16(20, PCM_FORMAT, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  writeAscii(wavBytes, 36, "data");
  view.setUint32(40, dataByteCount, true);
  return { wavBytes, samples: new Int16Array(wavBytes.buffer, HEADER_BYTE_COUNT, sampleCount) };
}
