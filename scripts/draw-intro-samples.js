// Draws the intro's pictures: each is real audio from the app's encoders, analysed by its receiver.
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { PNG } from "pngjs";
import { DEFAULT_RANGE } from "../app/dsp/frequencyRange";
import { runJobSync } from "../app/dsp/jobs";
import { encodeTransmission } from "../app/dsp/transmit/encodeTransmission";
import { renderPreview } from "../app/dsp/transmit/preview";
import { createColorTable } from "../app/image/colorMaps";
import { loadPicture } from "../bench/loadPicture";
import { createRandom } from "../test/support/random";

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/images/intro");

function stackImages(top, bottom) {
  return {
    pixels: Float32Array.from([...top.pixels, ...bottom.pixels]),
    width: top.width,
    height: top.height + bottom.height,
  };
}

function cropToTopHalf({ pixels, width, height }) {
  return { pixels: pixels.subarray(0, pixels.length / 2), width, height: height / 2 };
}

function writeSample(fileName, image, enhance) {
  const options = { ...DEFAULT_RANGE, enhance, random: createRandom(1) };
  const { samples } = runJobSync(encodeTransmission(image, options));
  const { intensities, width, height } = runJobSync(renderPreview(samples, options));
  const colors = new Uint32Array(createColorTable().buffer);
  const data = Buffer.from(Uint32Array.from(intensities, (intensity) => colors[intensity]).buffer);
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, fileName),
    PNG.sync.write({ data, width, height }, { colorType: 2, filterType: 0, deflateStrategy: 0 }),
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const photographer = loadPicture("photographer", "DETAIL");
const textAndCat = stackImages(
  cropToTopHalf(loadPicture("callsign", "DETAIL")),
  loadPicture("cat", "DETAIL"),
);
writeSample("waterfall.png", textAndCat, true);
writeSample("enhanced.png", photographer, true);
writeSample("classic.png", photographer, false);
