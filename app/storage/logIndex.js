import uuid from "react-native-uuid";

import { deleteOnFailure } from "./cleanup";
import { createJsonFile } from "./jsonFile";
import { LOG_DIRECTORY, LOG_INDEX_PATH } from "./logPaths";
import { LOG_VERSION, parseLogIndex } from "./logSchema";

/** The log's index file. An unreadable index is set aside before the first write replaces it. */
export function createLogIndex(fileStore) {
  const indexFile = createJsonFile(fileStore, LOG_INDEX_PATH);
  let storedEntries = [];
  let isUnreadable = false;

  /** Resolves { entries, exists, isValid }; `entries` holds the valid records in either case. */
  async function readIndex() {
    const { exists, value } = await indexFile.readJson();
    const { entries, isValid } = parseLogIndex(value);
    storedEntries = entries;
    isUnreadable = exists && !isValid;
    return { entries, exists, isValid };
  }

  async function writeIndex(entries) {
    if (isUnreadable) {
      const copyPath = `${LOG_DIRECTORY}/index.unreadable-${uuid.v4()}.json`;
      await deleteOnFailure(fileStore, copyPath, fileStore.copyFile(LOG_INDEX_PATH, copyPath));
      isUnreadable = false;
    }
    await indexFile.writeJson({ version: LOG_VERSION, entries });
    storedEntries = entries;
  }

  function hasRecord(id) {
    return storedEntries.some((entry) => entry.id === id);
  }

  return { readIndex, writeIndex, hasRecord };
}
