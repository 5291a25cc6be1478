import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertRefused, bodyOf} from '../support/api.js';
import {createTestDatabase} from '../support/database.js';
import {whileLocked} from '../support/locks.js';
import {startProduction} from '../support/process.js';
import {proxyDatabase} from '../support/proxy.js';
import {testServer} from '../support/server.js';
import {plainMail} from '../support/smtp.js';
import {startWaiting} from '../support/waiting.js';

const {url: DATABASE_URL, drop} = await createTestDatabase();
after(drop);

test('a database that is cut off and comes back', async t => {
  const link = await proxyDatabase(t, DATABASE_URL);
  const [server, neighbour] = await Promise.all([
    startProduction(t, {DATABASE_URL: link.url}),
    testServer({DATABASE_URL}, t),
  ]);
  const address = await server.createAddress();
  const sending = await server.connectSmtp();
  await sending.begin(address.email);
  const acrossTheCut = await startWaiting(server, address);

  await t.test('defers the mail that was being committed', async () => {
    const {email} = await server.createAddress();
    await whileLocked(DATABASE_URL, 'lock message_sources', async blocked => {
      const reply = server.send(email);
      await blocked(1);
      link.cut();
      assert.equal((await reply).code, 451);
    });
  });

  await t.test(
    'gets 451 at DATA and at RCPT, whoever the mail is for',
    async () => {
      assert.equal((await sending.finish(plainMail())).code, 451);
      const others = ['nobody', 'abuse'].map(name => ({
        email: `${name}@dewpost.test`,
      }));
      assert.deepEqual(
        await server.replyCodes(address, ...others),
        [451, 451, 451],
      );
    },
  );

  await t.test('gets 503 from the API, never 401', async () => {
    for (const call of [
      server.api.get('/healthz'),
      server.api.post('/v1/addresses'),
      address.get('/v1/messages'),
      address.get('/v1/addresses'),
      address.get('/v1/entitlement'),
      address.post('/v1/addresses/current/change'),
      server.as({...address, secret: 'wrong'}).get('/v1/messages'),
    ]) {
      await assertRefused(call, 503, 'unavailable');
    }
  });

  await t.test('is logged with what failed and where', async () => {
    for (const place of ['"mail deferred"', '"route":"/v1/entitlement"']) {
      const [line] = await server.printed(new RegExp(`^.*${place}.*\n`, 'm'));
      const {err} = JSON.parse(line);
      assert.match(
        err.code ?? err.message,
        /^(ECONNRESET|EPIPE|Connection terminated)/,
      );
      assert.match(err.frames.join(), /server\/src\//);
    }
  });

  await t.test(
    'wakes a waiting call for mail that came during the cut',
    async () => {
      await neighbour.deliver(
        neighbour.as(address),
        plainMail({subject: 'During'}),
      );
      link.restore();
      assert.deepEqual(await acrossTheCut.subjects(), ['During']);
    },
  );

  await t.test('delivers and wakes again without a restart', async () => {
    await bodyOf(server.api.get('/healthz'));
    const waiting = await startWaiting(server, address);
    await sending.begin(address.email);
    assert.equal(
      (await sending.finish(plainMail({subject: 'After'}))).code,
      250,
    );
    assert.deepEqual(await waiting.subjects(), ['After', 'During']);
  });
});
