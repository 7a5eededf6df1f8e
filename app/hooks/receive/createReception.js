import { showErrorToast } from "../../utils/toasts";
import { createCaptureList } from "./createCaptureList";
import { createPictureSaver } from "./createPictureSaver";
import { createRxSession } from "./createRxSession";
import { createWaterfall } from "./createWaterfall";

/** Wires the input session to the waterfall, the captured pictures and the log. */
export function createReception({ audioIn, settingsState, txJobStore, log }) {
  const saver = createPictureSaver({ log, settingsState });
  const waterfall = createWaterfall();
  const captureList = createCaptureList({
    onCaptureEnded,
    onAnalysisError: () =>
      showErrorToast("Couldn't draw the picture", "You can still save the waterfall."),
  });
  const session = createRxSession({ audioIn, settingsState, txJobStore, waterfall, captureList });

  async function saveCapture(capture) {
    if (await saver.saveCapture(capture)) captureList.markSaved(capture);
  }

  async function onCaptureEnded(capture) {
    if (settingsState.getState().autoSaveEnabled && !capture.isSaved) await saveCapture(capture);
    if (capture.reachedLimit) {
      showErrorToast("Capture reached its six-minute limit", "The part received is kept.");
    }
  }

  return {
    session,
    waterfall,
    captureList,
    saveCapture,
    saveWaterfall: () => saver.saveWaterfall(waterfall),
  };
}
