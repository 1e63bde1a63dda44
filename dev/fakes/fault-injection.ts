import type {Transport} from '../../services/api/http-client';
import type {KeyValueStorage} from '../../services/interfaces';
import type {DeviceState, FakeDevice} from './device-state';

export function injectNetworkFaults(
  device: FakeDevice,
  transport: Transport,
): Transport {
  return {
    baseUrl: transport.baseUrl,
    async fetch(url, options) {
      const {network} = device.getState();
      if (network === 'online') {
        return transport.fetch(url, options);
      }
      if (network === 'droppingResponses') {
        await (await transport.fetch(url, options)).text();
      } else if (network === 'hanging' && !options.signal?.aborted) {
        await new Promise(resolve =>
          options.signal?.addEventListener('abort', resolve),
        );
      }
      throw new TypeError(`The simulated network is ${network}`);
    },
  };
}

export function injectStorageFaults(
  device: FakeDevice,
  storage: KeyValueStorage,
): KeyValueStorage {
  function runUnlessFailing<Result>(
    failingMode: DeviceState['storageMode'],
    operation: () => Promise<Result>,
  ) {
    return device.getState().storageMode === failingMode
      ? Promise.reject(
          new Error(`The simulated storage mode is ${failingMode}`),
        )
      : operation();
  }

  return {
    getAllKeys: () =>
      runUnlessFailing('failingReads', () => storage.getAllKeys()),
    getItem: key =>
      runUnlessFailing('failingReads', () => storage.getItem(key)),
    setMany: entries =>
      runUnlessFailing('failingWrites', () => storage.setMany(entries)),
    removeMany: keys =>
      runUnlessFailing('failingWrites', () => storage.removeMany(keys)),
  };
}
