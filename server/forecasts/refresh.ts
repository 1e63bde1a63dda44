import {setTimeout as sleep} from 'node:timers/promises';
import type {FastifyBaseLogger} from 'fastify';
import {
  clampNumber,
  DAY_MS,
  FORECAST_REFRESH_INTERVAL_MS,
  HOUR_MS,
  MINUTE_MS,
  type Spot,
} from '../../models';
import type {ServerContext} from '../context';
import {ThrottledError, type SourceResponse} from './met-client';
import type {WaterStep} from './met-responses';
import {
  claimRefresh,
  completeRefresh,
  findLastModified,
  getRefreshState,
  listObservations,
  recordSourceFetch,
  upsertAirSteps,
  upsertWaterSteps,
  type RefreshState,
  type SourceName,
} from './queries';
import {reserveRequestTime, suspendRequests} from './throttle-queries';

/** Exceeds the maximum queue delay plus the request timeout. */
const REFRESH_LEASE_MS = 20_000;
const LEASE_POLL_INTERVAL_MS = 50;
/** Applies when the throttle refused the refresh, so that no request reached the source. */
const THROTTLED_RETRY_DELAY_MS = 10_000;
const SUSPENSION_RANGE_MS = {min: MINUTE_MS, max: HOUR_MS};

interface RefreshJob extends Pick<
  ServerContext,
  'pool' | 'clock' | 'forecastClient'
> {
  spot: Spot;
  log: FastifyBaseLogger;
}

/** Returns the response's expiry time, or null after a failure, which leaves the stored rows unchanged. */
async function refreshSource<Step>(
  {pool, clock, spot, log, requestedAt}: RefreshJob & {requestedAt: Date},
  source: SourceName,
  fetchSource: (
    spot: Spot,
    lastModified: string | null,
  ) => Promise<SourceResponse<Step>>,
  storeSteps: (steps: Step[]) => Promise<void>,
): Promise<number | null> {
  try {
    const response = await fetchSource(
      spot,
      await findLastModified(pool, spot.id, source),
    );
    if (response.isDeprecated) {
      log.warn(
        {source},
        'MET Norway answered 203: the product version is deprecated',
      );
    }
    if (response.steps) {
      await storeSteps(response.steps);
    }
    await recordSourceFetch(
      pool,
      spot.id,
      source,
      requestedAt,
      response.lastModified,
    );
    return response.expiresEpochMs;
  } catch (error) {
    log.warn({err: error, source, spotId: spot.id}, 'Forecast refresh failed');
    if (error instanceof ThrottledError) {
      await suspendRequests(
        pool,
        new Date(
          clock.getTime() +
            clampNumber(error.retryAfterMs, SUSPENSION_RANGE_MS),
        ),
      );
    }
    return null;
  }
}

async function storeWaterSteps(
  {pool, clock, spot}: RefreshJob,
  steps: WaterStep[],
): Promise<void> {
  if (steps.length > 0) {
    return upsertWaterSteps(pool, spot.id, steps);
  }
  // Accepting "no data" here would present the cached values under a new fetch time.
  const cachedRows = await listObservations(
    pool,
    spot.id,
    new Date(clock.getTime()),
  );
  if (cachedRows.some(row => row.waterTempC !== null)) {
    throw new Error(
      'The ocean model returned no data for a spot with cached values',
    );
  }
}

async function refreshForecast(job: RefreshJob): Promise<void> {
  const {pool, clock, forecastClient, spot} = job;
  const requestEpochMs = await reserveRequestTime(pool, clock.getTime());
  if (requestEpochMs === null) {
    const nextRefreshAt = new Date(clock.getTime() + THROTTLED_RETRY_DELAY_MS);
    return completeRefresh(pool, spot.id, {isStale: true, nextRefreshAt});
  }
  await sleep(Math.max(0, requestEpochMs - clock.getTime()));

  const sourceJob = {...job, requestedAt: new Date(requestEpochMs)};
  const expiryTimes = await Promise.all([
    refreshSource(sourceJob, 'air', forecastClient.fetchAir, steps =>
      upsertAirSteps(pool, spot.id, steps),
    ),
    // For a lake, the ocean model would answer with a sea point up to 10 km away.
    ...(spot.type === 'sea'
      ? [
          refreshSource(sourceJob, 'water', forecastClient.fetchWater, steps =>
            storeWaterSteps(job, steps),
          ),
        ]
      : []),
  ]);
  const nextRefreshEpochMs = clampNumber(
    Math.max(...expiryTimes.map(epochMs => epochMs ?? 0)),
    {
      min: requestEpochMs + FORECAST_REFRESH_INTERVAL_MS,
      max: requestEpochMs + DAY_MS,
    },
  );
  await completeRefresh(pool, spot.id, {
    isStale: expiryTimes.includes(null),
    nextRefreshAt: new Date(nextRefreshEpochMs),
  });
}

/** Refreshes the spot's forecast if it is due, or waits for the replica that is refreshing it. */
export async function refreshForecastIfDue(
  job: RefreshJob,
): Promise<RefreshState> {
  const {pool, clock, spot} = job;
  const nowEpochMs = clock.getTime();
  const isClaimed = await claimRefresh(pool, spot.id, {
    now: new Date(nowEpochMs),
    nextRefreshAt: new Date(nowEpochMs + FORECAST_REFRESH_INTERVAL_MS),
    leaseExpiresAt: new Date(nowEpochMs + REFRESH_LEASE_MS),
  });
  if (isClaimed) {
    await refreshForecast(job);
  }
  let state = await getRefreshState(pool, spot.id);
  while (
    state.leaseExpiresAt &&
    Date.parse(state.leaseExpiresAt) > clock.getTime()
  ) {
    await sleep(LEASE_POLL_INTERVAL_MS);
    state = await getRefreshState(pool, spot.id);
  }
  return state;
}
