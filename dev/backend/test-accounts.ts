import {randomUUID} from 'node:crypto';
import {getDayIndex, getSeason, type SignInResponse} from '../../models';
import {issueToken} from '../../server/accounts/sign-in';
import {
  addTier,
  deleteUser,
  runWithUserLock,
  updateUser,
} from '../../server/accounts/user-queries';
import type {ServerContext} from '../../server/context';
import {leaveAllGroups} from '../../server/groups/membership';
import {exchangeRecords} from '../../server/sync/exchange';
import {createSampleDips} from '../sample-dips';

const DEMO_EMAIL = 'demo@isvak.test';
const DEMO_SPOT_NAMES = ['Sørenga Sjøbad', 'Tjuvholmen', 'Sognsvann'];
export const DEFAULT_HOME_SPOT_ID = 'osm-way-1552566191';

export interface TestAccountOptions {
  email?: string;
  displayName?: string;
  homeSpotId?: string;
  dips?: unknown[];
}

/** Signs in without a code. A new account is onboarded and receives `dips`. */
export async function signInTestAccount(
  {pool, clock}: Pick<ServerContext, 'pool' | 'clock'>,
  {
    email = `${randomUUID()}@isvak.test`,
    displayName = 'Bather',
    homeSpotId = DEFAULT_HOME_SPOT_ID,
    dips = [],
  }: TestAccountOptions = {},
): Promise<SignInResponse> {
  const nowEpochMs = clock.getTime();
  const {token, user} = await issueToken(pool, email, new Date(nowEpochMs));
  if (user.displayName !== null) {
    return {token, user};
  }
  const userRow = await runWithUserLock(pool, user.id, async transaction => {
    await exchangeRecords(
      transaction,
      user.id,
      {cursor: null, dips, readings: []},
      nowEpochMs,
    );
    return updateUser(transaction, user.id, {displayName, homeSpotId});
  });
  return {token, user: addTier(userRow, nowEpochMs)};
}

/** The demo account has dips in the current and the previous season. */
export function signInDemoAccount(
  context: ServerContext,
): Promise<SignInResponse> {
  const nowEpochMs = context.clock.getTime();
  const todayIndex = getDayIndex(nowEpochMs);
  const dayCount =
    todayIndex -
    getSeason(getSeason(todayIndex).firstDayIndex - 1).firstDayIndex;
  const allSpots = [...context.spotsById.values()];
  const demoSpots = DEMO_SPOT_NAMES.flatMap(
    name => allSpots.find(spot => spot.name === name) ?? [],
  );
  const spots = demoSpots.length > 0 ? demoSpots : allSpots;
  const dips = createSampleDips({
    dipCount: Math.round(dayCount / 4.5),
    dayCount,
    spots,
    nowEpochMs,
    seed: 1,
  });
  return signInTestAccount(context, {
    email: DEMO_EMAIL,
    displayName: 'Demo',
    homeSpotId: spots[0]?.id,
    dips,
  });
}

export async function deleteDemoAccount({
  pool,
  clock,
}: ServerContext): Promise<void> {
  const {user} = await issueToken(pool, DEMO_EMAIL, new Date(clock.getTime()));
  await runWithUserLock(pool, user.id, async transaction => {
    await leaveAllGroups(transaction, user.id);
    await deleteUser(transaction, user.id);
  });
}
