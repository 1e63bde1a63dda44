/** Smooth, deterministic weather that is plausible for the season and latitude. */
import {DAY_MS, roundNumber, type Position} from '../models';

const YEAR_MS = 365.25 * DAY_MS;

function computeCycle(
  epochMs: number,
  periodMs: number,
  peakOffsetMs: number,
): number {
  return Math.cos((2 * Math.PI * (epochMs - peakOffsetMs)) / periodMs);
}

export function computeSampleWeather({lat, lon}: Position, epochMs: number) {
  const latitudeOffset = lat - 58;
  const dailyCycle = computeCycle(epochMs, DAY_MS, 0.6 * DAY_MS);
  const weatherCycle = computeCycle(epochMs, 5.3 * DAY_MS, lon * DAY_MS);
  const waterSeasonC =
    (8.5 - 0.35 * latitudeOffset) *
    computeCycle(epochMs, YEAR_MS, 226 * DAY_MS);
  const airSeasonC = 9.5 * computeCycle(epochMs, YEAR_MS, 203 * DAY_MS);
  return {
    waterTempC: roundNumber(
      10.5 -
        0.3 * latitudeOffset +
        waterSeasonC +
        0.25 * dailyCycle +
        0.6 * weatherCycle,
      1,
    ),
    airTempC: roundNumber(
      8 -
        0.45 * latitudeOffset +
        airSeasonC +
        2 * dailyCycle +
        2 * weatherCycle,
      1,
    ),
    windMs: roundNumber(
      4.5 +
        2.5 * computeCycle(epochMs, 2.1 * DAY_MS, lat * DAY_MS) +
        dailyCycle,
      1,
    ),
  };
}
