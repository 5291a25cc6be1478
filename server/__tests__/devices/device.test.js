import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {assertRefused, bodyOf} from '../support/api.js';
import {verifiedDomain} from '../support/domains.js';
import {FAULTS} from '../support/faults.js';
import {testServer} from '../support/server.js';
import {plainMail} from '../support/smtp.js';
import {until} from '../support/until.js';

const server = await testServer();
const {pushSender} = server.standIns;

const update = (address, changes) =>
  bodyOf(address.patch('/v1/device', changes), 204);
const tokensPushed = () => pushSender.pushes.map(({token}) => token);

const registered = async push_token => {
  const address = await server.createSubscriber();
  await update(address, {push_token});
  return address;
};

beforeEach(() => pushSender.pushes.splice(0));

test('Delete my data leaves nothing of the device', async () => {
  const {owner, name} = await verifiedDomain(server);
  const second = await owner.add({domain: name});
  await second.open((await server.deliver(second)).id);
  await bodyOf(owner.post('/v1/feedback', {body: 'Goodbye for now'}), 201);

  await bodyOf(owner.delete('/v1/device'), 204);
  await assertRefused(second.get('/v1/messages'), 401, 'address_unavailable');
  const tables = await server.sql(
    `select tablename from pg_tables where schemaname = 'public'
     and tablename not in ('schemaversion', 'job_runs', 'dev_state')`,
  );
  assert.ok(tables.length > 0);
  for (const {tablename} of tables) {
    assert.deepEqual(
      await server.sql(`select from ${tablename}`),
      [],
      tablename,
    );
  }
});

test("Delete my data leaves the subscription to the user's other phone", async () => {
  const first = await server.createSubscriber();
  const second = await server.createAddress();
  await second.put('/v1/entitlement', {receipt: first.receipt});
  await bodyOf(first.delete('/v1/device'), 204);
  assert.equal((await second.entitlement()).is_premium, true);
});

test("a push for any of the device's addresses holds the sender and subject alone", async () => {
  const first = await registered('phone');
  await server.deliver(first, plainMail({subject: 'Named'}));
  await server.deliver(
    await first.add(),
    plainMail({subject: 'Bare', from: 'a@b.example'}),
  );
  assert.deepEqual((await bodyOf(server.api.get('/dev/pushes'))).pushes, [
    {token: 'phone', payload: {sender: 'Acme', subject: 'Named'}},
    {token: 'phone', payload: {sender: 'a@b.example', subject: 'Bare'}},
  ]);
});

test('a token is renewed, outlives other changes, and is cleared by null', async () => {
  const address = await (await registered('first')).change();
  for (const changes of [
    {locale: 'fr'},
    {push_token: 'second'},
    {push_token: null},
  ]) {
    await update(address, changes);
    await server.deliver(address);
  }
  assert.deepEqual(tokensPushed(), ['first', 'second']);
});

test('a token belongs to the device that registered it last', async () => {
  await server.replyCodes(
    await registered('reused'),
    await registered('reused'),
  );
  assert.deepEqual(tokensPushed(), ['reused']);
});

test('a token is forgotten when the sender calls it dead, and not when it fails', async t => {
  const address = await registered('stale');
  const {mock} = t.mock.method(pushSender, 'send', async () => ({dead: true}));
  mock.mockImplementationOnce(FAULTS.rejects);
  await server.deliver(address);
  await server.deliver(address);
  await until(
    async () =>
      (await server.sql("select from devices where push_token = 'stale'"))
        .length === 0,
  );
  await server.deliver(address);
  assert.equal(mock.callCount(), 2);
});
