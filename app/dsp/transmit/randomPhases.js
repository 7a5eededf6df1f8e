/** Writes one interleaved complex coefficient per magnitude, with uniform random phase. */
export function assignRandomPhases(magnitudes, random, coefficients) {
  const { cos, sin } = Math;
  const fullTurn = 2 * Math.PI;
  for (let index = 0, end = magnitudes.length; index < end; index++) {
    const phase = fullTurn * random();
    const magnitude = magnitudes[index];
    coefficients[2 * index] = magnitude * cos(phase);
    coefficients[2 * index + 1] = magnitude * sin(phase);
  }
}
