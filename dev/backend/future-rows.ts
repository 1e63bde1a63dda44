/** Removes the rows that an advanced clock left in the future, after the clock has moved back. */
import type {ServerContext} from '../../server/context';

export async function deleteFutureForecasts({
  pool,
  clock,
}: ServerContext): Promise<void> {
  const values = [new Date(clock.getTime())];
  await pool.query('DELETE FROM forecasts WHERE attempted_at > $1', values);
  await pool.query(
    'DELETE FROM forecast_throttle WHERE next_request_at > $1',
    values,
  );
}

export async function deleteFutureRows(context: ServerContext): Promise<void> {
  await deleteFutureForecasts(context);
  await context.pool.query('DELETE FROM check_ins WHERE started_at > $1', [
    new Date(context.clock.getTime()),
  ]);
  await context.pool.query('DELETE FROM rate_limits');
}
