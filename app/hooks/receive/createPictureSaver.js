import * as Haptics from "expo-haptics";
import { runJob } from "../../dsp/jobs";
import { COLUMN_COUNT, ROW_DURATION_S } from "../../dsp/receive/spectrumAnalyzer";
import { encodeRasterPng } from "../../image/waterfall/drawRaster";
import { getColorTable } from "../../theme/palettes";
import { showErrorToast, showSuccessToast, STORAGE_ADVICE } from "../../utils/toasts";
import { computeWaterfallLevels } from "./waterfallLevels";

/** Saves received pictures to the log as they look on screen. Each function resolves to success. */
export function createPictureSaver({ log, settingsState }) {
  async function saveRaster({ raster, aspectRatio, appearance, range, durationS, ...fields }) {
    const width = Math.max(COLUMN_COUNT, raster.width);
    const height = Math.max(1, Math.round(width / aspectRatio));
    const colorTable = getColorTable(settingsState.getState());
    const pngJob = encodeRasterPng(raster, { width, height }, { ...appearance, colorTable });
    try {
      await log.saveEntry({
        pngBytes: await runJob(pngJob),
        widthPx: width,
        heightPx: height,
        durationS: Math.round(durationS * 10) / 10,
        ...range,
        ...fields,
      });
    } catch {
      showErrorToast("Couldn't save the picture", STORAGE_ADVICE);
      return false;
    }
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    showSuccessToast("Saved to log");
    return true;
  }

  async function saveWaterfall(waterfall) {
    const { raster, range, autoLevels, viewRowCount, viewAspectRatio } = waterfall.store.getState();
    const isSaved = await saveRaster({
      raster,
      range,
      aspectRatio: (viewAspectRatio * viewRowCount) / raster.height,
      appearance: computeWaterfallLevels(autoLevels, settingsState.getState()),
      durationS: raster.height * ROW_DURATION_S,
      headerDetected: waterfall.hasHeaderTone(),
    });
    if (isSaved) waterfall.markRowsSaved();
    return isSaved;
  }

  function saveCapture({ raster, range, isMirrored, isFlipped, durationS, createdAt }) {
    return saveRaster({
      raster,
      range,
      aspectRatio: raster.width / raster.height,
      appearance: { isMirrored, isFlipped },
      durationS,
      createdAt,
      headerDetected: true,
    });
  }

  return { saveWaterfall, saveCapture };
}
