import * as fc from "fast-check";

import { createFakeFileStore } from "../../dev/standIns/fileStore";
import { prepareSharedImage, prepareSharedWav } from "./shareFiles";

const CONTENT = Uint8Array.of(1, 2, 3);
const ENTRY = { imagePath: "log/1.png", createdAt: "2027-01-06T18:42:07.512Z" };

let fileStore;

function shareImage(name) {
  return prepareSharedImage(fileStore, { ...ENTRY, name });
}

beforeEach(() => {
  fileStore = createFakeFileStore({ initialFiles: [["documents/log/1.png", CONTENT]] });
});

test("a shared image is a PNG copy of the entry's picture", async () => {
  const { uri, mimeType } = await shareImage("Field day");
  expect(mimeType).toBe("image/png");
  expect(fileStore.readUri(uri)).toEqual(CONTENT);
});

test.each([
  ["Field day", "Field day"],
  ["Приём 受信 استقبال 👩‍🚀", "Приём 受信 استقبال 👩‍🚀"],
  ["100% copy #2 [40 m]", "100% copy #2 [40 m]"],
  ["-12 dB", "-12 dB"],
  ["N0CALL/P 18:42", "N0CALL-P 18-42"],
  ["QRZ?", "QRZ"],
  ["line one\nline two", "line one line two"],
  ["../../documents/settings", "documents-settings"],
  [".hidden", "hidden"],
  ["photo\u202egnp", "photognp"],
  ["cut \ud83d", "cut"],
  ["", "Glowfall 2027-01-06 184207 UTC"],
  [" ../ ", "Glowfall 2027-01-06 184207 UTC"],
])("the name %j gives the file name %j", async (name, expectedStem) => {
  await shareImage(name);
  expect(fileStore.listFiles("cache/")).toEqual([`cache/shared/${expectedStem}.png`]);
});

test("any name gives one file in the share directory, with a name of at most 255 bytes", async () => {
  const unitArbitrary = fc.oneof(
    fc.constantFrom("/", "\\", ".", "%", "\0", "\udc00", "한"),
    fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
  );
  const nameArbitrary = fc.string({ unit: unitArbitrary, maxLength: 200, size: "max" });
  const property = fc.asyncProperty(nameArbitrary, async (name) => {
    await shareImage(name);
    const paths = fileStore.listFiles("cache/");
    expect(paths).toEqual([expect.stringMatching(/^cache\/shared\/(?!\.)[^/\\\0]+\.png$/)]);
    expect(Buffer.byteLength(paths[0].split("/")[2].normalize("NFD"))).toBeLessThanOrEqual(255);
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

test("concurrent shares leave only the last copy", async () => {
  await Promise.all(["first", "last", "last"].map(shareImage));
  expect(fileStore.listFiles("cache/")).toEqual(["cache/shared/last.png"]);
});

test("a missing picture is rejected", async () => {
  fileStore.removeFile("documents/log/1.png");
  await expect(shareImage("Field day")).rejects.toThrow("ENOENT");
});

test("a full disk leaves no copy", async () => {
  fileStore.setDiskFull(true);
  await expect(shareImage("Field day")).rejects.toThrow("ENOSPC");
  expect(fileStore.listFiles("cache/")).toEqual([]);
});

test("a shared WAV is a named copy that outlives the original", async () => {
  const path = "cache/audio/1.wav";
  fileStore.putFile(path, CONTENT);
  const { uri, mimeType } = await prepareSharedWav(fileStore, { path, title: "QUICK" });
  fileStore.removeFile(path);
  expect(mimeType).toBe("audio/wav");
  expect(uri).toMatch(/\/QUICK\.wav$/);
  expect(fileStore.readUri(uri)).toEqual(CONTENT);
});
