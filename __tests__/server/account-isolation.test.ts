import {DAY_MS} from '../../models';
import {computeKeyedHash} from '../../server/accounts/hashing';
import {deleteExpiredRows} from '../../server/retention';
import {
  BUDDY_PHONE,
  createBather,
  getErrorCode,
  sendRequest,
} from '../support/backend';
import {LAKE_SPOT} from '../support/records';
import {
  createPopulatedAccount,
  dumpTables,
  PUBLIC_ROUTES,
  startBackendWithRoutes,
} from '../support/routes';

const TABLES_WITHOUT_USER_DATA = [
  'migrations',
  'forecasts',
  'forecast_sources',
  'forecast_throttle',
  'water_observations',
];
let backend;
let routes;
let owner;

beforeEach(async () => {
  ({backend, routes} = await startBackendWithRoutes());
  owner = await createPopulatedAccount(backend, {displayName: 'Private name'});
});

function callRoute(route, token) {
  const [method, path] = route.split(' ');
  const {id, body} = owner.requestsByRoute[route];
  return sendRequest(backend.url, method, path.replace(':id', id), {
    token,
    body: body && {userId: owner.user.id, id: owner.buddy.id, ...body},
  });
}

async function listUserTables() {
  return Object.entries(await dumpTables(backend)).filter(
    ([name]) => !TABLES_WITHOUT_USER_DATA.includes(name),
  );
}

test('the request table covers every route, and all but the public ones need a token', async () => {
  expect([...routes].sort()).toEqual(Object.keys(owner.requestsByRoute).sort());
  for (const route of routes.filter(name => !PUBLIC_ROUTES.includes(name))) {
    expect([
      route,
      (await callRoute(route)).status,
      (await callRoute(route, 'unknown')).status,
    ]).toEqual([route, 401, 401]);
  }
});

test('no route lets another account read or change the owner’s records', async () => {
  const listOwnerRows = async () =>
    Object.values(await dumpTables(backend))
      .flat()
      .filter(row => row.includes(owner.user.id));
  const rowsBefore = await listOwnerRows();
  const privateValues = [
    owner.user.id,
    owner.user.email,
    owner.group.code,
    'Private',
    BUDDY_PHONE,
  ];
  for (const route of routes) {
    const {token} = await createBather(backend, {phoneE164: '+46701740610'});
    const {status, body} = await callRoute(route, token);
    expect([
      route,
      status < 500,
      privateValues.filter(value => JSON.stringify(body).includes(value)),
    ]).toEqual([route, true, []]);
  }
  const otherBather = await createBather(backend);
  expect(
    await getErrorCode(otherBather.startCheckIn({id: owner.checkIn.id})),
  ).toBe('not_found');
  expect(
    await getErrorCode(otherBather.startCheckIn({buddyId: owner.buddy.id})),
  ).toBe('not_found');
  expect(await listOwnerRows()).toEqual(rowsBefore);
});

test('account deletion empties every table that can hold user data, and revokes every token', async () => {
  const secondSession = await backend.createAccount({email: owner.user.email});
  // A new table fails here until createPopulatedAccount fills it or TABLES_WITHOUT_USER_DATA names it.
  expect(
    (await listUserTables()).filter(([, rows]) => rows.length === 0),
  ).toEqual([]);

  await owner.api.deleteUser();
  const ipHash = computeKeyedHash(backend.context.settings, '127.0.0.1');
  expect(
    (await listUserTables()).filter(([, rows]) =>
      rows.some(row => !row.includes(ipHash)),
    ),
  ).toEqual([]);
  expect(await getErrorCode(secondSession.api.getUser())).toBe('unauthorized');
});

test('retention removes expired rows, and keeps the log and an unsent alert', async () => {
  await owner.api.getForecast(LAKE_SPOT.id);
  const tablesBefore = await dumpTables(backend);
  await deleteExpiredRows(backend.context.pool, backend.clock.getTime());
  expect(await dumpTables(backend)).toEqual(tablesBefore);
  await deleteExpiredRows(
    backend.context.pool,
    backend.clock.getTime() + 400 * DAY_MS,
  );
  expect(await dumpTables(backend)).toEqual({
    ...tablesBefore,
    sign_in_codes: [],
    rate_limits: [],
    sessions: [],
    water_observations: [],
    early_check_outs: [],
  });
});
