import { createFakeFileStore } from "../../dev/standIns/fileStore";
import { createEntryInput } from "../../test/support/storage";
import { LOG_INDEX_PATH, resolveImagePath } from "./logPaths";
import { MAX_NAME_LENGTH } from "./logSchema";
import { createLogStore } from "./logStore";

let fileStore;
let logStore;

async function saveEntry(overrides) {
  const [entry] = await logStore.saveLogEntry(createEntryInput(overrides));
  return entry;
}

function loadAfterRestart() {
  return createLogStore(fileStore).loadLog();
}

function listNames(entries) {
  return entries.map(({ name }) => name);
}

beforeEach(() => {
  fileStore = createFakeFileStore();
  logStore = createLogStore(fileStore);
});

test("a fresh install has an empty log that needed no recovery", async () => {
  expect(await logStore.loadLog()).toEqual({ entries: [], wasRecovered: false });
});

describe("saving", () => {
  test("an entry survives a restart with all its fields", async () => {
    const { id } = await saveEntry({ name: "40 m", createdAt: "2027-01-06T18:42:07Z" });
    expect((await loadAfterRestart()).entries).toEqual([
      {
        id: expect.stringMatching(/^[0-9a-f-]{36}$/),
        createdAt: "2027-01-06T18:42:07.000Z",
        name: "40 m",
        imagePath: `log/${id}.png`,
        widthPx: 4,
        heightPx: 3,
        fMinHz: 200,
        fMaxHz: 2800,
        durationS: 15,
        headerDetected: true,
      },
    ]);
  });

  test("the image uri leads to the saved PNG", async () => {
    const entry = await saveEntry();
    expect(fileStore.readUri(logStore.getImageUri(entry))).toEqual(createEntryInput().pngBytes);
  });

  test("only the PNG and the index remain", async () => {
    const { imagePath } = await saveEntry();
    expect(fileStore.listFiles()).toEqual([resolveImagePath(imagePath), LOG_INDEX_PATH]);
  });

  test("entries are ordered by createdAt, newest first", async () => {
    await saveEntry({ name: "new", createdAt: "2027-01-02T00:00:00Z" });
    await saveEntry({ name: "old", createdAt: "2027-01-01T00:00:00Z" });
    expect(listNames((await logStore.loadLog()).entries)).toEqual(["new", "old"]);
  });

  test("concurrent saves are all stored", async () => {
    await Promise.all(["a", "b", "c"].map((name) => saveEntry({ name })));
    expect(listNames((await loadAfterRestart()).entries)).toEqual(["c", "b", "a"]);
  });

  test("a save before loadLog keeps the stored entries", async () => {
    await saveEntry();
    expect(await createLogStore(fileStore).saveLogEntry(createEntryInput())).toHaveLength(2);
  });

  test("an invalid field is rejected before anything is written", async () => {
    await expect(saveEntry({ durationS: NaN })).rejects.toThrow("durationS is invalid, got NaN");
    expect(fileStore.listFiles()).toEqual([]);
  });
});

describe("renaming", () => {
  test.each(["", "Приём 📻", "../index.json", '"\n\\'])("%j survives a restart", async (name) => {
    const { id } = await saveEntry({ name: "before" });
    await logStore.renameLogEntry(id, name);
    expect(listNames((await loadAfterRestart()).entries)).toEqual([name]);
  });

  test("a name is truncated in code points", async () => {
    const { id } = await saveEntry();
    const [{ name }] = await logStore.renameLogEntry(id, "📻".repeat(MAX_NAME_LENGTH + 1));
    expect(name).toBe("📻".repeat(MAX_NAME_LENGTH));
  });

  test("other entries keep their identity", async () => {
    const otherEntry = await saveEntry();
    const { id } = await saveEntry();
    expect((await logStore.renameLogEntry(id, "renamed"))[1]).toBe(otherEntry);
  });

  test("a rename after the delete does not restore the entry", async () => {
    const { id } = await saveEntry();
    await logStore.deleteLogEntry(id);
    expect(await logStore.renameLogEntry(id, "late")).toEqual([]);
  });
});

describe("deleting", () => {
  test("the record and the PNG are removed together", async () => {
    await logStore.deleteLogEntry((await saveEntry()).id);
    expect(fileStore.listFiles()).toEqual([LOG_INDEX_PATH]);
    expect(await loadAfterRestart()).toEqual({ entries: [], wasRecovered: false });
  });

  test("a tombstone write that fails after creating its file deletes nothing", async () => {
    const entry = await saveEntry();
    jest.spyOn(fileStore, "writeText").mockImplementationOnce(async (path) => {
      fileStore.putFile(path, "");
      throw new Error("EIO");
    });
    await expect(logStore.deleteLogEntry(entry.id)).rejects.toThrow("EIO");
    expect((await loadAfterRestart()).entries).toEqual([entry]);
  });

  test("an entry whose PNG is missing still loads and can be deleted", async () => {
    const entry = await saveEntry();
    fileStore.removeFile(resolveImagePath(entry.imagePath));
    expect((await loadAfterRestart()).entries).toEqual([entry]);
    await logStore.deleteLogEntry(entry.id);
    expect((await loadAfterRestart()).entries).toEqual([]);
  });
});

describe("on a full disk", () => {
  let entry;

  beforeEach(async () => {
    entry = await saveEntry();
    fileStore.setDiskFull(true);
  });

  test("a save stores no entry and leaves no file", async () => {
    const expectedPaths = fileStore.listFiles();
    await expect(saveEntry()).rejects.toThrow("ENOSPC");
    expect(fileStore.listFiles()).toEqual(expectedPaths);
    expect((await logStore.loadLog()).entries).toEqual([entry]);
  });

  test("a rename is rejected and keeps the old name", async () => {
    await expect(logStore.renameLogEntry(entry.id, "renamed")).rejects.toThrow("ENOSPC");
    expect((await logStore.loadLog()).entries).toEqual([entry]);
  });

  test("a delete frees the PNG and survives a restart", async () => {
    await logStore.deleteLogEntry(entry.id);
    expect(fileStore.readFile(resolveImagePath(entry.imagePath))).toBeNull();
    expect(await loadAfterRestart()).toEqual({ entries: [], wasRecovered: false });
  });

  test("a save succeeds once there is space again", async () => {
    await expect(saveEntry()).rejects.toThrow("ENOSPC");
    fileStore.setDiskFull(false);
    expect(await logStore.saveLogEntry(createEntryInput())).toHaveLength(2);
  });
});
