import { BIN_WIDTH_HZ } from "../spectrumAnalyzer";
import { computeSum } from "../../statistics";

const TARGET_BAND_COUNT = 64;
const MIN_BINS_PER_BAND = 2;

/** Three seconds: the hold of a header tone, and the background before it. */
const MAX_FRAME_COUNT = 36;

/** Mean power of each band over frameCount frames; those that `frames` lacks count as silent. */
export function averageFrames(frames, frameCount = frames.length) {
  const bandCount = frames[0].length;
  const meanPowers = new Float64Array(bandCount);
  for (const bandPowers of frames) {
    for (let band = 0; band < bandCount; band++) meanPowers[band] += bandPowers[band] / frameCount;
  }
  return meanPowers;
}

/** Divides the range into equal bands. `frames` holds their latest powers, oldest frame first. */
export function createBandHistory({ fMinHz, fMaxHz }) {
  const firstBin = Math.ceil(fMinHz / BIN_WIDTH_HZ);
  const binCount = Math.floor(fMaxHz / BIN_WIDTH_HZ) + 1 - firstBin;
  const binsPerBand = Math.max(MIN_BINS_PER_BAND, Math.round(binCount / TARGET_BAND_COUNT));
  const bandCount = Math.floor(binCount / binsPerBand);
  const frames = [];

  function pushFrame(binPowers) {
    const bandPowers =
      frames.length === MAX_FRAME_COUNT ? frames.shift() : new Float64Array(bandCount);
    for (let band = 0, bin = firstBin; band < bandCount; band++, bin += binsPerBand) {
      bandPowers[band] = computeSum(binPowers, bin, bin + binsPerBand);
    }
    frames.push(bandPowers);
  }

  function getBandCenterHz(band) {
    return (firstBin + (band + 0.5) * binsPerBand - 0.5) * BIN_WIDTH_HZ;
  }

  return { frames, bandCount, binsPerBand, pushFrame, getBandCenterHz };
}
