import {DAY_MS} from '../models';
import {SESSION_LIFETIME_MS} from './accounts/authentication';
import type {Queryable} from './database/pool';
import {OBSERVATION_RETENTION_MS} from './forecasts/queries';

/** Each statement receives the current time minus `retentionMs` as $1. */
const RETENTION_RULES = [
  {retentionMs: 0, sql: 'DELETE FROM sign_in_codes WHERE expires_at < $1'},
  {retentionMs: 0, sql: 'DELETE FROM rate_limits WHERE window_ends_at < $1'},
  {
    retentionMs: SESSION_LIFETIME_MS,
    sql: 'DELETE FROM sessions WHERE last_used_at < $1',
  },
  {
    retentionMs: OBSERVATION_RETENTION_MS,
    sql: 'DELETE FROM water_observations WHERE time < $1',
  },
  {
    retentionMs: DAY_MS,
    sql: 'DELETE FROM early_check_outs WHERE created_at < $1',
  },
  {
    retentionMs: 7 * DAY_MS,
    sql: "DELETE FROM check_ins WHERE state <> 'active' AND due_at < $1",
  },
];

export async function deleteExpiredRows(
  database: Queryable,
  nowEpochMs: number,
): Promise<void> {
  for (const {retentionMs, sql} of RETENTION_RULES) {
    await database.query(sql, [new Date(nowEpochMs - retentionMs)]);
  }
}
