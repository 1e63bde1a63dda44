import {MINUTE_MS} from '../../models';
import {createBather, startBackend, waitUntil} from '../support/backend';
import {startDevice} from '../support/device';
import {SEA_SPOT} from '../support/records';

let backend;
let bather;
let device;

beforeEach(async () => {
  backend = await startBackend();
  bather = await createBather(backend);
  device = await startDevice(backend, bather);
});

const getClient = () => device.account.checkInClient;
const startCheckIn = (durationMinutes = 20) =>
  getClient().startCheckIn({
    buddy: bather.buddy,
    spotId: SEA_SPOT.id,
    durationMinutes,
  });
const listServerStates = async () =>
  (await backend.queryRows('SELECT state FROM check_ins')).map(
    row => row.state,
  );

function listReminderMinutes({startedAt}) {
  return device
    .getState()
    .notifications.filter(item => !item.isCancelled)
    .map(item => (Date.parse(item.at) - Date.parse(startedAt)) / MINUTE_MS);
}

test.each([
  [20, [15]],
  [5, [0, 4]],
])(
  'a %i-minute check-in reminds after %j minutes; extending moves it and checking out cancels it',
  async (durationMinutes, expectedMinutes) => {
    await startCheckIn(durationMinutes);
    await getClient().syncCheckIn();
    const {checkIn} = getClient().getState();
    expect(listReminderMinutes(checkIn)).toEqual(expectedMinutes);
    await getClient().extendCheckIn(checkIn.id, 10);
    await getClient().syncCheckIn();
    expect(listReminderMinutes(checkIn)).toEqual([durationMinutes + 5]);
    await getClient().checkOut();
    expect(listReminderMinutes(checkIn)).toEqual([]);
  },
);

test('a Start with a lost response stays unconfirmed across a restart, and the retry creates no second check-in', async () => {
  device.setState({network: 'droppingResponses'});
  await startCheckIn();
  await device.restartApp();
  expect(getClient().getState()).toMatchObject({
    checkIn: null,
    pendingStart: {buddyName: 'Buddy'},
  });
  device.setState({network: 'online'});
  await getClient().syncCheckIn();
  expect([
    getClient().getState().checkIn.state,
    await listServerStates(),
  ]).toEqual(['active', ['active']]);
});

test('giving up on an unconfirmed Start queues a check-out, which is retried without user action', async () => {
  device.setState({network: 'droppingResponses'});
  await startCheckIn();
  device.setState({network: 'offline'});
  await getClient().checkOut();
  await device.restartApp();
  device.setState({network: 'online'});
  await waitUntil(() => !getClient().getState().isCheckOutQueued);
  expect(await listServerStates()).toEqual(['closed']);
});

test('a Start that never arrived is not sent on its own much later', async () => {
  jest
    .spyOn(backend.transport, 'fetch')
    .mockRejectedValueOnce(new Error('Injected failure'));
  await startCheckIn();
  device.setState({clockOffsetMs: backend.clock.offsetMs + 60 * MINUTE_MS});
  await getClient().syncCheckIn();
  expect(await listServerStates()).toEqual([]);
  await getClient().retryStart();
  expect(await listServerStates()).toEqual(['active']);
});

test('an offline extension leaves the deadline unchanged', async () => {
  await startCheckIn();
  const {checkIn} = getClient().getState();
  device.setState({network: 'offline'});
  await expect(getClient().extendCheckIn(checkIn.id, 10)).rejects.toThrow(
    'no JSON response',
  );
  expect(getClient().getState().checkIn).toEqual(checkIn);
});

test('a refusal is reported, and another phone’s check-in is adopted', async () => {
  const checkIn = await bather.startCheckIn();
  await startCheckIn();
  expect(getClient().startRefusal.getState().error.code).toBe(
    'check_in_already_active',
  );
  expect(getClient().getState()).toMatchObject({pendingStart: null, checkIn});
});

test('a phone whose clock is 8 minutes slow counts down and reminds by server time', async () => {
  device.setState({clockOffsetMs: backend.clock.offsetMs - 8 * MINUTE_MS});
  await startCheckIn();
  expect(listReminderMinutes(getClient().getState().checkIn)).toEqual([
    expect.closeTo(15 - 8, 0),
  ]);
  await device.restartApp();
  expect(
    (getClient().getServerTime() - backend.clock.getTime()) / MINUTE_MS,
  ).toBeCloseTo(0, 0);
});

test('an unconfirmed Start has a reminder', async () => {
  device.setState({network: 'droppingResponses'});
  await startCheckIn();
  expect(listReminderMinutes(getClient().getState().pendingStart)).toEqual([
    15,
  ]);
});

test('a Start whose id cannot be stored is not sent', async () => {
  device.setState({storageMode: 'failingWrites'});
  await expect(startCheckIn()).rejects.toThrow('could not be stored');
  expect([
    getClient().getState().pendingStart,
    await listServerStates(),
  ]).toEqual([null, []]);
});

test('failing storage blocks no check-out', async () => {
  await startCheckIn();
  device.setState({storageMode: 'failingWrites'});
  await getClient().checkOut();
  expect(await listServerStates()).toEqual(['closed']);
});
