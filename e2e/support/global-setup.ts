import path from 'node:path';
import {dropDatabase} from '../../dev/backend/databases';
import {createTemplateDatabase} from '../../dev/backend/template-database';
import {buildPreview} from '../../dev/preview/vite';

export default async function prepareBrowserTests() {
  process.env.PREVIEW_DIRECTORY = path.resolve('build/e2e-preview');
  await buildPreview(process.env.PREVIEW_DIRECTORY);
  process.env.TEMPLATE_DATABASE_URL = await createTemplateDatabase();
  return () => dropDatabase(process.env.TEMPLATE_DATABASE_URL);
}
