import {syncRequestSchema} from '../../models';
import {runWithUserLock} from '../accounts/user-queries';
import type {Router, ServerContext} from '../context';
import {exchangeRecords} from './exchange';

const SYNC_BODY_LIMIT_BYTES = 512 * 1024;

export function registerSyncRoute(
  router: Router,
  {pool, clock}: ServerContext,
): void {
  router.post(
    '/sync',
    {schema: {body: syncRequestSchema}, bodyLimit: SYNC_BODY_LIMIT_BYTES},
    ({user, body}) =>
      runWithUserLock(pool, user.id, transaction =>
        exchangeRecords(transaction, user.id, body, clock.getTime()),
      ),
  );
}
