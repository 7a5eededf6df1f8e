import { ImageFormat, Skia } from "@shopify/react-native-skia";
import { PNG } from "pngjs";
import { composeImage, createPng, formatRows } from "../../test/support/photos";
import { decodePhoto } from "./decodePhoto";

const WHITE = [255, 255, 255, 255];
const BLACK = [0, 0, 0, 255];

/** A JPEG whose stored pixels are, in 3x3 blocks, "##." above two black rows. */
function createOrientedJpeg(orientation) {
  const png = createPng(24, 24, (x, y) => (x < 16 && y < 8 ? WHITE : BLACK));
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(png));
  const jpeg = image.encodeToBytes(ImageFormat.JPEG, 100);
  const segmentHeader = "ffe10022457869660000";
  const tiffHeader = "4d4d002a00000008";
  const directory = `00010112000300000001000${orientation}000000000000`;
  const exifSegment = Buffer.from(segmentHeader + tiffHeader + directory, "hex");
  return Uint8Array.from([...jpeg.subarray(0, 2), ...exifSegment, ...jpeg.subarray(2)]);
}

function decodeImage(imageBytes, frame) {
  return composeImage({ kind: "photo", photo: decodePhoto(imageBytes) }, frame);
}

test.each([
  [1, ["##.", "...", "..."]],
  [2, [".##", "...", "..."]],
  [3, ["...", "...", ".##"]],
  [4, ["...", "...", "##."]],
  [5, ["#..", "#..", "..."]],
  [6, ["..#", "..#", "..."]],
  [7, ["...", "..#", "..#"]],
  [8, ["...", "#..", "#.."]],
])("EXIF orientation %i is applied", (orientation, expected) => {
  const image = decodeImage(createOrientedJpeg(orientation), { width: 3, height: 3 });
  expect(formatRows(image)).toEqual(expected);
});

test("a 16-bit greyscale PNG keeps its brightness", () => {
  const png = PNG.sync.write(
    { width: 1, height: 1, data: Buffer.alloc(2, 0x66) },
    { bitDepth: 16, colorType: 0, inputColorType: 0, inputHasAlpha: false },
  );
  expect(decodeImage(png, { width: 1, height: 1 }).pixels[0]).toBeCloseTo(0.4, 2);
});

test("a photo wider than 2048 px is reduced in proportion", () => {
  expect(decodePhoto(createPng(6000, 8, () => WHITE))).toMatchObject({ width: 1500, height: 2 });
});

test("a photo exposes no pixel data to code that enumerates it", () => {
  expect(JSON.stringify(decodePhoto(createPng(3, 2, () => WHITE)))).toBe('{"width":3,"height":2}');
});

test.each([
  ["an empty file", new Uint8Array(0)],
  ["a text file", Buffer.from("CQ CQ CQ")],
  ["a PNG that ends in its header", createPng(8, 8, () => WHITE).slice(0, 20)],
])("%s is rejected", (_name, imageBytes) => {
  expect(() => decodePhoto(imageBytes)).toThrow("is not a supported image");
});
