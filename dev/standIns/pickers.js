const CORRUPT_BYTES = Uint8Array.from({ length: 64 }, (_, index) => index);

/** An ImageSource that returns sampleImages.photo or sampleImages.camera. */
export function createFakeImageSource({ sampleImages, faults }) {
  return {
    async pickImage(kind) {
      if (faults.pictureAccessDenied) return { status: "denied" };
      return {
        status: "picked",
        imageBytes: faults.pictureUnreadable ? CORRUPT_BYTES : sampleImages[kind],
      };
    },
  };
}

/** A RecordingSource that returns the WAV from getWavBytes. */
export function createFakeRecordingSource({ getWavBytes, faults }) {
  return {
    async pickRecording() {
      const bytes = faults.recordingUnreadable ? CORRUPT_BYTES : getWavBytes();
      const readBytes = (offset, length) => bytes.slice(offset, offset + length);
      return {
        status: "picked",
        file: { name: "sample.wav", sizeBytes: bytes.length, readBytes, close() {} },
      };
    },
  };
}
