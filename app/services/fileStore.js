// FileStore on expo-file-system. A path starts with "documents/" or "cache/". Writes, copies and
// moves create missing parent directories. A failed write or copy can leave a partial file.

import { Directory, File, FileMode, Paths } from "expo-file-system";

import { yieldToEventLoop } from "../dsp/jobs";

/** Native writes are synchronous and copy their argument, so large files are written in blocks. */
const WRITE_BLOCK_BYTES = 1024 * 1024;

export function createFileStore() {
  const rootUris = { documents: Paths.document.uri, cache: Paths.cache.uri };

  // Paths.join leaves "[", "]" and "|" unescaped, which java.net.URI rejects on Android.
  function getUri(path) {
    const [root, ...segments] = path.split("/");
    return rootUris[root].replace(/\/?$/, "/") + segments.map(encodeURIComponent).join("/");
  }

  function getFile(path) {
    return new File(getUri(path));
  }

  function getDirectory(path) {
    return new Directory(getUri(path));
  }

  function prepareTargetFile(path) {
    const parentPath = path.slice(0, path.lastIndexOf("/"));
    getDirectory(parentPath).create({ intermediates: true, idempotent: true });
    return getFile(path);
  }

  async function hasFile(path) {
    return getFile(path).exists;
  }

  /** Rejects only for I/O errors. On iOS, text() also rejects for damaged UTF-8. */
  async function readText(path) {
    const file = getFile(path);
    return file.text().catch(async () => new TextDecoder().decode(await file.bytes()));
  }

  /** Resolves the first byteCount bytes, or all of a shorter file. */
  async function readPrefix(path, byteCount) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  }

  async function writeText(path, text) {
    prepareTargetFile(path).write(text);
  }

  // Uses a handle because File.write(bytes) ignores a short write on Android when the disk fills.
  async function writeBytes(path, bytes) {
    const file = prepareTargetFile(path);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    try {
      for (let offset = 0; offset < bytes.length; offset += WRITE_BLOCK_BYTES) {
        if (offset > 0) await yieldToEventLoop();
        handle.writeBytes(bytes.subarray(offset, offset + WRITE_BLOCK_BYTES));
      }
    } finally {
      handle.close();
    }
  }

  /** Rejects if targetPath exists. */
  async function copyFile(sourcePath, targetPath) {
    await getFile(sourcePath).copy(prepareTargetFile(targetPath));
  }

  /** An atomic rename. Rejects if targetPath exists. */
  async function moveFile(sourcePath, targetPath) {
    await getFile(sourcePath).move(prepareTargetFile(targetPath));
  }

  /** Does nothing if the file is missing. */
  async function deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  }

  /** Deletes recursively. Does nothing if the directory is missing. */
  async function deleteDirectory(path) {
    const directory = getDirectory(path);
    if (directory.exists) directory.delete();
  }

  /** Resolves the names of the files directly in the directory; none if it is missing. */
  async function listDirectory(path) {
    const directory = getDirectory(path);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((item) => item instanceof File)
      .map((file) => file.name);
  }

  async function getModificationTimeMs(path) {
    return getFile(path).lastModified;
  }

  return {
    getUri,
    hasFile,
    readText,
    readPrefix,
    writeText,
    writeBytes,
    copyFile,
    moveFile,
    deleteFile,
    deleteDirectory,
    listDirectory,
    getModificationTimeMs,
  };
}
