import {createDip} from '../__tests__/support/records';
import {expect, test} from './support/fixtures';

async function joinGroup(phone, code) {
  await phone.openTab('Groups');
  await phone.tapControl('Join group');
  await phone.findField('Group code').fill(code);
  await phone.tapControl('Join group');
}

test('acceptance 10: two accounts share a leaderboard of names and season numbers', async ({
  openPhone,
  backend,
}) => {
  const phoneA = await openPhone(
    await backend.createAccount({
      displayName: 'User A',
      dips: [createDip('2027-01-05T06:45'), createDip('2027-01-05T09:00')],
    }),
  );
  await phoneA.openTab('Groups');
  await phoneA.tapControl('Create group');
  await phoneA.findField('Group name').fill('Morning club');
  await phoneA.tapControl('Create group');
  const code = await phoneA.page.getByTestId('group-code').innerText();
  await phoneA.tapControl('Share code');
  expect((await phoneA.getDeviceState()).systemCalls).toEqual([
    expect.stringContaining(code),
  ]);

  const phoneB = await openPhone(
    await backend.createAccount({displayName: 'User B'}),
  );
  const rowsB = phoneB.page.getByTestId('leaderboard-row');
  await joinGroup(phoneB, code.toLowerCase());
  await expect(rowsB).toHaveText(['1User A2', '2User B (you)0']);
  await phoneB.openTab('Days');
  await expect(rowsB.first()).toHaveText('1User A1');
  await phoneB.openTab('Earliest');
  await expect(rowsB).toHaveText(['1User A06:45', '2User B (you)—']);
  await expect(phoneB.findControl('Delete group')).toHaveCount(0);

  await phoneA.simulateForeground();
  await expect(phoneA.page.getByTestId('leaderboard-row')).toHaveText([
    '1User A (you)2',
    '2User B0',
  ]);
  await phoneA.tapControl('Rename group');
  await phoneA.findField('Group name').fill('Evening club');
  await phoneA.tapControl('Save');
  await phoneA.tapControl('Leave group');
  await phoneA.tapControl('Leave group');
  await expect(phoneA.findText('No groups yet')).toBeVisible();

  await phoneB.simulateForeground();
  await phoneB.tapControl('Delete group');
  await expect(phoneB.findText('Delete Evening club?')).toBeVisible();
  await phoneB.tapControl('Delete group');
  await expect(phoneB.findText('No groups yet')).toBeVisible();
});

test('acceptance 11: an unknown code gives "Code not found", and offline the code is kept', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone(await backend.createAccount(), {
    network: 'offline',
  });
  await joinGroup(phone, 'ZZZZZZ');
  await expect(phone.page.getByRole('alert')).toContainText('You are offline');
  await phone.setDeviceState({network: 'online'});
  await phone.tapControl('Join group');
  await expect(phone.page.getByRole('alert')).toHaveText('Code not found');
});

test('a join that completes after the user has gone back keeps the tabs', async ({
  openPhone,
  backend,
}) => {
  const {code} = await (await backend.createAccount()).api.createGroup('Club');
  const phone = await openPhone(await backend.createAccount());
  const interceptedRoutes = [];
  await phone.page.route('**/groups/join', route =>
    interceptedRoutes.push(route),
  );
  await joinGroup(phone, code);
  await phone.goBack();
  await phone.tapControl('Discard');
  await interceptedRoutes[0].continue();
  await expect(phone.findControl(/^Club/)).toBeVisible();
  await expect(phone.findControl('Spot', 'tab')).toBeVisible();
});
