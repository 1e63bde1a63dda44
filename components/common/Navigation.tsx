import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type PropsWithChildren} from 'react';
import {darkColors, lightColors, useColors} from '../../stylesheets';
import type {StackParams} from '../routes';
import {hideActionToast} from './Toast';

export const Stack = createNativeStackNavigator<StackParams>();

export const HEADER_OPTIONS = {
  headerStyle: {backgroundColor: lightColors.brand},
  headerTintColor: lightColors.onBrand,
  headerTitleAlign: 'center',
  headerShadowVisible: false,
} as const;

export const STACK_OPTIONS = {
  ...HEADER_OPTIONS,
  headerBackButtonDisplayMode: 'minimal',
} as const;

const FONTS = {
  regular: {fontFamily: 'System', fontWeight: '400'},
  medium: {fontFamily: 'System', fontWeight: '500'},
  bold: {fontFamily: 'System', fontWeight: '700'},
  heavy: {fontFamily: 'System', fontWeight: '700'},
} as const;

export function ThemedNavigationContainer({children}: PropsWithChildren) {
  const colors = useColors();
  const theme = useMemo(
    () => ({
      fonts: FONTS,
      dark: colors === darkColors,
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.brand,
        primary: colors.accent,
      },
    }),
    [colors],
  );
  return (
    <NavigationContainer theme={theme} onStateChange={hideActionToast}>
      {children}
    </NavigationContainer>
  );
}
