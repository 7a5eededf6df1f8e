import { deleteOnFailure, ignoreCleanupError } from "./cleanup";

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * A JSON file whose writes are atomic. expo-file-system cannot replace a file in one step (a move
 * with `overwrite` deletes the target first), so the old file is kept under a backup name until the
 * new one is in place. Callers must not overlap calls.
 */
export function createJsonFile(fileStore, path) {
  const temporaryPath = `${path}.tmp`;
  const backupPath = `${path}.bak`;

  /** Rolls back a write that stopped before its commit, and deletes its intermediate files. */
  async function recoverFile() {
    if ((await fileStore.hasFile(backupPath)) && !(await fileStore.hasFile(path))) {
      await fileStore.moveFile(backupPath, path);
    }
    await fileStore.deleteFile(backupPath);
    await fileStore.deleteFile(temporaryPath);
  }

  async function replaceFile(text) {
    await fileStore.writeText(temporaryPath, text);
    if (await fileStore.hasFile(path)) await fileStore.moveFile(path, backupPath);
    // This move is the commit.
    await fileStore.moveFile(temporaryPath, path);
  }

  /** Resolves { exists, value }; value is null for a missing file and for invalid JSON. */
  async function readJson() {
    await recoverFile();
    const exists = await fileStore.hasFile(path);
    return { exists, value: exists ? parseJson(await fileStore.readText(path)) : null };
  }

  /** After a rejection, readJson still returns the previous value. */
  async function writeJson(value) {
    await recoverFile();
    await deleteOnFailure(fileStore, temporaryPath, replaceFile(JSON.stringify(value)));
    await fileStore.deleteFile(backupPath).catch(ignoreCleanupError);
  }

  return { readJson, writeJson };
}
