import {startMetServer} from '../../dev/backend/met-server';
import {HOUR_MS, systemClock} from '../../models';
import {createMetClient} from '../../server/forecasts/met-client';
import {hasPublicData, replayMetResponses} from '../support/public-data';

const POSITION = {lat: 59.90089, lon: 10.7501};
let metServer;
let client;

beforeEach(async () => {
  metServer = await startMetServer(systemClock);
  client = createMetClient({
    baseUrl: metServer.url,
    contact: 'operator@isvak.test',
  });
});
afterEach(() => metServer.stopServer());

function respondWithAir(status, detailsByHour) {
  const timeseries = detailsByHour.map(([hour, details]) => ({
    time: `2027-01-07T${hour}:00:00Z`,
    data: {instant: {details}},
  }));
  metServer.overrideResponse = () => ({
    status,
    body: JSON.stringify({properties: {meta: {}, timeseries}}),
  });
}

test('requests identify the operator and truncate coordinates to four decimals', async () => {
  await client.fetchWater(POSITION, null);
  await client.fetchAir(POSITION, null);
  expect(metServer.requests.map(({url}) => url.pathname + url.search)).toEqual([
    '/weatherapi/oceanforecast/2.0/complete?lat=59.9008&lon=10.7501',
    '/weatherapi/locationforecast/2.0/compact?lat=59.9008&lon=10.7501',
  ]);
  expect(metServer.requests[0].headers['user-agent']).toMatch(
    /^Isvak\/[\d.]+ operator@isvak\.test$/,
  );
});

test('a 203 body is used and flagged, and six-hourly steps are interpolated', async () => {
  respondWithAir(203, [
    ['00', {air_temperature: 0, wind_speed: 6}],
    ['06', {air_temperature: -3, wind_speed: 0}],
  ]);
  const {steps, isDeprecated} = await client.fetchAir(POSITION, null);
  expect(isDeprecated).toBe(true);
  expect(steps.map(step => step.airTempC)).toEqual([
    0, -0.5, -1, -1.5, -2, -2.5, -3,
  ]);
  expect(steps[2]).toMatchObject({time: '2027-01-07T02:00:00.000Z', windMs: 4});
});

test('an implausible value is a failure', async () => {
  respondWithAir(200, [['00', {air_temperature: 273.2, wind_speed: 6}]]);
  await expect(client.fetchAir(POSITION, null)).rejects.toThrow(
    'air_temperature',
  );
});

test('a hanging source times out', async () => {
  metServer.overrideResponse = () => new Promise(() => {});
  const {fetchAir} = createMetClient({
    baseUrl: metServer.url,
    contact: 'operator@isvak.test',
    timeoutMs: 50,
  });
  await expect(fetchAir(POSITION, null)).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

(hasPublicData ? test : test.skip)(
  'recorded inland and winter responses parse',
  async () => {
    metServer.overrideResponse = replayMetResponses({
      ocean: 'ocean-inland-2026-10-15.json',
      location: 'location-compact-oslo-2026-02-06.json',
    });
    expect((await client.fetchWater(POSITION, null)).steps).toEqual([]);
    const {steps} = await client.fetchAir(POSITION, null);
    const temperatures = steps.map(step => step.airTempC);
    expect([Math.min(...temperatures), Math.max(...temperatures)]).toEqual([
      -11.8, -2,
    ]);
    expect(steps).toHaveLength(
      (Date.parse(steps.at(-1).time) - Date.parse(steps[0].time)) / HOUR_MS + 1,
    );
  },
);
