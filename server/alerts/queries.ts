/** The check_ins table as an SMS queue. `attempt_count` identifies the holder of a lease. */
import {queryRow, queryRows, type Queryable} from '../database/pool';

const CLAIM_BATCH_SIZE = 1000;

export interface ClaimedMessage {
  checkInId: string;
  kind: 'alert' | 'follow-up';
  attemptCount: number;
  to: string;
  text: string;
}

export function claimDueMessages(
  database: Queryable,
  now: Date,
  leaseExpiresAt: Date,
): Promise<ClaimedMessage[]> {
  return queryRows(
    database,
    `WITH due AS (
       SELECT id FROM check_ins
       WHERE send_at <= $1 AND (lease_expires_at IS NULL OR lease_expires_at <= $1)
       ORDER BY attempt_count, send_at LIMIT $3 FOR UPDATE SKIP LOCKED
     )
     UPDATE check_ins SET lease_expires_at = $2, attempt_count = attempt_count + 1
     FROM due WHERE check_ins.id = due.id
     RETURNING check_ins.id AS "checkInId", attempt_count AS "attemptCount", buddy_phone_e164 AS "to",
       CASE state WHEN 'active' THEN 'alert' ELSE 'follow-up' END AS kind,
       CASE state WHEN 'active' THEN alert_text ELSE follow_up_text END AS text`,
    [now, leaseExpiresAt, CLAIM_BATCH_SIZE],
  );
}

/** Blocks check-outs of `checkInIds` until the transaction ends, and returns the state of each by id. */
export async function lockCheckInStates(
  transaction: Queryable,
  checkInIds: string[],
): Promise<Map<string, string>> {
  const rows = await queryRows<{id: string; state: string}>(
    transaction,
    'SELECT id, state FROM check_ins WHERE id = ANY($1) FOR SHARE',
    [checkInIds],
  );
  return new Map(rows.map(({id, state}) => [id, state]));
}

async function releaseLease(
  database: Queryable,
  {checkInId, attemptCount}: ClaimedMessage,
  assignments: string,
  values: unknown[] = [],
): Promise<void> {
  await database.query(
    `UPDATE check_ins SET lease_expires_at = NULL, ${assignments} WHERE id = $1 AND attempt_count = $2`,
    [checkInId, attemptCount, ...values],
  );
}

export function recordSuccess(
  database: Queryable,
  message: ClaimedMessage,
  now: Date,
): Promise<void> {
  // A check-out during the alert's send has closed the row and queued the follow-up, which both stay.
  return message.kind === 'alert'
    ? releaseLease(
        database,
        message,
        `alert_sent_at = $3,
         send_at = CASE state WHEN 'active' THEN NULL ELSE send_at END,
         state = CASE state WHEN 'active' THEN 'alerted' ELSE state END`,
        [now],
      )
    : releaseLease(database, message, 'send_at = NULL');
}

export function recordFailure(
  database: Queryable,
  message: ClaimedMessage,
  retryAt: Date,
): Promise<void> {
  return releaseLease(database, message, 'send_at = $3', [retryAt]);
}

/** Reverts the claim of an alert that a check-out preceded. Without an earlier attempt, no follow-up is due. */
export function revertClaim(
  database: Queryable,
  message: ClaimedMessage,
): Promise<void> {
  return releaseLease(
    database,
    message,
    'attempt_count = attempt_count - 1, send_at = CASE WHEN attempt_count > 1 THEN send_at END',
  );
}

export async function countUnsentAlerts(
  database: Queryable,
  dueBefore: Date,
): Promise<number> {
  const sql =
    "SELECT count(*) FROM check_ins WHERE state = 'active' AND due_at < $1";
  return (await queryRow<{count: number}>(database, sql, [dueBefore])).count;
}
