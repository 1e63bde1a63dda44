import type {PermissionsAndroid} from 'react-native';
import type Geolocation from 'react-native-geolocation-service';
import {MINUTE_MS} from '../../models';
import type {LocationFailure, LocationProvider} from '../interfaces';

const POSITION_OPTIONS = {
  // The library defaults both to unlimited.
  timeout: 15_000,
  maximumAge: 5 * MINUTE_MS,
  // The picker locates when it opens, which must not raise Android's settings dialog.
  showLocationDialog: false,
  forceRequestLocation: true,
};

/** `androidPermissions` is null on iOS. */
export function createLocationProvider(
  geolocation: typeof Geolocation,
  androidPermissions: typeof PermissionsAndroid | null,
): LocationProvider {
  const failuresByErrorCode: Record<number, LocationFailure> = {
    1: 'denied',
    // Android reports turned-off location as "position unavailable".
    2: androidPermissions ? 'disabled' : 'unavailable',
    3: 'timeout',
    5: 'disabled',
  };
  return {
    async requestPermission() {
      if (!androidPermissions) {
        const result = await geolocation.requestAuthorization('whenInUse');
        return result === 'restricted' ? 'denied' : result;
      }
      const results = await androidPermissions.requestMultiple([
        'android.permission.ACCESS_COARSE_LOCATION',
        'android.permission.ACCESS_FINE_LOCATION',
      ]);
      return Object.values(results).includes('granted') ? 'granted' : 'denied';
    },
    getPosition: () =>
      new Promise(resolve =>
        geolocation.getCurrentPosition(
          ({coords}) =>
            resolve({position: {lat: coords.latitude, lon: coords.longitude}}),
          ({code}) =>
            resolve({failure: failuresByErrorCode[code] ?? 'unavailable'}),
          POSITION_OPTIONS,
        ),
      ),
  };
}
