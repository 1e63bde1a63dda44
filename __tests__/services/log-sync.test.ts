import {parseLocalTime} from '../../models';
import {startBackend} from '../support/backend';
import {startDevice} from '../support/device';
import {createArray, createDip} from '../support/records';

let backend;

beforeEach(async () => {
  backend = await startBackend();
});

async function startSyncedDevices(dips) {
  const account = await backend.createAccount({dips});
  const devices = await Promise.all(
    createArray(2, () => startDevice(backend, account)),
  );
  await Promise.all(devices.map(device => device.syncLog()));
  return devices;
}

function setDeviceTime(device, time) {
  device.setState({
    clockOffsetMs: parseLocalTime(`2027-01-07T${time}`) - Date.now(),
  });
}

test('an offline edit at 09:00 does not revive a dip that was deleted at 10:00', async () => {
  const dip = createDip();
  const [phoneA, phoneB] = await startSyncedDevices([dip]);
  setDeviceTime(phoneB, '09:00');
  phoneB.setState({network: 'offline'});
  await phoneB.account.log.saveDip({...dip, sauna: true});
  setDeviceTime(phoneA, '10:00');
  await phoneA.account.log.deleteDip(dip.id);
  await phoneA.syncLog();

  setDeviceTime(phoneB, '11:00');
  phoneB.setState({network: 'online'});
  await phoneB.syncLog();
  await phoneA.syncLog();
  expect([
    phoneA.getDip(dip.id).deleted,
    phoneB.getDip(dip.id).deleted,
  ]).toEqual([true, true]);
});

test.each(['2027-01-07T10:00', '2099-01-01'])(
  'a phone whose clock says 09:05 can edit a dip stamped %s',
  async localTime => {
    const dip = createDip(localTime);
    const [phoneA, phoneB] = await startSyncedDevices([dip]);
    setDeviceTime(phoneB, '09:05');
    await phoneB.account.log.saveDip({...dip, durationSec: 180});
    await phoneB.syncLog();
    await phoneA.syncLog();
    expect([
      phoneA.getDip(dip.id).durationSec,
      phoneB.getDip(dip.id).durationSec,
    ]).toEqual([180, 180]);
  },
);

test('an edit during the upload of the previous version is not acknowledged with it', async () => {
  const dip = createDip();
  const [phoneA, phoneB] = await startSyncedDevices([]);
  jest
    .spyOn(backend.transport, 'fetch')
    .mockImplementationOnce(async (url, options) => {
      const response = await fetch(url, options);
      await phoneA.account.log.saveDip({...dip, durationSec: 300});
      return response;
    });
  await phoneA.account.log.saveDip(dip);
  await phoneA.syncLog();
  await phoneA.syncLog();
  await phoneB.syncLog();
  expect(phoneB.getDip(dip.id).durationSec).toBe(300);
});

test('a rejected dip stays on the phone, blocks no other, and syncs once corrected', async () => {
  const [device] = await startSyncedDevices([]);
  const dips = [createDip(undefined, {durationSec: 1}), createDip()];
  await Promise.all(dips.map(device.account.log.saveDip));
  await device.syncLog();
  await device.restartApp();
  expect(dips.map(({id}) => device.getDip(id).syncStatus)).toEqual([
    'rejected',
    'synced',
  ]);
  await device.account.log.saveDip({...dips[0], durationSec: 60});
  await device.syncLog();
  expect(device.getDip(dips[0].id).syncStatus).toBe('synced');
});

test('a new phone restores a large log with progress, and skips nothing after a failed write', async () => {
  const account = await backend.createAccount({
    dips: createArray(1200, () => createDip()),
  });
  const device = await startDevice(backend, account, {
    storageMode: 'failingWrites',
  });
  const {logSync} = device.account;
  await device.syncLog();
  expect(logSync.getState().isRestored).toBe(false);

  const progressValues = [];
  logSync.subscribe(() => progressValues.push(logSync.getState().progress));
  device.setState({storageMode: 'working'});
  await device.syncLog();
  expect(progressValues).toEqual([
    {receivedCount: 500, totalCount: 1200},
    {receivedCount: 1000, totalCount: 1200},
    null,
  ]);
  expect([device.listDips().length, logSync.getState().isRestored]).toEqual([
    1200,
    true,
  ]);
});

test('a backlog larger than one request is uploaded in one run', async () => {
  const [phoneA, phoneB] = await startSyncedDevices([]);
  await phoneA.account.log.dips.upsertRows(() =>
    createArray(700, () => createDip(undefined, {syncStatus: 'pending'})),
  );
  await phoneA.syncLog();
  await phoneB.syncLog();
  expect(phoneB.listDips()).toHaveLength(700);
});

test('the synced dips of an unreadable shard are fetched again', async () => {
  const [device] = await startSyncedDevices(createArray(20, () => createDip()));
  const shardKey = [...device.storage.values.keys()].find(key =>
    key.includes('/dips/'),
  );
  device.storage.values.set(shardKey, 'corrupt');
  await device.restartApp();
  expect(device.listDips().length).toBeLessThan(20);
  await device.syncLog();
  expect([
    device.listDips().length,
    device.storage.values.get(shardKey),
  ]).toEqual([20, 'corrupt']);
});
