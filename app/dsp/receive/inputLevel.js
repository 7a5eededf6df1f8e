import { MIN_LEVEL_DB } from "./spectrumAnalyzer";

const CLIPPING_DB = -0.1;

/** Three steps of a 16-bit converter: under any microphone's own noise. */
const SILENCE_DB = -80;

/** Measures one block of float samples. peakDb is in dBFS, and at least MIN_LEVEL_DB. */
export function measureInputLevel(samples) {
  let peakPower = 0;
  for (let index = 0, end = samples.length; index < end; index++) {
    const sample = samples[index];
    if (sample * sample > peakPower) peakPower = sample * sample;
  }
  const peakDb = Math.max(MIN_LEVEL_DB, 10 * Math.log10(peakPower));
  return { peakDb, isClipping: peakDb >= CLIPPING_DB, isSilent: peakDb < SILENCE_DB };
}
