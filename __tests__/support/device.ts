import {createFakeServices} from '../../dev/fakes';
import {INITIAL_DEVICE_STATE} from '../../dev/fakes/device-state';
import {openAccount} from '../../services/account';
import {createStore} from '../../services/store';
import {registerCleanup} from './backend';

export function createMemoryStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async key => values.get(key) ?? null,
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}

export function createDevice(
  backend,
  initialState = {},
  storage = createMemoryStorage(),
) {
  const state = createStore({
    ...INITIAL_DEVICE_STATE,
    clockOffsetMs: backend.clock.offsetMs,
    ...initialState,
  });
  const services = {
    ...createFakeServices(state, {transport: backend.transport, storage}),
    languageTags: ['en'],
  };
  return {...state, storage, services};
}

/** Runs the real account code on a simulated phone. */
export async function startDevice(backend, credentials, initialState, storage) {
  const device = createDevice(backend, initialState, storage);
  device.restartApp = async () => {
    await device.account?.stopTasks();
    device.account = await openAccount(device.services, credentials, () => {});
    await device.account.log.dips.loadRows();
  };
  device.syncLog = () => device.account.logSync.requestRun();
  device.getDip = id => device.account.log.dips.getRow(id);
  device.listDips = () => device.account.log.dips.getState().rows;
  await device.restartApp();
  registerCleanup(() => device.account.stopTasks());
  return device;
}
