import assert from 'node:assert/strict';
import {exec} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {after, test} from 'node:test';
import {promisify} from 'node:util';
import {dropDatabase} from '../../../dev/server/database.js';
import {DAY} from '../../src/units.js';
import {assertRefused, bodyOf, createAddress} from '../support/api.js';
import {unusedDatabaseUrl} from '../support/database.js';
import {runEntry} from '../support/process.js';
import {testServer} from '../support/server.js';

const DATABASE_URL = unusedDatabaseUrl();
after(() => dropDatabase(DATABASE_URL));

const start = (t, env) => testServer({DATABASE_URL, ...env}, t);
const urlWith = parts => Object.assign(new URL(DATABASE_URL), parts).href;

test('the entry creates its database, prints a working way to send, and stops on Ctrl-C', async t => {
  const {child, printed, exitCode} = runEntry(t, 'dev/server.js', {
    DATABASE_URL,
  });
  const [, httpUrl, command] = await printed(
    /API +(\S+).*?(printf .*ADDRESS)/s,
  );
  const address = await createAddress(httpUrl);
  await promisify(exec)(command.replace('ADDRESS', address.email), {
    env: {PATH: process.env.PATH},
  });
  assert.equal((await address.messages())[0].code, '482913');
  child.kill('SIGINT');
  assert.equal(await exitCode, 0);
});

test('a silent database, a refused login and a busy port each get a sentence with the cure', async t => {
  const squatter = createServer(socket => socket.destroy());
  await once(squatter.listen(0, '127.0.0.1'), 'listening');
  t.after(() => squatter.close());
  const {port} = squatter.address();

  for (const [env, message] of [
    [
      {DATABASE_URL: `postgres://127.0.0.1:${port}/none`},
      /^PostgreSQL .* does not answer: start it.*\.$/,
    ],
    [
      {DATABASE_URL: urlWith({username: 'dewpost_nobody'})},
      /refused the login: .*DATABASE_URL.*\.$/,
    ],
    [{PORT: port}, /^Port \d+ is in use: .* set PORT .*\.$/],
    [{SMTP_PORT: port}, /^Port \d+ is in use: .* set SMTP_PORT .*\.$/],
  ]) {
    await assert.rejects(start(t, env), {message});
  }
});

test('the clock, receipts and DNS answers survive a restart', async t => {
  const {api, close} = await start(t);
  await bodyOf(api.post('/dev/clock', {advance_days: 3}));
  const {receipt} = await bodyOf(api.post('/dev/receipts', {plan: 'week'}));
  await bodyOf(api.put('/dev/dns/Own.example', {txt: [['a', 'b']]}));
  await close();

  const {clock, verifier, resolver} = (await start(t)).standIns;
  const daysAhead = date => Math.round((date - Date.now()) / DAY);
  assert.equal(daysAhead(clock.now()), 3);
  assert.equal(daysAhead((await verifier.verify(receipt)).expiresAt), 10);
  assert.deepEqual(await resolver.resolveTxt('own.example'), [['a', 'b']]);
  await assert.rejects(resolver.resolveMx('own.example'), {code: 'ENODATA'});
});

test('only pages of this machine may call the dev routes from a browser', async t => {
  const {api} = await start(t);
  const callsFrom = origin => {
    const page = {headers: {origin}};
    return [
      api.post('/dev/clock', {advance_days: 0}, page),
      api.post('/dev/receipts', {plan: 'week'}, page),
      api.put('/dev/dns/own.example', {}, page),
      api.get('/dev/pushes', page),
    ];
  };
  for (const call of callsFrom('http://localhost:5173')) {
    await bodyOf(call);
  }
  for (const call of ['http://localhost.site.example', 'null'].flatMap(
    callsFrom,
  )) {
    await assertRefused(call, 404, 'not_found');
  }
});
