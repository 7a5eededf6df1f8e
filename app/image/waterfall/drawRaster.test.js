import { Buffer } from "node:buffer";
import { PNG } from "pngjs";
import { runJobSync } from "../../dsp/jobs";
import { createColorTable } from "../colorMaps";
import { encodeRasterPng } from "./drawRaster";
import { createRaster } from "./raster";

const SIZE = { width: 2, height: 2 };
const RASTER = createRaster({ ...SIZE, intensities: Uint8Array.of(0, 51, 102, 255) });

function renderRedChannel(appearance) {
  const job = encodeRasterPng(RASTER, SIZE, {
    colorTable: createColorTable("grey"),
    ...appearance,
  });
  return [
    ...PNG.sync.read(Buffer.from(runJobSync(job))).data.filter((_, index) => index % 4 === 0),
  ];
}

test("the first raster row is drawn at the top", () => {
  expect(renderRedChannel({})).toEqual([0, 51, 102, 255]);
});

test("isMirrored reverses the columns", () => {
  expect(renderRedChannel({ isMirrored: true })).toEqual([51, 0, 255, 102]);
});

test("isFlipped reverses the rows", () => {
  expect(renderRedChannel({ isFlipped: true })).toEqual([102, 255, 0, 51]);
});

test("intensities outside blackLevel..whiteLevel clamp to the ends of the colour table", () => {
  expect(renderRedChannel({ blackLevel: 0.2, whiteLevel: 0.4 })).toEqual([0, 0, 255, 255]);
});
