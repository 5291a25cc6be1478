import assert from 'node:assert/strict';
import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {assertRefused, bodyOf} from '../support/api.js';
import {createTestDatabase} from '../support/database.js';
import {scratchFolder} from '../support/folder.js';
import {
  PRODUCTION_ENTRY,
  PUBLISHER_MODULE,
  runEntry,
  startProduction,
} from '../support/process.js';
import {plainMail} from '../support/smtp.js';
import {until} from '../support/until.js';

const {url: DATABASE_URL, drop} = await createTestDatabase();
after(drop);

test('it reads .env, names each bad setting and exits', async t => {
  const cwd = await scratchFolder(t);
  await writeFile(join(cwd, '.env'), 'MX_HOST=mx.a.example\nPORT=web\n');
  const {exitCode, output} = runEntry(
    t,
    PRODUCTION_ENTRY,
    {MX_HOST: undefined, PORT: undefined},
    {cwd},
  );
  assert.equal(await exitCode, 1);
  assert.deepEqual(output().match(/^\S+/gm), [
    'DATABASE_URL',
    'SHARED_DOMAINS',
    'PORT',
  ]);
});

test('a server with the least settings', async t => {
  const server = await startProduction(t, {DATABASE_URL});
  const {api} = server;
  const address = await server.createAddress({domain: 'dewbox.test'});

  await t.test(
    'is healthy, and serves metrics on their own port alone',
    async () => {
      await bodyOf(api.get('/healthz'));
      assert.ok((await server.metric('database_size_bytes')) > 1e6);
      await assertRefused(api.get('/metrics'), 404, 'not_found');
    },
  );

  await t.test('has no dev route, and takes no receipt', async () => {
    await assertRefused(
      api.post('/dev/receipts', {plan: 'week'}),
      404,
      'not_found',
    );
    await assertRefused(
      api.post('/dev/clock', {advance_days: 1}),
      404,
      'not_found',
    );
    await assertRefused(
      address.put('/v1/entitlement', {receipt: 'any'}),
      503,
      'billing_unavailable',
    );
    assert.equal((await address.entitlement()).is_premium, false);
  });

  await t.test(
    'on SIGTERM finishes mail in flight, answers waiting calls and exits',
    async () => {
      const quiet = await server.createAddress();
      const waits = [address, quiet].map(({get}) =>
        bodyOf(get('/v1/messages?after=0&wait=30')),
      );
      await until(async () => (await server.metric('waiting_calls')) === 2);
      const idle = await server.connectSmtp();
      const sending = await server.connectSmtp();
      await sending.begin(address.email);

      server.child.kill('SIGTERM');
      assert.equal((await idle.reply()).code, 421);
      await assertRefused(api.get('/healthz'), 503, 'unavailable');
      assert.equal((await sending.finish(plainMail())).code, 250);
      assert.deepEqual(
        (await Promise.all(waits)).map(({messages}) => messages.length),
        [1, 0],
      );
      assert.equal(await server.exitCode, 0);
    },
  );

  await t.test(
    'keeps receiving on a domain that was taken off the list',
    async () => {
      const SHARED_DOMAINS = [...'abcdef'].map(name => `${name}.test`).join();
      const next = await startProduction(t, {DATABASE_URL, SHARED_DOMAINS});
      assert.deepEqual(
        await next.replyCodes(address, {email: 'abuse@dewbox.test'}),
        [250, 250],
      );
      await assertRefused(
        next.api.post('/v1/addresses', {domain: 'dewbox.test'}),
        400,
        'invalid_domain',
        'unknown',
      );
    },
  );
});

test("it uses the publisher's modules, and logs JSON with nothing private in it", async t => {
  const server = await startProduction(t, {
    DATABASE_URL,
    RECEIPT_VERIFIER: PUBLISHER_MODULE,
    PUSH_SENDER: PUBLISHER_MODULE,
    LOG_LEVEL: 'trace',
  });

  const address = await server.createAddress({local_part: 'hush.name'});
  const entitlement = await bodyOf(
    address.put('/v1/entitlement', {receipt: 'hush-receipt'}),
  );
  assert.equal(entitlement.is_premium, true);
  await address.patch('/v1/device', {push_token: 'hush-token'});
  const {id} = await server.deliver(
    address,
    plainMail({subject: 'hush subject', body: 'hush body'}),
  );
  await address.open(id);
  await address.get('/v1/hush.name?hush');
  await server.send('hush.unknown@dewpost.test');
  await server.sql(
    "alter table messages add check (subject <> 'hush refused')",
  );
  assert.equal(
    (await server.send(address.email, plainMail({subject: 'hush refused'})))
      .code,
    451,
  );
  server.child.kill('SIGTERM');
  await server.exitCode;

  const lines = server.logs();
  assert.ok(lines.some(({task}) => task === 'push'));
  assert.ok(
    lines.some(({err}) => err?.constraint === 'messages_subject_check'),
  );
  assert.doesNotMatch(server.output(), /hush/);
  assert.ok(!server.output().includes(address.secret));
});
