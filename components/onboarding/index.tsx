import {useTranslation} from 'react-i18next';
import {useUser} from '../../services/hooks/profile';
import {useLockedWidget} from '../../services/hooks/widget';
import {
  Stack,
  STACK_OPTIONS,
  ThemedNavigationContainer,
} from '../common/Navigation';
import {DisplayNameScreen} from '../settings';
import {HomeSpotScreen} from '../spot-picker';
import {LocationPermissionScreen} from './LocationPermissionScreen';
import {SignInCodeScreen} from './SignInCodeScreen';
import {SignInEmailScreen} from './SignInEmailScreen';
import {WelcomeScreen} from './WelcomeScreen';

export function SignInStack({isSessionExpired}: {isSessionExpired: boolean}) {
  const {t} = useTranslation();
  useLockedWidget();
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator
        initialRouteName={isSessionExpired ? 'SignInEmail' : 'Welcome'}
        screenOptions={{...STACK_OPTIONS, title: t('signIn.title')}}>
        <Stack.Screen
          name="Welcome"
          component={WelcomeScreen}
          options={{headerShown: false, title: t('appName')}}
        />
        <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}

export function ProfileSetupStack() {
  const {t} = useTranslation();
  const {displayName} = useUser();
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {displayName === null ? (
          <Stack.Screen
            name="FirstDisplayName"
            component={DisplayNameScreen}
            options={{title: t('displayName.title')}}
          />
        ) : (
          <>
            <Stack.Screen
              name="LocationPermission"
              component={LocationPermissionScreen}
              options={{headerShown: false, title: t('appName')}}
            />
            <Stack.Screen
              name="FirstHomeSpot"
              component={HomeSpotScreen}
              options={{title: t('picker.homeTitle')}}
            />
          </>
        )}
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
