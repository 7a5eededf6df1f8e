import { validateRange } from "../frequencyRange";
import { convertMsToSamples } from "../timing";
import { computeIdFrequencyHz, mixTones } from "./tones";
import { createWavFile } from "./wavFile";

export const LEVEL_CHECK_MS = 5000;

/** Job that encodes a steady tone at the picture's peak level, for setting the radio's drive. */
export function* encodeLevelCheck({ fMinHz, fMaxHz }) {
  validateRange({ fMinHz, fMaxHz });
  const { wavBytes, samples } = createWavFile(convertMsToSamples(LEVEL_CHECK_MS));
  const frequencyHz = computeIdFrequencyHz({ fMinHz, fMaxHz });
  yield* mixTones(samples, [{ offset: 0, length: samples.length, frequencyHz }]);
  return { wavBytes, totalMs: LEVEL_CHECK_MS };
}
