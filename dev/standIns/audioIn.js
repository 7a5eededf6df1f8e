import { SAMPLE_RATE_HZ } from "../../app/dsp/presets";
import { readWavSamples } from "./wavSamples";

const INPUT_RATE_HZ = 2 * SAMPLE_RATE_HZ;
const BLOCK_MS = 100;
const BLOCK_SIZE = (INPUT_RATE_HZ * BLOCK_MS) / 1000;
const LEAD_IN_SAMPLE_COUNT = INPUT_RATE_HZ;
const NOISE_AMPLITUDE = 0.002;

function getInputGain(faults) {
  if (faults.inputSilent) return 0;
  return faults.inputClips ? 20 : 0.5;
}

/** Doubles the rate by linear interpolation and adds noise. `offset` is at INPUT_RATE_HZ. */
function createBlock(wavSamples, offset, gain, random) {
  const block = new Float32Array(BLOCK_SIZE);
  for (let index = 0; index < BLOCK_SIZE; index++) {
    const position = (offset + index) / 2;
    const sum = (wavSamples[Math.floor(position)] ?? 0) + (wavSamples[Math.ceil(position)] ?? 0);
    const sample = gain * (sum / 2 / 32768 + NOISE_AMPLITUDE * (2 * random() - 1));
    block[index] = Math.max(-1, Math.min(1, sample));
  }
  return block;
}

/** An AudioIn that hears a second of noise, then the WAV from getWavBytes, then noise again. */
export function createFakeAudioIn({ getWavBytes, faults, random }) {
  let activeStream = null;

  function start({ onSamples, onEnd }) {
    const wavSamples = readWavSamples(getWavBytes());
    const intervalId = setInterval(deliverBlock, BLOCK_MS);
    let offset = -LEAD_IN_SAMPLE_COUNT;

    function stop() {
      clearInterval(intervalId);
      activeStream = null;
    }

    function endStream(inputEnd) {
      stop();
      onEnd(inputEnd);
    }

    function deliverBlock() {
      if (faults.microphoneDenied) return endStream({ reason: "denied" });
      if (faults.microphoneBusy) return endStream({ reason: "failed" });
      onSamples(createBlock(wavSamples, offset, getInputGain(faults), random), INPUT_RATE_HZ);
      offset += BLOCK_SIZE;
    }

    activeStream = { endStream };
    return { stop };
  }

  return {
    start,
    isRecording: () => activeStream !== null,
    interruptAudio: (cause) => activeStream?.endStream({ reason: "interrupted", cause }),
  };
}
