import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";
import uuid from "react-native-uuid";

import { MAX_RECORDING_BYTES } from "../dsp/receive/decodeRecording";

// The picker's own cache copy would block the UI thread, for a file of any size.
const PICKER_OPTIONS = { type: "audio/*", copyToCacheDirectory: false };

function deleteCopy(file) {
  if (file.exists) file.delete();
}

/** Returns an unused file in an emptied directory, which removes any copy that a crash left. */
function createCacheTarget() {
  const directory = new Directory(Paths.cache, "recording");
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, uuid.v4());
}

function openCopy(name, copy) {
  const handle = copy.open(FileMode.ReadOnly);
  let isClosed = false;
  return {
    name,
    sizeBytes: handle.size,
    /** Returns fewer than `length` bytes at the end of the file. */
    readBytes(offset, length) {
      // On iOS, seeking a closed handle raises an Objective-C exception.
      if (isClosed) throw new Error("readBytes was called after close");
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close() {
      if (isClosed) return;
      isClosed = true;
      handle.close();
      deleteCopy(copy);
    },
  };
}

/** Reports the size without copying the file, so that the caller can reject it at once. */
function describeOversizedFile({ name, size }) {
  return {
    name,
    sizeBytes: size,
    readBytes() {
      throw new RangeError(`sizeBytes must be at most ${MAX_RECORDING_BYTES}, got ${size}`);
    },
    close() {},
  };
}

// iOS returns a temporary copy that the app owns. Android returns a content URI of the user's
// original, which must never be deleted and may not be seekable.
async function openAsset(asset) {
  const pickedFile = new File(asset.uri);
  const copy = Platform.OS === "ios" ? pickedFile : createCacheTarget();
  if (asset.size > MAX_RECORDING_BYTES) {
    deleteCopy(copy);
    return describeOversizedFile(asset);
  }
  try {
    if (copy !== pickedFile) await pickedFile.copy(copy);
    return openCopy(asset.name, copy);
  } catch (error) {
    deleteCopy(copy);
    throw error;
  }
}

/** RecordingSource on expo-document-picker. */
export function createRecordingSource() {
  /**
   * Never rejects: resolves { status: "picked", file }, or a status of "cancelled" or "unreadable".
   * The caller must call file.close().
   */
  async function pickRecording() {
    try {
      const { canceled, assets } = await getDocumentAsync(PICKER_OPTIONS);
      if (canceled) return { status: "cancelled" };
      return { status: "picked", file: await openAsset(assets[0]) };
    } catch {
      return { status: "unreadable" };
    }
  }

  return { pickRecording };
}
