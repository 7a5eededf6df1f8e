// Shared files are copies in the cache directory: the recipient sees the copy's name, and
// react-native-share's Android FileProvider does not cover the document directory.

import { AUDIO_DIRECTORY } from "./audioCache";
import { deleteOnFailure } from "./cleanup";
import { createFileStem } from "./fileName";
import { resolveImagePath } from "./logPaths";
import { createTaskQueue } from "../utils/taskQueue";

const DEFAULT_STEM = "Glowfall";
const PNG_FORMAT = { directory: "cache/shared", extension: "png", mimeType: "image/png" };
const WAV_FORMAT = {
  directory: `${AUDIO_DIRECTORY}/shared`,
  extension: "wav",
  mimeType: "audio/wav",
};

const enqueueTask = createTaskQueue();

/** The copy stays until the next one, because a recipient may read it after the sheet closes. */
function replaceSharedCopy(fileStore, sourcePath, stem, { directory, extension, mimeType }) {
  return enqueueTask(async () => {
    const path = `${directory}/${stem}.${extension}`;
    await fileStore.deleteDirectory(directory);
    await deleteOnFailure(fileStore, path, fileStore.copyFile(sourcePath, path));
    return { uri: fileStore.getUri(path), mimeType };
  });
}

/** "2027-01-08T03:57:48.000Z" gives "Glowfall 2027-01-08 035748 UTC". */
function createDatedStem(createdAt) {
  const [date, time] = createdAt.split(/[T.]/);
  return `${DEFAULT_STEM} ${date} ${time.replace(/:/g, "")} UTC`;
}

/** Resolves { uri, mimeType } of a copy named after the entry, or after its time if unnamed. */
export function prepareSharedImage(fileStore, { name, createdAt, imagePath }) {
  const stem = createFileStem(name) || createDatedStem(createdAt);
  return replaceSharedCopy(fileStore, resolveImagePath(imagePath), stem, PNG_FORMAT);
}

/** Resolves { uri, mimeType } of a copy of the cached WAV at `path`, named after `title`. */
export function prepareSharedWav(fileStore, { path, title }) {
  return replaceSharedCopy(fileStore, path, createFileStem(title) || DEFAULT_STEM, WAV_FORMAT);
}
