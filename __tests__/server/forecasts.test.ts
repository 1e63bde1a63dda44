import spots from '../../assets/spots.json';
import {DAY_MS, HOUR_MS, isOutsideWaterModel, MINUTE_MS} from '../../models';
import {reserveRequestTime} from '../../server/forecasts/throttle-queries';
import {getErrorCode, startBackend} from '../support/backend';
import {createArray, LAKE_SPOT, SEA_SPOT} from '../support/records';

let backend;
let metServer;
let api;

beforeEach(async () => {
  backend = await startBackend();
  metServer = Object.assign(backend.metServer, {mode: 'fixed'});
  ({api} = await backend.createAccount());
});

function getForecastAfter(durationMs) {
  backend.advanceClock(durationMs);
  return api.getForecast(SEA_SPOT.id);
}

test('a free account gets 24 hours ahead, and a paid one 7 days', async () => {
  const {fetchedAt, isStale, observations} = await api.getForecast(SEA_SPOT.id);
  expect(isStale).toBe(false);
  expect(observations[0]).toEqual({
    spotId: SEA_SPOT.id,
    time: '2027-01-07T06:00:00.000Z',
    waterTempC: 6.1,
    airTempC: -2,
    windMs: 5,
    feelsLikeC: -7.44,
    fetchedAt,
  });
  expect(observations.at(-1).time).toBe('2027-01-08T06:00:00.000Z');
  await api.startTrial();
  expect(
    (await api.getForecast(SEA_SPOT.id)).observations.at(-2),
  ).toMatchObject({time: '2027-01-14T05:00:00.000Z', airTempC: -2});
});

test('a lake has no water value, and the ocean model is not asked', async () => {
  const {observations} = await api.getForecast(LAKE_SPOT.id);
  expect(new Set(observations.map(row => row.waterTempC))).toEqual(
    new Set([null]),
  );
  expect(metServer.requests.map(request => request.product)).toEqual([
    'location',
  ]);
});

test.each([
  ['an empty series', () => Object.assign(metServer, {mode: 'uncovered'})],
  [
    'status 422',
    () =>
      Object.assign(metServer, {
        overrideResponse: ({product}) =>
          product === 'ocean' ? {status: 422} : undefined,
      }),
  ],
])(
  '%s marks a sea spot as uncovered, not as failed',
  async (_, configureSource) => {
    configureSource();
    expect(isOutsideWaterModel(await api.getForecast(SEA_SPOT.id))).toBe(true);
  },
);

test('a spot is refreshed after 30 minutes, and not before Expires', async () => {
  await getForecastAfter(0);
  await getForecastAfter(29 * MINUTE_MS);
  expect(metServer.requests).toHaveLength(2);

  metServer.overrideResponse = ({epochMs}) => ({
    status: 304,
    headers: {Expires: new Date(epochMs + HOUR_MS).toUTCString()},
  });
  const revalidated = await getForecastAfter(2 * MINUTE_MS);
  expect(metServer.requests[2].headers['if-modified-since']).toMatch(
    /^Thu, 07 Jan 2027 06:10:\d\d GMT$/,
  );
  expect(revalidated).toMatchObject({
    isStale: false,
    fetchedAt: expect.stringContaining('T06:41'),
  });
  expect(revalidated.observations[0].waterTempC).toBe(6.1);

  await getForecastAfter(59 * MINUTE_MS);
  expect(metServer.requests).toHaveLength(4);
  await getForecastAfter(2 * MINUTE_MS);
  expect(metServer.requests).toHaveLength(6);
});

test.each([
  {status: 503},
  {status: 403},
  {status: 429},
  {status: 200, body: '<html>'},
  {status: 200, body: '{"properties":{"meta":{},"timeseries":[]}}'},
  {
    status: 200,
    body: '{"properties":{"meta":{"error":"no data"},"timeseries":[]}}',
  },
])(
  'the response %j leaves the cache, marks it stale and counts toward the 30 minutes',
  async response => {
    const cached = await getForecastAfter(0);
    metServer.overrideResponse = () => response;
    expect(await getForecastAfter(31 * MINUTE_MS)).toEqual({
      ...cached,
      isStale: true,
    });
    metServer.overrideResponse = undefined;
    expect((await getForecastAfter(29 * MINUTE_MS)).isStale).toBe(true);
    expect((await getForecastAfter(2 * MINUTE_MS)).isStale).toBe(false);
  },
);

test('air and water fail independently, and fetchedAt is the older of the two', async () => {
  const {fetchedAt} = await getForecastAfter(0);
  Object.assign(metServer, {
    mode: 'seasonal',
    overrideResponse: ({product}) =>
      product === 'ocean' ? {status: 500} : undefined,
  });
  const forecast = await getForecastAfter(31 * MINUTE_MS);
  expect(forecast).toMatchObject({fetchedAt, isStale: true});
  expect(forecast.observations[0].waterTempC).toBe(6.1);
  expect(forecast.observations[0].airTempC).not.toBe(-2);
});

test('without a cache, a failed source gives every waiting request 503', async () => {
  metServer.mode = 'unavailable';
  const codes = await Promise.all(
    createArray(10, () => getErrorCode(api.getForecast(SEA_SPOT.id))),
  );
  expect(codes).toEqual(Array(10).fill('forecast_unavailable'));
  expect(metServer.requests).toHaveLength(2);
});

test('past rows stay for a day', async () => {
  await getForecastAfter(0);
  expect((await getForecastAfter(16 * HOUR_MS)).observations[0].time).toBe(
    '2027-01-07T06:00:00.000Z',
  );
  expect((await getForecastAfter(2 * DAY_MS)).observations[0].time).toBe(
    '2027-01-08T21:00:00.000Z',
  );
});

test('status 429 suspends the requests for every spot until Retry-After', async () => {
  metServer.overrideResponse = () => ({
    status: 429,
    headers: {'Retry-After': '300'},
  });
  await getErrorCode(api.getForecast(SEA_SPOT.id));
  metServer.overrideResponse = undefined;
  backend.advanceClock(4 * MINUTE_MS);
  expect(await getErrorCode(api.getForecast(spots[0].id))).toBe(
    'forecast_unavailable',
  );
  expect(metServer.requests).toHaveLength(2);
  backend.advanceClock(MINUTE_MS);
  expect((await api.getForecast(spots[0].id)).isStale).toBe(false);
});

test('concurrent refreshes are spaced to at most 20 requests a second, and a long queue is refused', async () => {
  const reservations = await Promise.all(
    createArray(100, () => reserveRequestTime(backend.context.pool, 0)),
  );
  const times = reservations.filter(epochMs => epochMs !== null);
  const refreshCounts = times.map(
    start =>
      times.filter(epochMs => epochMs >= start && epochMs <= start + 1000)
        .length,
  );
  expect(2 * Math.max(...refreshCounts)).toBeLessThanOrEqual(20);
  expect(times).toHaveLength(65);
});
