import {gzipSync} from 'node:zlib';
import type {FastifyBaseLogger} from 'fastify';
import {LRUCache} from 'lru-cache';
import {
  computeFeelsLikeTemperature,
  FORECAST_HORIZON_MS,
  formatTimestamp,
  HOUR_MS,
  roundNumber,
  type Forecast,
  type Spot,
  type Tier,
} from '../../models';
import type {ServerContext} from '../context';
import {
  listObservations,
  OBSERVATION_RETENTION_MS,
  type ObservationRow,
} from './queries';
import {refreshForecastIfDue} from './refresh';

/** At under 80 kB per spot, the cache holds at most 24 MB. */
const MAX_CACHED_SPOTS = 300;

type BodiesByEncoding = Record<'identity' | 'gzip', Buffer>;

interface CacheEntry {
  createdEpochMs: number;
  expiresEpochMs: number;
  /** Null when no source has answered for the spot. */
  bodiesByTier: Record<Tier, BodiesByEncoding> | null;
}

function getFeelsLikeTemperature({
  airTempC,
  windMs,
}: ObservationRow): number | null {
  return airTempC === null || windMs === null
    ? null
    : roundNumber(computeFeelsLikeTemperature(airTempC, windMs), 2);
}

function serializeForecast(
  forecast: Forecast,
  tier: Tier,
  nowEpochMs: number,
): BodiesByEncoding {
  const horizon = formatTimestamp(nowEpochMs + FORECAST_HORIZON_MS[tier]);
  const observations = forecast.observations.filter(row => row.time <= horizon);
  const identity = Buffer.from(JSON.stringify({...forecast, observations}));
  return {identity, gzip: gzipSync(identity)};
}

/**
 * Caches serialized responses per replica. Stored rows change only at a refresh, and the horizon
 * passes a row only on the hour, so an entry is exact until the earlier of the two.
 */
export function createForecastResponseCache(
  context: ServerContext,
  log: FastifyBaseLogger,
) {
  const {pool, clock} = context;

  async function loadEntry(spot: Spot): Promise<CacheEntry> {
    const {fetchedAt, isStale, nextRefreshAt} = await refreshForecastIfDue({
      ...context,
      spot,
      log,
    });
    const nowEpochMs = clock.getTime();
    const nextHourEpochMs = (Math.floor(nowEpochMs / HOUR_MS) + 1) * HOUR_MS;
    const lifetime = {
      createdEpochMs: nowEpochMs,
      expiresEpochMs: Math.min(Date.parse(nextRefreshAt), nextHourEpochMs),
    };
    if (fetchedAt === null) {
      return {...lifetime, bodiesByTier: null};
    }
    const rows = await listObservations(
      pool,
      spot.id,
      new Date(nowEpochMs - OBSERVATION_RETENTION_MS),
    );
    const observations = rows.map(row => ({
      spotId: spot.id,
      ...row,
      feelsLikeC: getFeelsLikeTemperature(row),
      fetchedAt,
    }));
    const forecast = {fetchedAt, isStale, observations};
    return {
      ...lifetime,
      bodiesByTier: {
        free: serializeForecast(forecast, 'free', nowEpochMs),
        paid: serializeForecast(forecast, 'paid', nowEpochMs),
      },
    };
  }

  // Concurrent requests for one spot share a single call of `fetchMethod`.
  const cache = new LRUCache<Spot, CacheEntry>({
    max: MAX_CACHED_SPOTS,
    fetchMethod: loadEntry,
    ignoreFetchAbort: true,
  });

  return {
    async getResponseBodies(
      spot: Spot,
      tier: Tier,
    ): Promise<BodiesByEncoding | undefined> {
      const nowEpochMs = clock.getTime();
      let entry = cache.get(spot);
      if (
        !entry ||
        nowEpochMs < entry.createdEpochMs ||
        nowEpochMs >= entry.expiresEpochMs
      ) {
        entry = await cache.forceFetch(spot, {forceRefresh: true});
      }
      return entry.bodiesByTier?.[tier];
    },
  };
}
