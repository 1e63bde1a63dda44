/** A stand-in for api.met.no that follows its HTTP format and caching headers. */
import type {IncomingHttpHeaders} from 'node:http';
import {
  DAY_MS,
  formatTimestamp,
  HOUR_MS,
  MINUTE_MS,
  type Clock,
  type Position,
} from '../../models';
import type {ForecastMode} from '../control-api';
import {computeSampleWeather} from '../sample-weather';
import {startHttpServer} from './loopback';

const FIXED_WEATHER = {waterTempC: 6.1, airTempC: -2, windMs: 5};
const HOURLY_AIR_STEP_COUNT = 52;

interface MetRequest {
  product: 'ocean' | 'location';
  url: URL;
  headers: IncomingHttpHeaders;
  epochMs: number;
}

interface MetResponse {
  status: number;
  headers?: Record<string, string>;
  body?: string;
}

function createBody(
  {product, epochMs}: MetRequest,
  position: Position,
  mode: ForecastMode,
) {
  const startEpochMs = Math.floor(epochMs / HOUR_MS) * HOUR_MS;
  const endEpochMs = (Math.floor(epochMs / DAY_MS) + 9) * DAY_MS;
  const isUncovered = product === 'ocean' && mode === 'uncovered';
  const timeseries = Array.from(
    {length: (endEpochMs - startEpochMs) / HOUR_MS},
    (_, index) => startEpochMs + index * HOUR_MS,
  )
    .filter(
      (stepEpochMs, index) =>
        product === 'ocean' ||
        index < HOURLY_AIR_STEP_COUNT ||
        stepEpochMs % (6 * HOUR_MS) === 0,
    )
    .map(stepEpochMs => {
      const {waterTempC, airTempC, windMs} =
        mode === 'fixed'
          ? FIXED_WEATHER
          : computeSampleWeather(position, stepEpochMs);
      const details =
        product === 'ocean'
          ? {sea_water_temperature: waterTempC}
          : {air_temperature: airTempC, wind_speed: windMs};
      return {
        time: formatTimestamp(stepEpochMs).replace('.000', ''),
        data: {instant: {details}},
      };
    });
  return {
    type: 'Feature',
    geometry: {type: 'Point', coordinates: [position.lon, position.lat]},
    properties: {
      meta: {
        updated_at: formatTimestamp(startEpochMs),
        ...(isUncovered && {error: 'no data at the given location'}),
      },
      timeseries: isUncovered ? [] : timeseries,
    },
  };
}

function createResponse(request: MetRequest, mode: ForecastMode): MetResponse {
  const coordinates = ['lat', 'lon'].map(
    name => request.url.searchParams.get(name) ?? '',
  );
  const isIdentified = /^\S+\/\S+ \S+/.test(
    request.headers['user-agent'] ?? '',
  );
  if (
    !isIdentified ||
    !coordinates.every(text => /^-?\d+(\.\d{1,4})?$/.test(text))
  ) {
    return {status: 403, body: 'Forbidden'};
  }
  if (mode === 'unavailable') {
    return {status: 503, body: 'Service Unavailable'};
  }
  const [lat = 0, lon = 0] = coordinates.map(Number);
  return {
    status: 200,
    headers: {
      'Content-Type': 'application/json',
      'Last-Modified': new Date(request.epochMs).toUTCString(),
      Expires: new Date(request.epochMs + 30 * MINUTE_MS).toUTCString(),
    },
    body: JSON.stringify(createBody(request, {lat, lon}, mode)),
  };
}

interface MetControls {
  mode: ForecastMode;
  requests: MetRequest[];
  /** Replaces the generated response unless it yields undefined. */
  overrideResponse?(
    request: MetRequest,
  ): MetResponse | undefined | Promise<MetResponse | undefined>;
}

export async function startMetServer(clock: Clock) {
  const controls: MetControls = {mode: 'seasonal', requests: []};
  const server = await startHttpServer(
    async ({url = '', headers}, response) => {
      const request: MetRequest = {
        product: url.startsWith('/weatherapi/oceanforecast/')
          ? 'ocean'
          : 'location',
        url: new URL(url, server.url),
        headers,
        epochMs: clock.getTime(),
      };
      controls.requests.push(request);
      const result =
        (await controls.overrideResponse?.(request)) ??
        createResponse(request, controls.mode);
      response.writeHead(result.status, result.headers).end(result.body);
    },
  );
  return Object.assign(controls, server);
}
