import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAccount} from '../../services/contexts/account-context';
import {useOpenCheckIn, type OpenCheckIn} from '../../services/hooks/check-in';
import {layout, lightColors} from '../../stylesheets';
import {useErrorText} from '../common/error-text';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';
import {showToast} from '../common/Toast';
import {Touchable} from '../common/Touchable';
import {useStackNavigation} from '../routes';
import {useCountdownText} from './countdown';

function OpenCheckInBar({phase, dueEpochMs}: OpenCheckIn) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const countdownText = useCountdownText(dueEpochMs);
  const isActive = phase === 'active';
  return (
    <Touchable
      testID="check-in-bar"
      onPress={() => navigation.navigate('CheckIn')}
      style={[
        layout.row,
        layout.gutter,
        isActive ? styles.active : styles.urgent,
      ]}>
      <Icon icon={isActive ? ShieldCheck : ShieldAlert} color="onBrand" />
      <Text variant="label" color="onBrand" style={layout.fill}>
        {t(`checkIn.phases.${phase}`)}
      </Text>
      {isActive && (
        <Text variant="heading" color="onBrand">
          {countdownText}
        </Text>
      )}
      <Icon icon={ChevronRight} color="onBrand" size={20} />
    </Touchable>
  );
}

/** Shows the open check-in above the tab bar, and reports a refused Start on whichever screen is open. */
export function CheckInBar() {
  const {t} = useTranslation();
  const {startRefusal} = useAccount().checkInClient;
  const getErrorText = useErrorText();
  const openCheckIn = useOpenCheckIn();

  useEffect(
    () =>
      startRefusal.subscribe(() =>
        showToast({
          text: t('checkIn.refused', {
            reason: getErrorText(startRefusal.getState().error),
          }),
          isError: true,
        }),
      ),
    [startRefusal, getErrorText, t],
  );

  return openCheckIn && <OpenCheckInBar {...openCheckIn} />;
}

const styles = StyleSheet.create({
  active: {backgroundColor: lightColors.neutralFill},
  urgent: {backgroundColor: lightColors.dangerFill},
});
