// Builds WAV files in memory, for tests and benchmarks.

const EXTENSIBLE_FORMAT_TAG = 0xfffe;
const GUID_SUFFIX = [0, 0, 0, 0, 0x10, 0, 0x80, 0, 0, 0xaa, 0, 0x38, 0x9b, 0x71];

const encodeText = (text) => Array.from(text, (character) => character.charCodeAt(0));
const encodeUint16 = (value) => [value & 0xff, (value >>> 8) & 0xff];
const encodeUint32 = (value) => [...encodeUint16(value), ...encodeUint16(value >>> 16)];

function joinBytes(parts) {
  const bytes = new Uint8Array(parts.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function createChunk(id, body, declaredSize = body.length) {
  const padding = new Uint8Array(body.length % 2);
  return joinBytes([encodeText(id), encodeUint32(declaredSize), body, padding]);
}

function writeSample(view, offset, sample, { isFloat, bitDepth }) {
  if (isFloat && bitDepth === 32) view.setFloat32(offset, sample, true);
  else if (isFloat) view.setFloat64(offset, sample, true);
  else {
    const clippedSample = Math.max(-1, Math.min(1, sample));
    const code = Math.round(clippedSample * (2 ** (bitDepth - 1) - 1)) + (bitDepth === 8 ? 128 : 0);
    for (let byte = 0; byte < bitDepth / 8; byte++)
      view.setUint8(offset + byte, code >> (8 * byte));
  }
}

function encodeFrames(channels, encoding) {
  const sampleSize = encoding.bitDepth / 8;
  const view = new DataView(new ArrayBuffer(channels[0].length * channels.length * sampleSize));
  channels.forEach((samples, channel) =>
    samples.forEach((sample, index) =>
      writeSample(view, (index * channels.length + channel) * sampleSize, sample, encoding),
    ),
  );
  return new Uint8Array(view.buffer);
}

function encodeFormat(channelCount, { formatTag, sampleRateHz, bitDepth, isExtensible }) {
  const frameSize = (channelCount * bitDepth) / 8;
  const extension = [[22, bitDepth, 0, 0, formatTag].flatMap(encodeUint16), GUID_SUFFIX];
  return joinBytes([
    [isExtensible ? EXTENSIBLE_FORMAT_TAG : formatTag, channelCount].flatMap(encodeUint16),
    [sampleRateHz, sampleRateHz * frameSize].flatMap(encodeUint32),
    [frameSize, bitDepth].flatMap(encodeUint16),
    ...(isExtensible ? extension : []),
  ]);
}

/** dataSize overrides the declared size of the audio; extra chunks come from createChunk. */
export function createWavBytes(channels, options = {}) {
  const { sampleRateHz = 8000, bitDepth = 16, isFloat = false, isExtensible = false } = options;
  const {
    formatTag = isFloat ? 3 : 1,
    dataSize,
    leadingChunks = [],
    trailingChunks = [],
  } = options;
  const format = encodeFormat(channels.length, { formatTag, sampleRateHz, bitDepth, isExtensible });
  const chunks = [
    createChunk("fmt ", format),
    ...leadingChunks,
    createChunk("data", encodeFrames(channels, { isFloat, bitDepth }), dataSize),
    ...trailingChunks,
  ];
  return createChunk("RIFF", joinBytes([encodeText("WAVE"), ...chunks]));
}

/** The file interface of decodeRecording. */
export function openBytes(bytes) {
  return {
    sizeBytes: bytes.length,
    readBytes: (offset, length) => bytes.subarray(offset, offset + length),
  };
}
