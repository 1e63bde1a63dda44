import {
  formatIsoDate,
  getCurrentOrNextSeason,
  getDayIndex,
  seasonPlanInputSchema,
} from '../../models';
import {runWithUserLock} from '../accounts/user-queries';
import type {Router, ServerContext} from '../context';
import {deleteSeasonPlan, findSeasonPlan, upsertSeasonPlan} from './queries';

export function registerSeasonPlanRoutes(
  router: Router,
  {pool, clock}: ServerContext,
): void {
  router.get('/season-plan', ({user}) => findSeasonPlan(pool, user.id));

  router.put(
    '/season-plan',
    {schema: {body: seasonPlanInputSchema}},
    ({user, body}) => {
      const season = getCurrentOrNextSeason(
        body.kind,
        getDayIndex(clock.getTime()),
      );
      return runWithUserLock(pool, user.id, transaction =>
        upsertSeasonPlan(transaction, {
          ...body,
          userId: user.id,
          start: formatIsoDate(season.firstDayIndex),
          end: formatIsoDate(season.lastDayIndex),
        }),
      );
    },
  );

  router.delete('/season-plan', async ({user}, reply) => {
    await deleteSeasonPlan(pool, user.id);
    return reply.status(204).send();
  });
}
