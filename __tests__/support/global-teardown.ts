import {dropDatabase} from '../../dev/backend/databases';

export default async function dropTestTemplate() {
  await dropDatabase(process.env.TEMPLATE_DATABASE_URL);
}
