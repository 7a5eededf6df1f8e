import FFT from "fft.js";
import { clamp } from "../../../utils/clamp";

const MAX_WINDOW_ROW_COUNT = 3.8;
const MAX_WINDOW_S = 0.27;
const FRAMES_PER_WINDOW = 4;

/** Least ratio of FFT size to window length, so that bins can be interpolated linearly. */
const MIN_PADDING_RATIO = 1.5;

/** Frames stay this part of a window inside the picture, or its first and last rows are dim. */
const EDGE_MARGIN_FRACTION = 0.25;

/**
 * Short rows need a window of a few rows. Long rows need one near the 171 ms that Enhance shapes
 * its signal for, unless that is too short to resolve the columns. This blends the two limits.
 */
function chooseWindowS(rowS) {
  return 1 / (1 / (MAX_WINDOW_ROW_COUNT * rowS) + 1 / Math.max(MAX_WINDOW_S, rowS / 2));
}

function createHannWindow(length) {
  const window = new Float64Array(length);
  for (let index = 0; index < length; index++) {
    window[index] = 1 - Math.cos((2 * Math.PI * (index + 0.5)) / length);
  }
  return window;
}

function applyWindow(samples, offset, window, frame) {
  const start = Math.max(0, -offset);
  const end = Math.min(window.length, samples.length / 2 - offset);
  if (end - start < window.length) frame.fill(0);
  for (let index = start, source = 2 * (offset + start); index < end; index++, source += 2) {
    const weight = window[index];
    frame[2 * index] = samples[source] * weight;
    frame[2 * index + 1] = samples[source + 1] * weight;
  }
}

function addMagnitudes(spectrum, magnitudes) {
  const { sqrt } = Math;
  for (let bin = 0, end = magnitudes.length; bin < end; bin++) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    magnitudes[bin] += sqrt(real * real + imaginary * imaginary);
  }
}

/** Interpolates `magnitudes`, which is periodic, at two points in each column. */
function sampleColumns(magnitudes, startBin, binsPerColumn, rowAmplitudes) {
  const binCount = magnitudes.length;
  for (let point = 0, end = 2 * rowAmplitudes.length; point < end; point++) {
    const position = binCount + startBin + ((point + 0.5) * binsPerColumn) / 2;
    const bin = position | 0;
    const magnitude = magnitudes[bin % binCount];
    const slope = magnitudes[(bin + 1) % binCount] - magnitude;
    rowAmplitudes[point >> 1] += magnitude + slope * (position - bin);
  }
}

/**
 * Job that measures the relative amplitude of `signal` (see synthesizeSignal) in each pixel of a
 * grid of rowCount rows of rowS from startS, and `width` columns of columnHz from startHz.
 * Returns a Float32Array, earliest row first.
 */
export function* measurePixelAmplitudes({ samples, sampleRateHz }, grid) {
  const { startS, rowS, rowCount, startHz, columnHz, width } = grid;
  const windowS = chooseWindowS(rowS);
  const window = createHannWindow(Math.round(windowS * sampleRateHz));
  const framesPerRow = Math.ceil((FRAMES_PER_WINDOW * rowS) / windowS);
  const fft = new FFT(2 ** Math.ceil(Math.log2(MIN_PADDING_RATIO * window.length)));
  const binsPerHz = fft.size / sampleRateHz;
  const frame = new Float64Array(2 * fft.size);
  const spectrum = new Float64Array(2 * fft.size);
  const magnitudes = new Float64Array(fft.size);
  const pictureSamples = samples.subarray(2 * Math.round(startS * sampleRateHz));
  const marginS = EDGE_MARGIN_FRACTION * windowS;
  const amplitudes = new Float32Array(rowCount * width);

  for (let row = 0; row < rowCount; row++) {
    magnitudes.fill(0);
    for (let frameIndex = 0; frameIndex < framesPerRow; frameIndex++) {
      yield row / rowCount;
      const timeS = (row + (frameIndex + 0.5) / framesPerRow) * rowS;
      const centerS = clamp(timeS, marginS, rowCount * rowS - marginS);
      const offset = Math.round(centerS * sampleRateHz - window.length / 2);
      applyWindow(pictureSamples, offset, window, frame);
      fft.transform(spectrum, frame);
      addMagnitudes(spectrum, magnitudes);
    }
    const rowAmplitudes = amplitudes.subarray(row * width, (row + 1) * width);
    sampleColumns(magnitudes, startHz * binsPerHz, columnHz * binsPerHz, rowAmplitudes);
  }
  return amplitudes;
}
