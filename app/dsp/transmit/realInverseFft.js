import FFT from "fft.js";

/**
 * Unscaled inverse FFT of a conjugate-symmetric spectrum that is zero outside `bins`, each of
 * which lies strictly between 0 and fftSize / 2.
 *
 * The returned function takes one interleaved complex coefficient per bin and returns fftSize real
 * samples in a reused buffer. Even samples are the real part, and odd samples the imaginary part,
 * of one forward transform of half the size.
 */
export function createRealInverseFft(fftSize, bins) {
  const fft = new FFT(fftSize / 2);
  const packedSpectrum = new Float64Array(fftSize);
  const samples = new Float64Array(fftSize);
  const cosines = Float64Array.from(bins, (bin) => Math.cos((2 * Math.PI * bin) / fftSize));
  const sines = Float64Array.from(bins, (bin) => Math.sin((2 * Math.PI * bin) / fftSize));

  return function computeSamples(coefficients) {
    packSpectrum(coefficients, { bins, cosines, sines }, packedSpectrum.fill(0));
    fft.transform(samples, packedSpectrum);
    return samples;
  };
}

function packSpectrum(coefficients, { bins, cosines, sines }, packedSpectrum) {
  const fftSize = packedSpectrum.length;
  for (let index = 0, end = bins.length; index < end; index++) {
    const evenReal = coefficients[2 * index];
    const evenImaginary = coefficients[2 * index + 1];
    // The odd samples are the same tone, advanced by one sample.
    const oddReal = evenReal * cosines[index] - evenImaginary * sines[index];
    const oddImaginary = evenReal * sines[index] + evenImaginary * cosines[index];
    const offset = 2 * bins[index];
    packedSpectrum[offset] += evenReal + oddImaginary;
    packedSpectrum[offset + 1] += oddReal - evenImaginary;
    packedSpectrum[fftSize - offset] += evenReal - oddImaginary;
    packedSpectrum[fftSize - offset + 1] += oddReal + evenImaginary;
  }
}
