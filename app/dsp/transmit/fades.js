/** Raised-cosine gain at sample `index` of a fade-in that is fadeLength samples long. */
export function computeFadeGain(index, fadeLength) {
  return 0.5 - 0.5 * Math.cos((Math.PI * (index + 0.5)) / fadeLength);
}

export function createFadeIn(fadeLength) {
  return new Float64Array(fadeLength).map((_, index) => computeFadeGain(index, fadeLength));
}

export function fadeInBlock(block, fadeIn) {
  for (let index = 0, end = fadeIn.length; index < end; index++) block[index] *= fadeIn[index];
}

export function fadeOutBlock(block, fadeIn) {
  for (let index = 0, end = fadeIn.length; index < end; index++) {
    block[block.length - 1 - index] *= fadeIn[index];
  }
}

/** Fades the start of `block` in while `continuation`, which follows the previous block, fades out. */
export function crossfadeBlock(block, continuation, fadeIn) {
  for (let index = 0, end = fadeIn.length; index < end; index++) {
    const previous = continuation[index];
    block[index] = previous + (block[index] - previous) * fadeIn[index];
  }
}
