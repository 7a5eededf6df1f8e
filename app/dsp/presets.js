/** Sample rate of the encoder output and of the decoder. */
export const SAMPLE_RATE_HZ = 24000;

/** Ordered by airtime, shortest first. */
export const RESOLUTION_PRESETS = [
  { id: "QUICK", width: 80, height: 64 },
  { id: "STANDARD", width: 160, height: 128 },
  { id: "DETAIL", width: 320, height: 192 },
  { id: "SLOW", width: 640, height: 256 },
];

export const FREQUENCY_PRESETS = [
  { id: "STANDARD", fMinHz: 200, fMaxHz: 2800 },
  { id: "NARROW", fMinHz: 500, fMaxHz: 2500 },
  { id: "WIDE", fMinHz: 200, fMaxHz: 3500 },
  { id: "SSTV-FIT", fMinHz: 1500, fMaxHz: 2300 },
];

export function getResolutionPreset(resolution) {
  const preset = RESOLUTION_PRESETS.find(({ id }) => id === resolution);
  if (!preset) {
    const ids = RESOLUTION_PRESETS.map(({ id }) => id).join(", ");
    throw new RangeError(`resolution must be one of ${ids}, got ${resolution}`);
  }
  return preset;
}

/** Returns the frequency preset equal to the range, or undefined for a manual range. */
export function findFrequencyPreset({ fMinHz, fMaxHz }) {
  return FREQUENCY_PRESETS.find((preset) => preset.fMinHz === fMinHz && preset.fMaxHz === fMaxHz);
}
