/** Selects the values that a spot shows at a given time. */
import type {WaterObservation} from './forecast';
import type {UserReading} from './reading';
import type {Spot} from './spot';
import {HOUR_MS, MINUTE_MS} from './time';

export const READING_LIFETIME_MS = 6 * HOUR_MS;
export const MAX_OBSERVATION_DISTANCE_MS = 90 * MINUTE_MS;
/** A reading from a device whose clock is ahead by at most this much applies immediately. */
export const CLOCK_SKEW_TOLERANCE_MS = 2 * MINUTE_MS;

export type WaterTemperature =
  | {source: 'reading'; tempC: number; reading: UserReading}
  | {source: 'estimate'; tempC: number};

export interface WaterSources {
  spot: Pick<Spot, 'id' | 'type'>;
  observations: readonly WaterObservation[];
  readings: readonly UserReading[];
}

export function findNearestObservation(
  observations: readonly WaterObservation[],
  field: 'waterTempC' | 'airTempC',
  epochMs: number,
): WaterObservation | null {
  let nearest: WaterObservation | null = null;
  let nearestDistanceMs = MAX_OBSERVATION_DISTANCE_MS;
  for (const observation of observations) {
    const distanceMs = Math.abs(Date.parse(observation.time) - epochMs);
    if (observation[field] !== null && distanceMs <= nearestDistanceMs) {
      nearest = observation;
      nearestDistanceMs = distanceMs;
    }
  }
  return nearest;
}

function isReadingCurrent(
  reading: Pick<UserReading, 'takenAt'>,
  epochMs: number,
): boolean {
  const ageMs = epochMs - Date.parse(reading.takenAt);
  return ageMs >= -CLOCK_SKEW_TOLERANCE_MS && ageMs < READING_LIFETIME_MS;
}

/** The latest `takenAt` wins; `updatedAt` breaks a tie, so a correction replaces the earlier value. */
function selectLaterReading(
  left: UserReading | null,
  right: UserReading,
): UserReading {
  return left && left.takenAt + left.updatedAt > right.takenAt + right.updatedAt
    ? left
    : right;
}

export function selectWaterTemperature(
  {spot, observations, readings}: WaterSources,
  epochMs: number,
): WaterTemperature | null {
  const reading = readings
    .filter(
      row =>
        row.spotId === spot.id &&
        !row.deleted &&
        isReadingCurrent(row, epochMs),
    )
    .reduce<UserReading | null>(selectLaterReading, null);
  if (reading) {
    return {source: 'reading', tempC: reading.tempC, reading};
  }
  if (spot.type === 'lake') {
    return null;
  }
  const tempC =
    findNearestObservation(observations, 'waterTempC', epochMs)?.waterTempC ??
    null;
  return tempC === null ? null : {source: 'estimate', tempC};
}
