import {migrateDatabase} from '../server/database/migrate';
import {runUntilSignal} from '../server/process-lifecycle';
import {startDevBackend} from './backend';
import {createDatabaseIfMissing} from './backend/databases';
import {readDevEnvironment, readSpots} from './environment';
import {startPreviewDevServer} from './preview/vite';

void runUntilSignal(async () => {
  const environment = readDevEnvironment();
  const spots = readSpots(environment.SPOTS_FILE);
  await createDatabaseIfMissing(environment.DATABASE_URL);
  await migrateDatabase(environment.DATABASE_URL);
  const backend = await startDevBackend({
    databaseUrl: environment.DATABASE_URL,
    port: environment.PORT,
    spots,
    forecastBaseUrl: environment.FORECAST_BASE_URL,
    forecastContact: environment.FORECAST_CONTACT,
    logStream: process.stdout,
  });
  console.log(`API:     ${backend.url} (${spots.length} spots)`);

  const preview = process.argv.includes('--preview')
    ? await startPreviewDevServer(backend.url)
    : null;
  if (preview) {
    console.log(`Preview: ${preview.url}`);
  }
  return async () => {
    await Promise.all([preview?.stopServer(), backend.stopServer()]);
  };
});
