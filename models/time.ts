export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  /** Returns the current time in milliseconds since the Unix epoch. */
  getTime(): number;
}

export const systemClock: Clock = {getTime: () => Date.now()};

export function formatTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** Returns 2 s after the first failure, doubling up to `maxDelayMs`. */
export function computeBackoffDelay(
  failureCount: number,
  maxDelayMs: number,
): number {
  return Math.min(maxDelayMs, SECOND_MS * 2 ** failureCount);
}
