import { createContext, useContext, useEffect, useState } from "react";
import { useStore } from "zustand";
import { createLog } from "../hooks/log/createLog";
import { useServices } from "./ServicesProvider";

const LogContext = createContext(null);

export function LogProvider({ children }) {
  const { fileStore } = useServices();
  const [log] = useState(() => createLog(fileStore));

  useEffect(() => {
    log.loadEntries();
  }, [log]);

  return <LogContext value={log}>{children}</LogContext>;
}

export function useLog() {
  return useContext(LogContext);
}

export function useLogState(selector) {
  return useStore(useLog().store, selector);
}
