import {
  getDayIndex,
  groupCreationSchema,
  groupInputSchema,
  groupJoinSchema,
  HOUR_MS,
  resolveSeasonStats,
  type Leaderboard,
} from '../../models';
import {computeKeyedHash} from '../accounts/hashing';
import {runWithUserLock} from '../accounts/user-queries';
import {idParamsSchema, type Router, type ServerContext} from '../context';
import {limitFailures, type SubjectLimit} from '../rate-limits/queries';
import {
  createGroup,
  getMemberGroup,
  joinGroup,
  leaveGroup,
  lockOwnedGroup,
  renameGroup,
} from './membership';
import {deleteGroup, listGroups, listMembers} from './queries';

const JOIN_FAILURES_PER_USER = {
  name: 'join-failures-per-user',
  maxAttempts: 15,
  windowMs: HOUR_MS,
};
const JOIN_FAILURES_PER_IP = {
  name: 'join-failures-per-ip',
  maxAttempts: 1000,
  windowMs: HOUR_MS,
};

export function registerGroupRoutes(
  router: Router,
  {settings, pool, clock}: ServerContext,
): void {
  const schema = {params: idParamsSchema};

  router.get('/groups', ({user}) => listGroups(pool, user.id));

  router.post(
    '/groups',
    {schema: {body: groupCreationSchema}},
    ({user, body}) =>
      runWithUserLock(pool, user.id, transaction =>
        createGroup(transaction, user.id, body, new Date(clock.getTime())),
      ),
  );

  router.post(
    '/groups/join',
    {schema: {body: groupJoinSchema}},
    ({user, body, ip}) => {
      const limits: SubjectLimit[] = [
        [user.id, JOIN_FAILURES_PER_USER],
        [computeKeyedHash(settings, ip), JOIN_FAILURES_PER_IP],
      ];
      return limitFailures(pool, limits, clock.getTime(), () =>
        runWithUserLock(pool, user.id, transaction =>
          joinGroup(transaction, user.id, body.code, new Date(clock.getTime())),
        ),
      );
    },
  );

  router.get(
    '/groups/:id/leaderboard',
    {schema},
    async ({user, params}): Promise<Leaderboard> => {
      const group = await getMemberGroup(pool, user.id, params.id);
      const todayIndex = getDayIndex(clock.getTime());
      const rows = await listMembers(pool, group.id);
      return {
        members: rows.map(({userId, displayName, dipSummary}) => ({
          userId,
          displayName,
          ...resolveSeasonStats(dipSummary, todayIndex),
        })),
      };
    },
  );

  router.patch(
    '/groups/:id',
    {schema: {...schema, body: groupInputSchema}},
    ({user, params, body}) =>
      runWithUserLock(pool, user.id, transaction =>
        renameGroup(transaction, user.id, params.id, body.name),
      ),
  );

  router.delete('/groups/:id', {schema}, async ({user, params}, reply) => {
    await runWithUserLock(pool, user.id, async transaction => {
      const group = await lockOwnedGroup(transaction, user.id, params.id);
      await deleteGroup(transaction, group.id);
    });
    return reply.status(204).send();
  });

  router.post('/groups/:id/leave', {schema}, async ({user, params}, reply) => {
    await runWithUserLock(pool, user.id, transaction =>
      leaveGroup(transaction, user.id, params.id),
    );
    return reply.status(204).send();
  });
}
