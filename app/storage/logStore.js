// An entry is an index record and a PNG, which cannot be changed in one step. A tombstone, an empty
// file named after the entry's id, makes the pair atomic: while it exists, the entry does not. A
// save commits by deleting its tombstone; a delete commits by creating one.

import uuid from "react-native-uuid";

import { deleteOnFailure, ignoreCleanupError } from "./cleanup";
import { createLogIndex } from "./logIndex";
import { getImagePath, getTombstonePath, resolveImagePath, TOMBSTONE_DIRECTORY } from "./logPaths";
import { rebuildEntries } from "./logRecovery";
import { truncateName, validateEntry } from "./logSchema";
import { createTaskQueue } from "../utils/taskQueue";

/** Sorts in place, newest first. createdAt has one fixed format, so text order is time order. */
function sortEntries(entries) {
  return entries.sort((left, right) => {
    if (left.createdAt === right.createdAt) return 0;
    return left.createdAt > right.createdAt ? -1 : 1;
  });
}

function createEntry({ name = "", createdAt = Date.now(), ...fields }) {
  const id = uuid.v4();
  const entry = {
    id,
    createdAt: new Date(createdAt).toISOString(),
    name: truncateName(name),
    imagePath: getImagePath(id),
    widthPx: fields.widthPx,
    heightPx: fields.heightPx,
    fMinHz: fields.fMinHz,
    fMaxHz: fields.fMaxHz,
    durationS: fields.durationS,
    headerDetected: fields.headerDetected,
  };
  validateEntry(entry);
  return entry;
}

/** Operations run in call order. One that rejects leaves the log unchanged. */
export function createLogStore(fileStore) {
  const logIndex = createLogIndex(fileStore);
  const enqueueTask = createTaskQueue();
  let entries = null;
  let wasRecovered = false;

  /** Removes what remains of an entry that has a tombstone, and then the tombstone. */
  async function purgeEntry(id) {
    await fileStore.deleteFile(resolveImagePath(getImagePath(id)));
    if (logIndex.hasRecord(id)) await logIndex.writeIndex(entries);
    await fileStore.deleteFile(getTombstonePath(id));
  }

  async function readLog() {
    const index = await logIndex.readIndex();
    const deletedIds = await fileStore.listDirectory(TOMBSTONE_DIRECTORY);
    const knownIds = new Set([...deletedIds, ...index.entries.map(({ id }) => id)]);
    const rebuiltEntries = index.isValid ? [] : await rebuildEntries(fileStore, knownIds);
    const indexedEntries = index.entries.filter(({ id }) => !deletedIds.includes(id));

    entries = sortEntries([...indexedEntries, ...rebuiltEntries]);
    wasRecovered = index.exists ? !index.isValid : rebuiltEntries.length > 0;

    // The log must open on a full disk too.
    if (wasRecovered) await logIndex.writeIndex(entries).catch(ignoreCleanupError);
    for (const id of deletedIds) await purgeEntry(id).catch(ignoreCleanupError);
  }

  function enqueueOperation(operation) {
    return enqueueTask(async () => {
      if (!entries) await readLog();
      return operation();
    });
  }

  /** Resolves { entries, wasRecovered }. Rejects if storage cannot be read, and may be retried. */
  function loadLog() {
    return enqueueOperation(() => ({ entries, wasRecovered }));
  }

  /** Resolves the new entries once both the PNG and the index are written. */
  function saveLogEntry({ pngBytes, ...fields }) {
    return enqueueOperation(async () => {
      const entry = createEntry(fields);
      const nextEntries = sortEntries([entry, ...entries]);
      try {
        await fileStore.writeText(getTombstonePath(entry.id), "");
        await fileStore.writeBytes(resolveImagePath(entry.imagePath), pngBytes);
        await logIndex.writeIndex(nextEntries);
        await fileStore.deleteFile(getTombstonePath(entry.id));
      } catch (error) {
        await purgeEntry(entry.id).catch(ignoreCleanupError);
        throw error;
      }
      entries = nextEntries;
      return entries;
    });
  }

  /** An unknown id changes nothing: an edit can arrive after its entry was deleted. */
  function renameLogEntry(id, name) {
    return enqueueOperation(async () => {
      const nextName = truncateName(name);
      if (!entries.some((entry) => entry.id === id && entry.name !== nextName)) return entries;
      const nextEntries = entries.map((entry) =>
        entry.id === id ? { ...entry, name: nextName } : entry,
      );
      await logIndex.writeIndex(nextEntries);
      entries = nextEntries;
      return entries;
    });
  }

  /** Succeeds without space for a new index, so that the user can free a full disk. */
  function deleteLogEntry(id) {
    return enqueueOperation(async () => {
      if (!entries.some((entry) => entry.id === id)) return entries;
      const tombstonePath = getTombstonePath(id);
      await deleteOnFailure(fileStore, tombstonePath, fileStore.writeText(tombstonePath, ""));
      entries = entries.filter((entry) => entry.id !== id);
      await purgeEntry(id).catch(ignoreCleanupError);
      return entries;
    });
  }

  function getImageUri(entry) {
    return fileStore.getUri(resolveImagePath(entry.imagePath));
  }

  return { loadLog, saveLogEntry, renameLogEntry, deleteLogEntry, getImageUri };
}
