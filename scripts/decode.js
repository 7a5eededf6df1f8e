import { closeSync, fstatSync, openSync, readSync, writeFileSync } from "node:fs";
import { PNG } from "pngjs";
import { runJobSync } from "../app/dsp/jobs";
import { analyzeCapture } from "../app/dsp/receive/analyzeCapture";
import { FIXED_LEVELS } from "../app/dsp/receive/autoContrast";
import { decodeRecording } from "../app/dsp/receive/decodeRecording";
import { createReceiver } from "../app/dsp/receive/receiver";
import { COLUMN_COUNT } from "../app/dsp/receive/spectrumAnalyzer";
import { COLOR_COUNT, createColorTable } from "../app/image/colorMaps";
import { parseRange, runFileCommand } from "./commandLine";

const GREY_PNG_OPTIONS = { colorType: 0, inputColorType: 0, inputHasAlpha: false };

const USAGE = `usage: npm run -s decode -- INPUT.wav OUTPUT.png [options]
  --range MIN-MAX   frequency range in Hz (default 200-2800)
  --capture         write the first captured picture in place of the waterfall`;

const OPTIONS = {
  range: { type: "string", default: "200-2800" },
  capture: { type: "boolean" },
};

function pushFile(inputPath, receiver) {
  const descriptor = openSync(inputPath, "r");
  function readBytes(offset, length) {
    const bytes = new Uint8Array(length);
    return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
  }
  try {
    runJobSync(decodeRecording({ sizeBytes: fstatSync(descriptor).size, readBytes }, receiver));
  } finally {
    closeSync(descriptor);
  }
}

function convertLevelToColorIndex(levelDb) {
  const { floorDb, ceilingDb } = FIXED_LEVELS;
  return ((levelDb - floorDb) / (ceilingDb - floorDb)) * (COLOR_COUNT - 1);
}

function receiveFile(inputPath, range) {
  const rows = [];
  const headerTones = [];
  const captures = [];
  const receiver = createReceiver({
    ...range,
    onRow: (levelsDb) => rows.push(new Uint8ClampedArray(levelsDb.map(convertLevelToColorIndex))),
    onHeaderTone: (tone) => headerTones.push(tone),
    onCapture: (capture) => (captures[capture.index] = capture),
  });
  pushFile(inputPath, receiver);
  receiver.finish();
  return { rows, headerTones, captures: captures.filter(({ resolution }) => resolution !== null) };
}

function encodeWaterfallPng(rows) {
  if (rows.length === 0) throw new Error("the recording is shorter than one waterfall row");
  const colors = new Uint32Array(createColorTable().buffer);
  const pixels = new Uint32Array(rows.length * COLUMN_COUNT);
  rows.toReversed().forEach((row, index) => pixels.set(row, index * COLUMN_COUNT));
  const data = Buffer.from(pixels.map((colorIndex) => colors[colorIndex]).buffer);
  return PNG.sync.write({ data, width: COLUMN_COUNT, height: rows.length });
}

function encodeCapturePng(capture) {
  const { intensities, width, height } = runJobSync(analyzeCapture(capture, capture.resolution));
  return PNG.sync.write({ data: Buffer.from(intensities), width, height }, { ...GREY_PNG_OPTIONS });
}

function decodeFile(inputPath, outputPath, values) {
  const { rows, headerTones, captures } = receiveFile(inputPath, parseRange(values.range));
  const summary = { rowCount: rows.length, headerTones };

  if (values.capture) {
    summary.captures = captures.map(({ resolution }) => ({ resolution }));
    if (captures.length > 0) writeFileSync(outputPath, encodeCapturePng(captures[0]));
    else console.error(`no picture was captured, so ${outputPath} was not written`);
  } else {
    writeFileSync(outputPath, encodeWaterfallPng(rows));
  }
  console.log(JSON.stringify(summary));
}

runFileCommand({ usage: USAGE, options: OPTIONS }, decodeFile);
