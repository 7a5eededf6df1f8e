import { createHeaderDetector } from "../headerDetector";
import { convertDbToPower } from "../../statistics";
import { createBandHistory } from "./bandHistory";
import { createCapture } from "./capture";
import { createWidebandDetector } from "./widebandDetector";

/** A header tone is at the picture's peak level, so a line in that picture is weaker than this. */
const MAX_LINE_RATIO = convertDbToPower(-4);

/** In a narrower range, rows are so long that a painted line is as steady as a header tone. */
const MIN_STEADINESS_SPAN_HZ = 500;

/**
 * Decides which tones are header tones, and keeps one capture open for the latest of them.
 *
 * A thin line down the middle of a picture is also a tone. A tone that is weaker than the open
 * capture's header is therefore only a candidate. It is accepted when it ends, if it was no longer
 * than a header tone, and either was as steady as one or came after the picture was complete.
 */
export function createCaptureTracker(range, { onHeaderTone, onCapture }) {
  const bandHistory = createBandHistory(range);
  const headerDetector = createHeaderDetector(range, {
    onToneHeld: handleToneHeld,
    onToneEnd: handleToneEnd,
  });
  let capture = null;
  let candidate = null;
  let index = -1;
  let publishedKey = null;

  function publishCapture() {
    const { state, resolution } = capture.getStatus();
    const key = `${index} ${state} ${resolution}`;
    if (key === publishedKey) return;
    publishedKey = key;
    const snapshot = { index, ...capture.createSnapshot() };
    if (state === "ended") capture = null;
    onCapture?.(snapshot);
  }

  function endCapture(endS) {
    capture.endRecording(endS);
    publishCapture();
  }

  function acceptCandidate() {
    const { startS, heldS, frequencyHz } = candidate.tone;
    if (capture) endCapture(startS);
    capture = candidate;
    candidate = null;
    index++;
    onHeaderTone?.({ timeMs: Math.round(1000 * heldS), frequencyHz: Math.round(frequencyHz) });
  }

  function handleToneHeld(tone) {
    candidate = createCapture(range, tone, createWidebandDetector(bandHistory, tone));
    if (!capture || tone.power >= MAX_LINE_RATIO * capture.tone.power) acceptCandidate();
  }

  function handleToneEnd({ endS, wasSteady }) {
    const isSine = wasSteady && range.fMaxHz - range.fMinHz >= MIN_STEADINESS_SPAN_HZ;
    if (candidate && (isSine || !capture || capture.isPictureComplete())) acceptCandidate();
    candidate = null;
    capture?.startPicture(endS);
  }

  /** timeS is the time of the frame's centre. */
  function pushFrame({ binPowers, spectrum }, timeS) {
    bandHistory.pushFrame(binPowers);
    headerDetector.pushFrame(binPowers, timeS);
    if (candidate) {
      candidate.pushFrame(spectrum, timeS);
      if (candidate.getStatus().state === "ended") candidate = null;
    }
    if (capture) {
      capture.pushFrame(spectrum, timeS);
      publishCapture();
    }
  }

  /** paddedSpectra are the frames that reach past the last sample, which is at endS. */
  function finish(paddedSpectra, endS) {
    candidate = null;
    if (!capture) return;
    paddedSpectra.forEach(capture.recordFrame);
    endCapture(endS);
  }

  return { pushFrame, finish };
}
