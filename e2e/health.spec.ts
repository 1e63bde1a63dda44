import {createDip} from '../__tests__/support/records';
import {expect, test} from './support/fixtures';

const HEALTH_SWITCH = [/^Save dips as workouts/, 'switch'];

async function listWorkoutDurations(phone) {
  const {workoutsByKey} = await phone.getDeviceState();
  return Object.values(workoutsByKey).map(
    ({startedAt, endedAt}) =>
      (Date.parse(endedAt) - Date.parse(startedAt)) / 1000,
  );
}

async function enableHealthSync(phone) {
  await phone.openTab('Settings');
  await phone.tapControl(...HEALTH_SWITCH);
}

test('acceptance 6: a dip, even saved with a double tap, has one workout that follows edits and deletion', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone(await backend.createAccount());
  await enableHealthSync(phone);
  await phone.openTab('Spot');
  await phone.tapControl('Log dip');
  await phone.findControl('Save').click({clickCount: 2, delay: 50});
  await expect(phone.sheet).toHaveCount(0);
  await expect(phone.dipRows).toHaveCount(1);
  await expect.poll(() => listWorkoutDurations(phone)).toEqual([120]);

  await phone.dipRows.click();
  await phone.findField('Minutes').fill('3');
  await phone.tapControl('Save');
  await expect.poll(() => listWorkoutDurations(phone)).toEqual([180]);
  await phone.dipRows.click();
  await phone.tapControl('Delete');
  await expect.poll(() => listWorkoutDurations(phone)).toEqual([]);
});

test('earlier dips are offered, a failing store is retried, and revocation turns sync off with a hint', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone(
    await backend.createAccount({dips: [createDip()]}),
    {healthMode: 'failing'},
  );
  await enableHealthSync(phone);
  await phone.tapControl('Add earlier dips');
  await expect(phone.findText('1 change waiting')).toBeVisible();
  await phone.setDeviceState({healthMode: 'working'});
  await expect(phone.findText('Up to date · 1 workout')).toBeVisible();

  await phone.setDeviceState({healthPermission: 'denied'});
  await phone.simulateForeground();
  await expect(phone.findControl(...HEALTH_SWITCH)).not.toBeChecked();
  await phone.tapControl('Open settings');
  expect((await phone.getDeviceState()).systemCalls).toEqual([
    'Open health settings',
  ]);
});

test('a phone without a health store says so', async ({openPhone, backend}) => {
  const phone = await openPhone(await backend.createAccount(), {
    healthPermission: 'unavailable',
  });
  await phone.openTab('Settings');
  await expect(
    phone.findText('This phone has neither Apple Health'),
  ).toBeVisible();
});
