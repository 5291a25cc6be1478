import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {DAY, HOUR, MINUTE} from '../../src/units.js';
import {createTestDatabase} from '../support/database.js';
import {verifiedDomain} from '../support/domains.js';
import {testServer} from '../support/server.js';
import {until} from '../support/until.js';

const {url: DATABASE_URL, drop} = await createTestDatabase();
after(drop);

/** The time passes while no server runs, and none lives to see a second tick. */
const restartAfter = async (t, span, server) => {
  await server.standIns.clock.advance(span / DAY);
  await server.close();
  return testServer({DATABASE_URL}, t);
};

/** Three restarts, `span` apart, of which only the last makes `effect` give a row. */
const assertRunsAtThirdStart = async (t, first, span, effect) => {
  let server = first;
  for (const start of [1, 2]) {
    server = await restartAfter(t, span, server);
    await server.runDueJobs();
    assert.deepEqual(await server.sql(effect), [], `Ran at start ${start}`);
  }
  const {sql} = await restartAfter(t, span, server);
  await until(async () => (await sql(effect)).length === 1);
};

test('the hourly job runs though the server restarts every 25 minutes', async t => {
  const server = await testServer({DATABASE_URL}, t);
  await server.runDueJobs();
  await server.createAddress();
  await server.advance(30 - (10 * MINUTE) / DAY);
  await assertRunsAtThirdStart(
    t,
    server,
    25 * MINUTE,
    'select where not exists (select from addresses)',
  );
});

test('the daily job runs though the server restarts every 9 hours', async t => {
  const server = await testServer({DATABASE_URL}, t);
  await server.runDueJobs();
  await server.advance(1);
  const domain = await verifiedDomain(server);
  await domain.publish({txt: []});
  await assertRunsAtThirdStart(
    t,
    server,
    9 * HOUR,
    'select from private_domains where failures > 0',
  );
});
