import {ApiError, MAX_FOLLOWED_SPOTS} from '../../models';
import {assertPaidTier} from '../accounts/authentication';
import {runWithUserLock} from '../accounts/user-queries';
import type {Router, ServerContext} from '../context';
import {getSpot, spotParamsSchema} from './lookup';
import {
  deleteFollowedSpot,
  insertFollowedSpot,
  listFollowedSpots,
} from './queries';

export function registerFollowedSpotRoutes(
  router: Router,
  context: ServerContext,
): void {
  const {pool} = context;
  const schema = {params: spotParamsSchema};

  // A free account's rows stay stored, and reappear on renewal.
  router.get('/followed-spots', async ({user}) =>
    user.tier === 'paid' ? listFollowedSpots(pool, user.id) : [],
  );

  router.put('/followed-spots/:id', {schema}, async ({user, params}) => {
    assertPaidTier(user);
    const spot = getSpot(context, params.id);
    return runWithUserLock(pool, user.id, async transaction => {
      await insertFollowedSpot(transaction, user.id, spot.id);
      const followedSpots = await listFollowedSpots(transaction, user.id);
      if (followedSpots.length > MAX_FOLLOWED_SPOTS) {
        throw new ApiError(
          'spot_limit_reached',
          `An account follows at most ${MAX_FOLLOWED_SPOTS} extra spots`,
        );
      }
      return followedSpots;
    });
  });

  router.delete(
    '/followed-spots/:id',
    {schema},
    async ({user, params}, reply) => {
      await deleteFollowedSpot(pool, user.id, params.id);
      return reply.status(204).send();
    },
  );
}
