// An in-memory FileStore with the semantics of app/services/fileStore.js.

const BASE64_BLOCK_BYTES = 3 * 1024;

function encodeBase64(bytes) {
  let base64 = "";
  for (let offset = 0; offset < bytes.length; offset += BASE64_BLOCK_BYTES) {
    base64 += btoa(String.fromCharCode(...bytes.subarray(offset, offset + BASE64_BLOCK_BYTES)));
  }
  return base64;
}

/** A data URI with the path as its fragment. Only PNGs carry their bytes, so that they display. */
function createUri(path, bytes) {
  const content = bytes && path.endsWith(".png") ? `image/png;base64,${encodeBase64(bytes)}` : ",";
  return `data:${content}#${path.split("/").map(encodeURIComponent).join("/")}`;
}

function copyToBytes(content) {
  return new Uint8Array(typeof content === "string" ? new TextEncoder().encode(content) : content);
}

/**
 * `initialFiles` is an iterable of [path, bytes]. `onChange(path, bytes)` reports each later
 * change, with null for a deletion.
 */
export function createFakeFileStore({ initialFiles = [], onChange } = {}) {
  const files = new Map();
  let isDiskFull = false;

  function createFile(path, content) {
    files.set(path, { bytes: copyToBytes(content), modificationTimeMs: Date.now(), uri: null });
  }

  for (const [path, content] of initialFiles) createFile(path, content);

  function putFile(path, content) {
    createFile(path, content);
    onChange?.(path, readFile(path));
  }

  function removeFile(path) {
    if (files.delete(path)) onChange?.(path, null);
  }

  /** Returns the bytes, or null for a missing file. */
  function readFile(path) {
    return files.get(path)?.bytes ?? null;
  }

  function listFiles(prefix = "") {
    return [...files.keys()].filter((path) => path.startsWith(prefix)).sort();
  }

  function getExistingFile(path) {
    if (!files.has(path)) throw new Error(`ENOENT: ${path} does not exist`);
    return files.get(path);
  }

  function getRelocatedFile(sourcePath, targetPath) {
    if (files.has(targetPath)) throw new Error(`EEXIST: ${targetPath} already exists`);
    return getExistingFile(sourcePath);
  }

  // As on a device, a full disk still creates or truncates the file before the write fails.
  async function writeFile(path, content) {
    if (isDiskFull && content.length > 0) {
      putFile(path, "");
      throw new Error(`ENOSPC: no space left to write ${path}`);
    }
    putFile(path, content);
  }

  return {
    getUri(path) {
      const file = files.get(path);
      if (!file) return createUri(path, null);
      file.uri ??= createUri(path, file.bytes);
      return file.uri;
    },
    hasFile: async (path) => files.has(path),
    readText: async (path) => new TextDecoder().decode(getExistingFile(path).bytes),
    readPrefix: async (path, byteCount) => getExistingFile(path).bytes.slice(0, byteCount),
    writeText: writeFile,
    writeBytes: writeFile,
    async copyFile(sourcePath, targetPath) {
      await writeFile(targetPath, getRelocatedFile(sourcePath, targetPath).bytes);
    },
    async moveFile(sourcePath, targetPath) {
      putFile(targetPath, getRelocatedFile(sourcePath, targetPath).bytes);
      removeFile(sourcePath);
    },
    deleteFile: async (path) => removeFile(path),
    deleteDirectory: async (path) => listFiles(`${path}/`).forEach(removeFile),
    async listDirectory(path) {
      return listFiles(`${path}/`)
        .map((filePath) => filePath.slice(path.length + 1))
        .filter((name) => !name.includes("/"));
    },
    getModificationTimeMs: async (path) => getExistingFile(path).modificationTimeMs,

    // Controls, which the device's FileStore does not have.
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    listFiles,
    readFile,
    putFile,
    removeFile,
    readUri: (uri) => readFile(decodeURIComponent(uri.slice(uri.lastIndexOf("#") + 1))),
  };
}
