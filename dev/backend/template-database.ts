import {migrateDatabase} from '../../server/database/migrate';
import {describeStartupError} from '../../server/process-lifecycle';
import {readDevEnvironment} from '../environment';
import {createScratchDatabase} from './databases';

/** Creates a migrated database on the DATABASE_URL server, or exits with a one-line remedy. */
export async function createTemplateDatabase(): Promise<string> {
  try {
    const templateUrl = await createScratchDatabase(
      readDevEnvironment().DATABASE_URL,
    );
    await migrateDatabase(templateUrl);
    return templateUrl;
  } catch (error) {
    console.error(describeStartupError(error));
    process.exit(1);
  }
}
