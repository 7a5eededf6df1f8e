import { createStore } from "zustand";
import { createLogStore } from "../../storage/logStore";

/** The stored log as observable state. Entries change only after their write has succeeded. */
export function createLog(fileStore) {
  const logStore = createLogStore(fileStore);
  // status: "loading" | "ready" | "error"
  const store = createStore(() => ({ status: "loading", entries: [], wasRecovered: false }));

  function publishEntries(entries) {
    store.setState({ status: "ready", entries });
  }

  async function loadEntries() {
    store.setState({ status: "loading" });
    try {
      store.setState({ ...(await logStore.loadLog()), status: "ready" });
    } catch {
      store.setState({ status: "error" });
    }
  }

  return {
    store,
    loadEntries,
    saveEntry: (fields) => logStore.saveLogEntry(fields).then(publishEntries),
    renameEntry: (id, name) => logStore.renameLogEntry(id, name).then(publishEntries),
    deleteEntry: (id) => logStore.deleteLogEntry(id).then(publishEntries),
    getImageUri: logStore.getImageUri,
  };
}
