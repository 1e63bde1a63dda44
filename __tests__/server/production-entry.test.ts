import {setTimeout as sleep} from 'node:timers/promises';
import {createScratchDatabase, dropDatabase} from '../../dev/backend/databases';
import {startHttpServer} from '../../dev/backend/loopback';
import {createProductionEnvironment} from '../../dev/backend/server-process';
import {describeStartupError} from '../../server/process-lifecycle';
import {
  createBather,
  registerCleanup,
  sendRequest,
  spawnTestProcess,
  startBackend,
  waitUntil,
} from '../support/backend';
import {createArray, SEA_SPOT} from '../support/records';

const OBSERVATIONS_PATH = `/spots/${SEA_SPOT.id}/observations`;
let backend;

beforeEach(async () => {
  backend = await startBackend({startEpochMs: Date.now()});
});

function spawnServer(environment) {
  return spawnTestProcess(['server/main.ts'], {
    ...createProductionEnvironment(backend),
    ...environment,
  });
}

test('invalid configuration gives one line that names each variable and no value', async () => {
  const server = spawnServer({
    SIGN_IN_SECRET: '',
    SMTP_URL: 'secret-value',
    PORT: 'http',
  });
  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toMatch(
    /^Invalid configuration\. SIGN_IN_SECRET: required; SMTP_URL: .*; PORT: .*\n$/,
  );
  expect(server.getOutput()).not.toContain('secret-value');
});

test('a refused database connection gives one line with the remedy', async () => {
  const closedServer = await startHttpServer(() => {});
  closedServer.stopServer();
  const server = spawnServer({
    DATABASE_URL: `${closedServer.url.replace('http', 'postgres')}/isvak`,
  });
  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toMatch(
    /^Cannot reach PostgreSQL\. Start the server.*\n$/,
  );
});

test.each([
  ['28P01', 'Correct the user and password'],
  ['42501', 'ALTER ROLE'],
])('SQLSTATE %s is explained', (code, expectedAdvice) => {
  expect(
    describeStartupError(Object.assign(new Error('cause'), {code})),
  ).toContain(expectedAdvice);
});

test('it has no /dev route, accepts no claimed purchase, and starts no check-in without a gateway', async () => {
  const url = await spawnServer({SMS_GATEWAY_URL: ''}).waitForUrl();
  const {token, createRequest} = await createBather(backend);
  const claim = {
    productId: 'isvak.monthly',
    expiresAt: '2099-01-01T00:00:00Z',
    isTrial: false,
  };
  expect((await sendRequest(url, 'GET', '/dev/emails')).status).toBe(404);
  expect(
    (await sendRequest(url, 'PUT', '/entitlement', {token, body: claim})).body
      .code,
  ).toBe('purchase_not_verified');
  expect(
    (
      await sendRequest(url, 'POST', '/check-ins', {
        token,
        body: createRequest(),
      })
    ).body.code,
  ).toBe('sms_unavailable');
});

test('two replicas migrate an empty database together', async () => {
  const databaseUrl = await createScratchDatabase(backend.databaseUrl);
  registerCleanup(() => dropDatabase(databaseUrl));
  const urls = await Promise.all(
    createArray(2, () => spawnServer({DATABASE_URL: databaseUrl}).waitForUrl()),
  );
  expect(
    await Promise.all(urls.map(url => sendRequest(url, 'GET', '/health'))),
  ).toMatchObject([{status: 200}, {status: 200}]);
});

test('100 simultaneous requests to two processes cause one refresh', async () => {
  const urls = await Promise.all(
    createArray(2, () => spawnServer().waitForUrl()),
  );
  const account = await backend.createAccount();
  backend.metServer.overrideResponse = () => sleep(300);
  const responses = await Promise.all(
    createArray(100, index =>
      sendRequest(urls[index % 2], 'GET', OBSERVATIONS_PATH, account),
    ),
  );
  expect(
    responses.filter(
      ({status, body}) =>
        status === 200 && !body.isStale && body.observations.length > 24,
    ),
  ).toHaveLength(100);
  expect(
    backend.metServer.requests.map(request => request.product).sort(),
  ).toEqual(['location', 'ocean']);
});

test.each([
  ['127.0.0.1', 200],
  ['', 429],
])(
  'with TRUSTED_PROXIES %j, a second forwarded address gets %i',
  async (trustedProxies, expectedStatus) => {
    const url = await spawnServer({
      TRUSTED_PROXIES: trustedProxies,
      MAX_REQUESTS_PER_MINUTE: '1',
    }).waitForUrl();
    const bather = await createBather(backend);
    const {id} = await bather.startCheckIn();
    const getStatus = async (address, method = 'GET', path = '/me') =>
      (
        await sendRequest(url, method, path, {
          token: bather.token,
          headers: {'X-Forwarded-For': address},
        })
      ).status;
    expect([
      await getStatus('192.0.2.1'),
      await getStatus('192.0.2.1'),
      await getStatus('192.0.2.2'),
    ]).toEqual([200, 429, expectedStatus]);
    expect(
      await getStatus('192.0.2.1', 'POST', `/check-ins/${id}/check-out`),
    ).toBe(200);
  },
);

test('SIGTERM finishes the requests in progress and exits with 0', async () => {
  const server = spawnServer();
  const url = await server.waitForUrl();
  backend.metServer.overrideResponse = () => sleep(500);
  const response = sendRequest(
    url,
    'GET',
    OBSERVATIONS_PATH,
    await backend.createAccount(),
  );
  await waitUntil(() => backend.metServer.requests.length > 0);
  expect(await server.killProcess('SIGTERM')).toBe(0);
  expect((await response).status).toBe(200);
});
