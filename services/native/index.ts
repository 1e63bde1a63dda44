import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  Linking,
  NativeModules,
  PermissionsAndroid,
  Platform,
  Share,
} from 'react-native';
import Config from 'react-native-config';
import Geolocation from 'react-native-geolocation-service';
import HapticFeedback from 'react-native-haptic-feedback';
import * as HealthConnect from 'react-native-health-connect';
import {getLocales} from 'react-native-localize';
import * as NotifyKit from 'react-native-notify-kit';
import spots from '../../assets/spots.json';
import {resolveLanguage, systemClock, type Spot} from '../../models';
import {getTranslator} from '../../translation';
import {createApiBilling} from '../api-billing';
import type {Services} from '../interfaces';
import {createConnectivity} from './connectivity';
import {GoogleMapView} from './GoogleMapView';
import {createHealthConnectStore} from './health-connect-store';
import {createHealthKitStore} from './health-kit-store';
import {createLocationProvider} from './location';
import {createNotifier} from './notifier';
import NativeWidgetStore from './specs/NativeWidgetStore';
import {AndroidDateField, IosDateField} from './SystemDateField';
import {keychainTokenStore} from './token-store';

export function createNativeServices(): Services {
  if (!Config.API_BASE_URL) {
    throw new Error(
      'API_BASE_URL is not set. Copy .env.example to .env and rebuild the app.',
    );
  }
  const isIos = Platform.OS === 'ios';
  const languageTags = getLocales().map(locale => locale.languageTag);
  const openSystemSettings = () => Linking.openSettings();
  const openHealthApp = () =>
    Linking.openURL('x-apple-health://').catch(openSystemSettings);

  return {
    transport: {
      baseUrl: Config.API_BASE_URL.replace(/\/+$/, ''),
      fetch: (url, options) => fetch(url, options),
    },
    clock: systemClock,
    spots: spots as Spot[],
    languageTags,
    storage: createAsyncStorage('isvak'),
    tokenStore: keychainTokenStore,
    connectivity: createConnectivity(),
    healthStore: isIos
      ? createHealthKitStore(NativeModules.AppleHealthKit, openHealthApp)
      : createHealthConnectStore(HealthConnect),
    location: createLocationProvider(
      Geolocation,
      isIos ? null : PermissionsAndroid,
    ),
    notifier: createNotifier(
      NotifyKit,
      getTranslator(resolveLanguage(languageTags))('checkIn.title'),
      openSystemSettings,
    ),
    widgetStore: {
      writeSnapshot: snapshot =>
        NativeWidgetStore.writeSnapshot(JSON.stringify(snapshot)),
    },
    createBilling: createApiBilling,
    triggerSuccessHaptic: () => HapticFeedback.trigger('notificationSuccess'),
    async shareText(message) {
      await Share.share({message});
    },
    openUrl: url => Linking.openURL(url),
    openSystemSettings,
    DateField: isIos ? IosDateField : AndroidDateField,
    // Mounting the map without a key crashes the process.
    MapView: Config[isIos ? 'GOOGLE_MAPS_IOS_KEY' : 'GOOGLE_MAPS_ANDROID_KEY']
      ? GoogleMapView
      : null,
  };
}
