import {createTemplateDatabase} from '../../dev/backend/template-database';

export default async function createTestTemplate() {
  process.env.TEMPLATE_DATABASE_URL = await createTemplateDatabase();
  // No rule may depend on the device's zone.
  process.env.TZ = 'America/New_York';
}
