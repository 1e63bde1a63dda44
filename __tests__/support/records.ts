import {randomUUID} from 'node:crypto';
import spots from '../../assets/spots.json';
import {formatTimestamp, HOUR_MS, parseLocalTime} from '../../models';

export const PROPERTY_SEED = 20270107;

export function findSpotByName(name) {
  return spots.find(spot => spot.name === name);
}

export const SEA_SPOT = findSpotByName('Sørenga Sjøbad');
export const LAKE_SPOT = findSpotByName('Sognsvann');

/** Converts Oslo time to a UTC timestamp. */
export function createTimestamp(localTime) {
  return formatTimestamp(parseLocalTime(localTime));
}

export function createDip(localTime = '2027-01-06T07:00', fields = {}) {
  return {
    id: randomUUID(),
    spotId: SEA_SPOT.id,
    startedAt: createTimestamp(localTime),
    durationSec: 120,
    waterTempC: 4,
    sauna: false,
    healthSampleId: null,
    updatedAt: createTimestamp(localTime),
    deleted: false,
    ...fields,
  };
}

export function createReading(localTime, tempC, fields = {}) {
  const takenAt = createTimestamp(localTime);
  return {
    id: randomUUID(),
    spotId: SEA_SPOT.id,
    tempC,
    takenAt,
    updatedAt: takenAt,
    deleted: false,
    ...fields,
  };
}

export function createObservations(firstLocalTime, hourlyTemperatures) {
  return hourlyTemperatures.map((waterTempC, index) => ({
    time: formatTimestamp(parseLocalTime(firstLocalTime) + index * HOUR_MS),
    waterTempC,
  }));
}

export function createArray(length, createItem) {
  return Array.from({length}, (_, index) => createItem(index));
}
