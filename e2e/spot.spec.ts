import {
  hasPublicData,
  readPublicData,
  replayMetResponses,
} from '../__tests__/support/public-data';
import {findSpotByName, LAKE_SPOT} from '../__tests__/support/records';
import {HOUR_MS, MINUTE_MS} from '../models';
import {createPaidAccount, expect, test} from './support/fixtures';

async function addReading(phone, text) {
  await phone.tapControl('Add reading');
  await phone.findField('Water temperature').fill(text);
  await phone.tapControl('Save');
}

test('acceptance 2: a reading replaces the estimate for six hours', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone(await backend.createAccount());
  await addReading(phone, '4,5');
  await expect(phone.temperature).toContainText(
    '4.5 °CWater · your reading, 07:1',
  );
  await phone.advanceClock(6 * HOUR_MS);
  await expect(phone.temperature).toHaveText('6.1 °CWater · estimate');
});

test('acceptance 3: a lake has no model value and asks for a reading', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone(
    await backend.createAccount({homeSpotId: LAKE_SPOT.id}),
  );
  await expect(phone.findControl('Air: −2.0 °C', 'group')).toBeVisible();
  await expect(phone.temperature).toHaveText(
    '—No water model – add your reading',
  );
  await addReading(phone, '0');
  await expect(phone.temperature).toContainText('0.0 °CWater · your reading');
});

test('acceptance 12: offline, Spot opens from the cache with its age, until the series ends', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone(await backend.createAccount());
  await phone.waitForStoredText('observations');
  await phone.setDeviceState({network: 'offline'});
  await phone.advanceClock(25 * MINUTE_MS);
  for (let launchCount = 0; launchCount < 2; launchCount++) {
    await phone.page.reload();
    await expect(phone.temperature).toHaveText('6.1 °CWater · estimate');
    await expect(
      phone.findText(/Offline – updated 2[56] min ago/),
    ).toBeVisible();
  }
  await phone.advanceClock(27 * HOUR_MS);
  await expect(phone.temperature).toHaveText('—No estimate right now');
  await expect(phone.findText('updated 27 hours ago')).toBeVisible();
  await phone.tapControl('Log dip');
  await expect(phone.findField('Water temperature')).toHaveValue('');
});

test('an invalid reading keeps its text, a negative one needs no minus key, and a reading can be removed', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone(await backend.createAccount());
  await addReading(phone, '4,5,1');
  await expect(
    phone.findText('Enter the temperature as one number'),
  ).toBeVisible();
  await phone.goBack();
  await phone.tapControl('Keep editing');
  await expect(phone.findField('Water temperature')).toHaveValue('4,5,1');
  await phone.findField('Water temperature').fill('1,5');
  await phone.tapControl('Switch between plus and minus');
  await phone.tapControl('Save');
  await expect(phone.temperature).toContainText('−1.5 °C');

  await phone.tapControl('Add reading');
  await phone.tapControl('Remove −1.5 °C');
  await expect(phone.temperature).toContainText('estimate');
});

test('a failing source gives an error without a cache, and a banner with one', async ({
  openPhone,
  backend,
}) => {
  backend.metServer.mode = 'unavailable';
  const phone = await openPhone(await backend.createAccount());
  await expect(phone.findText('You can still add a reading')).toBeVisible();
  backend.metServer.mode = 'fixed';
  await phone.advanceClock(31 * MINUTE_MS);
  await phone.tapControl('Try again');
  await expect(phone.temperature).toContainText('6.1');

  backend.metServer.mode = 'unavailable';
  await phone.advanceClock(40 * MINUTE_MS);
  await phone.simulateForeground();
  await expect(
    phone.findText(/not answering – updated 4[01] min ago/),
  ).toBeVisible();
  await expect(phone.temperature).toContainText('6.1');
});

test('a sea spot outside the model says so', async ({openPhone, backend}) => {
  backend.metServer.mode = 'uncovered';
  const phone = await openPhone(await backend.createAccount());
  await expect(
    phone.findText('The ocean model does not cover this spot'),
  ).toBeVisible();
});

test('at 360 × 640 the temperature and Log dip need no scrolling, and the chart shows a touched value', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone(await backend.createAccount());
  await phone.page.setViewportSize({width: 360, height: 640});
  await expect(phone.temperature).toBeInViewport({ratio: 1});
  await expect(phone.findControl('Log dip')).toBeInViewport({ratio: 1});
  await phone
    .findControl(/^Next 24 hours/, 'img')
    .click({position: {x: 175, y: 20}});
  await expect(phone.findText('Thu 19:00 · 6.1 °C')).toBeVisible();
  await phone.tapControl('Log dip');
  await expect(phone.findControl('Save')).toBeInViewport({ratio: 1});
});

test('MET Norway’s recorded Bergen response reaches the screen', async ({
  openPhone,
  backend,
}, testInfo) => {
  test.skip(!hasPublicData, 'TEST_DATA_DIRECTORY is not set');
  const fileNames = {
    ocean: 'ocean-bergen-2026-11-04.json',
    location: 'location-complete-oslo-2026-11-04.json',
  };
  const {time, data} = JSON.parse(readPublicData(`met/${fileNames.ocean}`))
    .properties.timeseries[0];
  backend.metServer.overrideResponse = replayMetResponses(fileNames);
  backend.advanceClock(Date.parse(time) - backend.clock.getTime());
  const phone = await openPhone(
    await createPaidAccount(backend, {
      homeSpotId: findSpotByName('Nordnes sjøbad').id,
    }),
  );
  await expect(phone.temperature).toHaveText(
    `${data.instant.details.sea_water_temperature.toFixed(1)} °CWater · estimate`,
  );
  await phone.findText('is less certain').scrollIntoViewIfNeeded();
  await phone.page.screenshot({path: testInfo.outputPath('bergen.png')});
});
