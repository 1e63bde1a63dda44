import fc from 'fast-check';
import {PROPERTY_SEED} from '../support/records';
import {
  createPopulatedAccount,
  startBackendWithRoutes,
} from '../support/routes';

const EDGE_VALUES = [
  '',
  '\u0000',
  'a\u0000b',
  '\ud800',
  "'; --",
  'x'.repeat(5000),
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '2027-02-30T00:00:00Z',
  '9'.repeat(30),
  -1,
  0.5,
  2 ** 31,
  1e308,
  null,
  [],
  {},
];
const INVALID_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '{"__proto__":{"a":1}}',
  `${'['.repeat(4000)}${']'.repeat(4000)}`,
];
const INVALID_IDS = [
  '%00',
  '%ff',
  '%27%3B--',
  '%20',
  'x'.repeat(99),
  'x'.repeat(5000),
];
const SESSION_ENDING_ROUTES = ['DELETE /me', 'POST /auth/sign-out'];
let backend;
let routes;
let account;

beforeEach(async () => {
  ({backend, routes} = await startBackendWithRoutes());
  account = await createPopulatedAccount(backend);
});

async function getStatus(
  route,
  {id = account.requestsByRoute[route].id, payload, headers},
) {
  const [method, path] = route.split(' ');
  const response = await backend.app.inject({
    method,
    url: path.replace(':id', id),
    payload,
    headers: {
      authorization: `Bearer ${account.token}`,
      ...(payload !== undefined && {'content-type': 'application/json'}),
      ...headers,
    },
  });
  return response.statusCode;
}

test('malformed and oversized requests get a 4xx on every route', async () => {
  for (const route of routes) {
    const {id, body} = account.requestsByRoute[route];
    const requests = [
      ...(id
        ? INVALID_IDS.map(invalidId => ({
            id: invalidId,
            payload: JSON.stringify(body),
          }))
        : []),
      ...(body ? INVALID_BODIES.map(payload => ({payload})) : []),
      ...Object.keys(body ?? {}).map(field => ({
        payload: JSON.stringify({...body, [field]: {nested: true}}),
      })),
      ...(route.startsWith('GET')
        ? []
        : [
            {payload: '{'},
            {payload: `"${'x'.repeat(600_000)}"`},
            {payload: '<a/>', headers: {'content-type': 'text/xml'}},
          ]),
    ];
    for (const [index, request] of requests.entries()) {
      expect(
        `${route} request ${index}: ${await getStatus(route, request)}`,
      ).toMatch(/: 4\d\d$/);
    }
  }
});

function listFieldPaths(value, prefix = []) {
  return value && typeof value === 'object'
    ? Object.keys(value).flatMap(key => [
        [...prefix, key],
        ...listFieldPaths(value[key], [...prefix, key]),
      ])
    : [];
}

function replaceField(value, [key, ...remainingKeys], replacement) {
  return Object.assign(structuredClone(value), {
    [key]:
      remainingKeys.length > 0
        ? replaceField(value[key], remainingKeys, replacement)
        : replacement,
  });
}

test('no value in any field or in Accept-Language causes a 5xx', async () => {
  const randomValues = fc.sample(
    fc.oneof(fc.jsonValue(), fc.string({unit: 'binary'}), fc.double()),
    {seed: PROPERTY_SEED, numRuns: 20},
  );
  const languageHeaders = fc.sample(fc.string(), {
    seed: PROPERTY_SEED,
    numRuns: 40,
  });
  for (const route of routes.filter(
    name => !SESSION_ENDING_ROUTES.includes(name),
  )) {
    const {body} = account.requestsByRoute[route];
    for (const fieldPath of listFieldPaths(body)) {
      for (const [index, value] of [
        ...EDGE_VALUES,
        ...randomValues,
      ].entries()) {
        const payload = JSON.stringify(replaceField(body, fieldPath, value));
        const status = await getStatus(route, {
          payload,
          headers: {'accept-language': languageHeaders[index]},
        });
        expect(`${route} ${fieldPath} value ${index}: ${status}`).toMatch(
          /: [24]\d\d$/,
        );
      }
    }
  }
});
