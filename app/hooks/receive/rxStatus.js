import { formatHz, formatPercent } from "../../utils/format";
import { createStatus, describeInterruption } from "../../utils/status";

const HEADER_NOTICE_MS = 2000;

function describeInputEnd({ reason, cause }) {
  if (reason === "interrupted") return describeInterruption(cause);
  if (reason === "finished") return createStatus("End of recording");
  if (reason === "denied") return createStatus("Microphone access needed", { tone: "warning" });
  if (cause === "recording") {
    return createStatus("Couldn't read recording", {
      tone: "warning",
      hint: "The file is damaged.",
    });
  }
  return createStatus("Microphone unavailable", {
    tone: "warning",
    hint: "A call or another app may be using it. Tap START to try again.",
  });
}

/** Returns the status line of an RxSession. */
export function describeRxSession(session) {
  if (session.inputEnd) return describeInputEnd(session.inputEnd);
  if (session.recording) {
    const text = `Reading ${formatPercent(session.recording.progress)}`;
    return createStatus(text, { announcement: "Reading recording" });
  }
  if (session.state === "receiving") {
    const receivingMs = session.elapsedMs - session.headerDetectedAt;
    return receivingMs < HEADER_NOTICE_MS
      ? createStatus(`Header tone detected ${formatHz(session.headerFreqHz)}`)
      : createStatus(`Receiving ${Math.floor(receivingMs / 1000)} s`, {
          announcement: "Receiving",
        });
  }
  if (session.state === "listening") return createStatus("Listening");
  return createStatus(session.state === "stopped" ? "Stopped" : "Tap START to listen");
}

/** Returns the text beside the level meter: a level fault, or else the name of the input. */
export function describeInput({ recording, inputLevel }, inputName) {
  if (inputLevel?.isClipping) return { text: "Too loud", tone: "danger" };
  if (inputLevel?.isSilent) return { text: "No sound", tone: "warning" };
  return { text: recording?.name ?? inputName, tone: "secondary" };
}
