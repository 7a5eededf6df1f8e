import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { MAX_RECORDING_BYTES } from "../dsp/receive/decodeRecording";
import { createRecordingSource } from "./recordingSource";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const IS_ANDROID = Platform.OS === "android";
/** The user's original on Android, and a temporary copy on iOS. */
const PICKED_URI = IS_ANDROID ? "content://media/document/audio%3A7" : "file:///tmp/Inbox/40m.wav";

const { pickRecording } = createRecordingSource();

function mockPickedAsset(overrides) {
  const asset = { uri: PICKED_URI, name: "Приём.wav", size: 5, ...overrides };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
}

function countCopies() {
  if (!IS_ANDROID) return Number(new File(PICKED_URI).exists);
  return new Directory(Paths.cache, "recording").list().length;
}

beforeEach(() => {
  jest.restoreAllMocks();
  const pickedFile = new File(PICKED_URI);
  pickedFile.create({ intermediates: true, overwrite: true });
  pickedFile.write(Uint8Array.of(10, 11, 12, 13, 14));
  mockPickedAsset();
});

test("a picked file has its name, and its size even if the picker reports none", async () => {
  mockPickedAsset({ size: undefined });
  const expectedFile = { name: "Приём.wav", sizeBytes: 5 };
  expect(await pickRecording()).toMatchObject({ status: "picked", file: expectedFile });
});

test("readBytes reads at any offset, up to the end of the file", async () => {
  const { file } = await pickRecording();
  expect([...file.readBytes(3, 10)]).toEqual([13, 14]);
  expect([...file.readBytes(1, 2)]).toEqual([11, 12]);
});

test("close removes the copy", async () => {
  const { file } = await pickRecording();
  expect(countCopies()).toBe(1);
  file.close();
  expect(countCopies()).toBe(0);
});

test("close keeps the picked file only where it is the user's original", async () => {
  (await pickRecording()).file.close();
  expect(new File(PICKED_URI).exists).toBe(IS_ANDROID);
});

test("readBytes after close throws before it reaches the native handle", async () => {
  const { file } = await pickRecording();
  file.close();
  expect(() => file.readBytes(0, 1)).toThrow("after close");
});

test("copies that were never closed do not accumulate", async () => {
  await pickRecording();
  await pickRecording();
  expect(countCopies()).toBe(1);
});

test("an oversized file reports its size without being copied", async () => {
  const copy = jest.spyOn(File.prototype, "copy");
  mockPickedAsset({ size: MAX_RECORDING_BYTES + 1 });
  expect((await pickRecording()).file.sizeBytes).toBe(MAX_RECORDING_BYTES + 1);
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false);
  expect(copy).not.toHaveBeenCalled();
  expect(countCopies()).toBe(0);
});

test("a dismissed picker is cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickRecording()).toEqual({ status: "cancelled" });
});

test("a picker error is unreadable", async () => {
  getDocumentAsync.mockRejectedValue(new Error("Failed to read the selected document"));
  expect(await pickRecording()).toEqual({ status: "unreadable" });
});

test("a file that cannot be opened is unreadable and leaves no copy", async () => {
  jest.spyOn(File.prototype, "open").mockImplementation(() => {
    throw new Error("EIO");
  });
  expect(await pickRecording()).toEqual({ status: "unreadable" });
  expect(countCopies()).toBe(0);
});
