export const INITIAL_RX_SESSION = {
  /** "idle" | "listening" | "receiving" | "stopped" | "error" */
  state: "idle",
  startedAt: null,
  inputSampleRate: null,
  /** measureInputLevel's result for the newest microphone block. */
  inputLevel: null,
  /** { name, progress } while the input is a file. */
  recording: null,
  /** Decoded signal time. headerDetectedAt is on the same clock. */
  elapsedMs: 0,
  headerDetectedAt: null,
  headerFreqHz: null,
  /** { reason, cause } of an input that ended without STOP. */
  inputEnd: null,
  /** True while a start waits for the user to save or discard the rows that it would clear. */
  isAskingToSave: false,
};

const ERROR_REASONS = ["denied", "failed"];

export function selectIsActive(session) {
  return session.state === "listening" || session.state === "receiving";
}

export function reduceRxSession(session, action) {
  switch (action.type) {
    case "saveQuestionChanged":
      return { ...session, isAskingToSave: action.isAskingToSave };
    case "inputStarted":
      return {
        ...INITIAL_RX_SESSION,
        state: "listening",
        startedAt: action.startedAt,
        recording: action.recording,
      };
    case "samplesDecoded":
      return { ...session, ...action.measurements };
    case "headerDetected":
      return {
        ...session,
        state: "receiving",
        headerDetectedAt: action.timeMs,
        headerFreqHz: action.frequencyHz,
      };
    case "captureChanged":
      return { ...session, state: action.isReceiving ? "receiving" : "listening" };
    case "inputEnded":
      return {
        ...session,
        state: ERROR_REASONS.includes(action.inputEnd?.reason) ? "error" : "stopped",
        inputEnd: action.inputEnd,
        inputLevel: null,
        recording: null,
      };
    default:
      throw new Error(`unknown RxSession action type ${action.type}`);
  }
}
