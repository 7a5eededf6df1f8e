import { createContext, useContext, useEffect, useState } from "react";
import { useStore } from "zustand";
import { createTransmitter } from "../hooks/transmit/createTransmitter";
import { createAudioCache } from "../storage/audioCache";
import { useSettingsState } from "./AppSettingsProvider";
import { useServices } from "./ServicesProvider";
import { useTextTypeface } from "./TypefaceProvider";

const TransmitContext = createContext(null);

export function TransmitProvider({ children }) {
  const { audioOut, audioRoute, fileStore } = useServices();
  const settingsState = useSettingsState();
  const typeface = useTextTypeface();
  const [audioCache] = useState(() => createAudioCache(fileStore));
  const [transmitter] = useState(() =>
    createTransmitter({ audioOut, audioRoute, audioCache, settingsState, typeface }),
  );

  useEffect(() => {
    audioCache.clearWavs();
    return transmitter.connectTransmitter();
  }, [audioCache, transmitter]);

  return <TransmitContext value={transmitter}>{children}</TransmitContext>;
}

export function useTransmitter() {
  return useContext(TransmitContext);
}

export function useTxJob(selector) {
  return useStore(useTransmitter().store, selector);
}

export function useIsSending() {
  return useTxJob((job) => job.playback !== null);
}
