import type {Buddy, BuddyInput} from '../../models';
import {queryRow, queryRows, type Queryable} from '../database/pool';

const BUDDY_COLUMNS =
  'id, user_id AS "userId", name, phone_e164 AS "phoneE164"';

export function listBuddies(
  database: Queryable,
  userId: string,
): Promise<Buddy[]> {
  return queryRows(
    database,
    `SELECT ${BUDDY_COLUMNS} FROM buddies WHERE user_id = $1 ORDER BY name, id`,
    [userId],
  );
}

/** Adding a number again renames its buddy, which makes a retry harmless. */
export function upsertBuddy(
  database: Queryable,
  userId: string,
  {name, phoneE164}: BuddyInput,
): Promise<Buddy> {
  return queryRow(
    database,
    `INSERT INTO buddies (user_id, name, phone_e164) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, phone_e164) DO UPDATE SET name = $2
     RETURNING ${BUDDY_COLUMNS}`,
    [userId, name, phoneE164],
  );
}

export async function deleteBuddy(
  database: Queryable,
  userId: string,
  buddyId: string,
): Promise<void> {
  await database.query('DELETE FROM buddies WHERE user_id = $1 AND id = $2', [
    userId,
    buddyId,
  ]);
}
