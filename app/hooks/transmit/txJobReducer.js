import { DEFAULT_ADJUSTMENTS } from "../../image/adjustments";

export const INITIAL_TX_JOB = {
  /** "idle" | "encoding" | "ready" | "sending" | "error" */
  state: "idle",
  /** Input of composePicture: { kind, photo | patternId | text }. */
  source: null,
  adjustments: DEFAULT_ADJUSTMENTS,
  progress: 0,
  sendQueued: false,
  /** The WAV of the current inputs. Null from the moment that an input changes. */
  audioPath: null,
  audioUri: null,
  rowMs: 0,
  totalMs: 0,
  /** { raster, aspectRatio } of the last finished encode. */
  preview: null,
  /** Why state is "error": "black" | "storage" | "encoder". */
  errorCode: null,
  /** An unanswered question before playback: { step: "licence" | "duration", kind }. */
  confirmation: null,
  /** Requested or running playback: { kind: "picture" | "levelCheck", totalMs, hasStarted }. */
  playback: null,
  /** AudioOut's { reason, cause } for the last playback, until the next action. */
  playbackEnd: null,
};

export function selectIsSendingOrQueued(job) {
  return job.playback !== null || job.sendQueued;
}

export function reduceTxJob(job, action) {
  switch (action.type) {
    case "sourceChanged":
      // Framing and tone belong to one picture; the callsign caption belongs to the operator.
      return {
        ...job,
        source: action.source,
        adjustments: { ...DEFAULT_ADJUSTMENTS, caption: job.adjustments.caption },
      };
    case "adjustmentsChanged":
      return { ...job, adjustments: action.adjustments };
    case "encodeScheduled":
      return {
        ...job,
        state: "encoding",
        progress: 0,
        sendQueued: false,
        audioPath: null,
        audioUri: null,
        errorCode: null,
        confirmation: null,
        playbackEnd: null,
      };
    case "encodeProgressed":
      return { ...job, progress: Math.floor(action.progress * 100) / 100 };
    case "encodeFinished":
      return { ...job, ...action.result, state: "ready", progress: 1 };
    case "encodeFailed":
      return {
        ...job,
        state: "error",
        errorCode: action.errorCode,
        sendQueued: false,
        preview: null,
      };
    case "confirmationRequested":
      return { ...job, confirmation: action.confirmation, sendQueued: false };
    case "sendQueued":
      return { ...job, confirmation: null, sendQueued: true, playbackEnd: null };
    case "requestCancelled":
      return { ...job, confirmation: null, sendQueued: false };
    case "queueInterrupted":
      return { ...job, sendQueued: false, playbackEnd: action.playbackEnd };
    case "playbackRequested":
      return {
        ...job,
        state: action.kind === "picture" ? "sending" : job.state,
        confirmation: null,
        sendQueued: false,
        playback: { kind: action.kind, totalMs: action.totalMs, hasStarted: false },
        playbackEnd: null,
      };
    case "playbackStarted":
      return { ...job, playback: { ...job.playback, hasStarted: true } };
    case "playbackEnded":
      return {
        ...job,
        state: job.state === "sending" ? "ready" : job.state,
        playback: null,
        playbackEnd: action.playbackEnd,
      };
    default:
      throw new Error(`unknown TxJob action type ${action.type}`);
  }
}
