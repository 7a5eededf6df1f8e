import FFT from "fft.js";

function readFrame(signal, offset, window, frame) {
  for (let index = 0, end = window.length; index < end; index++) {
    const weight = window[index];
    const real = 2 * index;
    frame[real] = weight * signal[offset + real];
    frame[real + 1] = weight * signal[offset + real + 1];
  }
}

/** The window is 0 at index 0, where the reversed index would wrap. */
function addReversedFrame(frame, window, gain, signal, offset) {
  for (let index = 1, end = window.length; index < end; index++) {
    const weight = gain * window[index];
    const source = 2 * (end - index);
    const target = offset + 2 * index;
    signal[target] += weight * frame[source];
    signal[target + 1] += weight * frame[source + 1];
  }
}

/** Short-time Fourier transform of a baseband signal, with a window of sin ** windowExponent. */
export function createFrameTransform({ frameLength, hop }, windowExponent) {
  const fft = new FFT(frameLength);
  const window = new Float64Array(frameLength).map(
    (_, index) => Math.sin((Math.PI * index) / frameLength) ** windowExponent,
  );
  const frame = new Float64Array(2 * frameLength);
  const spectrum = new Float64Array(2 * frameLength);

  /** Returns the frame's interleaved spectrum in a reused buffer. */
  function analyzeFrame(signal, frameIndex) {
    readFrame(signal, 2 * frameIndex * hop, window, frame);
    fft.transform(spectrum, frame);
    return spectrum;
  }

  /** Adds the windowed inverse transform: a forward transform read backwards, which is faster. */
  function addFrame(signal, frameIndex, frameSpectrum, gain) {
    fft.transform(frame, frameSpectrum);
    addReversedFrame(frame, window, gain / frameLength, signal, 2 * frameIndex * hop);
  }

  return { analyzeFrame, addFrame };
}
