import {randomBytes} from 'node:crypto';
import {dropDatabase, ensureDatabase} from '../../../dev/server/database.js';
import {readDevSettings} from '../../../dev/server/settings.js';

/** The URL of a database that does not exist yet, on the server of DATABASE_URL. */
export const unusedDatabaseUrl = () => {
  const url = new URL(readDevSettings().DATABASE_URL);
  url.pathname = `/dewpost_test_${randomBytes(6).toString('hex')}`;
  return url.href;
};

export const createTestDatabase = async () => {
  const url = unusedDatabaseUrl();
  await ensureDatabase(url);
  return {url, drop: () => dropDatabase(url)};
};
