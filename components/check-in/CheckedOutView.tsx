import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getAlertTime, type CheckIn} from '../../models';
import {useAccount} from '../../services/contexts/account-context';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {Screen} from '../common/Screen';
import {useDipSheet} from '../dip-sheet';
import {useStackNavigation} from '../routes';

/** `checkIn` is the last state before the check-out. */
export function CheckedOutView({
  checkIn: {state, dueAt, buddyName, spotId, startedAt},
}: {
  checkIn: CheckIn;
}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {getServerTime} = useAccount().checkInClient;
  const openDipSheet = useDipSheet();
  const [isLate] = useState(
    () =>
      state === 'alerted' || getServerTime() >= getAlertTime(Date.parse(dueAt)),
  );
  return (
    <Screen>
      <EmptyState
        icon={ShieldCheck}
        title={t('checkIn.checkedOut')}
        text={t(
          isLate ? 'checkIn.checkedOutLate' : 'checkIn.checkedOutInTime',
          {name: buddyName},
        )}>
        <Button
          size="large"
          label={t('dip.log')}
          onPress={() => openDipSheet({spotId, startedAt})}
        />
        <Button
          variant="secondary"
          label={t('common.done')}
          onPress={navigation.goBack}
        />
      </EmptyState>
    </Screen>
  );
}
