import {
  ApiError,
  checkInExtensionSchema,
  checkInRequestSchema,
  type CheckIn,
} from '../../models';
import {runWithUserLock} from '../accounts/user-queries';
import {idParamsSchema, type Router, type ServerContext} from '../context';
import {getRequestTranslator} from '../request-language';
import {
  closeCheckIn,
  extendCheckIn,
  findCheckIn,
  findOpenCheckIn,
  insertEarlyCheckOut,
} from './queries';
import {startCheckIn} from './start';

function requireCheckIn(checkIn: CheckIn | null, id: string): CheckIn {
  if (!checkIn) {
    throw new ApiError(
      'not_found',
      `The account has no check-in with id ${id}`,
    );
  }
  return checkIn;
}

export function registerCheckInRoutes(
  router: Router,
  context: ServerContext,
): void {
  const {pool, clock} = context;
  const schema = {params: idParamsSchema};

  router.post('/check-ins', {schema: {body: checkInRequestSchema}}, request =>
    startCheckIn(
      context,
      request.user,
      request.body,
      getRequestTranslator(request),
    ),
  );

  router.get('/check-ins/open', ({user}) => findOpenCheckIn(pool, user.id));

  router.get('/check-ins/:id', {schema}, async ({user, params: {id}}) =>
    requireCheckIn(await findCheckIn(pool, user.id, id), id),
  );

  router.post(
    '/check-ins/:id/extend',
    {schema: {...schema, body: checkInExtensionSchema}},
    async ({user, params: {id}, body}) => {
      requireCheckIn(await findCheckIn(pool, user.id, id), id);
      const checkIn = await extendCheckIn(pool, user.id, id, body.minutes);
      if (!checkIn) {
        throw new ApiError(
          'extension_not_allowed',
          `Check-in ${id} is already extended, alerted or closed`,
        );
      }
      return checkIn;
    },
  );

  router.post(
    '/check-ins/:id/check-out',
    // A route-level rate limit has its own counter, so other traffic from the address blocks no check-out.
    {schema, config: {rateLimit: {}}},
    async ({user, params: {id}}) => {
      const closedCheckIn = await runWithUserLock(
        pool,
        user.id,
        async transaction => {
          const now = new Date(clock.getTime());
          await closeCheckIn(transaction, user.id, id, now);
          const checkIn = await findCheckIn(transaction, user.id, id);
          if (!checkIn) {
            // The Start request may still be in transit. It then creates a cancelled check-in.
            await insertEarlyCheckOut(transaction, user.id, id, now);
          }
          return checkIn;
        },
      );
      return requireCheckIn(closedCheckIn, id);
    },
  );
}
