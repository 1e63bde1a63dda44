import type {Queryable} from '../database/pool';
import {USER_COLUMNS, type UserRow} from './user-queries';

type SessionRow = UserRow & {lastUsedEpochMs: number};

export async function insertSession(
  database: Queryable,
  tokenHash: string,
  userId: string,
  now: Date,
): Promise<void> {
  await database.query(
    'INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES ($1, $2, $3)',
    [tokenHash, userId, now],
  );
}

export async function findSession(
  database: Queryable,
  tokenHash: string,
): Promise<SessionRow | undefined> {
  const {rows} = await database.query<SessionRow>({
    // A prepared statement, because every authenticated request runs it.
    name: 'find-session',
    text: `SELECT ${USER_COLUMNS}, date_part('epoch', last_used_at) * 1000 AS "lastUsedEpochMs"
           FROM sessions JOIN users ON users.id = sessions.user_id
           WHERE token_hash = $1`,
    values: [tokenHash],
  });
  return rows[0];
}

export async function renewSession(
  database: Queryable,
  tokenHash: string,
  now: Date,
): Promise<void> {
  await database.query(
    'UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1',
    [tokenHash, now],
  );
}

export async function deleteSession(
  database: Queryable,
  tokenHash: string,
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [
    tokenHash,
  ]);
}
