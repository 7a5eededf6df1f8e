// A file is `{ sizeBytes, readBytes(offset, length) }`; readBytes returns a Uint8Array at once.
import { isSupportedRate, MAX_INPUT_RATE_HZ, MIN_INPUT_RATE_HZ } from "./resampler";
import { createChannelSelector } from "./wav/channelSelector";
import { createRecordingError } from "./wav/recordingError";
import { readView, readWavHeader } from "./wav/wavHeader";
import { decodeChannel, isSupportedEncoding } from "./wav/wavSamples";

export const MAX_RECORDING_BYTES = 100 * 1000 * 1000;

const MAX_STEP_S = 0.05;
const MAX_STEP_FRAME_COUNT = 2400;

/** Returns the file's header (see readWavHeader), or throws an error of createRecordingError. */
export function validateRecording(file) {
  if (file.sizeBytes > MAX_RECORDING_BYTES) {
    const message = `file size must be at most 100 MB, got ${file.sizeBytes} bytes`;
    throw createRecordingError("too-large", message);
  }
  if (file.sizeBytes === 0) throw createRecordingError("empty", "the file is empty");

  const header = readWavHeader(file);
  if (!isSupportedEncoding(header)) {
    throw createRecordingError(
      "unsupported-encoding",
      "encoding must be 8 to 32-bit PCM or float, " +
        `got format tag ${header.formatTag} with ${header.sampleSize}-byte samples`,
    );
  }
  if (!isSupportedRate(header.sampleRateHz)) {
    throw createRecordingError(
      "unsupported-rate",
      `sample rate must be ${MIN_INPUT_RATE_HZ}-${MAX_INPUT_RATE_HZ} Hz, got ${header.sampleRateHz}`,
    );
  }
  if (header.frameCount === 0) throw createRecordingError("empty", "the WAV file has no samples");
  return header;
}

/** Job that pushes a WAV file through `receiver`, one short block per step. */
export function* decodeRecording(file, receiver) {
  const header = validateRecording(file);
  const { sampleRateHz, dataOffset, frameSize, frameCount } = header;
  const stepFrameCount = Math.min(Math.round(MAX_STEP_S * sampleRateHz), MAX_STEP_FRAME_COUNT);
  const selectChannel = createChannelSelector(header);
  for (let start = 0; start < frameCount; start += stepFrameCount) {
    const end = Math.min(frameCount, start + stepFrameCount);
    const view = readView(file, dataOffset + start * frameSize, (end - start) * frameSize);
    receiver.pushSamples(decodeChannel(view, header, selectChannel(view)), sampleRateHz);
    yield end / frameCount;
  }
}
