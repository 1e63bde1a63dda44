import {DAY_MS, MINUTE_MS} from './time';
import {
  CLOCK_SKEW_TOLERANCE_MS,
  MAX_OBSERVATION_DISTANCE_MS,
  READING_LIFETIME_MS,
  selectWaterTemperature,
  type WaterSources,
  type WaterTemperature,
} from './water-temperature';

/** A widget cannot refresh the forecast, so it shows no value this long after the app last ran. */
const WATER_TIMELINE_DURATION_MS = 2 * DAY_MS;

/** Offsets from an hourly row at which it can become, or stop being, the nearest one. */
const OBSERVATION_BOUNDARY_OFFSETS_MS = [
  -MAX_OBSERVATION_DISTANCE_MS,
  -60 * MINUTE_MS,
  -30 * MINUTE_MS,
  MAX_OBSERVATION_DISTANCE_MS + 1,
];
const READING_BOUNDARY_OFFSETS_MS = [
  -CLOCK_SKEW_TOLERANCE_MS,
  READING_LIFETIME_MS,
];

export interface WaterTimelineEntry {
  startEpochMs: number;
  temperature: WaterTemperature | null;
}

function addOffsets(timestamps: string[], offsetsMs: number[]): number[] {
  return timestamps.flatMap(timestamp =>
    offsetsMs.map(offsetMs => Date.parse(timestamp) + offsetMs),
  );
}

/** Returns every change of the displayed temperature from `nowEpochMs`. The last entry is null. */
export function computeWaterTimeline(
  sources: WaterSources,
  nowEpochMs: number,
): WaterTimelineEntry[] {
  const endEpochMs = nowEpochMs + WATER_TIMELINE_DURATION_MS;
  const isInRange = (timestamp: string) =>
    Date.parse(timestamp) > nowEpochMs - READING_LIFETIME_MS &&
    Date.parse(timestamp) <= endEpochMs + MAX_OBSERVATION_DISTANCE_MS;
  const observations = sources.observations.filter(row => isInRange(row.time));
  const readings = sources.readings.filter(row => isInRange(row.takenAt));
  const boundaries = [
    ...addOffsets(
      observations.map(row => row.time),
      OBSERVATION_BOUNDARY_OFFSETS_MS,
    ),
    ...addOffsets(
      readings.map(row => row.takenAt),
      READING_BOUNDARY_OFFSETS_MS,
    ),
  ]
    .filter(epochMs => epochMs > nowEpochMs && epochMs < endEpochMs)
    .sort((left, right) => left - right);

  return [...new Set([nowEpochMs, ...boundaries])]
    .map(startEpochMs => ({
      startEpochMs,
      temperature: selectWaterTemperature(
        {spot: sources.spot, observations, readings},
        startEpochMs,
      ),
    }))
    .concat({startEpochMs: endEpochMs, temperature: null})
    .filter(
      (entry, index, entries) =>
        JSON.stringify(entry.temperature) !==
        JSON.stringify(entries[index - 1]?.temperature),
    );
}
