import {createDip} from '../__tests__/support/records';
import {createPaidAccount, expect, test} from './support/fixtures';

test('the display name is validated and saved, and sign-out locks the widget', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone(await createPaidAccount(backend));
  await phone.openTab('Settings');
  await phone.tapControl(/^Display name/);
  await phone.findField('Display name').fill('x'.repeat(31));
  await phone.tapControl('Save');
  await expect(phone.findText('Use at most 30 characters')).toBeVisible();
  await phone.findField('Display name').fill('Ice bather');
  await phone.tapControl('Save');
  await expect(phone.findControl(/^Display name/)).toContainText('Ice bather');

  await phone.tapControl('Sign out');
  await phone.tapControl('Sign out');
  await expect(phone.findControl('Get started')).toBeVisible();
  expect((await phone.getDeviceState()).widgetSnapshot.entries).toMatchObject([
    {isLocked: true},
  ]);
});

test('account deletion needs the network, and then clears the server and the phone', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone(
    await backend.createAccount({dips: [createDip()]}),
  );
  await phone.waitForStoredText('durationSec');
  await phone.setDeviceState({network: 'offline'});
  await phone.openTab('Settings');
  await phone.tapControl('Delete account');
  await phone.tapControl('Delete for good');
  await expect(phone.findText('You are offline')).toBeVisible();

  await phone.setDeviceState({network: 'online'});
  await phone.tapControl('Delete for good');
  await expect(phone.findControl('Get started')).toBeVisible();
  await expect
    .poll(() =>
      phone.page.evaluate(() => window.phoneControls.storage.getAllKeys()),
    )
    .toEqual([]);
  expect((await backend.context.pool.query('SELECT FROM users')).rowCount).toBe(
    0,
  );
});
