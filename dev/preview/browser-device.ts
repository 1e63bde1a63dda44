/** The simulated phone in a browser. The phone page and the control panel share it through localStorage. */
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createHttpClient, type Transport} from '../../services/api/http-client';
import {createStore} from '../../services/store';
import {createControlApi} from '../control-api';
import {createFakeServices} from '../fakes';
import {
  INITIAL_DEVICE_STATE,
  type DeviceState,
  type FakeDevice,
} from '../fakes/device-state';

/** One key per field, so that the two pages never overwrite each other's changes. */
const KEY_PREFIX = 'isvak-device/';

function readStoredFields(keys: string[]): Partial<DeviceState> {
  return Object.fromEntries(
    keys
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => [
        key.slice(KEY_PREFIX.length),
        JSON.parse(localStorage[key]),
      ]),
  );
}

const store = createStore({
  ...INITIAL_DEVICE_STATE,
  ...readStoredFields(Object.keys(localStorage)),
});
window.addEventListener('storage', ({key}) =>
  store.setState(readStoredFields([key ?? ''])),
);

export const device: FakeDevice = {
  ...store,
  setState(patch) {
    Object.entries(patch).forEach(([field, value]) =>
      localStorage.setItem(KEY_PREFIX + field, JSON.stringify(value)),
    );
    store.setState(patch);
  },
};

/** Bypasses the simulated network faults. Vite proxies the path to the API. */
export const directTransport: Transport = {
  baseUrl: '/api',
  fetch: (url, options) => fetch(url, options),
};

export const controlApi = createControlApi(
  createHttpClient({transport: directTransport, language: 'en'}),
);

export const fakeServices = createFakeServices(device, {
  transport: directTransport,
  storage: createAsyncStorage('isvak'),
});
