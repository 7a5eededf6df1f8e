import { File } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { createImageSource } from "./imageSource";

jest.mock("expo-file-system", () => ({ File: jest.fn() }));
jest.mock("expo-image", () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));
jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: "current" },
}));

const PICKED_URI = "file:///cache/ImagePicker/picked";
const CACHED_URI = "file:///cache/expo-image/cached";
const SAVED_URI = "file:///cache/ImageManipulator/saved";
const SAVED_BYTES = Uint8Array.from([7, 3]);

const { pickImage } = createImageSource();
let files, loadedImage, context, renderedImage;

function mockPickedAsset(mimeType) {
  async function launchPicker() {
    files.set(PICKED_URI, new Uint8Array(1));
    return { canceled: false, assets: [{ uri: PICKED_URI, mimeType }] };
  }
  ImagePicker.launchImageLibraryAsync.mockImplementation(launchPicker);
  ImagePicker.launchCameraAsync.mockImplementation(launchPicker);
}

beforeEach(() => {
  jest.resetAllMocks();
  files = new Map();
  loadedImage = { width: 1600, isAnimated: false, release: jest.fn() };
  renderedImage = {
    release: jest.fn(),
    saveAsync: jest.fn(async () => {
      files.set(SAVED_URI, SAVED_BYTES);
      return { uri: SAVED_URI };
    }),
  };
  context = {
    release: jest.fn(),
    resize: jest.fn(() => context),
    renderAsync: jest.fn(async () => renderedImage),
  };
  File.mockImplementation((uri) => ({
    bytes: async () => files.get(uri),
    delete: () => files.delete(uri),
  }));
  Image.loadAsync.mockImplementation(async () => {
    files.set(CACHED_URI, new Uint8Array(1));
    return loadedImage;
  });
  Image.clearDiskCache.mockImplementation(async () => files.delete(CACHED_URI));
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  mockPickedAsset("image/jpeg");
});

describe.each([
  ["photo", ImagePicker.launchImageLibraryAsync],
  ["camera", ImagePicker.launchCameraAsync],
])("the %s source", (sourceKind, launchPicker) => {
  test("resolves with the converted bytes", async () => {
    expect(await pickImage(sourceKind)).toEqual({ status: "picked", imageBytes: SAVED_BYTES });
  });

  test("reports a dismissed picker as cancelled", async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickImage(sourceKind)).toEqual({ status: "cancelled" });
  });

  test("asks for the original file, which the picker does not recompress", async () => {
    await pickImage(sourceKind);
    expect(launchPicker).toHaveBeenCalledWith(
      expect.objectContaining({ quality: 1, preferredAssetRepresentationMode: "current" }),
    );
  });
});

test.each([
  ["camera", "denied"],
  ["photo", "picked"],
])("without camera permission, the %s source gives %s", async (sourceKind, expectedStatus) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect((await pickImage(sourceKind)).status).toBe(expectedStatus);
});

test.each([
  ["ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT", "unavailable"],
  ["ERR_USER_REJECTED_PERMISSIONS", "denied"],
  ["ERR_FAILED_TO_WRITE_FILE", "unreadable"],
])("the camera error %s gives %s", async (code, status) => {
  ImagePicker.launchCameraAsync.mockRejectedValue(Object.assign(new Error(code), { code }));
  expect(await pickImage("camera")).toEqual({ status });
});

test("the photo is decoded at no more than 1600 px a side", async () => {
  await pickImage("photo");
  expect(Image.loadAsync).toHaveBeenCalledWith(
    { uri: PICKED_URI },
    { maxWidth: 1600, maxHeight: 1600 },
  );
});

test("the manipulator gets the reduced image, not the full-size file", async () => {
  await pickImage("photo");
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(loadedImage);
});

test("an animation is read from its file and reduced", async () => {
  loadedImage.isAnimated = true;
  await pickImage("photo");
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(PICKED_URI);
  expect(context.resize).toHaveBeenCalledWith({ width: 1600 });
});

test.each([
  ["image/jpeg", "jpeg"],
  ["image/png", "png"],
  ["image/heic", "png"],
  [undefined, "png"],
])("a file of type %s is saved as %s", async (mimeType, format) => {
  mockPickedAsset(mimeType);
  await pickImage("photo");
  expect(renderedImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }));
});

test("no file remains after a pick", async () => {
  await pickImage("photo");
  expect([...files.keys()]).toEqual([]);
});

test("every native image is released after a pick", async () => {
  await pickImage("photo");
  for (const { release } of [loadedImage, context, renderedImage]) {
    expect(release).toHaveBeenCalledTimes(1);
  }
});

test("a failed clean-up keeps the picture", async () => {
  Image.clearDiskCache.mockRejectedValue(new Error("cache is locked"));
  expect((await pickImage("photo")).status).toBe("picked");
});

describe.each([
  ["decoding", () => Image.loadAsync],
  ["rendering", () => context.renderAsync],
  ["saving", () => renderedImage.saveAsync],
])("when %s fails", (_name, getMock) => {
  beforeEach(() => {
    getMock().mockRejectedValue(new Error("native failure"));
  });

  test("the status is unreadable", async () => {
    expect(await pickImage("photo")).toEqual({ status: "unreadable" });
  });

  test("no file remains", async () => {
    await pickImage("photo");
    expect([...files.keys()]).toEqual([]);
  });
});
