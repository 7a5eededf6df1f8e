import { createFakeFileStore } from "./fileStore";

const PNG_PATH = "documents/log/100% #1.png";

test("the changes reported to onChange restore the same files", async () => {
  const persistedFiles = new Map();
  const fileStore = createFakeFileStore({
    onChange: (path, bytes) =>
      bytes ? persistedFiles.set(path, bytes) : persistedFiles.delete(path),
  });
  await fileStore.writeText("documents/a.tmp", "text");
  await fileStore.moveFile("documents/a.tmp", "documents/a.json");

  const restoredStore = createFakeFileStore({ initialFiles: persistedFiles });
  expect(restoredStore.listFiles()).toEqual(["documents/a.json"]);
  expect(await restoredStore.readText("documents/a.json")).toBe("text");
});

test("the uri of a PNG is a data URI of its bytes", () => {
  const bytes = new Uint8Array(10000).map((_, index) => index);
  const uri = createFakeFileStore({ initialFiles: [[PNG_PATH, bytes]] }).getUri(PNG_PATH);
  expect(uri.split("#")[0]).toBe(`data:image/png;base64,${Buffer.from(bytes).toString("base64")}`);
});

test.each([PNG_PATH, "cache/audio/1.wav"])("the uri of %s reads until it is deleted", (path) => {
  const fileStore = createFakeFileStore({ initialFiles: [[path, Uint8Array.of(7)]] });
  const uri = fileStore.getUri(path);
  expect(fileStore.readUri(uri)).toEqual(Uint8Array.of(7));
  fileStore.removeFile(path);
  expect(fileStore.readUri(uri)).toBeNull();
});

test("a write to a full disk truncates the file and rejects", async () => {
  const fileStore = createFakeFileStore({ initialFiles: [["documents/a", Uint8Array.of(7)]] });
  fileStore.setDiskFull(true);
  await expect(fileStore.writeText("documents/a", "new")).rejects.toThrow("ENOSPC");
  expect(fileStore.readFile("documents/a")).toHaveLength(0);
});
