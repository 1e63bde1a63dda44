import {createArray, createDip} from '../__tests__/support/records';
import {formatIsoDate, parseIsoDate, parseLocalTime} from '../models';
import {expect, test} from './support/fixtures';

async function saveSheet(phone) {
  await phone.tapControl('Save');
  await expect(phone.sheet).toHaveCount(0);
}

test('acceptance 4: Log dip and Save create one dip and a streak of 1', async ({
  openPhone,
  backend,
}) => {
  const account = await backend.createAccount();
  const phone = await openPhone(account);
  await expect(phone.temperature).toContainText('6.1');
  await phone.openTab('Log');
  await expect(phone.findText('No dips yet')).toBeVisible();
  await phone.openTab('Spot');

  await phone.tapControl('Log dip');
  await saveSheet(phone);
  await expect(phone.dipRows).toHaveText([
    /^6\.1°Thu 7 Jan · 07:1\dSørenga Sjøbad2\smin$/,
  ]);
  await expect(phone.page.getByTestId('streak')).toHaveText('1');
  expect((await phone.getDeviceState()).systemCalls).toEqual([
    'Success haptic',
  ]);
  await expect
    .poll(async () => (await account.api.syncRecords({cursor: null})).dips)
    .toMatchObject([{waterTempC: 6.1, durationSec: 120, sauna: false}]);
});

test('acceptance 5: deleting the coldest dip changes the figure from 1 °C to 3 °C, and Undo restores it', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone(
    await backend.createAccount({
      dips: [3, 1].map(waterTempC => createDip(undefined, {waterTempC})),
    }),
  );
  const coldestFigure = phone.page.getByTestId('coldest');
  await phone.openTab('Log');
  await expect(coldestFigure).toHaveText('1.0 °C');
  await coldestFigure.click();
  await phone.tapControl('Delete');
  await expect(coldestFigure).toHaveText('3.0 °C');
  await phone.tapControl('Undo');
  await expect(coldestFigure).toHaveText('1.0 °C');
});

test('a double tap on Log dip opens a sheet that saves', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone(await backend.createAccount());
  await phone.doubleTapControl('Log dip', 'Time in the water');
  await saveSheet(phone);
  await expect(phone.dipRows).toHaveCount(1);
});

test('an untouched temperature follows the spot and time, and a typed one never changes', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone(await backend.createAccount());
  const temperatureField = phone.findField('Water temperature');
  await phone.tapControl('Log dip');
  await phone.findField('Started').fill('2025-07-01T12:00');
  await expect(temperatureField).toHaveValue('');
  await phone.findField('Started').fill('2027-01-07T06:50');
  await expect(temperatureField).toHaveValue('6.1');
  await phone.tapControl(/change spot/);
  await phone.pickSpot('sogns', 'Sognsvann');
  await expect(temperatureField).toHaveValue('');
  await temperatureField.fill('18');
  await phone.findField('Started').fill('2025-07-01T12:00');
  await phone.tapControl('Increase: Time in the water');
  await phone.tapControl('Sauna', 'switch');
  await saveSheet(phone);
  await expect(phone.dipRows).toHaveAccessibleName(
    'Tue 1 Jul · 12:00, Sognsvann, 18.0 °C, 2 min 30 s, Sauna',
  );
});

test('invalid values and a failed write keep the sheet and what was typed', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone(await backend.createAccount());
  await phone.tapControl('Log dip');
  await phone.findField('Minutes').fill('61');
  await phone.findField('Started').fill('2027-01-08T07:00');
  await phone.tapControl('Save');
  await expect(phone.sheet.getByRole('alert')).toHaveText([
    'The time cannot be in the future.',
    'The time must be from 5 s to 1 h.',
  ]);

  await phone.findField('Minutes').fill('3');
  await phone.findField('Started').fill('2027-01-06T07:00');
  await phone.setDeviceState({storageMode: 'failingWrites'});
  await phone.tapControl('Save');
  await expect(phone.sheet.getByRole('alert')).toContainText(
    'Could not save on this phone',
  );
  expect((await phone.getDeviceState()).systemCalls).toEqual([]);
  await phone.page.mouse.click(100, 100);
  await phone.tapControl('Keep editing');
  await phone.setDeviceState({storageMode: 'working'});
  await saveSheet(phone);
  await expect(phone.dipRows).toContainText('3 min');
});

test('39.1 °F reads back as typed, and an edit leaves an untouched temperature exact', async ({
  openPhone,
  backend,
}) => {
  const account = await backend.createAccount({
    dips: [createDip(undefined, {waterTempC: 4.27, spotId: 'unlisted-spot'})],
  });
  const phone = await openPhone(account);
  await phone.openTab('Settings');
  await phone.tapControl('°F', 'radio');
  await phone.openTab('Log');
  await phone.tapControl(/Unknown spot/);
  await phone.tapControl('Sauna', 'switch');
  await saveSheet(phone);
  await expect
    .poll(async () => (await account.api.syncRecords({cursor: null})).dips)
    .toMatchObject([{waterTempC: 4.27, sauna: true}]);

  await phone.dipRows.click();
  await phone.findField('Water temperature').fill('39.1');
  await saveSheet(phone);
  await phone.dipRows.click();
  await expect(phone.findField('Water temperature')).toHaveValue('39.1');
  await phone.findField('Water temperature').fill('');
  await saveSheet(phone);
  await expect(phone.dipRows).toContainText('—');
});

test('the figures roll over at midnight on 1 May, and the earlier season stays selectable', async ({
  openPhone,
  backend,
}) => {
  backend.advanceClock(
    parseLocalTime('2027-04-30T23:50') - backend.clock.getTime(),
  );
  const phone = await openPhone(
    await backend.createAccount({
      dips: [createDip('2027-04-29', {sauna: true}), createDip('2027-04-20')],
    }),
  );
  const seasonCount = phone.page.getByTestId('season-count');
  await phone.openTab('Log');
  await expect(seasonCount).toHaveText('2');
  await phone.advanceClock(
    parseLocalTime('2027-05-01T00:00') - backend.clock.getTime(),
  );
  await expect(seasonCount).toHaveText('0');
  await expect(phone.dipRows).toHaveCount(2);
  await phone.tapControl('Winter 2026/27', 'radio');
  await expect(seasonCount).toHaveText('2');
  await expect(phone.findControl('In the water: 4 min', 'group')).toBeVisible();
  await expect(phone.findControl('With sauna: 50%', 'group')).toBeVisible();
});

test('two phones of one account converge after offline edits', async ({
  openPhone,
  backend,
}) => {
  const account = await backend.createAccount({
    dips: [createDip('2027-01-05T07:00'), createDip('2027-01-04T07:00')],
  });
  const phones = [await openPhone(account), await openPhone(account)];
  for (const [index, phone] of phones.entries()) {
    await phone.openTab('Log');
    await expect(phone.dipRows).toHaveCount(2);
    await phone.page.context().setOffline(true);
    await phone.dipRows.first().click();
    await phone.findField('Minutes').fill(String(5 + index));
    await saveSheet(phone);
    await expect(phone.dipRows.first()).toHaveAccessibleName(/not synced yet/);
  }
  await phones[0].dipRows.last().click();
  await phones[0].tapControl('Delete');
  await phones[1].tapControl('Add a dip');
  await saveSheet(phones[1]);

  for (const phone of phones) {
    await phone.page.context().setOffline(false);
    await expect(phone.findControl(/not synced yet/)).toHaveCount(0);
  }
  await phones[0].simulateForeground();
  for (const phone of phones) {
    await expect(phone.dipRows).toHaveText([/Thu 7 Jan/, /Tue 5 Jan.*6\smin/]);
  }
});

test('a new phone restores a long log, and renders only part of it', async ({
  openPhone,
  backend,
}) => {
  const dips = createArray(1500, index =>
    createDip(formatIsoDate(parseIsoDate('2027-01-06') - index)),
  );
  const phone = await openPhone(await backend.createAccount({dips}));
  await phone.openTab('Log');
  await expect(phone.page.getByTestId('streak')).toHaveText('215');
  expect(await phone.dipRows.count()).toBeLessThan(100);
});

test('an unreadable shard is reported until the warning is closed, and its dip is restored', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone(
    await backend.createAccount({dips: [createDip()]}),
  );
  await phone.waitForStoredText('"isRestored":true');
  await phone.page.evaluate(async () => {
    const {storage} = window.phoneControls;
    const shardKey = (await storage.getAllKeys()).find(key =>
      key.includes('/dips/'),
    );
    await storage.setMany({[shardKey]: 'corrupt'});
  });
  await phone.page.reload();
  await phone.openTab('Log');
  await expect(phone.dipRows).toHaveCount(1);
  await expect(phone.findText('cannot be read')).toBeVisible();
  await phone.page.screenshot({
    path: test.info().outputPath('unreadable-shard.png'),
  });
  await phone.tapControl('Close');
  await expect(phone.findText('cannot be read')).toHaveCount(0);
});

test('an interrupted restore says that dips are missing until it completes', async ({
  openPhone,
  backend,
}) => {
  const account = await backend.createAccount({
    dips: createArray(600, () => createDip()),
  });
  const phone = await openPhone(account, {network: 'offline'});
  const seasonCount = phone.page.getByTestId('season-count');
  await phone.page.route('**/sync', route =>
    route.request().postDataJSON().cursor === null
      ? route.continue()
      : route.abort(),
  );
  await phone.openTab('Log');
  await phone.setDeviceState({network: 'online'});
  await expect(seasonCount).toHaveText('500');
  await expect(phone.findText('Earlier dips appear once')).toBeVisible();
  await phone.page.screenshot({
    path: test.info().outputPath('interrupted-restore.png'),
  });

  await phone.page.unroute('**/sync');
  await phone.simulateForeground();
  await expect(seasonCount).toHaveText('600');
  await expect(phone.findText('Earlier dips appear once')).toHaveCount(0);
});
