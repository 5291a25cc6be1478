import assert from 'node:assert/strict';
import {once} from 'node:events';
import {connect} from 'node:net';
import {after, test} from 'node:test';
import {MIB} from '../../src/units.js';
import {assertRefused} from '../support/api.js';
import {mailOfSize} from '../support/compose.js';
import {createTestDatabase} from '../support/database.js';
import {claimDomain} from '../support/domains.js';
import {FAULTS} from '../support/faults.js';
import {testServer} from '../support/server.js';
import {until} from '../support/until.js';

const {url: DATABASE_URL, drop} = await createTestDatabase();
after(drop);

const serverWith = (t, limit) => testServer({DATABASE_URL, ...limit}, t);

/** Opens a connection and keeps it. Gives its status, or null if it was dropped. */
const rawHttp = (
  {httpUrl},
  request = 'GET /healthz HTTP/1.1\r\nHost: x\r\n\r\n',
) => {
  const socket = connect(new URL(httpUrl).port, '127.0.0.1');
  socket.write(request);
  return Promise.race([once(socket, 'data'), once(socket, 'end')]).then(
    ([answer]) => (answer ? Number(String(answer).split(' ')[1]) : null),
    () => null,
  );
};

for (const scope of ['', 'CLIENT_']) {
  test(`connections past ${scope}CONNECTIONS are turned away until one leaves`, async t => {
    const server = await serverWith(t, {
      [`SMTP_${scope}CONNECTIONS`]: 2,
      [`HTTP_${scope}CONNECTIONS`]: 1,
    });
    const first = await server.connectSmtp();
    await server.connectSmtp();
    assert.match((await server.connectSmtp()).greeting.text, /^421 .*Too many/);
    first.socket.destroy();
    await until(async () => (await server.connectSmtp()).greeting.code === 220);

    assert.deepEqual(
      [await rawHttp(server), await rawHttp(server)],
      [200, null],
    );
  });
}

test('silent peers are dropped', async t => {
  const server = await serverWith(t, {
    SMTP_IDLE_SECONDS: 0.2,
    HTTP_REQUEST_SECONDS: 0.2,
  });
  const {greeting, reply} = await server.connectSmtp();
  assert.match(greeting.text + (await reply()).text, /421 Timeout/);
  assert.equal(await rawHttp(server, 'GET /healthz HTTP/1.1\r\n'), 408);
});

test('a peer that never completes a mail is dropped', async t => {
  const server = await serverWith(t, {SMTP_MAIL_SECONDS: 0.2});
  const {say} = await server.connectSmtp();
  const farewell = await until(async () => {
    const {code, text} = await say('NOOP');
    return code !== 250 && text;
  });
  assert.match(farewell, /^421 Too slow/);
});

test("a client's bytes in an hour count every copy, and the refusal is temporary", async t => {
  const server = await serverWith(t, {SMTP_CLIENT_MIB_PER_HOUR: 1});
  const emails = [
    (await server.createAddress()).email,
    (await server.createAddress()).email,
  ];
  assert.equal((await server.send(emails, mailOfSize(MIB / 2))).code, 250);
  const {say} = await server.connectSmtp();
  await say('EHLO sender.example');
  assert.match((await say('MAIL FROM:<>')).text, /^452 .*this hour/);
});

test('a verifier or resolver that never answers is given up on', async t => {
  const server = await serverWith(t, {
    SERVICE_SECONDS: 0.05,
    DNS_SECONDS: 0.05,
  });
  const {verifier, resolver} = server.standIns;
  const verdict = await verifier.verify(await verifier.issue({plan: 'week'}));
  t.mock
    .method(verifier, 'verify', FAULTS.hangs)
    .mock.mockImplementationOnce(() => verdict);
  t.mock.method(resolver, 'resolveTxt', FAULTS.hangs);

  const {owner, path} = await claimDomain(server);
  await assertRefused(owner.post(`${path}/verify`), 503, 'dns_unavailable');
  await assertRefused(
    owner.put('/v1/entitlement', {receipt: owner.receipt}),
    503,
    'billing_unavailable',
  );
});
