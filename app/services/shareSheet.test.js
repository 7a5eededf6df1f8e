import { Platform, TurboModuleRegistry } from "react-native";

const FILE = { uri: "file:///cache/shared/Field%20day.png", mimeType: "image/png" };

// react-native-share's own JavaScript runs on this mock of its native module.
const nativeShare = { getConstants: () => ({}), isBase64File: async () => false, open: jest.fn() };
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, "getEnforcing")
  .mockImplementation((name) => (name === "RNShare" ? nativeShare : getEnforcing(name)));

const { shareFile } = require("./shareSheet").createShareSheet();

test("the native sheet receives the file and its type", async () => {
  nativeShare.open.mockResolvedValue({ success: true });
  await shareFile(FILE);
  const fileOption = Platform.OS === "ios" ? { urls: [FILE.uri] } : { url: FILE.uri };
  expect(nativeShare.open.mock.lastCall[0]).toMatchObject({ ...fileOption, type: "image/png" });
});

test("a cancelled sheet resolves", async () => {
  nativeShare.open.mockResolvedValue({ success: false, message: "CANCELED" });
  await expect(shareFile(FILE)).resolves.toBeUndefined();
});

test("a native failure rejects", async () => {
  nativeShare.open.mockRejectedValue(new Error("not_available"));
  await expect(shareFile(FILE)).rejects.toThrow("not_available");
});
