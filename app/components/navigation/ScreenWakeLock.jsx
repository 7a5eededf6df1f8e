import { useKeepAwake } from "expo-keep-awake";
import { useRxSession } from "../../context/ReceiveProvider";
import { useTxJob } from "../../context/TransmitProvider";
import { selectIsActive } from "../../hooks/receive/rxSessionReducer";
import { selectIsSendingOrQueued } from "../../hooks/transmit/txJobReducer";

function ActiveWakeLock() {
  // Releasing the lock rejects if Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Prevents auto-lock, which would background the app and interrupt the audio. */
export default function ScreenWakeLock() {
  const isSending = useTxJob(selectIsSendingOrQueued);
  const isReceiving = useRxSession(selectIsActive);
  return (isSending || isReceiving) && <ActiveWakeLock />;
}
