import {createDip} from '../__tests__/support/records';
import {expect, test} from './support/fixtures';

test('a plan is created, read offline, edited and deleted', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone(
    await backend.createAccount({dips: [createDip()]}),
  );
  await phone.openTab('Plan');
  await phone.tapControl('Plan a season');
  await phone.tapControl('Save');
  await expect(phone.findText('Choose at least one day')).toBeVisible();
  await phone.tapControl('Sunday', 'checkbox');
  await phone.tapControl('Save');
  await phone.waitForStoredText('weekdays');

  await phone.setDeviceState({network: 'offline'});
  await phone.page.reload();
  await phone.openTab('Plan');
  await expect(phone.page.getByTestId('remaining-dips')).toHaveText(
    '19dips remaining · Winter 2026/27',
  );
  await expect(phone.findText('Sunday 10 January')).toBeVisible();
  await expect(
    phone.findText('leave you 3 dips short of the goal'),
  ).toBeVisible();

  await phone.setDeviceState({network: 'online'});
  await phone.tapControl('Edit plan');
  await phone.findField('Goal').fill('1');
  await phone.tapControl('Save');
  await expect(phone.findText('You have reached your goal')).toBeVisible();
  await phone.tapControl('Delete');
  await phone.tapControl('Delete');
  await expect(phone.findText('No plan yet')).toBeVisible();
});
