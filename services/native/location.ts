import type {PermissionsAndroid} from 'react-native';
import type Geolocation from 'react-native-geolocation-service';
import {MINUTE_MS} from '../../models';
import type {LocationFailure, LocationProvider} from '../interfaces';

const FAILURES_BY_ERROR_CODE: Record<number, LocationFailure> = {
  1: 'denied',
  3: 'timeout',
  5: 'disabled',
};
/** The library defaults both to unlimited. */
const POSITION_OPTIONS = {timeout: 15_000, maximumAge: 5 * MINUTE_MS};

/** `androidPermissions` is null on iOS. */
export function createLocationProvider(
  geolocation: typeof Geolocation,
  androidPermissions: typeof PermissionsAndroid | null,
): LocationProvider {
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
            resolve({failure: FAILURES_BY_ERROR_CODE[code] ?? 'unavailable'}),
          POSITION_OPTIONS,
        ),
      ),
  };
}
