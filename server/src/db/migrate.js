import {fileURLToPath} from 'node:url';
import Postgrator from 'postgrator';
import {withClient} from './connect.js';
import {explainFailure} from './explain.js';
import {LOCK_UNTIL_COMMIT} from './locks.js';

// The checkout's own path is no part of the pattern, whatever characters it has.
const folder = fileURLToPath(new URL('../../migrations', import.meta.url))
  .replaceAll('\\', '/')
  .replace(/[?*()[\]{}]/g, '\\$&');

/** Applies every new migration or none. Processes that start together take turns. */
export const migrate = ({url, log}) =>
  withClient(url, async client => {
    const run = sql => client.query(sql);
    await run('begin');
    await client.query(LOCK_UNTIL_COMMIT, ['migrations']);
    const applied = await new Postgrator({
      driver: 'pg',
      migrationPattern: `${folder}/*.sql`,
      newline: 'LF',
      execQuery: run,
      execSqlScript: run,
    }).migrate();
    await run('commit');
    applied.forEach(({version}) => log.info({version}, 'migration applied'));
  }).catch(explainFailure(url));
