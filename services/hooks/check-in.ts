import {MINUTE_MS, type CheckIn} from '../../models';
import {useAccount} from '../contexts/account-context';
import {useStore} from './store';
import {useClockValue} from './time';

export interface OpenCheckIn extends Pick<
  CheckIn,
  'buddyName' | 'buddyPhoneE164'
> {
  phase: 'unconfirmed' | 'active' | 'overdue' | 'alerted' | 'checkOutQueued';
  /** The earliest possible deadline while `checkIn` is null. */
  dueEpochMs: number;
  /** Null until the server confirms the Start. */
  checkIn: CheckIn | null;
}

export function useOpenCheckIn(): OpenCheckIn | null {
  const {pendingStart, checkIn, isCheckOutQueued} = useStore(
    useAccount().checkInClient,
  );
  const earliestDueEpochMs = pendingStart
    ? pendingStart.requestedEpochMs +
      pendingStart.request.durationMinutes * MINUTE_MS
    : Infinity;
  const dueEpochMs = checkIn ? Date.parse(checkIn.dueAt) : earliestDueEpochMs;
  const isOverdue = useClockValue(nowEpochMs => nowEpochMs >= dueEpochMs);
  const details = checkIn ?? pendingStart;
  if (!details) {
    return null;
  }
  const phase =
    (isCheckOutQueued && 'checkOutQueued') ||
    (!checkIn && 'unconfirmed') ||
    (checkIn?.state === 'alerted' && 'alerted') ||
    (isOverdue ? 'overdue' : 'active');
  return {
    phase,
    dueEpochMs,
    checkIn,
    buddyName: details.buddyName,
    buddyPhoneE164: details.buddyPhoneE164,
  };
}
