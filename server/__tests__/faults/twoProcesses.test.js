import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import {after, test} from 'node:test';
import {MAX_MESSAGES, MAX_PREMIUM_ADDRESSES} from '@dewpost/rules';
import {LOCK_UNTIL_COMMIT} from '../../src/db/locks.js';
import {JOBS} from '../../src/jobs/jobs.js';
import {bodyOf, statusesOf} from '../support/api.js';
import {createTestDatabase} from '../support/database.js';
import {whileLocked} from '../support/locks.js';
import {PUBLISHER_MODULE, startProduction} from '../support/process.js';
import {until} from '../support/until.js';
import {startWaiting} from '../support/waiting.js';

const {url: DATABASE_URL, drop} = await createTestDatabase();
after(drop);

const migrations = await readdir(new URL('../../migrations', import.meta.url));
const periodicJobs = JOBS.filter(({period}) => period > 0).map(
  ({name}) => name,
);

/** Both are held at the migrations' door, so that they really race. */
const startTogether = async t => {
  const door = {text: LOCK_UNTIL_COMMIT, values: ['migrations']};
  const env = {DATABASE_URL, RECEIPT_VERIFIER: PUBLISHER_MODULE};
  const starting = [];
  await whileLocked(DATABASE_URL, door, blocked => {
    starting.push(startProduction(t, env), startProduction(t, env));
    return blocked(2);
  });
  return Promise.all(starting);
};

test('two processes that start together on an empty database', async t => {
  const servers = await startTogether(t);
  const [one, other] = servers;
  const either = index => servers[index % 2];
  const logged = message =>
    servers.flatMap(({logs}) => logs()).filter(({msg}) => msg === message);

  await t.test('wake the calls that wait on each other', async () => {
    for (const [receiver, holder] of [servers, servers.toReversed()]) {
      const address = await receiver.createAddress();
      const waiting = await startWaiting(holder, address);
      const {subject} = await receiver.deliver(address);
      assert.deepEqual(await waiting.subjects(), [subject]);
    }
  });

  await t.test('keep 50 of 80 mails that reach both at once', async () => {
    const address = await one.createAddress();
    const codes = await Promise.all(
      servers.map(({replyCodes}) => replyCodes(...Array(40).fill(address))),
    );
    assert.deepEqual(codes.flat(), Array(80).fill(250));
    const {revision, messages} = await bodyOf(
      other.as(address).get('/v1/messages'),
    );
    assert.deepEqual([revision, messages.length], [80, MAX_MESSAGES]);
  });

  await t.test('give a subscriber five addresses between them', async () => {
    const address = await one.createAddress();
    await bodyOf(address.put('/v1/entitlement', {receipt: 'paid'}));
    assert.deepEqual(
      await statusesOf(16, index =>
        either(index).as(address).post('/v1/addresses'),
      ),
      {201: 4, 409: 12},
    );
    assert.equal((await address.addresses()).length, MAX_PREMIUM_ADDRESSES);
  });

  await t.test('run each migration and each job once', async () => {
    await until(() => logged('job finished').length >= periodicJobs.length);
    servers.forEach(({child}) => child.kill('SIGTERM'));
    assert.deepEqual([await one.exitCode, await other.exitCode], [0, 0]);
    assert.deepEqual(
      logged('migration applied').map(({version}) => version),
      migrations.map(name => parseInt(name, 10)),
    );
    assert.deepEqual(
      logged('job finished')
        .map(({job}) => job)
        .sort(),
      periodicJobs.toSorted(),
    );
  });
});
