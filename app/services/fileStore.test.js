// The device implementation runs on expo-file-system's JavaScript and on the in-memory mock of its
// native module that the library ships for jest-expo.

import { File } from "expo-file-system";

import { createFakeFileStore } from "../../dev/standIns/fileStore";
import { createFileStore } from "./fileStore";

const DIRECTORY = "documents/test";
const PATH = `${DIRECTORY}/nested/source.txt`;
const TARGET_PATH = "cache/test/target.txt";
const MEBIBYTE = 1024 * 1024;

let fileStore;

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStore.deleteDirectory(DIRECTORY);
  await fileStore.deleteDirectory("cache/test");
});

describe.each([
  ["device FileStore", createFileStore],
  ["fake FileStore", createFakeFileStore],
])("contract of the %s", (_, createStore) => {
  beforeEach(() => {
    fileStore = createStore();
  });

  test("text in any script is read back from a new directory", async () => {
    await fileStore.writeText(PATH, "Приём 📻");
    expect(await fileStore.readText(PATH)).toBe("Приём 📻");
  });

  test("writeText replaces longer content", async () => {
    await fileStore.writeText(PATH, "longer");
    await fileStore.writeText(PATH, "new");
    expect(await fileStore.readText(PATH)).toBe("new");
  });

  test("writeText of an empty string creates the file", async () => {
    expect(await fileStore.hasFile(PATH)).toBe(false);
    await fileStore.writeText(PATH, "");
    expect(await fileStore.hasFile(PATH)).toBe(true);
  });

  test("writeBytes replaces longer content with only the bytes of its view", async () => {
    await fileStore.writeText(PATH, "longer");
    await fileStore.writeBytes(PATH, Uint8Array.of(1, 2, 3, 4).subarray(1, 3));
    expect([...(await fileStore.readPrefix(PATH, 10))]).toEqual([2, 3]);
  });

  test("readPrefix returns the first bytes", async () => {
    await fileStore.writeBytes(PATH, Uint8Array.of(1, 2, 3));
    expect([...(await fileStore.readPrefix(PATH, 2))]).toEqual([1, 2]);
  });

  test("reading a missing file rejects", async () => {
    await expect(fileStore.readText(PATH)).rejects.toThrow("not exist");
    await expect(fileStore.readPrefix(PATH, 1)).rejects.toThrow("not exist");
  });

  describe.each([
    ["copyFile", true],
    ["moveFile", false],
  ])("%s", (method, isSourceKept) => {
    test(`creates the target and ${isSourceKept ? "keeps" : "removes"} the source`, async () => {
      await fileStore.writeText(PATH, "source");
      await fileStore[method](PATH, TARGET_PATH);
      expect(await fileStore.readText(TARGET_PATH)).toBe("source");
      expect(await fileStore.hasFile(PATH)).toBe(isSourceKept);
    });

    test("rejects an existing target and changes neither file", async () => {
      await fileStore.writeText(PATH, "source");
      await fileStore.writeText(TARGET_PATH, "target");
      await expect(fileStore[method](PATH, TARGET_PATH)).rejects.toThrow("already exists");
      expect(await fileStore.readText(PATH)).toBe("source");
      expect(await fileStore.readText(TARGET_PATH)).toBe("target");
    });

    test("rejects a missing source", async () => {
      await expect(fileStore[method](PATH, TARGET_PATH)).rejects.toThrow("not exist");
    });
  });

  test.each([
    ["deleteFile", PATH],
    ["deleteDirectory", DIRECTORY],
  ])("%s removes the file and can be repeated", async (method, path) => {
    await fileStore.writeText(PATH, "text");
    await fileStore[method](path);
    await fileStore[method](path);
    expect(await fileStore.hasFile(PATH)).toBe(false);
  });

  test("listDirectory names only the files directly in the directory", async () => {
    await fileStore.writeText(PATH, "nested");
    await fileStore.writeText(`${DIRECTORY}/direct.txt`, "direct");
    expect(await fileStore.listDirectory(DIRECTORY)).toEqual(["direct.txt"]);
  });

  test("listDirectory of a missing directory is empty", async () => {
    expect(await fileStore.listDirectory(DIRECTORY)).toEqual([]);
  });

  test.each(["100% #1?.png", "%2e%2e%2fa.png", "受信 [1].png"])("%j is a name", async (name) => {
    await fileStore.writeText(`${DIRECTORY}/${name}`, "text");
    expect(await fileStore.listDirectory(DIRECTORY)).toEqual([name]);
  });

  test("a written file has a modification time", async () => {
    await fileStore.writeText(PATH, "text");
    expect(await fileStore.getModificationTimeMs(PATH)).toBeGreaterThan(0);
  });
});

describe("device FileStore", () => {
  beforeEach(() => {
    fileStore = createFileStore();
  });

  function mockFileHandle(writeBytes) {
    const handle = { writeBytes: jest.fn(writeBytes), close: jest.fn() };
    jest.spyOn(File.prototype, "open").mockReturnValue(handle);
    return handle;
  }

  test("the native module receives a uri with every reserved character escaped once", () => {
    const { uri } = new File(fileStore.getUri("cache/a [1]^{%#?}.png"));
    expect(uri).toBe("file:///mock/cache/a%20%5B1%5D%5E%7B%25%23%3F%7D.png");
  });

  test("a file of several blocks is written whole", async () => {
    const bytes = new Uint8Array(2.5 * MEBIBYTE).map((_, index) => index % 251);
    await fileStore.writeBytes(PATH, bytes);
    const storedBytes = await fileStore.readPrefix(PATH, 3 * MEBIBYTE);
    expect(Buffer.compare(storedBytes, bytes)).toBe(0);
  });

  test("a large write passes one uncopied block per event loop turn", async () => {
    const { writeBytes } = mockFileHandle();
    const bytes = new Uint8Array(3 * MEBIBYTE);
    const write = fileStore.writeBytes(PATH, bytes);
    await Promise.resolve();
    expect(writeBytes).toHaveBeenCalledTimes(1);
    await write;
    const sharesBuffer = writeBytes.mock.calls.map(([block]) => block.buffer === bytes.buffer);
    expect(sharesBuffer).toEqual([true, true, true]);
  });

  test("a failed write rejects and closes its handle", async () => {
    const { close } = mockFileHandle(() => {
      throw new Error("ENOSPC");
    });
    await expect(fileStore.writeBytes(PATH, Uint8Array.of(1))).rejects.toThrow("ENOSPC");
    expect(close).toHaveBeenCalled();
  });

  test("damaged UTF-8, which iOS refuses to decode, is no read error", async () => {
    await fileStore.writeBytes(PATH, Uint8Array.of(0x61, 0xff));
    jest.spyOn(File.prototype, "text").mockRejectedValue(new Error("unknown text encoding"));
    expect(await fileStore.readText(PATH)).toBe("a\ufffd");
  });
});
