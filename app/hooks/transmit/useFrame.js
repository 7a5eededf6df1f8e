import { useSettings } from "../../context/AppSettingsProvider";
import { getResolutionPreset } from "../../dsp/presets";

/** Returns the selected resolution preset. */
export function useFrame() {
  return useSettings((settings) => getResolutionPreset(settings.resolution));
}
