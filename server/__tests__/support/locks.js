import {withClient} from '../../src/db/connect.js';
import {until} from './until.js';

/**
 * Runs `work(blocked)` while a transaction holds the locks of `statement`.
 * `blocked(count)` resolves once that many sessions wait for a lock.
 */
export const whileLocked = (url, statement, work) =>
  withClient(url, async client => {
    const waiting = async () => {
      await client.query('select pg_stat_clear_snapshot()');
      const {rowCount} = await client.query(
        `select from pg_stat_activity
         where datname = current_database() and wait_event_type = 'Lock'`,
      );
      return rowCount;
    };
    await client.query('begin');
    await client.query(statement);
    await work(count => until(async () => (await waiting()) >= count));
  });
