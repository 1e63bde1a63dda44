/** Keeps all replicas together under MET Norway's cap of 20 requests per second. */
import {queryOptionalRow, type Queryable} from '../database/pool';

/** A refresh makes at most two requests, so this spacing allows 16 per second. */
const REFRESH_SPACING_MS = 125;
const MAX_QUEUE_DELAY_MS = 8000;

/** Returns the time at which the caller may refresh one spot, or null when that is too far ahead. */
export async function reserveRequestTime(
  database: Queryable,
  nowEpochMs: number,
): Promise<number | null> {
  const row = await queryOptionalRow<{reservedAt: string}>(
    database,
    `INSERT INTO forecast_throttle AS stored (next_request_at) VALUES ($1::timestamptz + $2::interval)
     ON CONFLICT (id) DO UPDATE SET next_request_at = greatest(stored.next_request_at, $1) + $2
       WHERE stored.next_request_at <= $3
     RETURNING next_request_at - $2 AS "reservedAt"`,
    [
      new Date(nowEpochMs),
      `${REFRESH_SPACING_MS} ms`,
      new Date(nowEpochMs + MAX_QUEUE_DELAY_MS),
    ],
  );
  return row && Date.parse(row.reservedAt);
}

export async function suspendRequests(
  database: Queryable,
  until: Date,
): Promise<void> {
  await database.query(
    'UPDATE forecast_throttle SET next_request_at = greatest(next_request_at, $1)',
    [until],
  );
}
