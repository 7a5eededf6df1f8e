import { useEffect } from "react";
import { Easing, ReduceMotion, useSharedValue, withTiming } from "react-native-reanimated";
import { useTransmitter, useTxJob } from "../../context/TransmitProvider";

/** Returns a shared value that is elapsed / totalMs while the picture is sent, and otherwise 1. */
export function useSendProgress() {
  const transmitter = useTransmitter();
  const playback = useTxJob((job) => (job.state === "sending" ? job.playback : null));
  const progress = useSharedValue(1);

  useEffect(() => {
    const elapsedMs = transmitter.getElapsedMs();
    progress.set(playback ? elapsedMs / playback.totalMs : 1);
    if (!playback?.hasStarted) return;
    // The cursor is a progress indicator, so it also moves with reduced motion.
    const duration = playback.totalMs - elapsedMs;
    progress.set(
      withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [playback, progress, transmitter]);

  return progress;
}
