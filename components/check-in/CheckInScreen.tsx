import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import type {CheckIn} from '../../models';
import {useAccount} from '../../services/contexts/account-context';
import {useOpenCheckIn} from '../../services/hooks/check-in';
import {CheckedOutView} from './CheckedOutView';
import {CheckInForm} from './CheckInForm';
import {OpenCheckInView} from './OpenCheckInView';

export function CheckInScreen() {
  const openCheckIn = useOpenCheckIn();
  const startMutation = useMutation({
    mutationFn: useAccount().checkInClient.startCheckIn,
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
