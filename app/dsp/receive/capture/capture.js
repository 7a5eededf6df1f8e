import { RESOLUTION_PRESETS } from "../../presets";
import { computePictureDurationS } from "../../timing";
import { ROW_DURATION_S } from "../spectrumAnalyzer";
import { createBandRecorder } from "./bandRecording";

export const MAX_CAPTURE_S = 360;

/** The longest header tone and its echo. A longer tone is a carrier. */
const MAX_HEADER_S = 3;

/** How long a capture with no wideband signal counts as receiving. */
const PICTURE_TIMEOUT_S = 5;

/** Echo delays the measured end of the header tone, and with it the picture's expected end. */
const END_TOLERANCE_S = 0.25;

/**
 * Records what follows `tone` and infers the preset of the picture in it. A snapshot holds:
 * - state: "receiving" (a picture is arriving), "complete" (the inferred preset's duration has
 *   passed, and recording goes on) or "ended" (recording is over).
 * - resolution: the shortest preset that contains the wideband signal, or null if there was none.
 * - isPartial: recording ended before the picture did. reachedLimit: MAX_CAPTURE_S was the cause.
 * - readAudio(): the input of analyzeCapture, as recorded at the time of the call.
 */
export function createCapture(range, tone, detectWideband) {
  const presets = RESOLUTION_PRESETS.map((preset) => ({
    id: preset.id,
    durationS: computePictureDurationS(preset, range),
  }));
  const longestPreset = presets[presets.length - 1];
  const maxDurationS = Math.min(longestPreset.durationS + END_TOLERANCE_S, MAX_CAPTURE_S);
  const recorder = createBandRecorder(range);
  let state = "receiving";
  let preset = null;
  let pictureStartS = null;
  let recordedUntilS = 0;

  function startPicture(timeS) {
    pictureStartS ??= timeS;
  }

  function endRecording(endS) {
    state = "ended";
    recordedUntilS = endS;
  }

  function getReceivedS() {
    return pictureStartS === null ? 0 : Math.max(0, recordedUntilS - pictureStartS);
  }

  function trackPicture() {
    const elapsedS = getReceivedS();
    const { isPresent, isSustained, latencyS } = detectWideband();
    // A click is not sustained, so it does not lengthen a picture.
    if (preset ? isSustained : isPresent) {
      preset = presets.find(({ durationS }) => durationS >= elapsedS - latencyS) ?? longestPreset;
    }
    if (elapsedS < (preset?.durationS ?? PICTURE_TIMEOUT_S)) state = "receiving";
    else if (!isPresent) state = "complete";
    if (elapsedS >= maxDurationS) state = "ended";
  }

  function pushFrame(spectrum, timeS) {
    recorder.recordFrame(spectrum);
    recordedUntilS = timeS;
    if (pictureStartS !== null) trackPicture();
    else if (timeS - tone.startS > MAX_HEADER_S) state = "ended";
  }

  function readAudio() {
    // The first recorded frame is the one that completed the hold.
    const recordingStartS = tone.heldS - 2 * ROW_DURATION_S;
    return {
      recording: recorder.getRecording(),
      toneHz: tone.frequencyHz,
      pictureStartS: (pictureStartS ?? recordedUntilS) - recordingStartS,
      endS: recordedUntilS - recordingStartS,
    };
  }

  function getStatus() {
    return { state, resolution: preset?.id ?? null };
  }

  function createSnapshot() {
    const isPartial =
      state === "ended" && preset !== null && getReceivedS() < preset.durationS - END_TOLERANCE_S;
    return {
      ...getStatus(),
      ...range,
      isPartial,
      reachedLimit: isPartial && getReceivedS() >= MAX_CAPTURE_S,
      readAudio,
      audioByteCount: recorder.getByteCount(),
    };
  }

  return {
    tone,
    startPicture,
    pushFrame,
    recordFrame: recorder.recordFrame,
    endRecording,
    getStatus,
    isPictureComplete: () => state === "complete" && preset !== null,
    createSnapshot,
  };
}
