import { useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";
import { useUpdateSettings } from "../context/AppSettingsProvider";

/** The intro's page and choices. A choice is stored by its page's button, never by Skip. */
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

  function showNextPage() {
    setPageIndex(pageIndex + 1);
  }

  function confirmEncoder() {
    updateSettings({ enhanceEnabled, autoContrastEnabled: enhanceEnabled });
    showNextPage();
  }

  return {
    pageIndex,
    enhanceEnabled,
    setEnhanceEnabled,
    showNextPage,
    confirmEncoder,
    skipIntro: () => updateSettings({ introCompleted: true }),
    finishIntro: (callsign) => updateSettings({ introCompleted: true, callsign }),
  };
}
