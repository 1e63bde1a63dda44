import {createSession} from '../../services/session';
import {
  getErrorCode,
  registerCleanup,
  startBackend,
  waitUntil,
} from '../support/backend';
import {createDevice} from '../support/device';
import {createArray, createDip} from '../support/records';

let backend;
let device;
let session;

beforeEach(async () => {
  backend = await startBackend();
  device = createDevice(backend);
  session = createSession(device.services);
  registerCleanup(() => session.getState().account?.stopTasks());
});

async function signIn(email) {
  await session.requestSignInCode(email);
  await session.signIn({
    email,
    code: /\d{6}/.exec(backend.mailServer.emails.at(-1).text)[0],
  });
  const {account} = session.getState();
  await account.refreshData();
  return account;
}

const countDips = account => account.log.dips.getState().rows.length;

test('after three offline dips and a 401, the same account uploads 3 and another sees 0', async () => {
  const account = await signIn('first@isvak.test');
  device.setState({network: 'offline'});
  await Promise.all(createArray(3, () => account.log.saveDip(createDip())));
  await backend.queryRows('DELETE FROM sessions');
  device.setState({network: 'online'});
  await account.refreshData();
  await waitUntil(() => session.getState().status === 'expired');

  const otherAccount = await signIn('second@isvak.test');
  expect(countDips(otherAccount)).toBe(0);
  await session.signOut(otherAccount);
  await signIn('first@isvak.test');
  expect(await backend.queryRows('SELECT user_id FROM dips')).toEqual(
    Array(3).fill({user_id: account.userId}),
  );
});

test('sign-out revokes the token and removes synced dips, which return at the next sign-in', async () => {
  const account = await signIn('first@isvak.test');
  const {token} = device.getState();
  const dip = createDip();
  await account.log.saveDip(dip);
  await account.logSync.requestRun();
  await session.signOut(account);
  expect(await getErrorCode(backend.createClient(token).getUser())).toBe(
    'unauthorized',
  );
  expect([...device.storage.values.values()].join()).not.toMatch(
    new RegExp(`${dip.id}|first@isvak`),
  );
  expect(countDips(await signIn('first@isvak.test'))).toBe(1);
});

test('a 401 from a captive portal does not sign the user out', async () => {
  const account = await signIn('first@isvak.test');
  backend.transport.fetch = async () =>
    new Response('{"login":true}', {status: 401});
  await account.refreshData();
  expect(session.getState().status).toBe('signedIn');
});

test.each(['online', 'droppingResponses'])(
  'account deletion clears the phone when the network is %s',
  async network => {
    const account = await signIn('first@isvak.test');
    await account.log.saveDip(createDip());
    await account.logSync.requestRun();
    device.setState({network});
    await session.deleteAccount(account).catch(() => {});
    device.setState({network: 'online'});
    await account.refreshData();
    await waitUntil(() => device.storage.values.size === 0);
    expect([session.getState().status, device.getState().token]).toEqual([
      'signedOut',
      null,
    ]);
  },
);

test('unreadable storage at launch is a failure that can be retried, not a sign-out', async () => {
  await (await signIn('first@isvak.test')).stopTasks();
  session = createSession(device.services);
  device.setState({storageMode: 'failingReads'});
  await session.restoreSession();
  expect(session.getState().status).toBe('failed');
  device.setState({storageMode: 'working'});
  await session.restoreSession();
  expect(session.getState().status).toBe('signedIn');
});
