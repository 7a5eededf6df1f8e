import { shallow } from "zustand/shallow";
import { selectRange } from "../../dsp/frequencyRange";
import { runJob } from "../../dsp/jobs";
import { decodeRecording } from "../../dsp/receive/decodeRecording";
import { measureInputLevel } from "../../dsp/receive/inputLevel";
import { createReceiver } from "../../dsp/receive/receiver";
import { ROW_DURATION_S } from "../../dsp/receive/spectrumAnalyzer";
import { createReducerStore } from "../createReducerStore";
import { INITIAL_RX_SESSION, reduceRxSession } from "./rxSessionReducer";

/** A recording redraws at most this often, so that decoding gets most of the time. */
const RECORDING_REDRAW_INTERVAL_MS = 150;

/** The effects around the RxSession reducer: feeds one input at a time through the receiver. */
export function createRxSession({ audioIn, settingsState, txJobStore, waterfall, captureList }) {
  const { store, dispatch } = createReducerStore(reduceRxSession, INITIAL_RX_SESSION);
  let receiver = null;
  let closeInput = null;
  let decodedRowCount = 0;
  /** The file of a start that waits for the save question; null for the microphone. */
  let pendingFile = null;

  function getSelectedRange() {
    return selectRange(settingsState.getState());
  }

  function openReceiver(recording) {
    const updateCapture = captureList.createCaptureListener();
    decodedRowCount = 0;
    receiver = createReceiver({
      ...getSelectedRange(),
      onRow(levelsDb) {
        decodedRowCount += 1;
        waterfall.pushRow(levelsDb);
      },
      onHeaderTone({ timeMs, frequencyHz }) {
        waterfall.markHeaderTone();
        dispatch({ type: "headerDetected", timeMs, frequencyHz });
      },
      onCapture(capture) {
        updateCapture(capture);
        dispatch({ type: "captureChanged", isReceiving: capture.state === "receiving" });
      },
    });
    dispatch({ type: "inputStarted", startedAt: Date.now(), recording });
  }

  function publishProgress(measurements) {
    waterfall.publishRows();
    const elapsedMs = decodedRowCount * ROW_DURATION_S * 1000;
    dispatch({ type: "samplesDecoded", measurements: { ...measurements, elapsedMs } });
  }

  function endInput(inputEnd) {
    if (!receiver) return;
    closeInput();
    receiver.finish();
    receiver = null;
    waterfall.publishRows();
    dispatch({ type: "inputEnded", inputEnd });
  }

  function startMicrophone() {
    openReceiver(null);
    const stream = audioIn.start({
      onSamples(samples, sampleRateHz) {
        receiver.pushSamples(samples, sampleRateHz);
        publishProgress({ inputSampleRate: sampleRateHz, inputLevel: measureInputLevel(samples) });
      },
      onEnd: endInput,
    });
    closeInput = stream.stop;
  }

  async function startRecording(file) {
    const abortController = new AbortController();
    const { signal } = abortController;
    let redrawTimeMs = 0;
    function onProgress(progress) {
      if (Date.now() - redrawTimeMs < RECORDING_REDRAW_INTERVAL_MS) return;
      redrawTimeMs = Date.now();
      publishProgress({ recording: { name: file.name, progress } });
    }

    openReceiver({ name: file.name, progress: 0 });
    closeInput = () => {
      abortController.abort();
      file.close();
    };
    try {
      await runJob(decodeRecording(file, receiver), { signal, onProgress });
      endInput({ reason: "finished" });
    } catch {
      if (!signal.aborted) endInput({ reason: "failed", cause: "recording" });
    }
  }

  /** The microphone continues the waterfall unless the range changed; a file replaces it. */
  function willClearRows(file) {
    return file !== null || !shallow(waterfall.store.getState().range, getSelectedRange());
  }

  function startInput(file) {
    if (receiver || txJobStore.getState().playback) return file?.close();
    if (willClearRows(file)) waterfall.clearRows(getSelectedRange());
    if (file) startRecording(file);
    else startMicrophone();
  }

  function requestInput(file) {
    if (receiver || !willClearRows(file) || !waterfall.hasUnsavedRows()) return startInput(file);
    pendingFile = file;
    dispatch({ type: "saveQuestionChanged", isAskingToSave: true });
  }

  function answerSaveQuestion(shouldStart) {
    if (!store.getState().isAskingToSave) return;
    dispatch({ type: "saveQuestionChanged", isAskingToSave: false });
    if (shouldStart) startInput(pendingFile);
    else pendingFile?.close();
    pendingFile = null;
  }

  /** Enforces half duplex. Returns the function that releases everything. */
  function connectSession() {
    const unsubscribe = txJobStore.subscribe((job) => {
      if (job.playback) endInput(null);
    });
    return () => {
      unsubscribe();
      endInput(null);
    };
  }

  return {
    store,
    connectSession,
    startListening: () => requestInput(null),
    openRecording: requestInput,
    confirmStart: () => answerSaveQuestion(true),
    cancelStart: () => answerSaveQuestion(false),
    stopInput: () => endInput(null),
  };
}
