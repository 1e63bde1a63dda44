import type {CheckIn} from '../../models';
import {useAccount} from '../contexts/account-context';
import {useStore} from './store';
import {useClockValue} from './time';

export interface OpenCheckIn extends Pick<
  CheckIn,
  'buddyName' | 'buddyPhoneE164'
> {
  phase: 'unconfirmed' | 'active' | 'overdue' | 'alerted' | 'checkOutQueued';
  /** In server time. While `checkIn` is null, it is the earliest possible deadline. */
  dueEpochMs: number;
  /** Null until the server confirms the Start. */
  checkIn: CheckIn | null;
}

/** Like `useClockValue`, on the server's clock, by which the alert is sent. */
export function useServerClockValue<Value extends number | boolean>(
  selectValue: (nowEpochMs: number) => Value,
): Value {
  const {getServerTime} = useAccount().checkInClient;
  return useClockValue(() => selectValue(getServerTime()));
}

export function useOpenCheckIn(): OpenCheckIn | null {
  const {pendingStart, checkIn, isCheckOutQueued} = useStore(
    useAccount().checkInClient,
  );
  const latestCheckIn = checkIn ?? pendingStart;
  const dueEpochMs = latestCheckIn ? Date.parse(latestCheckIn.dueAt) : Infinity;
  const isOverdue = useServerClockValue(nowEpochMs => nowEpochMs >= dueEpochMs);
  if (!latestCheckIn) {
    return null;
  }
  const {buddyName, buddyPhoneE164} = latestCheckIn;
  const phase =
    (isCheckOutQueued && 'checkOutQueued') ||
    (!checkIn && 'unconfirmed') ||
    (checkIn?.state === 'alerted' && 'alerted') ||
    (isOverdue ? 'overdue' : 'active');
  return {phase, dueEpochMs, checkIn, buddyName, buddyPhoneE164};
}
