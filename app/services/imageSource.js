import { File } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

/** 2.5 times the widest frame, which leaves detail for zooming in. */
const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.95;

// With these options both platforms copy the chosen file instead of decoding it at full size.
const PICKER_OPTIONS = {
  mediaTypes: ["images"],
  quality: 1,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
};

const STATUS_BY_ERROR_CODE = {
  ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT: "unavailable",
  // Android 9 and older also ask for storage access when the camera opens.
  ERR_USER_REJECTED_PERMISSIONS: "denied",
};

/** Runs every task, last first. A failed clean-up does not discard a picture that was read. */
async function runCleanupTasks(cleanupTasks) {
  await Promise.allSettled(cleanupTasks.reverse().map(async (runTask) => runTask()));
}

/** Converts any format that the system decodes, HEIC included, to a small upright JPEG or PNG. */
async function convertAsset({ uri, mimeType }, cleanupTasks) {
  cleanupTasks.push(() => new File(uri).delete());
  // loadAsync has no cache policy, and always keeps a copy of the picture on disk.
  cleanupTasks.push(() => Image.clearDiskCache());

  // Unlike the manipulator, expo-image subsamples while it decodes.
  const image = await Image.loadAsync({ uri }, { maxWidth: MAX_SIDE_PX, maxHeight: MAX_SIDE_PX });
  cleanupTasks.push(() => image.release());

  // On Android the manipulator rejects an animated image, but reads the first frame of its file.
  const context = image.isAnimated
    ? ImageManipulator.manipulate(uri).resize({ width: image.width })
    : ImageManipulator.manipulate(image);
  cleanupTasks.push(() => context.release());

  const uprightImage = await context.renderAsync();
  cleanupTasks.push(() => uprightImage.release());

  // JPEG is faster to write and to decode, but any other format may have transparency.
  const format = mimeType === "image/jpeg" ? SaveFormat.JPEG : SaveFormat.PNG;
  const saved = await uprightImage.saveAsync({ format, compress: JPEG_QUALITY });
  const savedFile = new File(saved.uri);
  cleanupTasks.push(() => savedFile.delete());
  return savedFile.bytes();
}

async function launchPicker(sourceKind, cleanupTasks) {
  // The system photo picker runs outside the app, so only the camera needs a permission.
  if (sourceKind === "camera") {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: "denied" };
  }
  const { canceled, assets } = await (sourceKind === "camera"
    ? ImagePicker.launchCameraAsync(PICKER_OPTIONS)
    : ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
  if (canceled) return { status: "cancelled" };
  return { status: "picked", imageBytes: await convertAsset(assets[0], cleanupTasks) };
}

/**
 * Opens the photo library ("photo") or the camera ("camera"). Never rejects: resolves with
 * { status: "picked", imageBytes } or a status of "cancelled", "denied", "unavailable" (no camera)
 * or "unreadable".
 */
async function pickImage(sourceKind) {
  const cleanupTasks = [];
  try {
    return await launchPicker(sourceKind, cleanupTasks);
  } catch (error) {
    return { status: STATUS_BY_ERROR_CODE[error.code] ?? "unreadable" };
  } finally {
    await runCleanupTasks(cleanupTasks);
  }
}

export function createImageSource() {
  return { pickImage };
}
