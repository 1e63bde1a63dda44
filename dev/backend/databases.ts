import {randomUUID} from 'node:crypto';
import pg from 'pg';

const MISSING_DATABASE_SQLSTATE = '3D000';
/** A concurrent CREATE DATABASE fails with either of these. */
const DUPLICATE_DATABASE_SQLSTATES = ['42P04', '23505'];

function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), {pathname: `/${name}`}).href;
}

function getDatabaseIdentifier(databaseUrl: string): string {
  return pg.escapeIdentifier(
    decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
  );
}

async function runStatement(databaseUrl: string, sql: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

function runMaintenanceStatement(
  databaseUrl: string,
  sql: string,
): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

function hasSqlState(error: unknown, sqlStates: string[]): boolean {
  return (
    error instanceof pg.DatabaseError && sqlStates.includes(error.code ?? '')
  );
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  await runStatement(databaseUrl, 'SELECT 1')
    .catch(error =>
      hasSqlState(error, [MISSING_DATABASE_SQLSTATE])
        ? runMaintenanceStatement(
            databaseUrl,
            `CREATE DATABASE ${getDatabaseIdentifier(databaseUrl)}`,
          )
        : Promise.reject(error),
    )
    .catch(error =>
      hasSqlState(error, DUPLICATE_DATABASE_SQLSTATES)
        ? undefined
        : Promise.reject(error),
    );
}

/** Creates a uniquely named database on the server of `serverUrl`, and returns its URL. */
export async function createScratchDatabase(
  serverUrl: string,
  templateUrl?: string,
): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    serverUrl,
    `isvak_scratch_${randomUUID().replaceAll('-', '')}`,
  );
  const templateClause = templateUrl
    ? `TEMPLATE ${getDatabaseIdentifier(templateUrl)}`
    : '';
  await runMaintenanceStatement(
    serverUrl,
    `CREATE DATABASE ${getDatabaseIdentifier(databaseUrl)} ${templateClause}`,
  );
  return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${getDatabaseIdentifier(databaseUrl)}`,
  );
}
