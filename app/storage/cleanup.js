/** Rejection handler for cleanup steps, which a later operation or launch repeats. */
export function ignoreCleanupError() {}

/** Awaits `operation`, which creates `path`. If it rejects, deletes the partial file and rethrows. */
export async function deleteOnFailure(fileStore, path, operation) {
  try {
    await operation;
  } catch (error) {
    await fileStore.deleteFile(path).catch(ignoreCleanupError);
    throw error;
  }
}
