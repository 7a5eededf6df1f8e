import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";
import { useLog } from "../../context/LogProvider";
import { truncateName } from "../../storage/logSchema";
import { showErrorToast, STORAGE_ADVICE } from "../../utils/toasts";

/** The draft of an entry's name. It is also saved when the screen closes or the app is left. */
export function useEntryName(entry) {
  const log = useLog();
  const [name, setName] = useState(entry.name);

  function saveName() {
    log
      .renameEntry(entry.id, name.trim())
      .catch(() => showErrorToast("Couldn't save the name", STORAGE_ADVICE));
  }

  const saveLatestName = useEffectEvent(saveName);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => saveLatestName());
    return () => {
      subscription.remove();
      saveLatestName();
    };
  }, []);

  return { name, editName: (text) => setName(truncateName(text)), saveName };
}
