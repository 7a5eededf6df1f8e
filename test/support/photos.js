import { PNG } from "pngjs";
import { runJobSync } from "../../app/dsp/jobs";
import { DEFAULT_ADJUSTMENTS } from "../../app/image/adjustments";
import { composePicture } from "../../app/image/composePicture";
import { decodePhoto } from "../../app/image/decodePhoto";
import { loadTestTypeface } from "./typeface";

const typeface = loadTestTypeface();

/** Encodes a PNG whose pixel at (x, y) is the [red, green, blue, alpha] from getColor(x, y). */
export function createPng(width, height, getColor) {
  const png = new PNG({ width, height });
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) png.data.set(getColor(x, y), (y * width + x) * 4);
  }
  return new Uint8Array(PNG.sync.write(png, { filterType: 0 }));
}

/** An opaque photo source whose grey level (0-255) at (x, y) is getGrey(x, y). */
export function createPhotoSource(width, height, getGrey) {
  const imageBytes = createPng(width, height, (x, y) => [...Array(3).fill(getGrey(x, y)), 255]);
  return { kind: "photo", photo: decodePhoto(imageBytes) };
}

export function composeImage(source, frame, { callsign = "N0CALL", ...overrides } = {}) {
  const adjustments = { ...DEFAULT_ADJUSTMENTS, ...overrides };
  return runJobSync(composePicture({ source, adjustments, callsign, typeface }, frame));
}

/** One string for each row of the image: "#" for a bright pixel and "." for a dark one. */
export function formatRows({ pixels, width, height }) {
  const symbols = Array.from(pixels, (brightness) => (brightness > 0.5 ? "#" : ".")).join("");
  return Array.from({ length: height }, (_, row) => symbols.slice(row * width, (row + 1) * width));
}
