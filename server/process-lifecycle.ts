import {getErrorMessage} from '../models';

/** Each pattern matches a system error code, a SQLSTATE, or the message of an error that has neither. */
const ADVICE_BY_PATTERN: [RegExp, string][] = [
  [
    /ECONNREFUSED|ENOTFOUND|EAI_AGAIN|timeout expired/,
    'Cannot reach PostgreSQL. Start the server, or set DATABASE_URL to its address.',
  ],
  [
    /^28P01|^28000|SASL/,
    'PostgreSQL refused the login. Correct the user and password in DATABASE_URL.',
  ],
  [
    /^3D000/,
    'The database in DATABASE_URL does not exist. Create it with createdb.',
  ],
  [
    /^42501|permission denied for/,
    'The role in DATABASE_URL lacks a privilege. Run ALTER ROLE <role> CREATEDB, or name a database that it owns.',
  ],
  [/EADDRINUSE/, 'The port is in use. Stop the other process, or set PORT.'],
];

/** Returns one line with the remedy, where one is known, and the cause. */
export function describeStartupError(error: unknown): string {
  const code =
    error instanceof Error && 'code' in error ? String(error.code) : '';
  const cause = getErrorMessage(error).split('\n')[0] || code;
  const [, advice] =
    ADVICE_BY_PATTERN.find(([pattern]) => pattern.test(`${code} ${cause}`)) ??
    [];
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
