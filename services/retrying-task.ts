import {computeBackoffDelay, MINUTE_MS} from '../models';

const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export interface RetryingTask {
  /** Runs the task now, or once more after the current run. Resolves when idle, and never rejects. */
  requestRun(): Promise<void>;
  /** Aborts the task's signal, cancels its retry and waits for the current run. */
  stopTask(): Promise<void>;
}

/** Runs `runTask` one call at a time, and retries a rejected run with exponential backoff. */
export function createRetryingTask(
  runTask: (signal: AbortSignal) => Promise<void>,
): RetryingTask {
  const abortController = new AbortController();
  const {signal} = abortController;
  let currentRun: Promise<void> = Promise.resolve();
  let isQueued = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runQueuedTask() {
    isQueued = false;
    clearTimeout(retryTimer);
    if (signal.aborted) {
      return;
    }
    try {
      await runTask(signal);
      failureCount = 0;
    } catch {
      failureCount++;
      retryTimer = setTimeout(
        requestRun,
        computeBackoffDelay(failureCount, MAX_RETRY_DELAY_MS),
      );
    }
  }

  function requestRun() {
    if (!isQueued) {
      isQueued = true;
      currentRun = currentRun.then(runQueuedTask);
    }
    return currentRun;
  }

  return {
    requestRun,
    async stopTask() {
      abortController.abort();
      await currentRun;
      clearTimeout(retryTimer);
    },
  };
}
