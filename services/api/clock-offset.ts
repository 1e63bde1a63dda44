import {clampNumber, SECOND_MS, type Clock} from '../../models';
import type {Transport} from './http-client';

/** Wraps `transport` to measure server time minus device time from each response's Date header. */
export function trackClockOffset(
  transport: Transport,
  clock: Clock,
): Transport & {getClockOffset(): number} {
  let offsetMs = 0;
  return {
    baseUrl: transport.baseUrl,
    getClockOffset: () => offsetMs,
    async fetch(url, options) {
      const sentEpochMs = clock.getTime();
      const response = await transport.fetch(url, options);
      const serverEpochMs = Date.parse(response.headers.get('date') ?? '');
      if (response.ok && serverEpochMs) {
        // The smallest offset that fits the round trip, so latency never shifts a correct clock.
        offsetMs = clampNumber(0, {
          min: serverEpochMs - clock.getTime(),
          max: serverEpochMs + SECOND_MS - sentEpochMs,
        });
      }
      return response;
    },
  };
}
