import fc from 'fast-check';
import {DAY_MS} from '../../models';
import {startBackend} from '../support/backend';
import {startDevice} from '../support/device';
import {
  createArray,
  createDip,
  createReading,
  PROPERTY_SEED,
} from '../support/records';

const RECORD_IDS = createArray(
  4,
  index => `00000000-0000-4000-8000-0000000000${index % 2}${index}`,
);

/** Each operation returns the table that it may have written. */
const OPERATIONS = {
  saveDip: ({account: {log}}, id, value) =>
    log
      .saveDip(createDip(undefined, {id, durationSec: 5 + value}))
      .then(() => 'dips'),
  deleteDip: ({account: {log}}, id) => log.deleteDip(id).then(() => 'dips'),
  restoreDip: ({account: {log}}, id) => log.restoreDip(id).then(() => 'dips'),
  saveReading: ({account: {log}}, id, value) =>
    log
      .saveReading(createReading('2027-01-06', value % 35, {id}))
      .then(() => 'readings'),
  deleteReading: ({account: {log}}, id) =>
    log.deleteReading(id).then(() => 'readings'),
  syncLog: device => device.syncLog(),
  restartApp: device => device.restartApp(),
  changeNetwork: async (device, _, value) =>
    device.setState({
      network: ['online', 'offline', 'droppingResponses'][value % 3],
    }),
  changeStorage: async (device, _, value) =>
    device.setState({
      storageMode: value % 3 === 0 ? 'failingWrites' : 'working',
    }),
  // A frozen clock with few values makes ties frequent.
  skewClock: async (device, _, value) =>
    freezeClock(
      device,
      Date.UTC(2027, 0, 7) + [0, 0, 1, -DAY_MS, 9000 * DAY_MS][value % 5],
    ),
};

function freezeClock(device, epochMs) {
  device.services.clock.getTime = () => epochMs;
}

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  operation: fc.constantFrom(
    'saveDip',
    'saveDip',
    'syncLog',
    ...Object.keys(OPERATIONS),
  ),
  id: fc.constantFrom(...RECORD_IDS),
  value: fc.nat(1000),
});

const sortById = records =>
  [...records].sort((left, right) => left.id.localeCompare(right.id));
const getVersionKey = record => `${record.updatedAt} ${Number(record.deleted)}`;

async function checkConvergence(backend, steps) {
  const account = await backend.createAccount();
  const devices = await Promise.all(
    createArray(3, () => startDevice(backend, account)),
  );
  devices.forEach(device => freezeClock(device, Date.UTC(2027, 0, 7)));
  const acknowledgedVersions = {dips: [], readings: []};
  for (const {deviceIndex, operation, id, value} of steps) {
    const device = devices[deviceIndex];
    const collection = await OPERATIONS[operation](device, id, value).catch(
      error => {
        expect(error.message).toContain('failingWrites');
      },
    );
    const version = collection && device.account.log[collection].getRow(id);
    if (version) {
      acknowledgedVersions[collection].push({...version, syncStatus: 'synced'});
    }
  }

  for (const device of [...devices, ...devices]) {
    device.setState({network: 'online', storageMode: 'working'});
    await device.syncLog();
    await device.restartApp();
  }
  const serverState = await account.api.syncRecords({cursor: null});
  for (const [collection, versions] of Object.entries(acknowledgedVersions)) {
    const serverRecords = sortById(serverState[collection]).map(record => ({
      ...record,
      syncStatus: 'synced',
    }));
    expect(serverRecords.map(record => record.id)).toEqual(
      [...new Set(versions.map(record => record.id))].sort(),
    );
    for (const record of serverRecords) {
      const recordVersions = versions.filter(({id}) => id === record.id);
      expect(recordVersions).toContainEqual(record);
      expect(getVersionKey(record)).toBe(
        recordVersions.map(getVersionKey).sort().at(-1),
      );
    }
    devices.forEach(device =>
      expect(sortById(device.account.log[collection].getState().rows)).toEqual(
        serverRecords,
      ),
    );
  }
}

test('three devices converge on the latest acknowledged version of every record', async () => {
  const backend = await startBackend();
  expect.hasAssertions();
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {maxLength: 60, size: 'max'}),
      steps => checkConvergence(backend, steps),
    ),
    {seed: PROPERTY_SEED, numRuns: 50},
  );
});
