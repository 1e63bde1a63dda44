import {
  signInRequestSchema,
  signInVerificationSchema,
  userPatchSchema,
} from '../../models';
import type {Router, ServerContext} from '../context';
import {leaveAllGroups} from '../groups/membership';
import {deleteRateLimits} from '../rate-limits/queries';
import {getSpot} from '../spots/lookup';
import {getTokenHash} from './authentication';
import {deleteSignInCode} from './code-queries';
import {computeKeyedHash} from './hashing';
import {deleteSession} from './session-queries';
import {sendSignInCode, verifySignInCode} from './sign-in';
import {addTier, deleteUser, runWithUserLock, updateUser} from './user-queries';

export function registerSignInRoutes(
  router: Router,
  context: ServerContext,
): void {
  router.post(
    '/auth/request',
    {schema: {body: signInRequestSchema}},
    async (request, reply) => {
      await sendSignInCode(context, request, request.body.email);
      return reply.status(204).send();
    },
  );

  router.post(
    '/auth/verify',
    {schema: {body: signInVerificationSchema}},
    request => verifySignInCode(context, request.ip, request.body),
  );
}

export function registerAccountRoutes(
  router: Router,
  context: ServerContext,
): void {
  const {settings, pool, clock} = context;

  router.post('/auth/sign-out', async (request, reply) => {
    await deleteSession(pool, getTokenHash(request));
    return reply.status(204).send();
  });

  router.get('/me', async ({user}) => user);

  router.patch(
    '/me',
    {schema: {body: userPatchSchema}},
    async ({user, body}) => {
      const patch = {
        ...body,
        homeSpotId: body.homeSpotId && getSpot(context, body.homeSpotId).id,
      };
      const userRow = await runWithUserLock(pool, user.id, transaction =>
        updateUser(transaction, user.id, patch),
      );
      return addTier(userRow, clock.getTime());
    },
  );

  router.delete('/me', async ({user}, reply) => {
    const emailHash = computeKeyedHash(settings, user.email);
    // Outside the user lock: verification locks the code first and the user second.
    await deleteSignInCode(pool, emailHash);
    await runWithUserLock(pool, user.id, async transaction => {
      await leaveAllGroups(transaction, user.id);
      await deleteRateLimits(transaction, [user.id, emailHash]);
      await deleteUser(transaction, user.id);
    });
    return reply.status(204).send();
  });
}
