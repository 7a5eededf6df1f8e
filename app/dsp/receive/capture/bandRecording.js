// Hann frames that overlap by half add up to the signal, so the receiver's own spectra are a
// recording of it. Only the bins around the range are kept, in 16 bits with a scale per frame.
import FFT from "fft.js";
import { BIN_WIDTH_HZ, computeKeptBins, ROW_DURATION_S } from "../spectrumAnalyzer";

const INT16_MAX = 32767;

function quantizeValues(values) {
  const valueCount = values.length;
  let peakSquare = Number.MIN_VALUE;
  for (let index = 0; index < valueCount; index++) {
    const value = values[index];
    if (value * value > peakSquare) peakSquare = value * value;
  }
  const scale = Math.sqrt(peakSquare) / INT16_MAX;
  const codes = new Int16Array(valueCount);
  for (let index = 0; index < valueCount; index++) codes[index] = values[index] / scale;
  return { codes, scale };
}

export function createBandRecorder(range) {
  const { firstBin, endBin } = computeKeptBins(range);
  const binCount = endBin - firstBin;
  const frames = [];
  return {
    recordFrame(spectrum) {
      frames.push(quantizeValues(spectrum.subarray(2 * firstBin, 2 * endBin)));
    },
    getByteCount: () => frames.length * 2 * binCount * Int16Array.BYTES_PER_ELEMENT,
    getRecording: () => ({ firstBin, binCount, frames: frames.slice() }),
  };
}

function restoreSpectrum({ codes, scale }, firstBin, spectrum) {
  const { length } = spectrum;
  for (let index = 0, end = codes.length; index < end; index++) {
    spectrum[(2 * firstBin + index) % length] = codes[index] * scale;
  }
}

function addFrame(frame, samples, offset) {
  for (let index = 0, end = frame.length; index < end; index++) {
    samples[offset + index] += frame[index];
  }
}

/**
 * Job that returns the first durationS of a recording as `{ samples, sampleRateHz }`: the analytic
 * signal (interleaved complex), decimated to a rate just above its bandwidth. A frequency appears
 * in it modulo sampleRateHz.
 */
export function* synthesizeSignal({ firstBin, binCount, frames }, durationS) {
  const fftSize = 2 ** Math.ceil(Math.log2(binCount));
  const frameCount = Math.min(frames.length, Math.ceil(durationS / ROW_DURATION_S));
  const fft = new FFT(fftSize);
  const spectrum = new Float64Array(2 * fftSize);
  const frame = new Float64Array(2 * fftSize);
  const samples = new Float32Array((frameCount + 1) * fftSize);
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    yield frameIndex / frameCount;
    restoreSpectrum(frames[frameIndex], firstBin, spectrum);
    fft.inverseTransform(frame, spectrum);
    addFrame(frame, samples, frameIndex * fftSize);
  }
  return { samples, sampleRateHz: fftSize * BIN_WIDTH_HZ };
}
