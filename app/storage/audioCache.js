import uuid from "react-native-uuid";

import { deleteOnFailure, ignoreCleanupError } from "./cleanup";

export const AUDIO_DIRECTORY = "cache/audio";

export function createAudioCache(fileStore) {
  /** Writes a new, uniquely named file and resolves { path, uri }. A failure leaves no file. */
  async function writeWav(wavBytes) {
    const path = `${AUDIO_DIRECTORY}/${uuid.v4()}.wav`;
    await deleteOnFailure(fileStore, path, fileStore.writeBytes(path, wavBytes));
    return { path, uri: fileStore.getUri(path) };
  }

  /** Never rejects: clearWavs removes the file at the next launch. */
  function deleteWav(path) {
    return fileStore.deleteFile(path).catch(ignoreCleanupError);
  }

  /** Deletes every WAV, exported copies included. Never rejects. */
  function clearWavs() {
    return fileStore.deleteDirectory(AUDIO_DIRECTORY).catch(ignoreCleanupError);
  }

  return { writeWav, deleteWav, clearWavs };
}
