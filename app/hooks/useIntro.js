import { useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";
import { useUpdateSettings } from "../context/AppSettingsProvider";

/** The intro's page and choices. Nothing is stored before the end, so Skip leaves the defaults. */
export function useIntro() {
  const updateSettings = useUpdateSettings();
  const [pageIndex, setPageIndex] = useState(0);
  const [enhanceEnabled, setEnhanceEnabled] = useState(null);

  useEffect(() => {
    if (Platform.OS !== "android" || pageIndex === 0) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setPageIndex(pageIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [pageIndex]);

  return {
    pageIndex,
    enhanceEnabled,
    setEnhanceEnabled,
    showNextPage: () => setPageIndex(pageIndex + 1),
    skipIntro: () => updateSettings({ introCompleted: true }),
    finishIntro: (callsign) =>
      updateSettings({
        introCompleted: true,
        enhanceEnabled,
        autoContrastEnabled: enhanceEnabled,
        callsign,
      }),
  };
}
