import { useState } from "react";
import { useTransmitter } from "../../context/TransmitProvider";

/**
 * Tracks which sheet that edits the signal is open. Opening one drops a queued SEND, which would
 * otherwise start behind the sheet, with STOP out of reach.
 */
export function useInputSheet() {
  const transmitter = useTransmitter();
  const [openSheetId, setOpenSheetId] = useState(null);

  function openSheet(sheetId) {
    transmitter.cancelRequest();
    setOpenSheetId(sheetId);
  }

  return { openSheetId, openSheet, closeSheet: () => setOpenSheetId(null) };
}
