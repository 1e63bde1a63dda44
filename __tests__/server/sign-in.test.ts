import {DAY_MS, MINUTE_MS} from '../../models';
import {getErrorCode, sendRequest, startBackend} from '../support/backend';
import {createArray} from '../support/records';
import {dumpTables} from '../support/routes';

const email = 'bather@isvak.test';
let backend;
let api;

beforeEach(async () => {
  backend = await startBackend();
  api = backend.createClient();
});

async function requestCode(address = email) {
  await api.requestSignInCode(address);
  return /\d{6}/.exec(backend.mailServer.emails.at(-1).text)[0];
}

const verifyCode = code => getErrorCode(api.verifySignInCode({email, code}));
const createWrongCode = code => (code === '000000' ? '000001' : '000000');

test('a code signs in once, and differently typed addresses share one account', async () => {
  const code = await requestCode(' Bather@Isvak.TEST ');
  const {token, user} = await api.verifySignInCode({email, code});
  expect(await backend.createClient(token).getUser()).toMatchObject({
    id: user.id,
    displayName: null,
    tier: 'free',
  });
  expect(
    (
      await sendRequest(backend.url, 'POST', '/auth/verify', {
        body: {email, code},
      })
    ).status,
  ).toBe(401);
  expect(
    (await api.verifySignInCode({email, code: await requestCode()})).user.id,
  ).toBe(user.id);
});

test('of concurrent uses of one code, one succeeds', async () => {
  const code = await requestCode();
  expect(
    (await Promise.all(createArray(4, () => verifyCode(code)))).filter(
      result => result === null,
    ),
  ).toHaveLength(1);
});

test('a code ends after ten minutes, a newer code or five attempts', async () => {
  const expiredCode = await requestCode();
  backend.advanceClock(10 * MINUTE_MS);
  expect(await verifyCode(expiredCode)).toBe('invalid_code');

  const replacedCode = await requestCode();
  const code = await requestCode();
  expect(await verifyCode(replacedCode)).toBe('invalid_code');
  await Promise.all(createArray(4, () => verifyCode(createWrongCode(code))));
  expect(await verifyCode(code)).toBe('invalid_code');
});

test('the limits per email address survive resends', async () => {
  for (let round = 0; round < 3; round++) {
    const code = await requestCode();
    await Promise.all(createArray(5, () => verifyCode(createWrongCode(code))));
  }
  expect(await verifyCode(await requestCode())).toBe('rate_limited');
  await requestCode();
  expect(await getErrorCode(requestCode())).toBe('rate_limited');
  backend.advanceClock(60 * MINUTE_MS);
  expect(await verifyCode(await requestCode())).toBeNull();
});

test('a club of 200 signs in from one address', async () => {
  await Promise.all(
    createArray(200, index =>
      api.requestSignInCode(`member-${index}@isvak.test`),
    ),
  );
  const responses = await Promise.all(
    backend.mailServer.emails.map(({to, text}) =>
      api.verifySignInCode({email: to, code: /\d{6}/.exec(text)[0]}),
    ),
  );
  expect(new Set(responses.map(({user}) => user.id)).size).toBe(200);
});

test('a token lasts a year after its last use, and sign-out revokes only that token', async () => {
  const first = await backend.createAccount({email});
  const second = await backend.createAccount({email});
  await second.api.revokeToken();
  expect(await getErrorCode(second.api.getUser())).toBe('unauthorized');
  for (const [idleDays, expectedCode] of [
    [364, null],
    [364, null],
    [366, 'unauthorized'],
  ]) {
    backend.advanceClock(idleDays * DAY_MS);
    expect(await getErrorCode(first.api.getUser())).toBe(expectedCode);
  }
});

test('the email follows Accept-Language', async () => {
  await sendRequest(backend.url, 'POST', '/auth/request', {
    body: {email},
    headers: {'Accept-Language': 'en;q=0.5, nn-NO'},
  });
  expect(backend.mailServer.emails[0].text).toContain('Innloggingskoden din');
});

test('the database holds no code or token, and the log no address after an SMTP failure', async () => {
  const {token} = await api.verifySignInCode({
    email,
    code: await requestCode(),
  });
  const code = await requestCode();
  const {sign_in_codes: codeRows, sessions} = await dumpTables(backend);
  expect(codeRows).toEqual([expect.not.stringContaining(code)]);
  expect(sessions).toEqual([expect.not.stringContaining(token)]);

  backend.context.emailSender.sendEmail = () =>
    Promise.reject(new Error(`550 <${email}> rejected`));
  expect(await getErrorCode(requestCode())).toBe('email_unavailable');
  expect(backend.logLines).toEqual([expect.not.stringContaining(email)]);
});
