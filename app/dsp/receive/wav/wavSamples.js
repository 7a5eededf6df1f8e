const PCM_FORMAT_TAG = 1;
const FLOAT_FORMAT_TAG = 3;

/** Float files may exceed full scale, but a value beyond this is corrupt. */
const MAX_FLOAT_MAGNITUDE = 65536;

/** Replaces NaN, infinite and corrupt values with silence. */
function sanitizeFloat(value) {
  return value > -MAX_FLOAT_MAGNITUDE && value < MAX_FLOAT_MAGNITUDE ? value : 0;
}

/** By format tag, then by bytes per sample. Each reader returns 1 for full scale. */
const SAMPLE_READERS = {
  [PCM_FORMAT_TAG]: {
    1: (view, offset) => view.getUint8(offset) / 0x80 - 1,
    2: (view, offset) => view.getInt16(offset, true) / 0x8000,
    3: (view, offset) => (view.getInt16(offset + 1, true) + view.getUint8(offset) / 0x100) / 0x8000,
    4: (view, offset) => view.getInt32(offset, true) / 0x80000000,
  },
  [FLOAT_FORMAT_TAG]: {
    4: (view, offset) => sanitizeFloat(view.getFloat32(offset, true)),
    8: (view, offset) => sanitizeFloat(view.getFloat64(offset, true)),
  },
};

export function isSupportedEncoding({ formatTag, sampleSize }) {
  return SAMPLE_READERS[formatTag]?.[sampleSize] !== undefined;
}

/** Decodes one channel of the frames in `view`, taking every frameStep-th frame. */
export function decodeChannel(view, { formatTag, sampleSize, frameSize }, channel, frameStep = 1) {
  const readSample = SAMPLE_READERS[formatTag][sampleSize];
  const stride = frameSize * frameStep;
  const sampleCount = Math.ceil(view.byteLength / stride);
  const samples = new Float32Array(sampleCount);
  for (let index = 0, offset = channel * sampleSize; index < sampleCount; index++) {
    samples[index] = readSample(view, offset);
    offset += stride;
  }
  return samples;
}
