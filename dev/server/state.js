import {openDatabase} from '../../server/src/db/database.js';
import {lockUntilCommit} from '../../server/src/db/locks.js';

/** What the stand-ins remember across restarts, in a table of their own. */
export const openState = async ({url, log}) => {
  const db = openDatabase({url, log, size: 2});
  await db.transaction(async tx => {
    await lockUntilCommit(tx, 'dev state');
    await tx.rows(
      'create table if not exists dev_state (key text primary key, value json not null)',
    );
  });
  return {
    read: async key =>
      (await db.row('select value from dev_state where key = $1', [key]))
        ?.value,
    write: (key, value) =>
      db.rows(
        `insert into dev_state values ($1, $2) on conflict (key) do update set value = $2
         returning pg_notify('dev_state', key)`,
        [key, JSON.stringify(value)],
      ),
    close: db.close,
  };
};
