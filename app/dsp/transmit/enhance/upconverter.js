import FFT from "fft.js";
import { convertMsToSamples } from "../../timing";
import { createFadeIn, crossfadeBlock, fadeInBlock, fadeOutBlock } from "../fades";
import { createRealInverseFft } from "../realInverseFft";

const EDGE_FADE_MS = 25;

/** The FFT's wrap-around distorts the ends of a block, so this part of it is crossfaded. */
const OVERLAP_FRACTION = 1 / 4;

/** Bins kept on each side of the range, for the skirts of its edge columns. */
const MARGIN_BIN_COUNT = 2;

function rotateBins(spectrum, firstBin, angle, coefficients) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const offset = 2 * firstBin;
  for (let index = 0, end = coefficients.length; index < end; index += 2) {
    const real = spectrum[offset + index];
    const imaginary = spectrum[offset + index + 1];
    coefficients[index] = real * cosine - imaginary * sine;
    coefficients[index + 1] = real * sine + imaginary * cosine;
  }
}

/** The returned function gives the audio for frameLength baseband samples from `start`. */
function createBlockConverter(signal, grid) {
  const { windowLength, frameLength, carrierBin, padding } = grid;
  const firstBin = Math.max(grid.firstBin - MARGIN_BIN_COUNT, 1 - carrierBin);
  const endBin = grid.firstBin + grid.binCount + MARGIN_BIN_COUNT;
  const bins = new Int32Array(endBin - firstBin).map((_, index) => carrierBin + firstBin + index);
  const computeSamples = createRealInverseFft(windowLength, bins);
  const fft = new FFT(frameLength);
  const frame = new Float32Array(2 * frameLength);
  const spectrum = new Float64Array(2 * frameLength);
  const coefficients = new Float64Array(2 * bins.length);

  return function convertBlock(start) {
    const offset = 2 * (padding + start);
    frame.fill(0).set(signal.subarray(offset, offset + frame.length));
    fft.transform(spectrum, frame);
    const carrierPhase = (2 * Math.PI * carrierBin * start) / frameLength;
    rotateBins(spectrum, firstBin, carrierPhase, coefficients);
    return computeSamples(coefficients);
  };
}

/** Job that converts the baseband signal to band-limited audio, and passes it to `appendBlock`. */
export function* upconvertSignal(signal, grid, appendBlock) {
  const { windowLength, frameLength, length } = grid;
  const convertBlock = createBlockConverter(signal, grid);
  const edgeFade = createFadeIn(convertMsToSamples(EDGE_FADE_MS));
  const overlapFade = createFadeIn(OVERLAP_FRACTION * windowLength);
  const continuation = new Float64Array(overlapFade.length);
  const step = (1 - OVERLAP_FRACTION) * frameLength;
  const upsampling = windowLength / frameLength;

  for (let start = 0, isLast = false; !isLast; start += step) {
    yield start / length;
    const block = convertBlock(start);
    if (start === 0) fadeInBlock(block, edgeFade);
    else crossfadeBlock(block, continuation, overlapFade);
    continuation.set(block.subarray(step * upsampling));

    isLast = start + frameLength >= length;
    const output = block.subarray(0, (isLast ? length - start : step) * upsampling);
    if (isLast) fadeOutBlock(output, edgeFade);
    appendBlock(output);
  }
}
