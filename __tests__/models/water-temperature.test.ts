import fc from 'fast-check';
import {
  buildWaterSeries,
  computeWaterTimeline,
  formatTimestamp,
  HOUR_MS,
  MINUTE_MS,
  parseLocalTime,
  selectWaterTemperature,
} from '../../models';
import {
  createObservations,
  createReading,
  LAKE_SPOT,
  PROPERTY_SEED,
  SEA_SPOT,
} from '../support/records';

const observations = createObservations('2027-01-07T03:00', [
  5.8,
  null,
  6,
  6.1,
]);

function selectAtTime(time, sources) {
  return selectWaterTemperature(
    {spot: SEA_SPOT, observations, readings: [], ...sources},
    parseLocalTime(`2027-01-07T${time}`),
  );
}

test.each([
  ['05:29', 6],
  ['05:31', 6.1],
  ['03:55', 5.8],
  ['07:30', 6.1],
  ['07:31', undefined],
  ['09:00', undefined],
])(
  'the estimate at %s from a series that ends at 06:00 is %s',
  (time, expectedTempC) => {
    expect(selectAtTime(time)?.tempC).toBe(expectedTempC);
  },
);

test('a reading of 0 °C replaces the estimate for six hours', () => {
  const readings = [createReading('2027-01-07T00:00', 0)];
  expect(selectAtTime('05:59', {readings})).toMatchObject({
    source: 'reading',
    tempC: 0,
  });
  expect(selectAtTime('06:00', {readings})).toEqual({
    source: 'estimate',
    tempC: 6.1,
  });
});

test('the latest takenAt wins among the live readings of the spot', () => {
  const readings = [
    createReading('2027-01-07T05:00', 2),
    createReading('2027-01-07T04:00', 1, {
      updatedAt: '2027-01-07T05:00:00.000Z',
    }),
    createReading('2027-01-07T05:30', 3, {deleted: true}),
    createReading('2027-01-07T05:40', 4, {spotId: LAKE_SPOT.id}),
    createReading('2027-01-07T07:00', 5),
  ];
  expect(selectAtTime('06:00', {readings}).tempC).toBe(2);
});

test('a lake never shows a model value', () => {
  expect(selectAtTime('06:00', {spot: LAKE_SPOT})).toBeNull();
});

test('a chart series has gaps where data is missing', () => {
  const series = buildWaterSeries(
    observations,
    parseLocalTime('2027-01-07T03:20'),
    4 * HOUR_MS,
  );
  expect(series.map(point => point.tempC)).toEqual([5.8, null, 6, 6.1, null]);
});

test('the widget timeline equals the Spot screen at every time', () => {
  const nowEpochMs = parseLocalTime('2027-01-07T06:10');
  const readingArbitrary = fc.integer({min: -500, max: 200}).map(minutes =>
    createReading('2027-01-07', minutes, {
      takenAt: formatTimestamp(nowEpochMs + minutes * MINUTE_MS),
    }),
  );
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(null, 1, 2, 3), {maxLength: 12}),
      fc.array(readingArbitrary, {maxLength: 3}),
      (temperatures, readings) => {
        const sources = {
          spot: SEA_SPOT,
          observations: createObservations('2027-01-07T05:00', temperatures),
          readings,
        };
        const timeline = computeWaterTimeline(sources, nowEpochMs);
        for (
          let epochMs = nowEpochMs;
          epochMs < nowEpochMs + 14 * HOUR_MS;
          epochMs += 10 * MINUTE_MS
        ) {
          expect(
            timeline.findLast(entry => entry.startEpochMs <= epochMs)
              .temperature,
          ).toEqual(selectWaterTemperature(sources, epochMs));
        }
      },
    ),
    {seed: PROPERTY_SEED},
  );
});
