// Follows AudioStream.swift and AudioStream.kt in expo-audio.

import {
  deactivateSession,
  IS_IOS,
  nativeState,
  setCategory,
  SharedObject,
  waitForNativeCall,
} from "./nativeState";

const BLOCK_MS = 100;

export class AudioStream extends SharedObject {
  isStreaming = false;

  async start() {
    this.assertNotReleased();
    await waitForNativeCall(nativeState.streamStartMs);
    if (nativeState.permission !== "granted") throw new Error("Recording permission is missing");
    if (nativeState.isMicrophoneBusy || (IS_IOS && nativeState.isInCall)) {
      throw new Error("The microphone is held by another app");
    }
    setCategory("record");
    this.isStreaming = true;
    nativeState.streams.add(this);
    this.blockIntervalId = setInterval(() => this.emitBlock(), BLOCK_MS);
  }

  /** Does nothing while start() is pending. */
  stop() {
    this.assertNotReleased();
    if (!this.isStreaming) return;
    this.isStreaming = false;
    this.stallEngine();
    nativeState.streams.delete(this);
    deactivateSession();
  }

  /** iOS stops a released stream only when it is deallocated. */
  release() {
    if (!IS_IOS) this.stop();
    super.release();
  }

  // The methods below are native, and not part of the JavaScript API.

  /** During a call Android captures zeros, which the patch drops. */
  emitBlock() {
    const { inputSampleRateHz: sampleRate, isInCall, isPatched, readSamples } = nativeState;
    if (isInCall && isPatched) return;
    const samples = new Float32Array((sampleRate * BLOCK_MS) / 1000);
    if (!isInCall) samples.set(readSamples(samples.length));
    this.emit("audioStreamBuffer", { data: samples.buffer, sampleRate, channels: 1 });
  }

  /** Ends the blocks with no event, and with isStreaming still true. */
  stallEngine() {
    clearInterval(this.blockIntervalId);
  }
}
