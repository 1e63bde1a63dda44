import {getAlertTime, type CheckIn} from '../../models';
import type {AlertTexts} from '../alerts/messages';
import {queryOptionalRow, queryRow, type Queryable} from '../database/pool';

const CHECK_IN_COLUMNS = `
  id, user_id AS "userId", buddy_id AS "buddyId", buddy_name AS "buddyName", buddy_phone_e164 AS "buddyPhoneE164",
  spot_id AS "spotId", started_at AS "startedAt", due_at AS "dueAt", is_extended AS "isExtended", state,
  alert_sent_at AS "alertSentAt"`;

export function findCheckIn(
  database: Queryable,
  userId: string,
  id: string,
): Promise<CheckIn | null> {
  return queryOptionalRow(
    database,
    `SELECT ${CHECK_IN_COLUMNS} FROM check_ins WHERE user_id = $1 AND id = $2`,
    [userId, id],
  );
}

/** Returns the active check-in, or else the latest alerted one. */
export function findOpenCheckIn(
  database: Queryable,
  userId: string,
): Promise<CheckIn | null> {
  return queryOptionalRow(
    database,
    `SELECT ${CHECK_IN_COLUMNS} FROM check_ins WHERE user_id = $1 AND state IN ('active', 'alerted')
     ORDER BY state = 'active' DESC, started_at DESC LIMIT 1`,
    [userId],
  );
}

export async function countAlertsSince(
  database: Queryable,
  userId: string,
  since: Date,
): Promise<number> {
  // A send that timed out may have been delivered, so every check-in with an attempt counts.
  const sql = `SELECT count(*) FROM check_ins
               WHERE user_id = $1 AND attempt_count > 0 AND coalesce(alert_sent_at, due_at) >= $2`;
  return (await queryRow<{count: number}>(database, sql, [userId, since]))
    .count;
}

/** Returns null when another account's check-in has the id. */
export function insertCheckIn(
  database: Queryable,
  checkIn: Omit<CheckIn, 'isExtended' | 'alertSentAt'> & AlertTexts,
): Promise<CheckIn | null> {
  const sendAt =
    checkIn.state === 'active'
      ? new Date(getAlertTime(Date.parse(checkIn.dueAt)))
      : null;
  return queryOptionalRow(
    database,
    `INSERT INTO check_ins (id, user_id, buddy_id, buddy_name, buddy_phone_e164, alert_text, follow_up_text,
       spot_id, started_at, due_at, state, send_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT (id) DO NOTHING
     RETURNING ${CHECK_IN_COLUMNS}`,
    [
      checkIn.id,
      checkIn.userId,
      checkIn.buddyId,
      checkIn.buddyName,
      checkIn.buddyPhoneE164,
      checkIn.alertText,
      checkIn.followUpText,
      checkIn.spotId,
      checkIn.startedAt,
      checkIn.dueAt,
      checkIn.state,
      sendAt,
    ],
  );
}

/** Returns null after an earlier extension, a send attempt or a check-out. */
export function extendCheckIn(
  database: Queryable,
  userId: string,
  id: string,
  minutes: number,
): Promise<CheckIn | null> {
  return queryOptionalRow(
    database,
    `UPDATE check_ins SET is_extended = true,
       due_at = due_at + make_interval(mins => $3), send_at = send_at + make_interval(mins => $3)
     WHERE user_id = $1 AND id = $2 AND state = 'active' AND NOT is_extended AND attempt_count = 0
     RETURNING ${CHECK_IN_COLUMNS}`,
    [userId, id, minutes],
  );
}

/** Cancels the alert, and queues the follow-up if an alert was attempted. Idempotent. */
export async function closeCheckIn(
  database: Queryable,
  userId: string,
  id: string,
  now: Date,
): Promise<void> {
  await database.query(
    `UPDATE check_ins SET state = 'closed', send_at = CASE WHEN attempt_count > 0 THEN $3::timestamptz END
     WHERE user_id = $1 AND id = $2 AND state IN ('active', 'alerted')`,
    [userId, id, now],
  );
}

export async function insertEarlyCheckOut(
  database: Queryable,
  userId: string,
  id: string,
  now: Date,
): Promise<void> {
  await database.query(
    'INSERT INTO early_check_outs (user_id, check_in_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [userId, id, now],
  );
}

export async function hasEarlyCheckOut(
  database: Queryable,
  userId: string,
  id: string,
): Promise<boolean> {
  const sql =
    'SELECT FROM early_check_outs WHERE user_id = $1 AND check_in_id = $2';
  return (await database.query(sql, [userId, id])).rowCount === 1;
}
