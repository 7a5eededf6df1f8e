import { FIXED_LEVELS } from "../../dsp/receive/autoContrast";
import { MIN_LEVEL_DB } from "../../dsp/receive/waterfallHistory";

/** Returns drawRaster's blackLevel and whiteLevel for the stored rows. */
export function computeWaterfallLevels(autoLevels, { rxGainDb, autoContrastEnabled }) {
  const { floorDb, ceilingDb } = autoContrastEnabled && autoLevels ? autoLevels : FIXED_LEVELS;
  const convertDbToLevel = (levelDb) => 1 - (levelDb - rxGainDb) / MIN_LEVEL_DB;
  return { blackLevel: convertDbToLevel(floorDb), whiteLevel: convertDbToLevel(ceilingDb) };
}
