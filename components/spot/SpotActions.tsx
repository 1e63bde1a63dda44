import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Thermometer from 'lucide-react-native/icons/thermometer';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useOpenCheckIn} from '../../services/hooks/check-in';
import {useIsPaid} from '../../services/hooks/profile';
import {layout} from '../../stylesheets';
import {Button} from '../common/Button';
import {useDipSheet} from '../dip-sheet';
import {useStackNavigation, type TabParams} from '../routes';

/** Lets the sheet's opening animation finish first. */
const LOG_PRELOAD_DELAY_MS = 400;

export function SpotActions({spotId}: {spotId: string}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const tabNavigation = useNavigation<BottomTabNavigationProp<TabParams>>();
  const openDipSheet = useDipSheet();
  const hasCheckIn = useOpenCheckIn() !== null;
  const isCheckInUnlocked = useIsPaid() || hasCheckIn;
  const secondaryProps = {
    variant: 'secondary',
    size: 'compact',
    style: layout.fill,
  } as const;

  function logDip() {
    openDipSheet({spotId});
    // Mounts the Log while the user reads the sheet, so that Save only adds a row to it.
    setTimeout(() => tabNavigation.preload('Log'), LOG_PRELOAD_DELAY_MS);
  }

  return (
    <>
      <View style={layout.stretchedRow}>
        <Button
          {...secondaryProps}
          icon={Thermometer}
          label={t('reading.add')}
          onPress={() => navigation.navigate('AddReading', {spotId})}
        />
        <Button
          {...secondaryProps}
          icon={isCheckInUnlocked ? ShieldCheck : Lock}
          label={t(hasCheckIn ? 'checkIn.open' : 'checkIn.start')}
          onPress={() =>
            isCheckInUnlocked
              ? navigation.navigate('CheckIn')
              : navigation.navigate('Paywall', {nextRoute: 'CheckIn'})
          }
        />
      </View>
      <Button
        size="large"
        icon={WavesLadder}
        label={t('dip.log')}
        onPress={logDip}
      />
    </>
  );
}
