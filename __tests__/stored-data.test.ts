/** Data from every released format must open whole. Each new format adds a fixture, and none is edited. */
import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createScratchDatabase, dropDatabase} from '../dev/backend/databases';
import {startScratchBackend} from '../dev/backend/scratch-backend';
import {HOUR_MS} from '../models';
import {createPool} from '../server/database/pool';
import {createSession} from '../services/session';
import deviceFormat1 from './fixtures/device-format-1.json';
import {registerCleanup, startBackend, waitUntil} from './support/backend';
import {createDevice, createMemoryStorage} from './support/device';

const EXPECTED_DIP = {
  startedAt: '2027-01-06T06:00:00.000Z',
  durationSec: 90,
  waterTempC: -1.5,
  sauna: true,
};

function runMigrations(databaseUrl, ...migrationCount) {
  execFileSync(
    'npx',
    [
      'node-pg-migrate',
      'up',
      ...migrationCount,
      '-m',
      'server/migrations',
      '-t',
      'migrations',
    ],
    {
      env: {...process.env, DATABASE_URL: databaseUrl},
    },
  );
}

test('a database of schema 1 opens after all migrations', async () => {
  const databaseUrl = await createScratchDatabase(
    process.env.TEMPLATE_DATABASE_URL,
  );
  registerCleanup(() => dropDatabase(databaseUrl));
  runMigrations(databaseUrl, '1');
  const pool = createPool(databaseUrl);
  await pool
    .query(
      readFileSync(
        path.join(__dirname, 'fixtures/server-schema-1.sql'),
        'utf8',
      ),
    )
    .finally(() => pool.end());
  runMigrations(databaseUrl);

  const backend = await startScratchBackend(databaseUrl);
  registerCleanup(backend.stopServer);
  const api = backend.createClient('fixture-token');
  const [group] = await api.listGroups();
  expect(await api.getUser()).toMatchObject({
    displayName: 'Fixture',
    tier: 'paid',
  });
  expect(await api.syncRecords({cursor: null})).toMatchObject({
    dips: [EXPECTED_DIP],
    readings: [{tempC: 0}],
  });
  expect(await api.getLeaderboard(group.id)).toMatchObject({
    members: [{dips: 1, streakWeeks: 1}],
  });
  expect(await api.getSeasonPlan()).toMatchObject({
    start: '2026-10-01',
    weekdays: [0, 3],
  });
  expect(await api.listFollowedSpots()).toMatchObject([{spotId: 'oslo-593'}]);
  expect(await api.listBuddies()).toMatchObject([{name: 'Buddy'}]);
  backend.advanceClock(HOUR_MS);
  await waitUntil(() => backend.smsGateway.messages[0]?.text === 'Alert text');
});

test('a phone of format 1 opens offline', async () => {
  const storage = createMemoryStorage(
    Object.fromEntries(
      Object.entries(deviceFormat1).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    ),
  );
  const device = createDevice(
    await startBackend(),
    {token: 'fixture-token', network: 'offline', healthPermission: 'granted'},
    storage,
  );
  const session = createSession(device.services);
  await session.restoreSession();
  const {account} = session.getState();
  registerCleanup(account.stopTasks);
  await account.refreshData();

  expect(account.profile.getState().displayName).toBe('Fixture');
  expect(account.preferences.getState().temperatureUnit).toBe('F');
  expect(
    account.log.dips.getRow('00000000-0000-4000-8000-0000000000c5'),
  ).toMatchObject({...EXPECTED_DIP, syncStatus: 'pending'});
  expect(account.log.readings.getState().rows).toMatchObject([{tempC: 0}]);
  expect(account.logSync.getState().isRestored).toBe(true);
  expect(account.checkInClient.getState().isCheckOutQueued).toBe(true);
  expect([
    account.healthSync.status.getState().writtenCount,
    device.getState().workoutsByKey,
  ]).toEqual([1, {}]);
});
