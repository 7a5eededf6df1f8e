import { useEffect, useState } from "react";
import { useTransmitter, useTxJob } from "../../context/TransmitProvider";
import { describeTxJob } from "./txStatus";

const TIMER_INTERVAL_MS = 100;

export function useTxStatus() {
  const transmitter = useTransmitter();
  const job = useTxJob();
  const [elapsedMs, setElapsedMs] = useState(0);
  const hasStarted = job.playback?.hasStarted;

  useEffect(() => {
    if (!hasStarted) return;
    const intervalId = setInterval(
      () => setElapsedMs(transmitter.getElapsedMs()),
      TIMER_INTERVAL_MS,
    );
    return () => {
      clearInterval(intervalId);
      setElapsedMs(0);
    };
  }, [hasStarted, transmitter]);

  return describeTxJob(job, elapsedMs);
}
