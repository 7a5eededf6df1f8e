import { createRealInverseFft } from "./realInverseFft";

test("equals the direct sum of sinusoids, also for bins that share a packed index", () => {
  const fftSize = 64;
  const bins = [1, 5, 16, 27, 31];
  const coefficients = [1, 0, 0.5, -0.25, -0.75, 0.5, 0.1, 0.9, 0, -1];
  const samples = createRealInverseFft(fftSize, bins)(coefficients);

  for (let index = 0; index < fftSize; index++) {
    const expected = bins.reduce((sum, bin, binIndex) => {
      const phase = (2 * Math.PI * bin * index) / fftSize;
      const [real, imaginary] = coefficients.slice(2 * binIndex);
      return sum + 2 * (real * Math.cos(phase) - imaginary * Math.sin(phase));
    }, 0);
    expect(samples[index]).toBeCloseTo(expected, 10);
  }
});
