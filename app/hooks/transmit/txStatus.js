import { formatDuration, formatElapsed, formatPercent } from "../../utils/format";
import { createStatus, describeInterruption } from "../../utils/status";

const ERROR_TEXTS = {
  black: "Picture is all black",
  storage: "Couldn't store the audio",
  encoder: "Couldn't encode",
};

/** Returns the status line of a TxJob. */
export function describeTxJob(job, elapsedMs) {
  if (job.playback) {
    const activity = job.playback.kind === "picture" ? "Sending" : "Level check";
    const timer = formatElapsed(elapsedMs / 1000, job.playback.totalMs / 1000);
    return createStatus(`${activity} ${timer}`, { tone: "onAir", announcement: activity });
  }
  if (job.playbackEnd?.reason === "interrupted") return describeInterruption(job.playbackEnd.cause);
  if (job.playbackEnd?.reason === "failed") {
    return createStatus("Couldn't play the audio", {
      tone: "warning",
      hint: "End any call, then try again.",
    });
  }
  if (job.state === "encoding") {
    const text = `Encoding ${formatPercent(job.progress)}`;
    return job.sendQueued
      ? createStatus(`${text} — send queued`, { announcement: "Send queued" })
      : createStatus(text, { announcement: "Encoding" });
  }
  if (job.state === "ready") return createStatus(`Ready — ${formatDuration(job.totalMs / 1000)}`);
  if (job.state === "error") return createStatus(ERROR_TEXTS[job.errorCode], { tone: "warning" });
  return createStatus("Choose a picture");
}
