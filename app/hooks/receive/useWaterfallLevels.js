import { useSettings } from "../../context/AppSettingsProvider";
import { useWaterfallView } from "../../context/ReceiveProvider";
import { computeWaterfallLevels } from "./waterfallLevels";

export function useWaterfallLevels() {
  const autoLevels = useWaterfallView((view) => view.autoLevels);
  return useSettings((settings) => computeWaterfallLevels(autoLevels, settings));
}
