import { PNG } from "pngjs";

import { createFakeFileStore } from "../../dev/standIns/fileStore";

const ASYNC_METHODS = [
  "hasFile",
  "readText",
  "readPrefix",
  "writeText",
  "writeBytes",
  "copyFile",
  "moveFile",
  "deleteFile",
  "deleteDirectory",
  "listDirectory",
  "getModificationTimeMs",
];

/** "error" fails one file operation. "crash" also fails every later one, cleanup included. */
export const FAULT_KINDS = ["error", "crash"];

/** Returns arguments for saveLogEntry, with a PNG of widthPx by heightPx. */
export function createEntryInput({ widthPx = 4, heightPx = 3, ...overrides } = {}) {
  return {
    pngBytes: new Uint8Array(PNG.sync.write(new PNG({ width: widthPx, height: heightPx }))),
    name: "",
    widthPx,
    heightPx,
    fMinHz: 200,
    fMaxHz: 2800,
    durationS: 15,
    headerDetected: true,
    ...overrides,
  };
}

export function cloneFileStore(fileStore) {
  const initialFiles = fileStore.listFiles().map((path) => [path, fileStore.readFile(path)]);
  return createFakeFileStore({ initialFiles });
}

/**
 * Wraps a fake FileStore. After scheduleFault(kind, index), the file operation at that index fails;
 * a failing write stores the first half of its content.
 */
export function createFaultyFileStore(fileStore) {
  let fault = null;
  const faultyStore = {
    ...fileStore,
    scheduleFault(kind, operationIndex) {
      fault = { kind, remainingCount: operationIndex };
    },
    hasFailed: () => fault !== null && fault.remainingCount < 0,
  };
  for (const method of ASYNC_METHODS) {
    faultyStore[method] = async (path, argument) => {
      if (faultyStore.hasFailed() && fault.kind === "crash") throw new Error("process crashed");
      if (!fault || fault.remainingCount-- !== 0) return fileStore[method](path, argument);
      if (method.startsWith("write") && argument.length > 0) {
        fileStore.putFile(path, argument.slice(0, argument.length / 2));
      }
      throw new Error(`injected fault in ${method}(${path})`);
    };
  }
  return faultyStore;
}

/**
 * Runs an operation once per file operation that it makes, failing that one, each time on a copy of
 * initialStore. `prepareOperation(fileStore)` resolves the function to run. Resolves
 * [{ fileStore, isCommitted }]; isCommitted is whether the operation still resolved.
 */
export async function runWithEachFault(initialStore, faultKind, prepareOperation) {
  const outcomes = [];
  for (let operationIndex = 0; ; operationIndex++) {
    const fileStore = cloneFileStore(initialStore);
    const faultyStore = createFaultyFileStore(fileStore);
    const runOperation = await prepareOperation(faultyStore);
    faultyStore.scheduleFault(faultKind, operationIndex);
    const [{ status }] = await Promise.allSettled([runOperation()]);
    if (!faultyStore.hasFailed()) break;
    outcomes.push({ fileStore, isCommitted: status === "fulfilled" });
  }
  if (outcomes.length === 0) throw new Error("the operation made no file operation");
  return outcomes;
}
