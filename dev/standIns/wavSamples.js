const WAV_HEADER_BYTES = 44;

/** Returns the samples of a WAV that the app's encoder wrote: mono, 16-bit, SAMPLE_RATE_HZ. */
export function readWavSamples(wavBytes) {
  return new Int16Array(wavBytes.slice(WAV_HEADER_BYTES).buffer);
}
