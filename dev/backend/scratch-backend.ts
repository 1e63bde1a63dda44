import type {Language, SignInResponse} from '../../models';
import {createApi} from '../../services/api/endpoints';
import {createHttpClient} from '../../services/api/http-client';
import {readSpots} from '../environment';
import {createScratchDatabase, dropDatabase} from './databases';
import {signInTestAccount, type TestAccountOptions} from './test-accounts';
import {startDevBackend, type DevBackendOptions} from '.';

/** Thursday 2027-01-07, 07:10 in Oslo. */
const SCRATCH_START_EPOCH_MS = Date.parse('2027-01-07T06:10:00Z');

/** Starts a dev backend on its own copy of the database at `templateUrl`, for tests and benchmarks. */
export async function startScratchBackend(
  templateUrl: string,
  options: Partial<DevBackendOptions> = {},
) {
  const databaseUrl = await createScratchDatabase(templateUrl, templateUrl);
  const logLines: string[] = [];
  const backend = await startDevBackend({
    databaseUrl,
    spots: readSpots(),
    startEpochMs: SCRATCH_START_EPOCH_MS,
    logStream: {write: line => logLines.push(line)},
    ...options,
  });
  const transport = {baseUrl: backend.url, fetch};
  const createClient = (token?: string, language: Language = 'en') =>
    createApi(createHttpClient({transport, language, token}));

  return {
    ...backend,
    databaseUrl,
    logLines,
    transport,
    createClient,
    async createAccount(accountOptions?: TestAccountOptions) {
      const credentials: SignInResponse = await signInTestAccount(
        backend.context,
        accountOptions,
      );
      return {...credentials, api: createClient(credentials.token)};
    },
    advanceClock(durationMs: number): void {
      backend.clock.offsetMs += durationMs;
    },
    async stopServer(): Promise<void> {
      await backend.stopServer();
      await dropDatabase(databaseUrl);
    },
  };
}

export type ScratchBackend = Awaited<ReturnType<typeof startScratchBackend>>;
