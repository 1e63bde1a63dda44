import {ApiError, createBuddyInputSchema, MAX_BUDDIES} from '../../models';
import {runWithUserLock} from '../accounts/user-queries';
import {idParamsSchema, type Router, type ServerContext} from '../context';
import {assertCountryAllowed} from './country-codes';
import {deleteBuddy, listBuddies, upsertBuddy} from './queries';

export function registerBuddyRoutes(
  router: Router,
  {settings, pool}: ServerContext,
): void {
  router.get('/buddies', ({user}) => listBuddies(pool, user.id));

  router.post(
    '/buddies',
    {schema: {body: createBuddyInputSchema()}},
    async ({user, body}) => {
      assertCountryAllowed(settings, body.phoneE164);
      return runWithUserLock(pool, user.id, async transaction => {
        const buddy = await upsertBuddy(transaction, user.id, body);
        if ((await listBuddies(transaction, user.id)).length > MAX_BUDDIES) {
          throw new ApiError(
            'buddy_limit_reached',
            `An account has at most ${MAX_BUDDIES} buddies`,
          );
        }
        return buddy;
      });
    },
  );

  router.delete(
    '/buddies/:id',
    {schema: {params: idParamsSchema}},
    async ({user, params}, reply) => {
      await deleteBuddy(pool, user.id, params.id);
      return reply.status(204).send();
    },
  );
}
