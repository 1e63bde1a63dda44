import {DAY_MS, MINUTE_MS} from '../../models';
import {removeLinks} from '../../server/alerts/messages';
import {
  BUDDY_PHONE,
  createBather,
  getErrorCode,
  startBackend,
  waitUntil,
} from '../support/backend';
import {createArray} from '../support/records';

let backend;
let bather;

beforeEach(async () => {
  backend = await startBackend();
  bather = await createBather(backend);
});

async function waitForAlert({id}, minuteCount = 7) {
  backend.advanceClock(minuteCount * MINUTE_MS);
  await waitUntil(
    async () => (await bather.getCheckIn(id)).state === 'alerted',
  );
}

test('the alert names the bather, spot, coordinates and start time, two minutes after the deadline', async () => {
  const checkIn = await bather.startCheckIn();
  expect(Date.parse(checkIn.dueAt) - Date.parse(checkIn.startedAt)).toBe(
    5 * MINUTE_MS,
  );
  await waitForAlert(checkIn, 6.99);
  const [sms, ...otherMessages] = backend.smsGateway.messages;
  expect(otherMessages).toEqual([]);
  expect(sms.epochMs).toBeGreaterThanOrEqual(
    Date.parse(checkIn.dueAt) + 2 * MINUTE_MS,
  );
  expect(sms).toMatchObject({
    to: BUDDY_PHONE,
    text: 'Isvak: Bather checked in for a dip at Sørenga Sjøbad (59.90081, 10.75099) at 07:10 and has not checked out. Call them now. No answer? Call 112.',
  });
});

test('the alert is in the bather’s language, with decimal points and the name as literal text', async () => {
  await bather.api.updateUser({displayName: '{{spot}} $t(appName) $&'});
  await waitForAlert(
    await backend
      .createClient(bather.token, 'sv')
      .startCheckIn(bather.createRequest()),
  );
  expect(backend.smsGateway.messages[0].text).toContain(
    'Isvak: {{spot}} $t(appName) $& checkade in för ett dopp vid Sørenga Sjøbad (59.90081, 10.75099)',
  );
});

test.each([
  ['Bather https://a.example/x', 'Bather'],
  ['www.a.example Bather', 'Bather'],
  ['a.example/win', ''],
  ['Ice.Bather', 'Ice Bather'],
  ['a。example', 'a example'],
  ['Ice B. Bather\u202e', 'Ice B. Bather'],
])('the name %j becomes %j in an SMS', (name, expectedName) => {
  expect(removeLinks(name)).toBe(expectedName);
});

test('a retried Start is idempotent, and only one check-in is active', async () => {
  const request = bather.createRequest();
  const [first, ...retries] = await Promise.all(
    createArray(3, () => bather.api.startCheckIn(request)),
  );
  expect(retries).toEqual([first, first]);
  expect(await getErrorCode(bather.startCheckIn())).toBe(
    'check_in_already_active',
  );
});

test('a Start that arrives after its check-out is cancelled', async () => {
  const request = bather.createRequest();
  expect(await getErrorCode(bather.api.checkOut(request.id))).toBe('not_found');
  expect((await bather.api.startCheckIn(request)).state).toBe('cancelled');
  expect(await backend.queryRows('SELECT send_at FROM check_ins')).toEqual([
    {send_at: null},
  ]);
});

test('one extension of up to 30 minutes moves the alert', async () => {
  const checkIn = await bather.startCheckIn();
  expect(await getErrorCode(bather.api.extendCheckIn(checkIn.id, 31))).toBe(
    'invalid_request',
  );
  const {dueAt} = await bather.api.extendCheckIn(checkIn.id, 30);
  expect(Date.parse(dueAt) - Date.parse(checkIn.dueAt)).toBe(30 * MINUTE_MS);
  expect(await getErrorCode(bather.api.extendCheckIn(checkIn.id, 5))).toBe(
    'extension_not_allowed',
  );
  await waitForAlert(checkIn, 36.99);
  expect(backend.smsGateway.messages[0].epochMs).toBeGreaterThanOrEqual(
    Date.parse(dueAt) + 2 * MINUTE_MS,
  );
});

test('Start refuses invalid durations, other countries and the free tier', async () => {
  expect(await getErrorCode(bather.startCheckIn({durationMinutes: 4}))).toBe(
    'invalid_request',
  );
  expect(await getErrorCode(bather.startCheckIn({durationMinutes: 121}))).toBe(
    'invalid_request',
  );
  expect(
    await getErrorCode(
      bather.api.addBuddy({name: 'Abroad', phoneE164: '+12025550123'}),
    ),
  ).toBe('phone_country_not_allowed');
  backend.advanceClock(7 * DAY_MS);
  expect(await getErrorCode(bather.startCheckIn())).toBe('paid_tier_required');
});

test('after five alerts, Start is refused until the next day', async () => {
  for (let alertCount = 0; alertCount < 5; alertCount++) {
    await waitForAlert(await bather.startCheckIn());
  }
  expect(await getErrorCode(bather.startCheckIn())).toBe('alert_limit_reached');
  backend.setLocalTime('2027-01-08T00:00');
  expect((await bather.startCheckIn()).state).toBe('active');
});

test('a lapsed entitlement and a deleted buddy stop no alert', async () => {
  backend.advanceClock(7 * DAY_MS - MINUTE_MS);
  const checkIn = await bather.startCheckIn();
  await bather.api.deleteBuddy(bather.buddy.id);
  await waitForAlert(checkIn);
  expect((await bather.api.getUser()).tier).toBe('free');
  expect(backend.smsGateway.messages).toMatchObject([{to: BUDDY_PHONE}]);
  expect((await bather.api.checkOut(checkIn.id)).state).toBe('closed');
});
