import {setTimeout as sleep} from 'node:timers/promises';
import pg from 'pg';
import {MINUTE_MS, SECOND_MS} from '../../models';
import {
  BUDDY_PHONE,
  createBather,
  sendRequest,
  spawnTestProcess,
  startBackend,
  waitUntil,
} from '../support/backend';
import {createArray} from '../support/records';

/** Several polls of the alert worker, for asserting that nothing is sent. */
const QUIET_PERIOD_MS = 500;
let backend;
let smsGateway;

const createPhoneNumber = index => `+467017406${10 + index}`;
const createBathers = count =>
  Promise.all(
    createArray(count, index =>
      createBather(backend, {phoneE164: createPhoneNumber(index)}),
    ),
  );
const countRows = async condition =>
  (await backend.queryRows(`SELECT FROM check_ins WHERE ${condition}`)).length;
const waitForEmptyQueue = () =>
  waitUntil(
    async () =>
      (await countRows(
        'send_at IS NOT NULL OR lease_expires_at IS NOT NULL',
      )) === 0,
  );
const getHealthStatus = async () =>
  (await sendRequest(backend.url, 'GET', '/health')).status;
const listKinds = messages =>
  messages.map(sms => sms.idempotencyKey.split(':')[1]);

beforeEach(async () => {
  backend = await startBackend({startEpochMs: Date.now()});
  ({smsGateway} = backend);
});

async function startOverdueCheckIn(mode) {
  const bather = await createBather(backend);
  const {id} = await bather.startCheckIn();
  smsGateway.modesByRecipient[BUDDY_PHONE] = mode;
  backend.advanceClock(7 * MINUTE_MS);
  await waitUntil(() =>
    smsGateway.attempts.some(sms => sms.to === BUDDY_PHONE),
  );
  return {
    getState: async () => (await bather.getCheckIn(id)).state,
    checkOut: () => bather.api.checkOut(id),
  };
}

test('a failing gateway is retried, and /health fails while the alert is overdue', async () => {
  const {getState} = await startOverdueCheckIn('failing');
  backend.advanceClock(MINUTE_MS);
  await waitUntil(() => smsGateway.attempts.length >= 2);
  expect([await getState(), await getHealthStatus()]).toEqual(['active', 503]);

  smsGateway.modesByRecipient = {};
  backend.advanceClock(MINUTE_MS);
  await waitForEmptyQueue();
  expect([
    await getState(),
    await getHealthStatus(),
    smsGateway.messages.length,
  ]).toEqual(['alerted', 200, 1]);
  expect(new Set(smsGateway.attempts.map(sms => sms.idempotencyKey)).size).toBe(
    1,
  );
  expect(backend.logLines.join()).not.toContain(BUDDY_PHONE);
});

test('more hanging sends than database connections delay no other alert, and time out into a retry', async () => {
  const [laterBather, ...bathers] = await createBathers(16);
  smsGateway.mode = 'hanging';
  await Promise.all(bathers.map(bather => bather.startCheckIn()));
  backend.advanceClock(5 * SECOND_MS);
  await laterBather.startCheckIn();
  backend.advanceClock(7 * MINUTE_MS - 5 * SECOND_MS);
  await waitUntil(() => smsGateway.attempts.length === 15);

  smsGateway.mode = 'accepting';
  backend.advanceClock(5 * SECOND_MS);
  await waitUntil(() => smsGateway.messages.length > 0);
  expect(smsGateway.messages).toMatchObject([
    {to: laterBather.buddy.phoneE164},
  ]);
  expect(backend.logLines).toEqual([]);
  await waitForEmptyQueue();
  expect(smsGateway.messages).toHaveLength(16);
});

test.each([
  ['accepting', ['alert', 'follow-up']],
  ['failing', ['follow-up']],
  ['hanging', ['follow-up']],
])(
  'check-outs after an attempt on a gateway that is %s deliver %j',
  async (mode, expectedKinds) => {
    const {getState, checkOut} = await startOverdueCheckIn(mode);
    await checkOut();
    smsGateway.modesByRecipient = {};
    backend.advanceClock(MINUTE_MS);
    await waitForEmptyQueue();
    await checkOut();
    await waitForEmptyQueue();
    expect([await getState(), listKinds(smsGateway.messages)]).toEqual([
      'closed',
      expectedKinds,
    ]);
  },
);

test('no send starts after a confirmed check-out that races the deadline', async () => {
  const bathers = await createBathers(60);
  const checkIns = await Promise.all(
    bathers.map(bather => bather.startCheckIn()),
  );
  const eventsById = Object.fromEntries(checkIns.map(({id}) => [id, []]));
  const {sendSms} = backend.context.smsSender;
  backend.context.smsSender.sendSms = (sms, signal) => {
    const [id, kind] = sms.idempotencyKey.split(':');
    eventsById[id].push(kind);
    return sendSms(sms, signal);
  };

  backend.advanceClock(7 * MINUTE_MS);
  await Promise.all(
    checkIns.map(async ({id}, index) => {
      await sleep(3 * index);
      await bathers[index].api.checkOut(id);
      eventsById[id].push('confirmed');
    }),
  );
  await waitForEmptyQueue();
  for (const events of Object.values(eventsById)) {
    expect([
      'confirmed',
      'alert confirmed follow-up',
      'alert follow-up confirmed',
    ]).toContain(events.join(' '));
  }
});

test('a check-out between the claim and the send cancels both the alert and the follow-up', async () => {
  const bather = await createBather(backend);
  const {id} = await bather.startCheckIn();
  const {pool} = backend.context;
  const runQuery = pool.query.bind(pool);
  pool.query = async (sql, values) => {
    const result = await runQuery(sql, values);
    if (result.rows[0]?.kind === 'alert') {
      await bather.api.checkOut(id);
    }
    return result;
  };
  backend.advanceClock(7 * MINUTE_MS);
  await waitForEmptyQueue();
  expect([(await bather.getCheckIn(id)).state, smsGateway.attempts]).toEqual([
    'closed',
    [],
  ]);
});

test('after a database outage, queued check-outs arrive before the late alerts are sent', async () => {
  const [safeBather, missingBather] = await createBathers(2);
  const {id} = await safeBather.startCheckIn();
  await missingBather.startCheckIn();
  const databaseName = new URL(backend.databaseUrl).pathname.slice(1);
  const adminClient = new pg.Client(
    backend.databaseUrl.replace(databaseName, 'postgres'),
  );
  await adminClient.connect();
  await adminClient.query(
    `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`,
  );
  await adminClient.query(
    'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [databaseName],
  );
  backend.advanceClock(8 * MINUTE_MS);
  await waitUntil(() =>
    backend.logLines.join().includes('Alert polling failed'),
  );
  expect(await getHealthStatus()).toBe(503);

  await adminClient.query(
    `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`,
  );
  await adminClient.end();
  await sleep(QUIET_PERIOD_MS);
  await safeBather.api.checkOut(id);
  backend.advanceClock(10 * SECOND_MS);
  await waitForEmptyQueue();
  expect(smsGateway.attempts).toMatchObject([
    {to: missingBather.buddy.phoneE164},
  ]);
});

describe('two server processes', () => {
  async function startReplica() {
    const child = spawnTestProcess(['dev/main.ts'], {
      DATABASE_URL: backend.databaseUrl,
      PORT: '0',
    });
    const url = await child.waitForUrl();
    return {
      ...child,
      setSmsMode: smsMode =>
        sendRequest(url, 'POST', '/dev/modes', {body: {smsMode}}),
      advanceClock: advanceSeconds =>
        sendRequest(url, 'POST', '/dev/clock', {body: {advanceSeconds}}),
      listRecipients: async () =>
        (await sendRequest(url, 'GET', '/dev/sms')).body.map(sms => sms.to),
    };
  }

  test('send each alert once', async () => {
    const replicas = await Promise.all(createArray(2, startReplica));
    await Promise.all(
      (await createBathers(40)).map(bather => bather.startCheckIn()),
    );
    await Promise.all(replicas.map(replica => replica.advanceClock(419)));
    await waitForEmptyQueue();
    const recipients = await Promise.all(
      replicas.map(replica => replica.listRecipients()),
    );
    expect(recipients.flat().sort()).toEqual(
      createArray(40, createPhoneNumber),
    );
  });

  test('one takes over when the other is killed mid-send', async () => {
    const [killedReplica, survivingReplica] = await Promise.all(
      createArray(2, startReplica),
    );
    await (await createBather(backend)).startCheckIn();
    await killedReplica.setSmsMode('hanging');
    await killedReplica.advanceClock(420);
    await waitUntil(() => countRows('attempt_count = 1'));
    await killedReplica.killProcess();

    await survivingReplica.advanceClock(420);
    await sleep(QUIET_PERIOD_MS);
    expect(await survivingReplica.listRecipients()).toEqual([]);
    await survivingReplica.advanceClock(15);
    await waitUntil(() => countRows("state = 'alerted'"));
    expect(await survivingReplica.listRecipients()).toEqual([BUDDY_PHONE]);
  });
});
