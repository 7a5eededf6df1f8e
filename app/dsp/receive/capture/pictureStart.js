const EDGE_WINDOW_S = 0.03;
const SEARCH_BEFORE_S = 0.3;
const SEARCH_AFTER_S = 0.1;

/** The header tone fades out over 20 ms, and the picture starts at the end of the fade. */
const HALF_FADE_S = 0.01;

/** Running sums (interleaved complex) of samples start..end, shifted by -frequencyHz. */
function integrateTone({ samples, sampleRateHz }, frequencyHz, start, end) {
  const sums = new Float64Array(2 * (end - start + 1));
  const phaseStep = (2 * Math.PI * frequencyHz) / sampleRateHz;
  for (let index = 0; index < end - start; index++) {
    const real = samples[2 * (start + index)];
    const imaginary = samples[2 * (start + index) + 1];
    const cosine = Math.cos(phaseStep * index);
    const sine = Math.sin(phaseStep * index);
    sums[2 * index + 2] = sums[2 * index] + real * cosine + imaginary * sine;
    sums[2 * index + 3] = sums[2 * index + 1] + imaginary * cosine - real * sine;
  }
  return sums;
}

/**
 * Refines estimateS, which is only as precise as a waterfall row, to a few milliseconds. The end
 * of the header tone is where its complex amplitude changes most. Unlike a drop in level, that
 * change is not delayed by echo.
 */
export function findPictureStartS(signal, toneHz, estimateS) {
  const convertToIndex = (timeS) => Math.round(timeS * signal.sampleRateHz);
  const end = Math.min(signal.samples.length / 2, convertToIndex(estimateS + SEARCH_AFTER_S));
  const start = Math.max(0, convertToIndex(estimateS - SEARCH_BEFORE_S));
  const sums = integrateTone(signal, toneHz, start, end);
  const span = 2 * convertToIndex(EDGE_WINDOW_S);
  let startS = estimateS;
  let largestChange = 0;
  for (let index = span; index + span < sums.length; index += 2) {
    const real = sums[index + span] - 2 * sums[index] + sums[index - span];
    const imaginary = sums[index + span + 1] - 2 * sums[index + 1] + sums[index - span + 1];
    const change = real * real + imaginary * imaginary;
    if (change > largestChange) {
      largestChange = change;
      startS = (start + index / 2) / signal.sampleRateHz + HALF_FADE_S;
    }
  }
  return startS;
}
