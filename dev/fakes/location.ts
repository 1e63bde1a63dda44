import type {LocationProvider} from '../../services/interfaces';
import type {FakeDevice} from './device-state';

export function createFakeLocation(device: FakeDevice): LocationProvider {
  return {
    requestPermission: async () =>
      device.getState().locationMode === 'denied' ? 'denied' : 'granted',
    async getPosition() {
      const {locationMode, position} = device.getState();
      return locationMode === 'available'
        ? {position}
        : {failure: locationMode};
    },
  };
}
