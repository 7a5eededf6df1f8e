import { Skia } from "@shopify/react-native-skia";
import { halveBitmap, readBitmap, runWithDisposal } from "./skiaBitmap";

/** Limits the full-size pixels of a photo to 16 MB. */
const MAX_SIDE_PX = 2048;

function decodeBitmap(imageBytes) {
  return runWithDisposal((track) => {
    // fromBytes reads the whole backing buffer of a view, so it gets an exact copy.
    const data = track(Skia.Data.fromBytes(new Uint8Array(imageBytes)));
    const image = track(Skia.Image.MakeImageFromEncoded(data));
    if (!image) throw new Error(`imageBytes (${imageBytes.length} bytes) is not a supported image`);
    return readBitmap(image, { width: image.width(), height: image.height() });
  });
}

/**
 * Decodes a PNG, JPEG, WebP or GIF file to an upright photo, or throws. The photo needs no disposal.
 * Its getMipLevel(index) returns its bitmap halved `index` times.
 */
export function decodePhoto(imageBytes) {
  let bitmap = decodeBitmap(imageBytes);
  while (Math.max(bitmap.width, bitmap.height) > MAX_SIDE_PX) bitmap = halveBitmap(bitmap);

  const mipLevels = [bitmap];
  function getMipLevel(index) {
    mipLevels[index] ??= halveBitmap(getMipLevel(index - 1));
    return mipLevels[index];
  }
  return { width: bitmap.width, height: bitmap.height, getMipLevel };
}
