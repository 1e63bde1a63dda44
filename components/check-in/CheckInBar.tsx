import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useOpenCheckIn, type OpenCheckIn} from '../../services/hooks/check-in';
import {layout, lightColors} from '../../stylesheets';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';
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

export function CheckInBar() {
  const openCheckIn = useOpenCheckIn();
  return openCheckIn && <OpenCheckInBar {...openCheckIn} />;
}

const styles = StyleSheet.create({
  active: {backgroundColor: lightColors.neutralFill},
  urgent: {backgroundColor: lightColors.dangerFill},
});
