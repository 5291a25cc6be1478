import {after} from 'node:test';
import {startDevServer} from '../../../dev/server/start.js';
import {SETTINGS} from '../../src/settings/table.js';
import {bodyOf} from './api.js';
import {clientsOf} from './clients.js';
import {createTestDatabase} from './database.js';

/** Free ports, and nothing of the developer's own `.env`, such as a real relay. */
export const TEST_ENV = {
  ...Object.fromEntries(Object.keys(SETTINGS).map(name => [name, ''])),
  PORT: 0,
  SMTP_PORT: 0,
  METRICS_PORT: 0,
  DATABASE_CONNECTIONS: 4,
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
};

/** The real server with the dev stand-ins, on its own database unless `env` names one. */
export const startTestServer = async env => {
  const database = env?.DATABASE_URL
    ? {url: env.DATABASE_URL}
    : await createTestDatabase();
  const server = await startDevServer({
    ...TEST_ENV,
    DATABASE_URL: database.url,
    ...env,
  }).catch(async error => {
    await database.drop?.();
    throw error;
  });
  const clients = clientsOf(server, database.url);

  /** Buys a plan for an address's device, and gives the receipt. */
  const subscribe = async (address, purchase) => {
    const receipt = await server.standIns.verifier.issue({
      plan: 'week',
      ...purchase,
    });
    await bodyOf(address.put('/v1/entitlement', {receipt}));
    return receipt;
  };

  return {
    ...server,
    ...clients,
    subscribe,
    createSubscriber: async purchase => {
      const address = await clients.createAddress();
      return {...address, receipt: await subscribe(address, purchase)};
    },
    /** Moves the clock and runs the jobs that are due. */
    advance: days =>
      bodyOf(clients.api.post('/dev/clock', {advance_days: days})),
    close: async () => {
      await server.close();
      await database.drop?.();
    },
  };
};

/** A server for all of a file's tests, or with `t` for that test alone. */
export const testServer = async (env, t = {after}) => {
  const server = await startTestServer(env);
  t.after(server.close);
  return server;
};
