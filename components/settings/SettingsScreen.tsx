import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Thermometer from 'lucide-react-native/icons/thermometer';
import UserIcon from 'lucide-react-native/icons/user';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TEMPERATURE_UNITS} from '../../models';
import {useAccount} from '../../services/contexts/account-context';
import {
  useIsPaid,
  useTemperatureUnit,
  useUser,
} from '../../services/hooks/profile';
import {useOwnSpotIds, useSpot} from '../../services/hooks/spots';
import {EmergencyNotice} from '../common/EmergencyNotice';
import {ListHeading} from '../common/ListHeading';
import {ListRow} from '../common/ListRow';
import {Screen} from '../common/Screen';
import {SegmentedControl} from '../common/SegmentedControl';
import {useStackNavigation} from '../routes';
import {AccountSettings} from './AccountSettings';
import {HealthSettings} from './HealthSettings';

export function SettingsScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {preferences} = useAccount();
  const {displayName} = useUser();
  const isPaid = useIsPaid();
  const unit = useTemperatureUnit();
  const [homeSpotId] = useOwnSpotIds();
  const homeSpot = useSpot(homeSpotId);
  return (
    <Screen>
      <View>
        <ListRow
          icon={UserIcon}
          title={t('displayName.label')}
          subtitle={displayName ?? ''}
          onPress={() => navigation.navigate('DisplayName')}
        />
        <ListRow
          icon={MapPin}
          title={t('ownSpots.title')}
          subtitle={homeSpot.name}
          onPress={() => navigation.navigate('OwnSpots')}
        />
        <ListRow
          icon={Snowflake}
          title={t('paywall.title')}
          subtitle={t(isPaid ? 'settings.paidTier' : 'settings.freeTier')}
          onPress={() => navigation.navigate('Paywall')}
        />
        <ListRow
          icon={Thermometer}
          title={t('settings.units')}
          control={
            <SegmentedControl
              label={t('settings.units')}
              options={TEMPERATURE_UNITS.map(value => ({
                value,
                label: `°${value}`,
              }))}
              selectedValues={[unit]}
              onPress={temperatureUnit =>
                preferences.saveState({temperatureUnit})
              }
            />
          }
        />
        <HealthSettings />
        <ListHeading title={t('settings.safety')} />
        <ListRow
          icon={ShieldCheck}
          title={t('buddies.title')}
          onPress={() => navigation.navigate('Buddies')}
        />
      </View>
      <EmergencyNotice />
      <View>
        <AccountSettings />
        <ListHeading title={t('settings.about')} />
        <ListRow
          icon={Info}
          title={t('credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </View>
    </Screen>
  );
}
