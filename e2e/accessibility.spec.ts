/** Visits every screen, checks it with axe, and saves a screenshot under test-results/ for review. */
import AxeBuilder from '@axe-core/playwright';
import {
  createArray,
  findSpotByName,
  LAKE_SPOT,
  SEA_SPOT,
} from '../__tests__/support/records';
import {createSampleDips} from '../dev/sample-dips';
import {MINUTE_MS} from '../models';
import {getTranslator} from '../translation';
import {expect, test} from './support/fixtures';

const ANIMATION_DURATION_MS = 400;
const SMALL_VIEWPORT = {width: 360, height: 640};
const LARGE_VIEWPORT = {width: 390, height: 844};
const VARIANTS = [
  {locale: 'en', colorScheme: 'light', viewport: LARGE_VIEWPORT},
  {locale: 'nb', colorScheme: 'dark', viewport: LARGE_VIEWPORT},
  {locale: 'sv', colorScheme: 'dark', viewport: SMALL_VIEWPORT},
  {locale: 'da', colorScheme: 'light', viewport: SMALL_VIEWPORT},
];

async function checkScreen({page}, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({path: test.info().outputPath(`${name}.png`)});
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect
    .soft(
      violations.flatMap(({id, nodes}) =>
        nodes.map(node => `${name}: ${id}: ${node.html}`),
      ),
    )
    .toEqual([]);
}

function createAccountWithDips(backend, seed, displayName = 'Demo') {
  const spots = [
    SEA_SPOT,
    findSpotByName('Kastrup Søbad, nord for Kastrup lystbådehavn'),
    LAKE_SPOT,
  ];
  const dips = createSampleDips({
    dipCount: 70 - 9 * seed,
    dayCount: 240,
    spots,
    nowEpochMs: backend.clock.getTime(),
    seed,
  });
  return backend.createAccount({
    displayName,
    dips,
    email: `bather-${seed}@isvak.test`,
  });
}

for (const variant of VARIANTS) {
  const t = getTranslator(variant.locale);
  const createPrefixPattern = key => new RegExp(`^${t(key)}`);

  test.describe(`${variant.locale} ${variant.colorScheme} ${variant.viewport.width}`, () => {
    test.use(variant);

    test('onboarding', async ({openPhone, backend}) => {
      const phone = await openPhone();
      await phone.findControl(t('welcome.start')).waitFor();
      await checkScreen(phone, 'welcome');
      await phone.tapControl(t('welcome.start'));
      await phone.tapControl(t('signIn.sendCode'));
      await checkScreen(phone, 'sign-in-email');
      await phone.findField(t('signIn.email')).fill('bather@isvak.test');
      await phone.tapControl(t('signIn.sendCode'));
      await phone.findField(t('signIn.code')).waitFor();
      await phone
        .findField(t('signIn.code'))
        .fill(/\d{6}/.exec(backend.mailServer.emails[0].text)[0]);
      await checkScreen(phone, 'sign-in-code');
      await phone.tapControl(t('signIn.title'));
      await phone.findField(t('displayName.label')).fill('Demo');
      await checkScreen(phone, 'display-name');
      await phone.tapControl(t('common.continue'));
      await checkScreen(phone, 'location');
      await phone.tapControl(t('location.allow'));
      await checkScreen(phone, 'picker');
      await phone.tapControl(t('picker.showMap'));
      await phone.tapControl(LAKE_SPOT.name);
      await checkScreen(phone, 'picker-map');
      await phone.page.getByRole('searchbox').fill('qqq');
      await checkScreen(phone, 'picker-empty');
      await phone.pickSpot('sogn', LAKE_SPOT.name);
      await checkScreen(phone, 'spot-lake');
      for (const tabName of ['log', 'plan', 'groups']) {
        await phone.openTab(t(`tabs.${tabName}`));
        await checkScreen(phone, `${tabName}-empty`);
      }
    });

    test('spot and log', async ({openPhone, backend}) => {
      backend.metServer.mode = 'seasonal';
      const account = await createAccountWithDips(backend, 1);
      const phone = await openPhone(account);
      await phone.findText(t('spot.next24Hours')).waitFor();
      await checkScreen(phone, 'spot');
      await phone.tapControl(t('dip.log'));
      await checkScreen(phone, 'dip-sheet');
      await phone.tapControl(t('common.close'));
      await phone.tapControl(t('reading.add'));
      await phone.tapControl(t('common.save'));
      await checkScreen(phone, 'reading');
      await phone.goBack();
      await phone.openTab(t('tabs.log'));
      await checkScreen(phone, 'log');
      await account.api.startTrial();
      await phone.simulateForeground();
      await phone.tapControl(createPrefixPattern('seasons.summer'), 'radio');
      await checkScreen(phone, 'log-season');
      await phone.openTab(t('tabs.spot'));
      await phone.findText(t('spot.lessCertain')).scrollIntoViewIfNeeded();
      await checkScreen(phone, 'spot-week');
      await phone.setDeviceState({network: 'offline'});
      await phone.advanceClock(42 * MINUTE_MS);
      await phone.temperature.scrollIntoViewIfNeeded();
      await checkScreen(phone, 'spot-offline');
      await phone.openTab(t('tabs.groups'));
      await checkScreen(phone, 'groups-offline');
      await phone.openTab(t('tabs.log'));
      await phone.dipRows.first().click();
      await phone.findField(t('common.waterTemperature')).fill('40');
      await phone.tapControl(t('common.save'));
      await checkScreen(phone, 'dip-sheet-error');
      await phone.tapControl(t('common.delete'));
      await expect(phone.sheet).toHaveCount(0);
      await checkScreen(phone, 'log-undo');
    });

    test('paywall and check-in', async ({openPhone, backend}) => {
      const phone = await openPhone(await backend.createAccount());
      await phone.tapControl(t('checkIn.start'));
      await checkScreen(phone, 'paywall');
      await phone.tapControl(t('paywall.startTrial', {days: 7}));
      await phone.findText(t('paywall.unlocked')).waitFor();
      await phone.findText(t('paywall.unlocked')).waitFor({state: 'hidden'});
      await checkScreen(phone, 'check-in-empty');
      await phone.tapControl(t('buddies.add'));
      await phone.findField(t('buddies.name')).fill('Buddy');
      await phone.findField(t('buddies.phone')).fill('0046 70 174 06 05');
      await checkScreen(phone, 'buddy-form');
      await phone.tapControl(t('common.save'));
      await phone.findField(t('checkIn.duration')).waitFor();
      await checkScreen(phone, 'check-in-form');
      await phone.setDeviceState({network: 'droppingResponses'});
      await phone.tapControl(t('checkIn.start'));
      await checkScreen(phone, 'check-in-unconfirmed');
      await phone.setDeviceState({network: 'online'});
      await phone.simulateForeground();
      await phone.page.getByRole('timer').waitFor();
      await checkScreen(phone, 'check-in');
      await phone.goBack();
      await checkScreen(phone, 'check-in-bar');
      await phone.tapControl(t('checkIn.open'));
      await phone.advanceClock(22 * MINUTE_MS);
      await phone.findText(t('checkIn.phases.alerted')).waitFor();
      await checkScreen(phone, 'check-in-alerted');
      await phone.setDeviceState({network: 'offline'});
      await phone.tapControl(t('checkIn.checkOut'));
      await checkScreen(phone, 'check-out-queued');
      await phone.setDeviceState({network: 'online'});
      await checkScreen(phone, 'checked-out');
    });

    test('plan, groups and settings', async ({openPhone, backend}) => {
      const account = await createAccountWithDips(backend, 1);
      const {code, name} = await account.api.createGroup(
        'Sørenga vinterbadere',
      );
      await account.api.addBuddy({name: 'Buddy', phoneE164: '+46701740605'});
      const members = await Promise.all(
        createArray(3, index =>
          createAccountWithDips(backend, 2 * index, `Member ${index + 1}`),
        ),
      );
      await Promise.all(members.map(({api}) => api.joinGroup(code)));
      const phone = await openPhone(account);

      async function checkSubscreen(controlName, screenName) {
        await phone.tapControl(controlName);
        await checkScreen(phone, screenName);
        await phone.goBack();
      }

      await phone.openTab(t('tabs.plan'));
      await phone.tapControl(t('plan.create'));
      await phone.findField(t('plan.goal')).fill('50');
      await phone.page.getByRole('checkbox').last().click();
      await checkScreen(phone, 'plan-form');
      await phone.page.getByRole('checkbox').nth(2).click();
      await phone.tapControl(t('common.save'));
      await checkScreen(phone, 'plan');
      await phone.openTab(t('tabs.groups'));
      await checkScreen(phone, 'groups');
      await checkSubscreen(createPrefixPattern('groups.join'), 'group-join');
      await checkSubscreen(createPrefixPattern('groups.create'), 'group-form');
      await checkSubscreen(new RegExp(name), 'leaderboard');
      await phone.openTab(t('tabs.settings'));
      await phone.page.getByRole('switch').click();
      await checkScreen(phone, 'settings');
      await checkSubscreen(createPrefixPattern('ownSpots.title'), 'own-spots');
      await checkSubscreen(t('buddies.title'), 'buddies');
      await checkSubscreen(t('credits.title'), 'credits');
      await phone.tapControl(t('settings.delete'));
      await checkScreen(phone, 'delete-account');
    });
  });
}
