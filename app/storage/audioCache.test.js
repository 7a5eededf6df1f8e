import { createFakeFileStore } from "../../dev/standIns/fileStore";
import { createAudioCache } from "./audioCache";
import { prepareSharedWav } from "./shareFiles";

const WAV_BYTES = Uint8Array.of(82, 73, 70, 70);

let fileStore;
let audioCache;

beforeEach(() => {
  fileStore = createFakeFileStore();
  audioCache = createAudioCache(fileStore);
});

test("a WAV is written to the cache directory, behind its uri", async () => {
  const { path, uri } = await audioCache.writeWav(WAV_BYTES);
  expect(path).toMatch(/^cache\/.+\.wav$/);
  expect(fileStore.readUri(uri)).toEqual(WAV_BYTES);
});

test("deleteWav removes only its own file", async () => {
  const firstWav = await audioCache.writeWav(WAV_BYTES);
  const secondWav = await audioCache.writeWav(WAV_BYTES);
  await audioCache.deleteWav(firstWav.path);
  expect(fileStore.listFiles()).toEqual([secondWav.path]);
});

test("a failed write leaves no file", async () => {
  fileStore.setDiskFull(true);
  await expect(audioCache.writeWav(WAV_BYTES)).rejects.toThrow("ENOSPC");
  expect(fileStore.listFiles()).toEqual([]);
});

test("deleteWav resolves when the deletion fails", async () => {
  const { path } = await audioCache.writeWav(WAV_BYTES);
  jest.spyOn(fileStore, "deleteFile").mockRejectedValue(new Error("EIO"));
  await expect(audioCache.deleteWav(path)).resolves.toBeUndefined();
});

test("clearWavs removes WAVs and their exported copies, and nothing else", async () => {
  fileStore.putFile("cache/other.png", "image");
  const { path } = await audioCache.writeWav(WAV_BYTES);
  await prepareSharedWav(fileStore, { path, title: "Export" });
  await createAudioCache(fileStore).clearWavs();
  expect(fileStore.listFiles()).toEqual(["cache/other.png"]);
});
