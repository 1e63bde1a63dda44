import {randomLcg} from 'd3-random';
import {v4 as generateUuid} from 'uuid';
import {
  formatTimestamp,
  getDayIndex,
  getDayStartTime,
  getWorkoutKey,
  DAY_MS,
  MINUTE_MS,
  type Dip,
  type Spot,
} from '../models';
import {computeSampleWeather} from './sample-weather';

interface SampleDipOptions {
  dipCount: number;
  /** The dips are spread over this many days before today. */
  dayCount: number;
  /** The first spot is the most frequent. */
  spots: readonly Spot[];
  nowEpochMs: number;
  seed: number;
}

export function createSampleDips({
  dipCount,
  dayCount,
  spots,
  nowEpochMs,
  seed,
}: SampleDipOptions): Omit<Dip, 'userId'>[] {
  const getRandom = randomLcg(seed);
  const getRandomInteger = (limit: number) => Math.floor(getRandom() * limit);
  const todayEpochMs = getDayStartTime(getDayIndex(nowEpochMs));
  return Array.from({length: dipCount}, (_, index) => {
    const id = generateUuid({
      random: Uint8Array.from({length: 16}, () => getRandomInteger(256)),
    });
    const spot = spots[Math.floor(getRandom() ** 3 * spots.length)] as Spot;
    const dayOffset =
      1 + Math.floor(((index + getRandom()) * dayCount) / dipCount);
    const epochMs =
      todayEpochMs -
      dayOffset * DAY_MS +
      (390 + Math.floor(getRandom() ** 2 * 720)) * MINUTE_MS;
    return {
      id,
      spotId: spot.id,
      startedAt: formatTimestamp(epochMs),
      durationSec: 30 * (2 + getRandomInteger(9)),
      waterTempC:
        getRandom() < 0.05
          ? null
          : computeSampleWeather(spot, epochMs).waterTempC,
      sauna: getRandom() < 0.4,
      healthSampleId: getWorkoutKey(id),
      updatedAt: formatTimestamp(epochMs),
      deleted: false,
    };
  });
}
