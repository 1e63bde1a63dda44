import {
  ApiError,
  DAY_MS,
  entitlementSchema,
  formatTimestamp,
  TRIAL_DURATION_DAYS,
  TRIAL_PRODUCT_ID,
} from '../../models';
import {runWithUserLock} from '../accounts/user-queries';
import type {Router, ServerContext} from '../context';
import {claimTrial, findEntitlement, upsertEntitlement} from './queries';

export function registerEntitlementRoutes(
  router: Router,
  {pool, clock, entitlementVerifier}: ServerContext,
): void {
  router.get('/entitlement', ({user}) => findEntitlement(pool, user.id));

  router.post('/entitlement/trial', ({user}) =>
    runWithUserLock(pool, user.id, async transaction => {
      const expiresAt = formatTimestamp(
        clock.getTime() + TRIAL_DURATION_DAYS * DAY_MS,
      );
      if (!(await claimTrial(transaction, user.id, expiresAt))) {
        throw new ApiError(
          'trial_already_used',
          'The account has already had its trial',
        );
      }
      const currentEntitlement = await findEntitlement(transaction, user.id);
      return currentEntitlement && currentEntitlement.expiresAt > expiresAt
        ? currentEntitlement
        : upsertEntitlement(transaction, {
            userId: user.id,
            productId: TRIAL_PRODUCT_ID,
            expiresAt,
            isTrial: true,
          });
    }),
  );

  router.put(
    '/entitlement',
    {schema: {body: entitlementSchema}},
    async ({user, body}) => {
      if (!(await entitlementVerifier.verifyClaim(user.id, body))) {
        throw new ApiError(
          'purchase_not_verified',
          `The purchase of ${body.productId} could not be verified`,
        );
      }
      return runWithUserLock(pool, user.id, transaction =>
        upsertEntitlement(transaction, {...body, userId: user.id}),
      );
    },
  );
}
