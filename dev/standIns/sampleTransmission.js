import { DEFAULT_RANGE } from "../../app/dsp/frequencyRange";
import { runJobSync } from "../../app/dsp/jobs";
import { getResolutionPreset } from "../../app/dsp/presets";
import { encodeTransmission } from "../../app/dsp/transmit/encodeTransmission";
import { DEFAULT_ADJUSTMENTS } from "../../app/image/adjustments";
import { composePicture } from "../../app/image/composePicture";
import { decodePhoto } from "../../app/image/decodePhoto";

/** Returns the WAV bytes of what another station would send: a header tone and the image. */
export function encodeSampleTransmission(imageBytes, random) {
  const source = { kind: "photo", photo: decodePhoto(imageBytes) };
  const adjustments = { ...DEFAULT_ADJUSTMENTS, framing: "fill" };
  const image = runJobSync(
    composePicture({ source, adjustments }, getResolutionPreset("STANDARD")),
  );
  return runJobSync(
    encodeTransmission(image, { ...DEFAULT_RANGE, headerToneMs: 800, enhance: true, random }),
  ).wavBytes;
}
