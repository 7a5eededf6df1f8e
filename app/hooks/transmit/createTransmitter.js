import { AppState } from "react-native";
import { shallow } from "zustand/shallow";
import { getResolutionPreset } from "../../dsp/presets";
import { computeTotalMs } from "../../dsp/transmit/encodeTransmission";
import { createReducerStore } from "../createReducerStore";
import { createEncodeScheduler } from "./createEncodeScheduler";
import { createPlayback } from "./createPlayback";
import { prepareTransmission } from "./prepareTransmission";
import { selectSignalSettings } from "./signalSettings";
import { INITIAL_TX_JOB, reduceTxJob } from "./txJobReducer";

const LONG_SEND_MS = 3 * 60 * 1000;

/**
 * The effects around the TxJob reducer. Playback starts only in requestPlayback, or when the
 * encode that it queued for finishes. No React effect starts it, since effects can run again.
 */
export function createTransmitter({ audioOut, audioRoute, audioCache, settingsState, typeface }) {
  const { store, dispatch } = createReducerStore(reduceTxJob, INITIAL_TX_JOB);
  const playback = createPlayback({ audioOut, audioCache, dispatch });
  const getSignalSettings = () => selectSignalSettings(settingsState.getState());
  let isLicenceAcknowledged = false;

  const scheduler = createEncodeScheduler({
    audioCache,
    createJob() {
      const { source, adjustments } = store.getState();
      return prepareTransmission({ source, adjustments, typeface }, getSignalSettings());
    },
    onProgress: (progress) => dispatch({ type: "encodeProgressed", progress }),
    onError: (errorCode) => dispatch({ type: "encodeFailed", errorCode }),
    onFinish(result) {
      dispatch({ type: "encodeFinished", result });
      if (store.getState().sendQueued) playback.playPicture(store.getState());
    },
  });

  function handleInputChange() {
    playback.endPlayback(null);
    if (store.getState().source === null) return;
    dispatch({ type: "encodeScheduled" });
    scheduler.scheduleEncode();
  }

  function findConfirmation(kind, isDurationConfirmed) {
    if (!isLicenceAcknowledged && !settingsState.getState().licenceAckHidden)
      return { step: "licence", kind };
    if (kind === "levelCheck" || isDurationConfirmed) return null;
    const signalSettings = getSignalSettings();
    const totalMs = computeTotalMs(getResolutionPreset(signalSettings.resolution), signalSettings);
    return totalMs > LONG_SEND_MS ? { step: "duration", kind, totalMs } : null;
  }

  function cancelRequest() {
    dispatch({ type: "requestCancelled" });
  }

  function stopSending() {
    cancelRequest();
    playback.endPlayback(null);
  }

  /** AudioOut interrupts what it plays; this also covers what has not reached it yet. */
  function interruptSending(cause) {
    const playbackEnd = { reason: "interrupted", cause };
    if (store.getState().sendQueued) dispatch({ type: "queueInterrupted", playbackEnd });
    playback.endPlayback(playbackEnd);
  }

  function requestPlayback(kind, isDurationConfirmed = false) {
    const job = store.getState();
    const hasPicture = job.state === "ready" || job.state === "encoding";
    if (job.playback || (kind === "picture" && !hasPicture)) return cancelRequest();

    const confirmation = findConfirmation(kind, isDurationConfirmed);
    if (confirmation) dispatch({ type: "confirmationRequested", confirmation });
    else if (kind === "levelCheck") playback.playLevelCheck(getSignalSettings());
    else if (job.state === "ready") playback.playPicture(job);
    else dispatch({ type: "sendQueued" });
  }

  function confirmRequest() {
    const { confirmation } = store.getState();
    if (!confirmation) return;
    if (confirmation.step === "licence") isLicenceAcknowledged = true;
    requestPlayback(confirmation.kind, confirmation.step === "duration");
  }

  /** Subscribes to settings, app state and route. Returns the function that releases everything. */
  function connectTransmitter() {
    const unsubscribeSettings = settingsState.subscribe((settings, previousSettings) => {
      if (!shallow(selectSignalSettings(settings), selectSignalSettings(previousSettings))) {
        handleInputChange();
      }
      if (previousSettings.licenceAckHidden && !settings.licenceAckHidden) {
        isLicenceAcknowledged = false;
      }
    });
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") interruptSending("background");
    });
    const unsubscribeRoute = audioRoute.subscribeToDeviceChanges(() => interruptSending("route"));
    return () => {
      unsubscribeSettings();
      appStateSubscription.remove();
      unsubscribeRoute();
      stopSending();
      scheduler.cancelEncode();
    };
  }

  return {
    store,
    connectTransmitter,
    setSource(source) {
      dispatch({ type: "sourceChanged", source });
      handleInputChange();
    },
    setAdjustments(adjustments) {
      dispatch({ type: "adjustmentsChanged", adjustments });
      handleInputChange();
    },
    /** Restarts the debounce for a drag movement that left the snapped range unchanged. */
    postponeEncode() {
      if (store.getState().state === "encoding") handleInputChange();
    },
    retryEncode: handleInputChange,
    requestSend: () => requestPlayback("picture"),
    requestLevelCheck: () => requestPlayback("levelCheck"),
    confirmRequest,
    cancelRequest,
    stopSending,
    getElapsedMs: playback.getElapsedMs,
  };
}
