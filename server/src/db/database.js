import pg from 'pg';
import {SECOND} from '../units.js';
import {connectionOptions, ignoreErrorEvents} from './connect.js';

const DEADLOCK = '40P01';
const STATEMENT_LIMIT = 20 * SECOND;

const statementNames = new Map();

/** A named statement is parsed once for each connection. */
const prepared = (text, values) => {
  if (!statementNames.has(text)) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return {name: statementNames.get(text), text, values};
};

const queriesOn = client => {
  const rows = async (text, values) =>
    (await client.query(prepared(text, values))).rows;
  return {rows, row: async (text, values) => (await rows(text, values))[0]};
};

/** Rejects only if the connection is unfit for further use. */
const attempt = async (tx, work) => {
  await tx.rows('begin');
  try {
    const result = await work(tx);
    await tx.rows('commit');
    return {result};
  } catch (error) {
    await tx.rows('rollback');
    return {error};
  }
};

/** True when PostgreSQL itself refused a statement, so that none of it was kept. */
export const wasRolledBack = error =>
  error instanceof pg.DatabaseError && !/^(08|53|57P)/.test(error.code);

export const openDatabase = ({url, size, log}) => {
  const pool = new pg.Pool({
    ...connectionOptions(url),
    max: size,
    statement_timeout: STATEMENT_LIMIT,
    idle_in_transaction_session_timeout: STATEMENT_LIMIT,
    // For a server that has gone silent, and so cannot report its own time-out.
    query_timeout: STATEMENT_LIMIT + SECOND,
  });
  pool.on('connect', ignoreErrorEvents);
  pool.on('error', err => log.warn({err}, 'database connection lost'));

  const session = async work => {
    const client = await pool.connect();
    try {
      const result = await work(queriesOn(client));
      client.release();
      return result;
    } catch (error) {
      client.release(true);
      throw error;
    }
  };

  const transaction = async (work, retries = 2) => {
    const {result, error} = await session(tx => attempt(tx, work));
    if (error?.code === DEADLOCK && retries > 0) {
      return transaction(work, retries - 1);
    }
    if (error) {
      throw error;
    }
    return result;
  };

  return {...queriesOn(pool), session, transaction, close: () => pool.end()};
};
