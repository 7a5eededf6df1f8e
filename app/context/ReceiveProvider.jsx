import { createContext, useContext, useEffect, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import { createReception } from "../hooks/receive/createReception";
import { useSettingsState } from "./AppSettingsProvider";
import { useLog } from "./LogProvider";
import { useServices } from "./ServicesProvider";
import { useTransmitter } from "./TransmitProvider";

const ReceiveContext = createContext(null);

export function ReceiveProvider({ children }) {
  const { audioIn } = useServices();
  const settingsState = useSettingsState();
  const txJobStore = useTransmitter().store;
  const log = useLog();
  const [reception] = useState(() => createReception({ audioIn, settingsState, txJobStore, log }));

  useEffect(() => reception.session.connectSession(), [reception]);

  return <ReceiveContext value={reception}>{children}</ReceiveContext>;
}

export function useReception() {
  return useContext(ReceiveContext);
}

export function useRxSession(selector) {
  return useStore(useReception().session.store, useShallow(selector));
}

export function useWaterfallView(selector) {
  return useStore(useReception().waterfall.store, selector);
}

export function useCaptures() {
  return useStore(useReception().captureList.store, ({ captures }) => captures);
}
