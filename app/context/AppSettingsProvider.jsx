import { createContext, useContext, useEffect, useState } from "react";
import { createStore, useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import { createSettingsStore } from "../storage/settingsStore";
import { ThemeContext, THEMES } from "../theme/themes";
import { showErrorToast, STORAGE_ADVICE } from "../utils/toasts";
import { useServices } from "./ServicesProvider";

/** A slider changes its setting on every frame; the file is written at most this often. */
const SAVE_INTERVAL_MS = 200;

const SettingsContext = createContext(null);

/** Loads the stored settings into an observable store that writes each change back. */
async function loadSettingsState(fileStore) {
  const { loadSettings, saveSettings } = createSettingsStore(fileStore);
  const storedSettings = await loadSettings();
  const settingsState = createStore(() => storedSettings);
  let saveTimeoutId = null;

  function saveLatestSettings() {
    saveTimeoutId = null;
    saveSettings(settingsState.getState()).catch(() =>
      showErrorToast("Couldn't save settings", STORAGE_ADVICE),
    );
  }

  settingsState.subscribe(() => {
    saveTimeoutId ??= setTimeout(saveLatestSettings, SAVE_INTERVAL_MS);
  });
  return settingsState;
}

function ThemeProvider({ children }) {
  const themeId = useSettings((settings) => settings.theme);
  return <ThemeContext value={THEMES[themeId]}>{children}</ThemeContext>;
}

/** Renders nothing until the settings are loaded, so the first frame has the stored theme. */
export function AppSettingsProvider({ children }) {
  const { fileStore } = useServices();
  const [settingsState, setSettingsState] = useState(null);

  useEffect(() => {
    loadSettingsState(fileStore).then(setSettingsState);
  }, [fileStore]);

  if (!settingsState) return null;
  return (
    <SettingsContext value={settingsState}>
      <ThemeProvider>{children}</ThemeProvider>
    </SettingsContext>
  );
}

export function useSettingsState() {
  return useContext(SettingsContext);
}

export function useSettings(selector = (settings) => settings) {
  return useStore(useSettingsState(), useShallow(selector));
}

/** Returns a function that merges the given fields into the settings. */
export function useUpdateSettings() {
  return useSettingsState().setState;
}
