import {getErrorMessage} from '../models';

const UNREACHABLE_ADVICE =
  'Cannot reach PostgreSQL. Start the server, or set DATABASE_URL to its address.';
const LOGIN_ADVICE =
  'PostgreSQL refused the login. Correct the user and password in DATABASE_URL.';

/** Keyed by system error code or SQLSTATE. */
const ADVICE_BY_ERROR_CODE: Record<string, string> = {
  ECONNREFUSED: UNREACHABLE_ADVICE,
  ENOTFOUND: UNREACHABLE_ADVICE,
  EAI_AGAIN: UNREACHABLE_ADVICE,
  '28P01': LOGIN_ADVICE,
  '28000': LOGIN_ADVICE,
  '3D000':
    'The database in DATABASE_URL does not exist. Create it with createdb.',
  '42501':
    'The role in DATABASE_URL lacks a privilege. Run ALTER ROLE <role> CREATEDB, or name a database that it owns.',
  EADDRINUSE: 'The port is in use. Stop the other process, or set PORT.',
};

/** Returns one line with the remedy, where one is known, and the cause. */
export function describeStartupError(error: unknown): string {
  const code =
    error instanceof Error && 'code' in error ? String(error.code) : '';
  const cause = getErrorMessage(error).split('\n')[0] || code;
  // node-pg-migrate rethrows privilege errors without their SQLSTATE.
  const advice =
    ADVICE_BY_ERROR_CODE[
      cause.includes('permission denied for') ? '42501' : code
    ];
  return advice ? `${advice} (${cause})` : cause;
}

/** Runs `startService`, and calls the function that it returns on SIGINT or SIGTERM. */
export async function runUntilSignal(
  startService: () => Promise<() => Promise<void>>,
): Promise<void> {
  try {
    const stopService = await startService();
    await new Promise(resolve =>
      process.on('SIGINT', resolve).on('SIGTERM', resolve),
    );
    await stopService();
    process.exit(0);
  } catch (error) {
    console.error(describeStartupError(error));
    process.exit(1);
  }
}
