import {useAccount} from '../../services/contexts/account-context';
import {useFollowSpot} from '../../services/hooks/spots';
import type {ScreenProps} from '../routes';
import {SpotPicker} from './SpotPicker';

export function HomeSpotScreen({
  route,
  navigation,
}: ScreenProps<'HomeSpot' | 'FirstHomeSpot'>) {
  const {profile, preferences} = useAccount();

  async function selectHomeSpot(homeSpotId: string) {
    await profile.updateUser({homeSpotId});
    void preferences.saveState({selectedSpotId: null});
    // The first home spot ends onboarding, which replaces the navigator.
    if (route.name === 'HomeSpot' && navigation.isFocused()) {
      navigation.popTo('Tabs', {screen: 'Spot'});
    }
  }

  return <SpotPicker onSelect={selectHomeSpot} />;
}

export function FollowSpotScreen({navigation}: ScreenProps<'FollowSpot'>) {
  const {profile, preferences} = useAccount();
  const followMutation = useFollowSpot();

  async function followSpot(spotId: string) {
    if (spotId !== profile.getState().homeSpotId) {
      await followMutation.mutateAsync(spotId);
    }
    void preferences.saveState({selectedSpotId: spotId});
    if (navigation.isFocused()) {
      navigation.popTo('Tabs', {screen: 'Spot'});
    }
  }

  return <SpotPicker onSelect={followSpot} />;
}
