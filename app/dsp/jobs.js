// A job is a generator that yields its progress (0-1) after each short step and returns its result.

/** Leaves part of a 16 ms frame for touch handling and rendering. */
export const CHUNK_BUDGET_MS = 10;

/**
 * Runs steps of the job until another one would exceed CHUNK_BUDGET_MS, and at least one step.
 * Returns the last iterator result.
 */
export function runChunk(job) {
  const chunkStartMs = Date.now();
  let elapsedMs = 0;
  let longestStepMs = 0;
  let result;
  do {
    result = job.next();
    const stepMs = Date.now() - chunkStartMs - elapsedMs;
    longestStepMs = Math.max(longestStepMs, stepMs);
    elapsedMs += stepMs;
  } while (!result.done && elapsedMs + longestStepMs <= CHUNK_BUDGET_MS);
  return result;
}

export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Runs the job in chunks, with an event loop turn before each. Rejects once `signal` is aborted;
 * callers tell cancellation from failure by `signal.aborted`.
 */
export async function runJob(job, { signal, onProgress } = {}) {
  for (;;) {
    await yieldToEventLoop();
    if (signal?.aborted) {
      job.return();
      throw new Error("job aborted by its signal");
    }
    const { done, value } = runChunk(job);
    if (done) return value;
    onProgress?.(value);
  }
}

/** Runs the job without yielding to the event loop. For scripts, benchmarks and tests. */
export function runJobSync(job) {
  let result = job.next();
  while (!result.done) result = job.next();
  return result.value;
}

/** Runs the job as one stage of a larger job, mapping its progress onto start..end. */
export function* scaleProgress(job, start, end) {
  try {
    let result = job.next();
    while (!result.done) {
      yield start + result.value * (end - start);
      result = job.next();
    }
    return result.value;
  } finally {
    job.return();
  }
}
