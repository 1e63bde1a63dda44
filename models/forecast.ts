import {DAY_MS, HOUR_MS, MINUTE_MS} from './time';
import type {Tier} from './user';

export const FORECAST_REFRESH_INTERVAL_MS = 30 * MINUTE_MS;

export const FORECAST_HORIZON_MS: Record<Tier, number> = {
  free: DAY_MS,
  paid: 7 * DAY_MS,
};

export interface WaterObservation {
  spotId: string;
  time: string;
  waterTempC: number | null;
  /** Air values are null where only the ocean model has answered. */
  airTempC: number | null;
  windMs: number | null;
  feelsLikeC: number | null;
  fetchedAt: string;
}

export interface Forecast {
  fetchedAt: string;
  /** True when the latest refresh of either source failed. */
  isStale: boolean;
  observations: WaterObservation[];
}

export interface SeriesPoint {
  epochMs: number;
  tempC: number | null;
}

/** Returns one point per hour from the current hour through `horizonMs`, null where data is missing. */
export function buildWaterSeries(
  observations: readonly WaterObservation[],
  nowEpochMs: number,
  horizonMs: number,
): SeriesPoint[] {
  const temperaturesByTime = new Map(
    observations.map(row => [Date.parse(row.time), row.waterTempC]),
  );
  const startEpochMs = Math.floor(nowEpochMs / HOUR_MS) * HOUR_MS;
  return Array.from({length: horizonMs / HOUR_MS + 1}, (_, hourOffset) => {
    const epochMs = startEpochMs + hourOffset * HOUR_MS;
    return {epochMs, tempC: temperaturesByTime.get(epochMs) ?? null};
  });
}

/** Returns the start of UTC day 5 after the fetch, where the ocean model's series is discontinuous. */
export function getUncertaintyStartTime(forecast: Forecast): number {
  return (Math.floor(Date.parse(forecast.fetchedAt) / DAY_MS) + 5) * DAY_MS;
}

/** True when both sources answered and the ocean model has no value for the spot. */
export function isOutsideWaterModel(forecast: Forecast): boolean {
  return (
    !forecast.isStale &&
    forecast.observations.every(row => row.waterTempC === null)
  );
}
