import {
  hasPublicData,
  readFullSpotList,
} from '../__tests__/support/public-data';
import {findSpotByName} from '../__tests__/support/records';
import {expect, test} from './support/fixtures';

const {lat, lon} = findSpotByName('Den Permanente');
const POSITION = {lat: lat + 0.001, lon};

test.use({backendOptions: hasPublicData ? {spots: readFullSpotList()} : {}});

async function openPicker({openPhone, backend}, deviceState) {
  const phone = await openPhone(await backend.createAccount(), {
    position: POSITION,
    ...deviceState,
  });
  await phone.tapControl(/change spot/);
  return phone;
}

test('search picks a home spot without a map key, and that spot is then listed first', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPicker({openPhone, backend}, {hasMapKey: false});
  await phone.tapControl('Denmark', 'checkbox');
  await phone.page.getByRole('searchbox').fill('tromsoe');
  await expect(phone.findText('Try fewer letters')).toBeVisible();
  await expect(phone.findControl('Show map')).toHaveCount(0);
  await phone.tapControl('Norway', 'checkbox');
  await phone.pickSpot('TROMSÖ tele', 'Telegrafbukta');
  await phone.tapControl('Telegrafbukta, change spot');
  await expect(phone.spotRows.first()).toHaveText(
    'TelegrafbuktaTromsø · Norway',
  );
  await phone.page.getByRole('searchbox').fill('sognsvann');
  await expect(phone.spotRows.first()).toHaveText(
    'SognsvannOslo · Norwayno water model',
  );
});

test('Near me picks a home spot, and the position is in no request', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPicker({openPhone, backend});
  const requestTexts = [];
  phone.page.on('request', request =>
    requestTexts.push(
      JSON.stringify([request.url(), request.headers(), request.postData()]),
    ),
  );
  await phone.tapControl('Near me', 'checkbox');
  await expect(phone.spotRows.first()).toHaveText(
    'Den PermanenteAarhus · Denmark110 m',
  );
  await phone.spotRows.first().click();
  await expect(phone.findControl('Den Permanente, change spot')).toBeVisible();
  expect(requestTexts.join()).not.toContain(String(POSITION.lat).slice(0, 5));
});

test('Near me explains a denial, disabled location and a timeout', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPicker({openPhone, backend});
  for (const [locationMode, expectedText] of [
    ['denied', 'may not use your location'],
    ['disabled', 'Location is turned off'],
    ['timeout', 'took too long'],
  ]) {
    await phone.setDeviceState({locationMode});
    await phone.tapControl('Near me', 'checkbox');
    await expect(phone.findText(expectedText)).toBeVisible();
    await phone.tapControl('Near me', 'checkbox');
  }
});

test('the map zooms through clusters to a marker that picks a home spot', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPicker({openPhone, backend});
  await phone.tapControl('Show map');
  const markers = phone.page.locator('.map button');
  const spotMarkers = markers.filter({has: phone.page.locator('svg')});
  do {
    const counts = (await markers.allTextContents()).map(Number);
    expect(counts.length).toBeLessThan(100);
    await markers
      .nth(Math.max(0, counts.indexOf(Math.max(...counts))))
      .press('Enter');
  } while ((await spotMarkers.count()) === 0);
  const name = await spotMarkers.first().getAttribute('aria-label');
  await spotMarkers.first().press('Enter');
  await phone.tapControl('Choose this spot');
  await expect(phone.findControl(`${name}, change spot`)).toBeVisible();
});
