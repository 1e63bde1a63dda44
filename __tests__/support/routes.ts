import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import {DAY_MS, formatTimestamp} from '../../models';
import {createBather, startBackend} from './backend';
import {createDip, createReading, LAKE_SPOT} from './records';

export const PUBLIC_ROUTES = [
  'GET /health',
  'POST /auth/request',
  'POST /auth/verify',
];

/** Starts a backend, and lists the production routes that it registers. */
export async function startBackendWithRoutes() {
  const routes = [];
  const recordRoutes = ({fastify}) =>
    fastify.addHook('onRoute', ({method, url}) =>
      routes.push(`${method} ${url}`),
    );
  subscribe('fastify.initialization', recordRoutes);
  const backend = await startBackend().finally(() =>
    unsubscribe('fastify.initialization', recordRoutes),
  );
  return {
    backend,
    routes: routes.filter(route => !/^HEAD | \/dev\//.test(route)),
  };
}

/** Creates an account with a row in every table, and a valid request for each route that names those rows. */
export async function createPopulatedAccount(backend, accountOptions) {
  const dip = createDip();
  const reading = createReading('2027-01-07T07:00', 3);
  const account = await createBather(backend, accountOptions);
  const {api, buddy, user} = account;
  const plan = {kind: 'winter', goal: 20, weekdays: [0]};
  await api.requestSignInCode(user.email);
  await api.syncRecords({cursor: null, dips: [dip], readings: [reading]});
  await api.followSpot(LAKE_SPOT.id);
  await api.saveSeasonPlan(plan);
  const group = await api.createGroup('Private group');
  await api.joinGroup(group.code);
  await api.checkOut(dip.id).catch(() => {});
  const checkIn = await account.startCheckIn();

  const tomorrow = formatTimestamp(backend.clock.getTime() + DAY_MS);
  const edit = {userId: user.id, deleted: true, updatedAt: tomorrow};
  const requestsByRoute = {
    'GET /health': {},
    'POST /auth/request': {body: {email: 'other@isvak.test'}},
    'POST /auth/verify': {body: {email: 'other@isvak.test', code: '000000'}},
    'POST /auth/sign-out': {},
    'GET /me': {},
    'PATCH /me': {
      body: {
        displayName: 'Changed',
        homeSpotId: LAKE_SPOT.id,
        healthSync: true,
      },
    },
    'DELETE /me': {},
    'GET /spots/:id/observations': {id: LAKE_SPOT.id},
    'GET /followed-spots': {},
    'PUT /followed-spots/:id': {id: LAKE_SPOT.id},
    'DELETE /followed-spots/:id': {id: LAKE_SPOT.id},
    'POST /sync': {
      body: {
        cursor: null,
        dips: [{...dip, ...edit}],
        readings: [{...reading, ...edit}],
      },
    },
    'GET /season-plan': {},
    'PUT /season-plan': {body: {...plan, goal: 1}},
    'DELETE /season-plan': {},
    'GET /groups': {},
    'POST /groups': {body: {id: group.id, name: 'Other group'}},
    'POST /groups/join': {body: {code: 'ZZZZZZ'}},
    'GET /groups/:id/leaderboard': {id: group.id},
    'PATCH /groups/:id': {id: group.id, body: {name: 'Changed'}},
    'DELETE /groups/:id': {id: group.id},
    'POST /groups/:id/leave': {id: group.id},
    'GET /entitlement': {},
    'POST /entitlement/trial': {},
    'PUT /entitlement': {
      body: {productId: 'isvak.monthly', expiresAt: tomorrow, isTrial: false},
    },
    'GET /buddies': {},
    'POST /buddies': {body: {name: 'Changed', phoneE164: '+46701740699'}},
    'DELETE /buddies/:id': {id: buddy.id},
    'POST /check-ins': {body: account.createRequest({id: checkIn.id})},
    'GET /check-ins/open': {},
    'GET /check-ins/:id': {id: checkIn.id},
    'POST /check-ins/:id/extend': {id: checkIn.id, body: {minutes: 10}},
    'POST /check-ins/:id/check-out': {id: checkIn.id},
  };
  return {...account, group, checkIn, requestsByRoute};
}

/** Returns each table's rows as text. */
export async function dumpTables(backend) {
  const tables = await backend.queryRows(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const rowsByTable = {};
  for (const {tablename} of tables) {
    const rows = await backend.queryRows(
      `SELECT row::text FROM ${tablename} AS row ORDER BY 1`,
    );
    rowsByTable[tablename] = rows.map(({row}) => row);
  }
  return rowsByTable;
}
