import spots from '../../assets/spots.json';
import {cancelSubscription, lapseSubscription} from '../../dev/fakes/billing';
import {DAY_MS} from '../../models';
import {createApiBilling} from '../../services/api-billing';
import {getErrorCode, startBackend} from '../support/backend';
import {startDevice} from '../support/device';
import {LAKE_SPOT} from '../support/records';

let backend;
let account;
let api;

beforeEach(async () => {
  backend = await startBackend();
  account = await backend.createAccount();
  ({api} = account);
});

test('production billing offers one seven-day trial and nothing else', async () => {
  const billing = createApiBilling(api);
  const [trial, ...otherProducts] = await billing.getProducts();
  expect(otherProducts).toEqual([]);
  const entitlement = await billing.purchase(trial.id);
  expect(entitlement).toMatchObject({
    isTrial: true,
    expiresAt: expect.stringContaining('2027-01-14T06:1'),
  });
  expect(await billing.restore()).toEqual(entitlement);

  backend.advanceClock(7 * DAY_MS);
  expect(await billing.restore()).toBeNull();
  expect(await billing.getProducts()).toEqual([]);
  expect(await getErrorCode(billing.purchase(trial.id))).toBe(
    'trial_already_used',
  );
});

test('extra spots need the paid tier, are hidden on lapse and return on renewal', async () => {
  const device = await startDevice(backend, account);
  expect(await getErrorCode(api.followSpot(LAKE_SPOT.id))).toBe(
    'paid_tier_required',
  );
  await api.startTrial();
  const followedSpots = await api.followSpot(LAKE_SPOT.id);
  await lapseSubscription(device, api);
  expect(await api.listFollowedSpots()).toEqual([]);
  await device.account.billing.purchase('isvak.monthly');
  expect(await api.listFollowedSpots()).toEqual(followedSpots);
});

test('an account follows at most ten extra spots', async () => {
  await api.startTrial();
  const codes = await Promise.all(
    spots.slice(0, 11).map(spot => getErrorCode(api.followSpot(spot.id))),
  );
  expect(codes.filter(Boolean)).toEqual(['spot_limit_reached']);
});

test('a subscription renews until it is cancelled, and then runs to its expiry', async () => {
  const device = await startDevice(backend, account);
  async function getTierAfter(dayCount) {
    backend.advanceClock(dayCount * DAY_MS);
    device.setState({clockOffsetMs: backend.clock.offsetMs});
    await device.account.refreshData();
    return device.account.profile.getState().tier;
  }
  await device.account.billing.purchase('isvak.monthly');
  expect(await getTierAfter(31)).toBe('paid');
  cancelSubscription(device);
  expect(await getTierAfter(29)).toBe('paid');
  expect(await getTierAfter(2)).toBe('free');
});
