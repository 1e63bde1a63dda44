import {ALERT_GRACE_PERIOD_MS, ApiError} from '../../models';
import {countUnsentAlerts} from '../alerts/queries';
import type {Router, ServerContext} from '../context';

/** Exceeds one lease plus the recovery delay, so that a routine restart does not fail the check. */
const MAX_ALERT_LATENESS_MS = 30_000;

export function registerHealthRoute(
  router: Router,
  {pool, clock}: ServerContext,
): void {
  router.get('/health', async () => {
    const dueBefore = new Date(
      clock.getTime() - ALERT_GRACE_PERIOD_MS - MAX_ALERT_LATENESS_MS,
    );
    const overdueCount = await countUnsentAlerts(pool, dueBefore).catch(() => {
      throw new ApiError('unhealthy', 'The database is unavailable');
    });
    if (overdueCount > 0) {
      throw new ApiError(
        'unhealthy',
        `Alerts overdue by more than ${MAX_ALERT_LATENESS_MS} ms: ${overdueCount}`,
      );
    }
    return {status: 'ok'};
  });
}
