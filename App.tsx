import {useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {RootNavigation} from './components';
import {ToastHost} from './components/common/Toast';
import {resolveLanguage} from './models';
import {ServicesContext} from './services/contexts/services-context';
import {SessionContext} from './services/contexts/session-context';
import {SpotCatalogContext} from './services/contexts/spot-catalog-context';
import type {Services} from './services/interfaces';
import {createSession} from './services/session';
import {createSpotCatalog} from './services/spot-catalog';
import {ColorsContext, darkColors, layout, lightColors} from './stylesheets';
import {getI18n} from './translation';

export function App({services}: {services: Services}) {
  const [session] = useState(() => createSession(services));
  const [spotCatalog] = useState(() => createSpotCatalog(services.spots));
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;

  useEffect(() => {
    void session.restoreSession();
  }, [session]);

  return (
    <ServicesContext value={services}>
      <SessionContext value={session}>
        <SpotCatalogContext value={spotCatalog}>
          <ColorsContext value={colors}>
            <I18nextProvider
              i18n={getI18n(resolveLanguage(services.languageTags))}>
              <GestureHandlerRootView
                style={[layout.fill, {backgroundColor: colors.brand}]}>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                  <StatusBar barStyle="light-content" />
                  <RootNavigation />
                  <ToastHost />
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </I18nextProvider>
          </ColorsContext>
        </SpotCatalogContext>
      </SessionContext>
    </ServicesContext>
  );
}
