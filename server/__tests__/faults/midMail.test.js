import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MIB} from '../../src/units.js';
import {mailOfSize} from '../support/compose.js';
import {verifiedDomain} from '../support/domains.js';
import {whileLocked} from '../support/locks.js';
import {testServer} from '../support/server.js';
import {plainMail} from '../support/smtp.js';
import {until} from '../support/until.js';

const server = await testServer();
const {DATABASE_URL} = server.settings;

const untilNone = name => until(async () => (await server.metric(name)) === 0);

const beginMail = async (...addresses) => {
  const session = await server.connectSmtp();
  await session.begin(addresses.map(({email}) => email));
  return session;
};

const assertNothingLeft = async address => {
  await untilNone('smtp_connections');
  await server.deliver(address);
  await untilNone('smtp_buffered_bytes');
  assert.equal((await address.messages()).length, 1);
};

for (const [leaves, method] of [
  ['resets', 'resetAndDestroy'],
  ['hangs up', 'end'],
]) {
  test(`a peer that ${leaves} during DATA leaves nothing stored or held`, async () => {
    const address = await server.createAddress();
    const {socket} = await beginMail(address);
    socket.write(mailOfSize(MIB));
    await until(
      async () => (await server.metric('smtp_buffered_bytes')) >= MIB / 2,
    );
    socket[method]();
    await assertNothingLeft(address);
  });
}

test('so does one that resets with DATA still queued behind its RCPT', async () => {
  const address = await server.createAddress();
  const {socket, say} = await server.connectSmtp();
  await say('EHLO sender.example');
  await say('MAIL FROM:<>');
  await whileLocked(DATABASE_URL, 'lock addresses', async blocked => {
    socket.write(`RCPT TO:<${address.email}>\r\nDATA\r\n${plainMail()}`);
    await blocked(1);
    socket.resetAndDestroy();
    await untilNone('smtp_connections');
  });
  await assertNothingLeft(address);
});

test("a mail begun before a Change never reaches the name's next holder", async () => {
  const name = {local_part: 'passed.on', domain: 'dewpost.test'};
  const first = await server.createAddress(name);
  const bystander = await server.createAddress();
  const alone = await beginMail(first);
  const shared = await beginMail(first, bystander);

  const replacement = await first.change();
  const next = await server.createAddress(name);
  assert.equal((await alone.finish(plainMail())).code, 550);
  assert.equal((await shared.finish(plainMail())).code, 250);
  assert.deepEqual(await next.messages(), []);
  assert.deepEqual(await replacement.messages(), []);
  assert.equal((await bystander.messages()).length, 1);
});

test("nor does one begun before a domain moved reach the domain's next holder", async () => {
  const {owner, name: domain} = await verifiedDomain(server);
  const name = {local_part: 'sales', domain};
  const session = await beginMail(await owner.add(name));

  const moved = await verifiedDomain(server, {name: domain});
  const next = await moved.owner.add(name);
  assert.equal((await session.finish(plainMail())).code, 550);
  assert.deepEqual(await next.messages(), []);
});
