/** Raised-cosine gain at sample `index` of a fade-in that is fadeLength samples long. */
export function computeFadeGain(index, fadeLength) {
  return 0.5 - 0.5 * Math.cos((Math.PI * (index + 0.5)) / fadeLength);
}

export function createFadeIn(fadeLength) {
  return new Float64Array(fadeLength).map((_, index) => computeFadeGain(index, fadeLength));
}
