import {useMutation} from '@tanstack/react-query';
import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../../services/contexts/account-context';
import type {OpenCheckIn} from '../../services/hooks/check-in';
import {Button} from '../common/Button';
import {useIsPastDoubleTap} from '../common/double-tap';
import {useUrlOpener} from '../common/Link';

export function CheckInActions({
  openCheckIn: {phase, buddyName, buddyPhoneE164},
}: {
  openCheckIn: OpenCheckIn;
}) {
  const {t} = useTranslation();
  const {checkInClient} = useAccount();
  const openUrl = useUrlOpener();
  const retryMutation = useMutation({mutationFn: checkInClient.retryStart});
  // Check out appears where Start and Try again were.
  const isPastDoubleTap = useIsPastDoubleTap(phase === 'unconfirmed');

  if (phase === 'unconfirmed') {
    return (
      <>
        <Button
          variant="secondary"
          label={t('checkIn.cancel')}
          onPress={checkInClient.checkOut}
        />
        <Button
          size="large"
          label={t('common.retry')}
          isPending={retryMutation.isPending}
          onPress={retryMutation.mutate}
        />
      </>
    );
  }
  const callProps = {
    icon: Phone,
    label: t('checkIn.call', {name: buddyName}),
    onPress: () => openUrl(`tel:${buddyPhoneE164}`),
  };
  return (
    <>
      {phase !== 'active' && <Button variant="secondary" {...callProps} />}
      <Button
        size="large"
        label={t(
          phase === 'checkOutQueued'
            ? 'checkIn.checkingOut'
            : 'checkIn.checkOut',
        )}
        isPending={phase === 'checkOutQueued'}
        isDisabled={!isPastDoubleTap}
        onPress={checkInClient.checkOut}
      />
    </>
  );
}
