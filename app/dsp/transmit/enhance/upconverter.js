import { createFadeIn } from "../fades";
import { createRealInverseFft } from "../realInverseFft";
import FFT from "fft.js";

/** The ends of a block suffer from the FFT's wrap-around, so this part of it is crossfaded. */
const OVERLAP_FRACTION = 1 / 8;

/** Bins kept on each side of the range, for the skirts of its edge columns. */
const MARGIN_BIN_COUNT = 3;

/** Copies bins from firstBin, rotated by `angle` and with the carrier's phase. */
function rotateBins(spectrum, firstBin, angle, coefficients) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  for (let index = 0, end = coefficients.length; index < end; index += 2) {
    const real = spectrum[2 * firstBin + index];
    const imaginary = spectrum[2 * firstBin + index + 1];
    coefficients[index] = real * cosine - imaginary * sine;
    coefficients[index + 1] = real * sine + imaginary * cosine;
  }
}

function crossfade(block, tail, fadeIn) {
  for (let index = 0, end = fadeIn.length; index < end; index++) {
    block[index] = tail[index] + (block[index] - tail[index]) * fadeIn[index];
  }
}

/** Job that converts the baseband signal to audio at SAMPLE_RATE_HZ, for `appendBlock`. */
export function* upconvertSignal(signal, grid, appendBlock) {
  const { windowLength, frameLength, carrierBin, length, padding } = grid;
  const firstBin = Math.max(grid.firstBin - MARGIN_BIN_COUNT, 1 - carrierBin);
  const endBin = grid.firstBin + grid.binCount + MARGIN_BIN_COUNT;
  const bins = new Int32Array(endBin - firstBin).map((_, index) => carrierBin + firstBin + index);
  const computeSamples = createRealInverseFft(windowLength, bins);
  const fft = new FFT(frameLength);
  const frame = new Float32Array(2 * frameLength);
  const spectrum = new Float64Array(2 * frameLength);
  const coefficients = new Float64Array(2 * bins.length);
  const fadeIn = createFadeIn(OVERLAP_FRACTION * windowLength);
  const tail = new Float64Array(fadeIn.length);
  const step = (1 - OVERLAP_FRACTION) * frameLength;
  const upsampling = windowLength / frameLength;

  for (let start = 0; ; start += step) {
    yield start / length;
    const offset = 2 * (padding + start);
    frame.fill(0).set(signal.subarray(offset, offset + frame.length));
    fft.transform(spectrum, frame);
    rotateBins(spectrum, firstBin, (2 * Math.PI * carrierBin * start) / frameLength, coefficients);
    const block = computeSamples(coefficients);
    crossfade(block, tail, fadeIn);
    if (length - start <= frameLength) {
      const last = block.subarray(0, (length - start) * upsampling);
      for (let index = 0; index < fadeIn.length; index++)
        last[last.length - 1 - index] *= fadeIn[index];
      appendBlock(last);
      return;
    }
    tail.set(block.subarray(step * upsampling));
    appendBlock(block.subarray(0, step * upsampling));
  }
}
