import {userInfo} from 'node:os';
import pg from 'pg';
import {SECOND} from '../units.js';

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

export const connectionOptions = databaseUrl => {
  const url = new URL(databaseUrl);
  // As psql does. The library's own default is $USER, which may be unset.
  if (!url.username && !url.searchParams.has('user') && !process.env.PGUSER) {
    url.searchParams.set('user', userInfo().username);
  }
  return {
    connectionString: url.href,
    connectionTimeoutMillis: 5 * SECOND,
    application_name: 'dewpost',
    // 250 promises that a mail is on disk, whatever the server's own default.
    options: '-c synchronous_commit=on -c jit=off',
    keepAlive: true,
    types,
  };
};

/** A lost connection rejects its query too, and that is where it is handled. */
export const ignoreErrorEvents = client => client.on('error', () => {});

export const createClient = (url, options) =>
  ignoreErrorEvents(new pg.Client({...connectionOptions(url), ...options}));

/** Runs `work` on a connection of its own, with no time limit. */
export const withClient = async (url, work) => {
  const client = createClient(url);
  try {
    await client.connect();
    return await work(client);
  } finally {
    await client.end();
  }
};
