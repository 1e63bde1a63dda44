import Check from 'lucide-react-native/icons/check';
import House from 'lucide-react-native/icons/house';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAccount} from '../../services/contexts/account-context';
import {useIsPaid} from '../../services/hooks/profile';
import {
  useCurrentSpotId,
  useOwnSpotIds,
  useSpot,
  useUnfollowSpot,
} from '../../services/hooks/spots';
import {Button} from '../common/Button';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';
import {RemoveButton} from '../common/RemoveButton';
import {Screen} from '../common/Screen';
import {useErrorToast} from '../common/Toast';
import {useStackNavigation, type ScreenProps} from '../routes';

function OwnSpotRow({spotId, isHome}: {spotId: string; isHome: boolean}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {preferences} = useAccount();
  const spot = useSpot(spotId);
  const isCurrent = useCurrentSpotId() === spotId;
  const unfollowMutation = useUnfollowSpot();
  const showErrorToast = useErrorToast();
  return (
    <ListRow
      role="radio"
      aria-checked={isCurrent}
      icon={isHome ? House : MapPin}
      title={spot.name}
      subtitle={isHome ? t('ownSpots.home') : spot.municipality}
      trailing={isCurrent && <Icon icon={Check} />}
      control={
        !isHome && (
          <RemoveButton
            name={spot.name}
            onPress={() =>
              unfollowMutation.mutate(spotId, {onError: showErrorToast})
            }
          />
        )
      }
      onPress={() => {
        void preferences.saveState({selectedSpotId: isHome ? null : spotId});
        navigation.popTo('Tabs', {screen: 'Spot'});
      }}
    />
  );
}

export function OwnSpotsScreen({navigation}: ScreenProps<'OwnSpots'>) {
  const {t} = useTranslation();
  const isPaid = useIsPaid();
  const spotIds = useOwnSpotIds();
  return (
    <Screen
      footer={
        <>
          <Button
            variant="secondary"
            icon={House}
            label={t('ownSpots.changeHome')}
            onPress={() => navigation.navigate('HomeSpot')}
          />
          <Button
            icon={isPaid ? Plus : Lock}
            label={t('ownSpots.add')}
            onPress={() =>
              isPaid
                ? navigation.navigate('FollowSpot')
                : navigation.navigate('Paywall', {nextRoute: 'FollowSpot'})
            }
          />
        </>
      }>
      <View>
        {spotIds.map((spotId, index) => (
          <OwnSpotRow key={spotId} spotId={spotId} isHome={index === 0} />
        ))}
      </View>
    </Screen>
  );
}
