import type {Pool} from 'pg';
import {ApiError, deriveTier, type User, type UserPatch} from '../../models';
import {
  queryOptionalRow,
  queryRow,
  runInTransaction,
  type Queryable,
} from '../database/pool';

export type UserRow = Omit<User, 'tier'>;

export const USER_COLUMNS = `
  users.id, email, display_name AS "displayName", home_spot_id AS "homeSpotId",
  (SELECT expires_at FROM entitlements WHERE entitlements.user_id = users.id) AS "paidUntil",
  trial_ends_at AS "trialEndsAt", health_sync AS "healthSync", created_at AS "createdAt"`;

export function addTier(row: UserRow, nowEpochMs: number): User {
  return {...row, tier: deriveTier(row.paidUntil, nowEpochMs)};
}

export function findOrCreateUser(
  database: Queryable,
  email: string,
  now: Date,
): Promise<UserRow> {
  return queryRow(
    database,
    `INSERT INTO users (email, created_at) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
     RETURNING ${USER_COLUMNS}`,
    [email, now],
  );
}

export function updateUser(
  database: Queryable,
  userId: string,
  patch: UserPatch,
): Promise<UserRow> {
  return queryRow(
    database,
    `UPDATE users SET
       display_name = coalesce($2, display_name),
       home_spot_id = coalesce($3, home_spot_id),
       health_sync = coalesce($4, health_sync)
     WHERE id = $1
     RETURNING ${USER_COLUMNS}`,
    [userId, patch.displayName, patch.homeSpotId, patch.healthSync],
  );
}

/** Cascades to every table that references the user, except `groups`. */
export async function deleteUser(
  database: Queryable,
  userId: string,
): Promise<void> {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}

/**
 * Runs `operation` in a transaction that holds the user's row lock. One user's writes are thereby
 * serial, and none overlaps account deletion. Lock order is user, then group.
 */
export function runWithUserLock<Result>(
  pool: Pool,
  userId: string,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async transaction => {
    const row = await queryOptionalRow(
      transaction,
      'SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE',
      [userId],
    );
    if (!row) {
      throw new ApiError('unauthorized', 'The account no longer exists');
    }
    return operation(transaction);
  });
}
