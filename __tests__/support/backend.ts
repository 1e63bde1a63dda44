import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {startScratchBackend} from '../../dev/backend/scratch-backend';
import {spawnEntry} from '../../dev/backend/server-process';
import {parseLocalTime} from '../../models';
import {SEA_SPOT} from './records';

const WAIT_TIMEOUT_MS = 45_000;
const cleanupFunctions = [];

afterEach(async () => {
  while (cleanupFunctions.length > 0) {
    await cleanupFunctions.pop()();
  }
});

export function registerCleanup(cleanUp) {
  cleanupFunctions.push(cleanUp);
}

export async function startBackend(options) {
  const backend = await startScratchBackend(
    process.env.TEMPLATE_DATABASE_URL,
    options,
  );
  registerCleanup(backend.stopServer);
  return {
    ...backend,
    queryRows: async (sql, values) =>
      (await backend.context.pool.query(sql, values)).rows,
    setLocalTime: localTime =>
      backend.advanceClock(parseLocalTime(localTime) - backend.clock.getTime()),
  };
}

export function spawnTestProcess(entryArguments, environment) {
  const child = spawnEntry(entryArguments, environment);
  registerCleanup(child.killProcess);
  return child;
}

export async function sendRequest(
  baseUrl,
  method,
  path,
  {token, body, headers} = {},
) {
  const response = await fetch(baseUrl + path, {
    method,
    headers: {
      ...(token && {Authorization: `Bearer ${token}`}),
      ...(body !== undefined && {'Content-Type': 'application/json'}),
      ...headers,
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  return {status: response.status, body: text && JSON.parse(text)};
}

export async function waitUntil(checkCondition) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await checkCondition())) {
    if (Date.now() > deadline) {
      throw new Error(`Timeout after ${WAIT_TIMEOUT_MS} ms: ${checkCondition}`);
    }
    await sleep(20);
  }
}

export function getErrorCode(promise) {
  return promise.then(
    () => null,
    error => error.code ?? error.message,
  );
}

export const BUDDY_PHONE = '+46701740605';

/** Creates a paid account with a buddy. */
export async function createBather(
  backend,
  {phoneE164 = BUDDY_PHONE, ...accountOptions} = {},
) {
  const account = await backend.createAccount(accountOptions);
  await account.api.startTrial();
  const buddy = await account.api.addBuddy({name: 'Buddy', phoneE164});
  const createRequest = fields => ({
    id: randomUUID(),
    buddyId: buddy.id,
    spotId: SEA_SPOT.id,
    durationMinutes: 5,
    ...fields,
  });
  return {
    ...account,
    buddy,
    createRequest,
    startCheckIn: fields => account.api.startCheckIn(createRequest(fields)),
    getCheckIn: async id =>
      (await sendRequest(backend.url, 'GET', `/check-ins/${id}`, account)).body,
  };
}
