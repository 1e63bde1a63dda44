import path from 'node:path';
import {runner as runMigrations} from 'node-pg-migrate';
import pg from 'pg';

/** Applies pending migrations. Replicas that start together wait on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    await runMigrations({
      dbClient: client,
      dir: path.join(__dirname, '../migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    await client.end();
  }
}
