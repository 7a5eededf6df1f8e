import { decodeChannel } from "./wavSamples";

/** Levels are measured on every 13th frame; a prime, so that it is no common tone's period. */
const PROBE_FRAME_STEP = 13;

const SWITCH_ENERGY_RATIO = 2;

/** Energy about the mean, so that the DC offset of an unused input does not count. */
function measureEnergy(samples) {
  let sum = 0;
  let squareSum = 0;
  for (let index = 0, end = samples.length; index < end; index++) {
    sum += samples[index];
    squareSum += samples[index] * samples[index];
  }
  return Math.max(0, squareSum - (sum * sum) / samples.length);
}

/**
 * Returns `selectChannel(view)`, which takes consecutive blocks of frames and returns the channel
 * that has been clearly the loudest so far. A mix would cancel channels of opposite polarity.
 */
export function createChannelSelector(header) {
  if (header.channelCount === 1) return () => 0;
  const energies = new Float64Array(header.channelCount);
  let selectedChannel = 0;

  return function selectChannel(view) {
    let loudestChannel = 0;
    for (let channel = 0; channel < energies.length; channel++) {
      energies[channel] += measureEnergy(decodeChannel(view, header, channel, PROBE_FRAME_STEP));
      if (energies[channel] > energies[loudestChannel]) loudestChannel = channel;
    }
    if (energies[loudestChannel] > SWITCH_ENERGY_RATIO * energies[selectedChannel]) {
      selectedChannel = loudestChannel;
    }
    return selectedChannel;
  };
}
