import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useHomeSpotWidget} from '../services/hooks/widget';
import {
  AddBuddyScreen,
  BuddiesScreen,
  CheckInScreen,
  useStartRefusalToast,
} from './check-in';
import {
  Stack,
  STACK_OPTIONS,
  ThemedNavigationContainer,
} from './common/Navigation';
import {DipSheetProvider} from './dip-sheet';
import {GroupFormScreen, GroupScreen, JoinGroupScreen} from './groups';
import {MainTabs} from './MainTabs';
import {PaywallScreen} from './paywall';
import {PlanFormScreen} from './season-plan';
import {
  CreditsScreen,
  DisplayNameScreen,
  useHealthRevocationToast,
} from './settings';
import {AddReadingScreen} from './spot';
import {FollowSpotScreen, HomeSpotScreen, OwnSpotsScreen} from './spot-picker';

/** A separate component, so that these subscriptions do not render the navigator again. */
function BackgroundEffects() {
  useHomeSpotWidget();
  useHealthRevocationToast();
  useStartRefusalToast();
  return null;
}

export const MainStack = memo(() => {
  const {t} = useTranslation();
  return (
    <ThemedNavigationContainer>
      <BackgroundEffects />
      <DipSheetProvider>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen
            name="Tabs"
            component={MainTabs}
            options={{headerShown: false, title: t('appName')}}
          />
          <Stack.Screen
            name="HomeSpot"
            component={HomeSpotScreen}
            options={{title: t('picker.homeTitle')}}
          />
          <Stack.Screen
            name="FollowSpot"
            component={FollowSpotScreen}
            options={{title: t('ownSpots.add')}}
          />
          <Stack.Screen
            name="OwnSpots"
            component={OwnSpotsScreen}
            options={{title: t('ownSpots.title')}}
          />
          <Stack.Screen
            name="AddReading"
            component={AddReadingScreen}
            options={{title: t('reading.add')}}
          />
          <Stack.Screen
            name="PlanForm"
            component={PlanFormScreen}
            options={{title: t('plan.title')}}
          />
          <Stack.Screen
            name="Group"
            component={GroupScreen}
            options={{title: t('groups.group')}}
          />
          <Stack.Screen
            name="GroupForm"
            component={GroupFormScreen}
            options={({route}) => ({
              title: t(route.params ? 'groups.rename' : 'groups.create'),
            })}
          />
          <Stack.Screen
            name="JoinGroup"
            component={JoinGroupScreen}
            options={{title: t('groups.join')}}
          />
          <Stack.Screen
            name="CheckIn"
            component={CheckInScreen}
            options={{title: t('checkIn.title')}}
          />
          <Stack.Screen
            name="Buddies"
            component={BuddiesScreen}
            options={{title: t('buddies.title')}}
          />
          <Stack.Screen
            name="AddBuddy"
            component={AddBuddyScreen}
            options={{title: t('buddies.add')}}
          />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{title: t('paywall.title')}}
          />
          <Stack.Screen
            name="DisplayName"
            component={DisplayNameScreen}
            options={{title: t('displayName.title')}}
          />
          <Stack.Screen
            name="Credits"
            component={CreditsScreen}
            options={{title: t('credits.title')}}
          />
        </Stack.Navigator>
      </DipSheetProvider>
    </ThemedNavigationContainer>
  );
});
