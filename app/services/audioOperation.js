const TICK_MS = 100;

export const FAILED = { reason: "failed" };

export function createInterruption(cause) {
  return { reason: "interrupted", cause };
}

/**
 * The lifetime of one playback or capture. `onRelease` runs once, as soon as it ends or is stopped.
 * `onEnd` runs at most once, never synchronously, and never after stop().
 */
export function createAudioOperation({ onRelease, onEnd }) {
  let isActive = true;
  let isStopped = false;
  let watchdog = null;

  // Counts ticks rather than time: a blocked JavaScript thread delays native events too, and must
  // not pass for a silent device.
  const intervalId = setInterval(() => {
    if (!watchdog) return;
    watchdog.remainingMs -= TICK_MS;
    if (watchdog.remainingMs <= 0) end(watchdog.result);
  }, TICK_MS);

  function release() {
    isActive = false;
    clearInterval(intervalId);
    onRelease();
  }

  function end(result) {
    if (!isActive) return;
    Promise.resolve().then(() => {
      if (!isStopped) onEnd(result);
    });
    release();
  }

  function stop() {
    isStopped = true;
    if (isActive) release();
  }

  /** Ends the operation with `result` after timeoutMs, unless set again before then. */
  function setWatchdog(timeoutMs, result) {
    watchdog = { remainingMs: timeoutMs, result };
  }

  return { isActive: () => isActive, end, stop, setWatchdog };
}
