import { createFakeFileStore } from "../../dev/standIns/fileStore";
import { createEntryInput, FAULT_KINDS, runWithEachFault } from "../../test/support/storage";
import { LOG_DIRECTORY, LOG_INDEX_PATH } from "./logPaths";
import { createLogStore } from "./logStore";

const DAMAGED_INDEX = '{"version":1,"entries":[{"id":';

let fileStore;
let savedEntries;

function loadLog(store = fileStore) {
  return createLogStore(store).loadLog();
}

function readSetAsideIndexes(store = fileStore) {
  return Promise.all(store.listFiles(`${LOG_DIRECTORY}/index.unreadable-`).map(store.readText));
}

function convertToRebuilt(entry) {
  return { ...entry, name: "", fMinHz: null, fMaxHz: null, durationS: null, headerDetected: null };
}

beforeEach(async () => {
  jest.useFakeTimers();
  fileStore = createFakeFileStore();
  const logStore = createLogStore(fileStore);
  await logStore.saveLogEntry(createEntryInput({ name: "older", widthPx: 300, heightPx: 2 }));
  jest.advanceTimersByTime(60000);
  savedEntries = await logStore.saveLogEntry(createEntryInput({ name: "newer" }));
});

describe.each([DAMAGED_INDEX, "", "null", "[]", '{"version":1}'])("the index %j", (indexText) => {
  beforeEach(() => fileStore.putFile(LOG_INDEX_PATH, indexText));

  test("is rebuilt from the size and time of each PNG", async () => {
    const entries = savedEntries.map(convertToRebuilt);
    expect(await loadLog()).toEqual({ entries, wasRecovered: true });
  });

  test("is set aside unchanged", async () => {
    await loadLog();
    expect(await readSetAsideIndexes()).toEqual([indexText]);
  });
});

describe("with a damaged index", () => {
  beforeEach(() => fileStore.putFile(LOG_INDEX_PATH, DAMAGED_INDEX));

  test("the next launch has the same entries and reports no recovery", async () => {
    const { entries } = await loadLog();
    expect(await loadLog()).toEqual({ entries, wasRecovered: false });
  });

  test("a second damaged index does not replace the first one set aside", async () => {
    await loadLog();
    fileStore.putFile(LOG_INDEX_PATH, "second");
    await loadLog();
    expect((await readSetAsideIndexes()).sort()).toEqual(["second", DAMAGED_INDEX]);
  });

  test("a file that is not a PNG is skipped and kept", async () => {
    fileStore.putFile(`${LOG_DIRECTORY}/stray.png`, "this text is longer than a PNG header");
    expect((await loadLog()).entries).toHaveLength(2);
    expect(fileStore.listFiles()).toContain(`${LOG_DIRECTORY}/stray.png`);
  });

  test("on a full disk the pictures load and the index stays in place", async () => {
    fileStore.setDiskFull(true);
    expect((await loadLog()).entries).toHaveLength(2);
    expect(await fileStore.readText(LOG_INDEX_PATH)).toBe(DAMAGED_INDEX);
  });

  test("an index that could not be set aside at launch is set aside by the next save", async () => {
    const logStore = createLogStore(fileStore);
    fileStore.setDiskFull(true);
    await logStore.loadLog();
    fileStore.setDiskFull(false);
    await logStore.saveLogEntry(createEntryInput());
    expect(await readSetAsideIndexes()).toEqual([DAMAGED_INDEX]);
  });

  test.each(FAULT_KINDS)("an injected %s during recovery loses nothing", async (faultKind) => {
    const outcomes = await runWithEachFault(fileStore, faultKind, (store) => () => loadLog(store));
    for (const outcome of outcomes) {
      expect((await loadLog(outcome.fileStore)).entries).toHaveLength(2);
      expect(await readSetAsideIndexes(outcome.fileStore)).toContain(DAMAGED_INDEX);
    }
  });
});

test.each([
  ["a wrong type", { widthPx: "4" }],
  ["an invalid date", { createdAt: "2027-13-40T00:00:00.000Z" }],
  ["a path outside the log", { imagePath: "../settings.json" }],
])("a record with %s is rebuilt while the others stay whole", async (_, invalidFields) => {
  const [newer, older] = savedEntries;
  const entries = [{ ...newer, ...invalidFields }, older];
  fileStore.putFile(LOG_INDEX_PATH, JSON.stringify({ version: 1, entries }));
  expect((await loadLog()).entries).toEqual([convertToRebuilt(newer), older]);
});

test("an index of an unknown version is set aside and its valid records are kept", async () => {
  const indexText = JSON.stringify({ version: 99, entries: savedEntries });
  fileStore.putFile(LOG_INDEX_PATH, indexText);
  expect((await loadLog()).entries).toEqual(savedEntries);
  expect(await readSetAsideIndexes()).toEqual([indexText]);
});

test("a missing index is rebuilt from the pictures", async () => {
  fileStore.removeFile(LOG_INDEX_PATH);
  const entries = savedEntries.map(convertToRebuilt);
  expect(await loadLog()).toEqual({ entries, wasRecovered: true });
});

test("an I/O error rejects without recovery, and a retry loads the log", async () => {
  jest.spyOn(fileStore, "readText").mockRejectedValueOnce(new Error("EIO"));
  const logStore = createLogStore(fileStore);
  await expect(logStore.loadLog()).rejects.toThrow("EIO");
  expect(await logStore.loadLog()).toEqual({ entries: savedEntries, wasRecovered: false });
});
