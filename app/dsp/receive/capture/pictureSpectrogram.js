import FFT from "fft.js";

const WINDOW_ROW_COUNT = 2;
const MAX_WINDOW_S = 0.11;
const FRAMES_PER_WINDOW = 4;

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

function addBinPowers(spectrum, binPowers) {
  for (let bin = 0, end = binPowers.length; bin < end; bin++) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    binPowers[bin] += real * real + imaginary * imaginary;
  }
}

/** Interpolates binPowers, which is periodic, at the centre of each column. */
function sampleColumns(binPowers, startBin, binsPerColumn, rowPowers) {
  const binCount = binPowers.length;
  for (let column = 0, end = rowPowers.length; column < end; column++) {
    const position = binCount + startBin + (column + 0.5) * binsPerColumn;
    const bin = Math.floor(position);
    const power = binPowers[bin % binCount];
    rowPowers[column] = power + (binPowers[(bin + 1) % binCount] - power) * (position - bin);
  }
}

/**
 * Job that measures the power of `signal` (see synthesizeSignal) in each pixel of a grid of
 * rowCount rows of rowS from startS, and `width` columns of columnHz from startHz.
 * Returns a Float32Array, earliest row first.
 */
export function* measurePixelPowers({ samples, sampleRateHz }, grid) {
  const { startS, rowS, rowCount, startHz, columnHz, width } = grid;
  const windowS = Math.min(WINDOW_ROW_COUNT * rowS, Math.max(MAX_WINDOW_S, rowS));
  const window = createHannWindow(Math.round(windowS * sampleRateHz));
  const framesPerRow = Math.ceil((FRAMES_PER_WINDOW * rowS) / windowS);
  const fft = new FFT(2 ** Math.ceil(Math.log2(window.length)));
  const binsPerHz = fft.size / sampleRateHz;
  const frame = new Float64Array(2 * fft.size);
  const spectrum = new Float64Array(2 * fft.size);
  const binPowers = new Float64Array(fft.size);
  const powers = new Float32Array(rowCount * width);

  for (let row = 0; row < rowCount; row++) {
    binPowers.fill(0);
    for (let frameIndex = 0; frameIndex < framesPerRow; frameIndex++) {
      yield row / rowCount;
      const centerS = startS + (row + (frameIndex + 0.5) / framesPerRow) * rowS;
      applyWindow(samples, Math.round(centerS * sampleRateHz - window.length / 2), window, frame);
      fft.transform(spectrum, frame);
      addBinPowers(spectrum, binPowers);
    }
    const rowPowers = powers.subarray(row * width, (row + 1) * width);
    sampleColumns(binPowers, startHz * binsPerHz, columnHz * binsPerHz, rowPowers);
  }
  return powers;
}
