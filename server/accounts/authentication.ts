import type {FastifyRequest} from 'fastify';
import {ApiError, DAY_MS, HOUR_MS, type User} from '../../models';
import type {Router, ServerContext} from '../context';
import {hashToken} from './hashing';
import {findSession, renewSession} from './session-queries';
import {addTier} from './user-queries';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireAuthentication`. */
    user: User;
  }
}

export const SESSION_LIFETIME_MS = 365 * DAY_MS;
const SESSION_RENEWAL_INTERVAL_MS = HOUR_MS;

export function getTokenHash(request: FastifyRequest): string {
  return hashToken(
    /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '',
  );
}

export function requireAuthentication(
  router: Router,
  {pool, clock}: Pick<ServerContext, 'pool' | 'clock'>,
): void {
  router.decorateRequest('user');
  // preParsing runs after the rate limiter and before the body is read.
  router.addHook('preParsing', async request => {
    const nowEpochMs = clock.getTime();
    const tokenHash = getTokenHash(request);
    const session = await findSession(pool, tokenHash);
    if (
      !session ||
      nowEpochMs - session.lastUsedEpochMs > SESSION_LIFETIME_MS
    ) {
      throw new ApiError(
        'unauthorized',
        'The bearer token is missing, revoked or expired',
      );
    }
    const {lastUsedEpochMs, ...userRow} = session;
    if (nowEpochMs - lastUsedEpochMs > SESSION_RENEWAL_INTERVAL_MS) {
      await renewSession(pool, tokenHash, new Date(nowEpochMs));
    }
    request.user = addTier(userRow, nowEpochMs);
  });
}

export function assertPaidTier(user: User): void {
  if (user.tier !== 'paid') {
    throw new ApiError(
      'paid_tier_required',
      'The account has no current entitlement',
    );
  }
}
