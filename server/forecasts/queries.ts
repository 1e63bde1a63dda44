import {HOUR_MS, type WaterObservation} from '../../models';
import {
  queryOptionalRow,
  queryRow,
  queryRows,
  type Queryable,
} from '../database/pool';
import type {AirStep, WaterStep} from './met-responses';

/** Covers a dip that is logged up to a day after it took place. */
export const OBSERVATION_RETENTION_MS = 26 * HOUR_MS;

export type SourceName = 'air' | 'water';
export type ObservationRow = Pick<
  WaterObservation,
  'time' | 'waterTempC' | 'airTempC' | 'windMs'
>;

export interface RefreshState {
  nextRefreshAt: string;
  leaseExpiresAt: string | null;
  isStale: boolean;
  /** The older of the sources' fetch times; null until one has answered. */
  fetchedAt: string | null;
}

/** Returns true for the one caller that may refresh. The forecast is stale until that refresh succeeds. */
export async function claimRefresh(
  database: Queryable,
  spotId: string,
  times: {now: Date; nextRefreshAt: Date; leaseExpiresAt: Date},
): Promise<boolean> {
  const {rowCount} = await database.query(
    `INSERT INTO forecasts AS stored (spot_id, attempted_at, next_refresh_at, lease_expires_at, is_stale)
     VALUES ($1, $2, $3, $4, true)
     ON CONFLICT (spot_id) DO UPDATE
       SET attempted_at = $2, next_refresh_at = $3, lease_expires_at = $4, is_stale = true
       WHERE stored.next_refresh_at <= $2`,
    [spotId, times.now, times.nextRefreshAt, times.leaseExpiresAt],
  );
  return rowCount === 1;
}

export async function completeRefresh(
  database: Queryable,
  spotId: string,
  {isStale, nextRefreshAt}: {isStale: boolean; nextRefreshAt: Date},
): Promise<void> {
  await database.query(
    'UPDATE forecasts SET is_stale = $2, next_refresh_at = $3, lease_expires_at = NULL WHERE spot_id = $1',
    [spotId, isStale, nextRefreshAt],
  );
}

export function getRefreshState(
  database: Queryable,
  spotId: string,
): Promise<RefreshState> {
  return queryRow(
    database,
    `SELECT next_refresh_at AS "nextRefreshAt", lease_expires_at AS "leaseExpiresAt", is_stale AS "isStale",
       (SELECT min(fetched_at) FROM forecast_sources WHERE spot_id = $1) AS "fetchedAt"
     FROM forecasts WHERE spot_id = $1`,
    [spotId],
  );
}

export async function findLastModified(
  database: Queryable,
  spotId: string,
  source: SourceName,
): Promise<string | null> {
  const row = await queryOptionalRow<{lastModified: string | null}>(
    database,
    'SELECT last_modified AS "lastModified" FROM forecast_sources WHERE spot_id = $1 AND source = $2',
    [spotId, source],
  );
  return row?.lastModified ?? null;
}

export async function recordSourceFetch(
  database: Queryable,
  spotId: string,
  source: SourceName,
  fetchedAt: Date,
  lastModified: string | null,
): Promise<void> {
  await database.query(
    `INSERT INTO forecast_sources (spot_id, source, fetched_at, last_modified) VALUES ($1, $2, $3, $4)
     ON CONFLICT (spot_id, source) DO UPDATE SET fetched_at = $3, last_modified = $4`,
    [spotId, source, fetchedAt, lastModified],
  );
}

export async function upsertWaterSteps(
  database: Queryable,
  spotId: string,
  steps: WaterStep[],
): Promise<void> {
  await database.query(
    `INSERT INTO water_observations (spot_id, time, water_temp_c)
     SELECT $1, * FROM json_to_recordset($2) AS step(time timestamptz, "waterTempC" float8)
     ON CONFLICT (spot_id, time) DO UPDATE SET water_temp_c = excluded.water_temp_c`,
    [spotId, JSON.stringify(steps)],
  );
}

export async function upsertAirSteps(
  database: Queryable,
  spotId: string,
  steps: AirStep[],
): Promise<void> {
  await database.query(
    `INSERT INTO water_observations (spot_id, time, air_temp_c, wind_ms)
     SELECT $1, * FROM json_to_recordset($2) AS step(time timestamptz, "airTempC" float8, "windMs" float8)
     ON CONFLICT (spot_id, time) DO UPDATE SET air_temp_c = excluded.air_temp_c, wind_ms = excluded.wind_ms`,
    [spotId, JSON.stringify(steps)],
  );
}

export function listObservations(
  database: Queryable,
  spotId: string,
  from: Date,
): Promise<ObservationRow[]> {
  return queryRows(
    database,
    `SELECT time, water_temp_c AS "waterTempC", air_temp_c AS "airTempC", wind_ms AS "windMs"
     FROM water_observations WHERE spot_id = $1 AND time >= $2 ORDER BY time`,
    [spotId, from],
  );
}
