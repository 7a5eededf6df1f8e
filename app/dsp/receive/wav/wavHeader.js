import { createRecordingError } from "./recordingError";

const CONTAINER_IDS = ["RIFF", "RF64"];
const RIFF_HEADER_SIZE = 12;
const CHUNK_HEADER_SIZE = 8;
const CHUNK_ID_PATTERN = /^[ -~]{4}$/;
const FORMAT_SIZE = 16;
const EXTENSIBLE_FORMAT_SIZE = 40;
const EXTENSIBLE_FORMAT_TAG = 0xfffe;

/** Bounds the reads spent on a file that holds nothing but chunk headers. */
const MAX_CHUNK_COUNT = 256;

/** A writer that cannot seek leaves the data size at 0, or at a value near 2^31 or 2^32. */
const MIN_PLACEHOLDER_SIZE = 0x7fff0000;

/** Reads exactly `length` bytes of `file`. */
export function readView(file, offset, length) {
  const bytes = file.readBytes(offset, length);
  if (bytes.length < length) {
    throw createRecordingError("damaged", `read ${bytes.length} of ${length} bytes at ${offset}`);
  }
  return new DataView(bytes.buffer, bytes.byteOffset, length);
}

function readId(view, offset) {
  return String.fromCharCode(...new Uint8Array(view.buffer, view.byteOffset + offset, 4));
}

function validateSignature(file) {
  const view = file.sizeBytes >= RIFF_HEADER_SIZE && readView(file, 0, RIFF_HEADER_SIZE);
  if (!view || readId(view, 8) !== "WAVE") {
    throw createRecordingError("not-wav", "not a WAV file: it has no RIFF WAVE signature");
  }
  if (!CONTAINER_IDS.includes(readId(view, 0))) {
    const message = `container must be ${CONTAINER_IDS.join(" or ")}, got ${readId(view, 0)}`;
    throw createRecordingError("unsupported-encoding", message);
  }
}

/** Returns `{ id, offset, size }` of the chunk's body, or null if none starts at headerOffset. */
function readChunk(file, headerOffset) {
  const offset = headerOffset + CHUNK_HEADER_SIZE;
  if (offset > file.sizeBytes) return null;
  const view = readView(file, headerOffset, CHUNK_HEADER_SIZE);
  const id = readId(view, 0);
  return CHUNK_ID_PATTERN.test(id) ? { id, offset, size: view.getUint32(4, true) } : null;
}

function findChunk(file, id) {
  let chunk = readChunk(file, RIFF_HEADER_SIZE);
  for (let count = 0; chunk && count < MAX_CHUNK_COUNT; count++) {
    if (chunk.id === id) return chunk;
    chunk = readChunk(file, chunk.offset + chunk.size + (chunk.size % 2));
  }
  throw createRecordingError("damaged", `damaged WAV file: it has no "${id}" chunk`);
}

function isChunkComplete(file, { offset, size }) {
  return offset + size <= file.sizeBytes;
}

function readFormat(file) {
  const chunk = findChunk(file, "fmt ");
  if (chunk.size < FORMAT_SIZE || !isChunkComplete(file, chunk)) {
    throw createRecordingError("damaged", 'damaged WAV file: its "fmt " chunk is incomplete');
  }
  const view = readView(file, chunk.offset, Math.min(chunk.size, EXTENSIBLE_FORMAT_SIZE));
  const isExtensible =
    view.getUint16(0, true) === EXTENSIBLE_FORMAT_TAG && chunk.size >= EXTENSIBLE_FORMAT_SIZE;
  const channelCount = view.getUint16(2, true);
  const frameSize = view.getUint16(12, true);
  if (frameSize === 0 || frameSize % channelCount !== 0) {
    const message = `damaged WAV file: ${channelCount} channels in frames of ${frameSize} bytes`;
    throw createRecordingError("damaged", message);
  }
  return {
    formatTag: view.getUint16(isExtensible ? 24 : 0, true),
    sampleRateHz: view.getUint32(4, true),
    channelCount,
    frameSize,
    sampleSize: frameSize / channelCount,
  };
}

function resolveDataSize(file, chunk) {
  const remainingSize = file.sizeBytes - chunk.offset;
  if (chunk.size >= MIN_PLACEHOLDER_SIZE) return remainingSize;
  if (chunk.size === 0) {
    const nextChunk = readChunk(file, chunk.offset);
    return nextChunk && isChunkComplete(file, nextChunk) ? 0 : remainingSize;
  }
  if (isChunkComplete(file, chunk)) return chunk.size;
  const message = `damaged WAV file: it holds ${remainingSize} of ${chunk.size} bytes of audio`;
  throw createRecordingError("damaged", message);
}

/**
 * Reads the chunk headers and the format, and none of the audio. Returns `{ formatTag,
 * sampleRateHz, channelCount, sampleSize, frameSize, dataOffset, frameCount }`; sizes are in bytes.
 */
export function readWavHeader(file) {
  validateSignature(file);
  const format = readFormat(file);
  const dataChunk = findChunk(file, "data");
  const frameCount = Math.floor(resolveDataSize(file, dataChunk) / format.frameSize);
  return { ...format, dataOffset: dataChunk.offset, frameCount };
}
