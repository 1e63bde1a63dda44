import type {Services} from '../../services/interfaces';
import {createFakeBilling} from './billing';
import {getDeviceTime, recordSystemCall, type FakeDevice} from './device-state';
import {injectNetworkFaults, injectStorageFaults} from './fault-injection';
import {createFakeHealthStore} from './health-store';
import {createFakeLocation} from './location';
import {createFakeNotifier} from './notifier';

export function createFakeServices(
  device: FakeDevice,
  {transport, storage}: Pick<Services, 'transport' | 'storage'>,
): Omit<Services, 'spots' | 'languageTags' | 'DateField' | 'MapView'> {
  return {
    transport: injectNetworkFaults(device, transport),
    storage: injectStorageFaults(device, storage),
    clock: {getTime: () => getDeviceTime(device)},
    connectivity: {
      getState: () => ({isOnline: device.getState().network !== 'offline'}),
      subscribe: device.subscribe,
    },
    tokenStore: {
      readToken: async () => device.getState().token,
      writeToken: async token => device.setState({token}),
      deleteToken: async () => device.setState({token: null}),
    },
    healthStore: createFakeHealthStore(device),
    location: createFakeLocation(device),
    notifier: createFakeNotifier(device),
    widgetStore: {
      writeSnapshot: widgetSnapshot => device.setState({widgetSnapshot}),
    },
    createBilling: api => createFakeBilling(device, api),
    triggerSuccessHaptic: () => recordSystemCall(device, 'Success haptic'),
    shareText: async text => recordSystemCall(device, `Share ${text}`),
    openUrl: async url => recordSystemCall(device, `Open ${url}`),
    openSystemSettings: async () =>
      recordSystemCall(device, 'Open system settings'),
  };
}
