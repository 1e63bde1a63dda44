/** Fixed-window attempt counters that all replicas share. */
import {ApiError} from '../../models';
import {queryOptionalRow, type Queryable} from '../database/pool';

interface RateLimit {
  name: string;
  maxAttempts: number;
  windowMs: number;
}

export type SubjectLimit = [subject: string, limit: RateLimit];

/** Counts one attempt against each limit in order, and throws at the first that is exhausted. */
export async function consumeAttempt(
  database: Queryable,
  limits: SubjectLimit[],
  nowEpochMs: number,
): Promise<void> {
  for (const [subject, {name, maxAttempts, windowMs}] of limits) {
    const counter = await queryOptionalRow(
      database,
      `INSERT INTO rate_limits AS stored (subject, name, attempt_count, window_ends_at)
       VALUES ($1, $2, 1, $4)
       ON CONFLICT (subject, name) DO UPDATE SET
         attempt_count = CASE WHEN stored.window_ends_at <= $3 THEN 1 ELSE stored.attempt_count + 1 END,
         window_ends_at = CASE WHEN stored.window_ends_at <= $3 THEN $4 ELSE stored.window_ends_at END
       WHERE stored.window_ends_at <= $3 OR stored.attempt_count < $5
       RETURNING attempt_count`,
      [
        subject,
        name,
        new Date(nowEpochMs),
        new Date(nowEpochMs + windowMs),
        maxAttempts,
      ],
    );
    if (!counter) {
      throw new ApiError(
        'rate_limited',
        `Exceeded ${name}: ${maxAttempts} attempts per ${windowMs / 1000} s`,
      );
    }
  }
}

/** Counts before `operation` and refunds on success, so that concurrent guesses cannot exceed a limit. */
export async function limitFailures<Result>(
  database: Queryable,
  limits: SubjectLimit[],
  nowEpochMs: number,
  operation: () => Promise<Result>,
): Promise<Result> {
  await consumeAttempt(database, limits, nowEpochMs);
  const result = await operation();
  for (const [subject, {name}] of limits) {
    await database.query(
      'UPDATE rate_limits SET attempt_count = greatest(0, attempt_count - 1) WHERE subject = $1 AND name = $2',
      [subject, name],
    );
  }
  return result;
}

export async function deleteRateLimits(
  database: Queryable,
  subjects: string[],
): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE subject = ANY($1)', [
    subjects,
  ]);
}
