import {MINUTE_MS} from '../models';
import {createPaidAccount, expect, test} from './support/fixtures';

const listCheckIns = async backend =>
  (await backend.context.pool.query('SELECT state, send_at FROM check_ins'))
    .rows;

async function openCheckInForm({openPhone, backend}, deviceState) {
  const phone = await openPhone(await createPaidAccount(backend), deviceState);
  await phone.tapControl('Start check-in');
  await phone.tapControl('Add a buddy');
  await phone.findField('Name').fill('Buddy');
  await phone.findField('Mobile number').fill('112');
  await phone.tapControl('Save');
  await expect(phone.findText('This is not a mobile number')).toBeVisible();
  await phone.tapControl('Sweden', 'radio');
  await phone.findField('Mobile number').fill('070-174 06 05');
  await phone.tapControl('Save');
  await phone.findField('Check out within').fill('5');
  return phone;
}

async function startCheckIn(fixtures, deviceState) {
  const phone = await openCheckInForm(fixtures, deviceState);
  await phone.tapControl('Start check-in');
  await expect(phone.page.getByRole('timer')).toHaveText(/^4:\d\d$/);
  return phone;
}

test('acceptance 8: without a check-out, the buddy gets an SMS after seven minutes', async ({
  openPhone,
  backend,
}) => {
  const phone = await startCheckIn({openPhone, backend});
  await phone.advanceClock(5 * MINUTE_MS);
  await expect(
    phone.findText('Check out now, or Buddy gets a text'),
  ).toBeVisible();
  expect(backend.smsGateway.attempts).toEqual([]);
  await phone.advanceClock(2 * MINUTE_MS);
  await expect(phone.findText('Buddy was texted at 07:1')).toBeVisible();
  expect(backend.smsGateway.messages).toMatchObject([{to: '+46701740605'}]);
  expect(await listCheckIns(backend)).toMatchObject([{state: 'alerted'}]);
});

test('acceptance 9: a check-out in time sends no SMS, and leads to Log dip', async ({
  openPhone,
  backend,
}) => {
  const phone = await startCheckIn({openPhone, backend});
  await phone.tapControl('Check out');
  await expect(phone.findText('Buddy will not be texted')).toBeVisible();
  await phone.advanceClock(10 * MINUTE_MS);
  await phone.tapControl('Log dip');
  await phone.tapControl('Save');
  await expect(phone.dipRows).toBeVisible();
  expect([await listCheckIns(backend), backend.smsGateway.attempts]).toEqual([
    [{state: 'closed', send_at: null}],
    [],
  ]);
});

test('an extended check-in survives a restart, shows on every tab and blocks sign-out', async ({
  openPhone,
  backend,
}) => {
  const phone = await startCheckIn(
    {openPhone, backend},
    {notificationPermission: 'denied'},
  );
  await expect(phone.findText('Notifications are off')).toBeVisible();
  await phone.tapControl('+30 min');
  await expect(
    phone.findText('You have used your one extension'),
  ).toBeVisible();
  await phone.setDeviceState({network: 'offline'});
  await phone.page.reload();
  for (const tabName of ['Spot', 'Log', 'Plan', 'Groups', 'Settings']) {
    await phone.openTab(tabName);
    await expect(phone.page.getByTestId('check-in-bar')).toHaveText(
      /^Checked in3[34]:\d\d$/,
    );
  }
  await phone.tapControl('Sign out');
  await expect(phone.findText('Check out first')).toBeVisible();
});

test('offline, Start is refused and a check-out is queued until the connection returns', async ({
  openPhone,
  backend,
}) => {
  const phone = await openCheckInForm({openPhone, backend});
  await phone.setDeviceState({network: 'offline'});
  await phone.tapControl('Start check-in');
  await expect(
    phone.findText('The check-in has not started. It needs a connection'),
  ).toBeVisible();

  await phone.setDeviceState({network: 'online'});
  await phone.findControl('Start check-in').click({clickCount: 2, delay: 70});
  await expect(phone.page.getByRole('timer')).toBeVisible();
  await phone.setDeviceState({network: 'offline'});
  await phone.tapControl('Check out');
  await expect(
    phone.findText('Buddy will still be texted at 07:1'),
  ).toBeVisible();
  await phone.tapControl('Call Buddy');
  expect((await phone.getDeviceState()).systemCalls).toContain(
    'Open tel:+46701740605',
  );
  await phone.setDeviceState({network: 'online'});
  await expect(phone.findText('You have checked out')).toBeVisible();
});

test('a double tap neither starts a check-in nor ends one', async ({
  openPhone,
  backend,
}) => {
  const phone = await openCheckInForm({openPhone, backend});
  await phone.tapControl('Add a buddy');
  await phone.findField('Name').fill('Other buddy');
  await phone.findField('Mobile number').fill('+46701740606');
  await phone.doubleTapControl('Save', 'Check out within');
  await phone.setDeviceState({network: 'hanging'});
  await phone.tapControl('Start check-in');
  await expect(phone.findText('It may still have started')).toBeVisible();
  expect(await listCheckIns(backend)).toEqual([]);

  await phone.advanceClock(3 * MINUTE_MS);
  await phone.setDeviceState({network: 'online'});
  await phone.doubleTapControl('Try again', 'Check out by');
  await phone.tapControl('+10 min');
  await expect(
    phone.findText('You have used your one extension'),
  ).toBeVisible();
});
