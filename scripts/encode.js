import { readFileSync, writeFileSync } from "node:fs";
import { PNG } from "pngjs";
import { runJobSync } from "../app/dsp/jobs";
import { getResolutionPreset } from "../app/dsp/presets";
import { encodeTransmission } from "../app/dsp/transmit/encodeTransmission";
import { fitImage } from "../app/image/fitImage";
import { HEADER_TONE_LIMITS_MS } from "../app/storage/settingsSchema";
import { isValidCallsign, normalizeCallsign } from "../app/utils/callsign";
import { parseRange, runFileCommand } from "./commandLine";

const { min: MIN_HEADER_MS, max: MAX_HEADER_MS } = HEADER_TONE_LIMITS_MS;

const USAGE = `usage: npm run -s encode -- INPUT.png OUTPUT.wav [options]
  --resolution ID      QUICK, STANDARD (default), DETAIL or SLOW
  --range MIN-MAX      frequency range in Hz (default 200-2800)
  --header-ms MS       header tone of ${MIN_HEADER_MS}-${MAX_HEADER_MS} ms (default none)
  --enhance            use the Enhance encoder
  --sideband USB|LSB   LSB mirrors the picture (default USB)
  --flip               send the top row first, for waterfalls that scroll upward
  --morse-id CALLSIGN  append the callsign in Morse code
  --vox-hold           add a quiet tone at the lower edge of the range`;

const OPTIONS = {
  resolution: { type: "string", default: "STANDARD" },
  range: { type: "string", default: "200-2800" },
  "header-ms": { type: "string", default: "0" },
  enhance: { type: "boolean" },
  sideband: { type: "string", default: "USB" },
  flip: { type: "boolean" },
  "morse-id": { type: "string" },
  "vox-hold": { type: "boolean" },
};

function parseHeaderMs(text) {
  const headerMs = Number(text);
  if (headerMs === 0 || (headerMs >= MIN_HEADER_MS && headerMs <= MAX_HEADER_MS)) return headerMs;
  throw new Error(`--header-ms must be 0 or ${MIN_HEADER_MS}-${MAX_HEADER_MS}, got ${text}`);
}

function parseCallsign(text) {
  const callsign = normalizeCallsign(text);
  if (isValidCallsign(callsign)) return callsign;
  throw new Error(`--morse-id must be a callsign such as N0CALL or N0CALL/P, got ${text}`);
}

function readBitmap(inputPath) {
  const bytes = readFileSync(inputPath);
  try {
    const { data, width, height } = PNG.sync.read(bytes);
    return { rgba: data, width, height };
  } catch (error) {
    throw new Error(`${inputPath} is not a readable PNG: ${error.message}`);
  }
}

function encodeFile(inputPath, outputPath, values) {
  const preset = getResolutionPreset(values.resolution.toUpperCase());
  const options = {
    ...parseRange(values.range),
    headerToneMs: parseHeaderMs(values["header-ms"]),
    enhance: values.enhance,
    sideband: values.sideband.toUpperCase(),
    flip: values.flip,
    morseCallsign: values["morse-id"] === undefined ? "" : parseCallsign(values["morse-id"]),
    voxHold: values["vox-hold"],
  };
  const image = runJobSync(fitImage(readBitmap(inputPath), preset));
  writeFileSync(outputPath, runJobSync(encodeTransmission(image, options)).wavBytes);
}

runFileCommand({ usage: USAGE, options: OPTIONS }, encodeFile);
