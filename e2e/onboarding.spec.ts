import {expect, test} from './support/fixtures';

test('acceptance 1: onboarding without location ends on the estimate of the chosen spot', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone();
  await expect(
    phone.findText('Isvak is not an emergency service'),
  ).toBeVisible();
  await phone.tapControl('Get started');
  await phone.findField('Email').fill(' Bather@Isvak.test');
  await phone.tapControl('Send code');
  await phone.findField('Six-digit code').waitFor();
  await phone
    .findField('Six-digit code')
    .fill(/\d{6}/.exec(backend.mailServer.emails[0].text)[0]);
  await phone.tapControl('Sign in');
  await expect(phone.findField('Display name')).toHaveValue('');
  await phone.findField('Display name').fill('Bather');
  await phone.tapControl('Continue');
  await phone.tapControl('Not now');
  await phone.pickSpot('nordnes', 'Nordnes sjøbad');

  await expect(phone.findControl('Nordnes sjøbad, change spot')).toBeVisible();
  await expect(phone.temperature).toHaveText('6.1 °CWater · estimate');
  await expect(phone.findControl('Feels like: −7.4 °C', 'group')).toBeVisible();
  await expect(phone.findControl('CC BY 4.0', 'link')).toBeVisible();
});

test('sign-in explains an invalid address, an unreachable server and a wrong code', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone(undefined, {network: 'droppingResponses'});
  await phone.tapControl('Get started');
  for (const [email, expectedText] of [
    ['bather', 'Enter an email address'],
    ['bather@isvak.test', 'Cannot reach the Isvak server'],
  ]) {
    await phone.findField('Email').fill(email);
    await phone.tapControl('Send code');
    await expect(phone.findText(expectedText)).toBeVisible();
  }
  await phone.setDeviceState({network: 'online'});
  await phone.tapControl('Send code');
  await phone.findField('Six-digit code').waitFor();
  await phone
    .findField('Six-digit code')
    .fill(
      backend.mailServer.emails[1].text.includes('000000')
        ? '000001'
        : '000000',
    );
  await phone.tapControl('Sign in');
  await expect(phone.findText('Code not valid')).toBeVisible();
});
