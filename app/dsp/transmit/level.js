const INT16_MAX = 32767;

/** Peak of the picture and of every full-level tone: -3 dBFS, in 16-bit units. */
export const PEAK_AMPLITUDE = Math.round(INT16_MAX * 10 ** (-3 / 20));

function findPeak(block) {
  let max = 0;
  let min = 0;
  for (let index = 0, end = block.length; index < end; index++) {
    const value = block[index];
    if (value > max) max = value;
    if (value < min) min = value;
  }
  return Math.max(max, -min);
}

function quantizeBlock(input, gain, output) {
  const { round } = Math;
  for (let index = 0, end = input.length; index < end; index++) {
    output[index] = round(input[index] * gain);
  }
}

/**
 * Fills `samples` (Int16Array) with consecutive float blocks and brings their common peak to
 * PEAK_AMPLITUDE. Until `normalize` runs, each block is stored at its own full scale, so the
 * signal needs no float copy: that would take 134 MB for the longest picture.
 */
export function createNormalizingWriter(samples) {
  const storedBlocks = [];
  let offset = 0;
  let signalPeak = 0;

  function appendBlock(block) {
    const output = samples.subarray(offset, offset + block.length);
    offset += block.length;
    const peak = findPeak(block);
    if (peak === 0) return;
    quantizeBlock(block, INT16_MAX / peak, output);
    storedBlocks.push({ output, peak });
    signalPeak = Math.max(signalPeak, peak);
  }

  function* normalize() {
    if (signalPeak === 0) throw new RangeError("signal must not be silent");
    for (let index = 0; index < storedBlocks.length; index++) {
      const { output, peak } = storedBlocks[index];
      quantizeBlock(output, (PEAK_AMPLITUDE / INT16_MAX) * (peak / signalPeak), output);
      yield (index + 1) / storedBlocks.length;
    }
  }

  return { appendBlock, normalize };
}
