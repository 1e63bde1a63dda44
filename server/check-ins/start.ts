import {
  ApiError,
  formatTimestamp,
  getDayIndex,
  getDayStartTime,
  MAX_ALERTS_PER_DAY,
  MINUTE_MS,
  type CheckIn,
  type CheckInRequest,
  type User,
} from '../../models';
import type {Translator} from '../../translation';
import {assertPaidTier} from '../accounts/authentication';
import {runWithUserLock} from '../accounts/user-queries';
import {composeAlertTexts} from '../alerts/messages';
import {assertCountryAllowed} from '../buddies/country-codes';
import {listBuddies} from '../buddies/queries';
import type {ServerContext} from '../context';
import type {Queryable} from '../database/pool';
import {getSpot} from '../spots/lookup';
import {
  countAlertsSince,
  findCheckIn,
  findOpenCheckIn,
  hasEarlyCheckOut,
  insertCheckIn,
} from './queries';

/** Every precondition applies here. Nothing is checked again when the alert is due. */
async function assertStartAllowed(
  {smsSender, clock}: ServerContext,
  transaction: Queryable,
  user: User,
): Promise<void> {
  assertPaidTier(user);
  if (!smsSender) {
    throw new ApiError('sms_unavailable', 'SMS_GATEWAY_URL is not set');
  }
  if ((await findOpenCheckIn(transaction, user.id))?.state === 'active') {
    throw new ApiError(
      'check_in_already_active',
      'The account already has an active check-in',
    );
  }
  const dayStart = new Date(getDayStartTime(getDayIndex(clock.getTime())));
  if (
    (await countAlertsSince(transaction, user.id, dayStart)) >=
    MAX_ALERTS_PER_DAY
  ) {
    throw new ApiError(
      'alert_limit_reached',
      `The account has reached ${MAX_ALERTS_PER_DAY} alerts today`,
    );
  }
}

/** Returns the stored check-in unchanged when `request.id` is repeated. */
export function startCheckIn(
  context: ServerContext,
  user: User,
  request: CheckInRequest,
  t: Translator,
): Promise<CheckIn> {
  return runWithUserLock(context.pool, user.id, async transaction => {
    const storedCheckIn = await findCheckIn(transaction, user.id, request.id);
    if (storedCheckIn) {
      return storedCheckIn;
    }
    await assertStartAllowed(context, transaction, user);
    const spot = getSpot(context, request.spotId);
    const buddy = (await listBuddies(transaction, user.id)).find(
      ({id}) => id === request.buddyId,
    );
    if (!buddy) {
      throw new ApiError(
        'not_found',
        `The account has no buddy with id ${request.buddyId}`,
      );
    }
    assertCountryAllowed(context.settings, buddy.phoneE164);

    const startEpochMs = context.clock.getTime();
    const checkIn = await insertCheckIn(transaction, {
      id: request.id,
      userId: user.id,
      buddyId: buddy.id,
      buddyName: buddy.name,
      buddyPhoneE164: buddy.phoneE164,
      spotId: spot.id,
      startedAt: formatTimestamp(startEpochMs),
      dueAt: formatTimestamp(
        startEpochMs + request.durationMinutes * MINUTE_MS,
      ),
      state: (await hasEarlyCheckOut(transaction, user.id, request.id))
        ? 'cancelled'
        : 'active',
      ...composeAlertTexts(t, user.displayName ?? '', spot, startEpochMs),
    });
    if (!checkIn) {
      throw new ApiError(
        'not_found',
        `The check-in id ${request.id} is not available to this account`,
      );
    }
    return checkIn;
  });
}
