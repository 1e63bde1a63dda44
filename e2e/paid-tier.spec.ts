import {createDip} from '../__tests__/support/records';
import {DAY_MS} from '../models';
import {createPaidAccount, expect, test} from './support/fixtures';

const getWidgetEntry = async phone =>
  (await phone.getDeviceState()).widgetSnapshot.entries[0];

test('acceptance 7: the week forecast and the check-in show a free user the paywall, and the trial unlocks them', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone(
    await backend.createAccount({dips: [createDip()]}),
  );
  await phone.tapControl(/^Next 7 days/);
  await expect(phone.findControl('Try free for 7 days')).toBeVisible();
  expect(await getWidgetEntry(phone)).toMatchObject({isLocked: true});
  await phone.goBack();
  await phone.tapControl('Start check-in');
  await phone.tapControl('Try free for 7 days');
  await expect(phone.findText('No buddies yet')).toBeVisible();

  await phone.goBack();
  await expect(
    phone.findControl(/^Next 7 days.*Wed 12:00 · 6\.1/, 'img'),
  ).toBeVisible();
  expect(await getWidgetEntry(phone)).toMatchObject({
    isLocked: false,
    valueText: '6.1°',
  });
  await phone.openTab('Log');
  await expect(
    phone.findControl(/^Dips by week number.*Week 1: 1 dip/, 'img'),
  ).toBeVisible();
});

test('a refused purchase and an empty restore give a toast and leave the free tier', async ({
  openPhone,
  backend,
}) => {
  const account = await backend.createAccount();
  const phone = await openPhone(account, {billingMode: 'refusing'});
  await phone.tapControl('Start check-in');
  await phone.tapControl('29 kr a month');
  await expect(phone.findText('The purchase was not completed')).toBeVisible();
  await phone.tapControl('Restore');
  await expect(phone.findText('No active purchase to restore')).toBeVisible();
  expect((await account.api.getUser()).tier).toBe('free');
});

test('an extra spot is hidden on lapse, returns on renewal and can be removed', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone(await createPaidAccount(backend), {
    billingMode: 'production',
  });
  await phone.tapControl(/change spot/);
  await phone.tapControl('Add a spot');
  await phone.pickSpot('nordnes', 'Nordnes sjøbad');
  await expect(phone.findControl('Nordnes sjøbad, change spot')).toBeVisible();

  await phone.advanceClock(8 * DAY_MS);
  await expect(phone.findControl('Sørenga Sjøbad, change spot')).toBeVisible();
  await phone.tapControl(/^Next 7 days/);
  await expect(phone.findText('You have used your free trial')).toBeVisible();
  await phone.setDeviceState({billingMode: 'accepting'});
  await phone.simulateForeground();
  await phone.tapControl('29 kr a month');
  await phone.tapControl('Nordnes sjøbad, change spot');
  await phone.tapControl('Remove Nordnes sjøbad');
  await expect(phone.page.getByRole('radio')).toHaveText([
    'Sørenga SjøbadHome spot',
  ]);
});
