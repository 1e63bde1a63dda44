import {useMutation} from '@tanstack/react-query';
import applyTimeout from 'p-timeout';
import {useState} from 'react';
import type {CheckIn} from '../../models';
import type {CheckInInput} from '../../services/check-in/check-in-client';
import {useAccount} from '../../services/contexts/account-context';
import {useOpenCheckIn} from '../../services/hooks/check-in';
import {CheckedOutView} from './CheckedOutView';
import {CheckInForm} from './CheckInForm';
import {OpenCheckInView} from './OpenCheckInView';

/** After this long without an answer, the screen says that the check-in is not confirmed. */
const CONFIRMATION_TIMEOUT_MS = 3000;

export function CheckInScreen() {
  const openCheckIn = useOpenCheckIn();
  const {checkInClient} = useAccount();
  const startMutation = useMutation({
    mutationFn: (input: CheckInInput) =>
      applyTimeout(checkInClient.startCheckIn(input), {
        milliseconds: CONFIRMATION_TIMEOUT_MS,
        message: false,
      }),
  });
  const [latestCheckIn, setLatestCheckIn] = useState<CheckIn | null>(null);
  if (openCheckIn?.checkIn && openCheckIn.checkIn !== latestCheckIn) {
    setLatestCheckIn(openCheckIn.checkIn);
  }

  // The form stays mounted through the first attempt, so that a refusal keeps its values.
  const isFirstAttempt =
    startMutation.isPending && openCheckIn?.phase === 'unconfirmed';
  if (openCheckIn && !isFirstAttempt) {
    return <OpenCheckInView openCheckIn={openCheckIn} />;
  }
  return latestCheckIn ? (
    <CheckedOutView checkIn={latestCheckIn} />
  ) : (
    <CheckInForm onStart={startMutation.mutateAsync} />
  );
}
