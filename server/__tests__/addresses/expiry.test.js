import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY, MINUTE} from '../../src/units.js';
import {assertRefused} from '../support/api.js';
import {testServer} from '../support/server.js';

const server = await testServer();
const {clock} = server.standIns;

const isStored = async ({address_id}) =>
  (await server.sql('select from addresses where id = $1', [address_id]))
    .length > 0;

test('after 30 unused days the job deletes the address, its mail and its device', async () => {
  const wish = {local_part: 'idle', domain: 'dewpost.test'};
  const address = await server.createAddress(wish);
  await address.open((await server.deliver(address)).id);
  const [{expires_at}] = await address.addresses();
  assert.ok(Math.abs(new Date(expires_at) - clock.now() - 30 * DAY) < MINUTE);

  await server.advance(29.9);
  assert.equal(await isStored(address), true);
  await server.advance(0.2);
  for (const table of [
    'devices',
    'addresses',
    'messages',
    'message_sources',
    'message_renderings',
  ]) {
    assert.deepEqual(await server.sql(`select from ${table}`), [], table);
  }

  const again = await server.createAddress(wish);
  assert.notEqual(again.address_id, address.address_id);
  assert.notEqual(again.secret, address.secret);
  assert.deepEqual(await again.messages(), []);
});

test('a fetch counts as use, and arriving mail does not', async () => {
  const fetched = await server.createAddress();
  const mailed = await server.createAddress();
  await server.advance(20);
  await fetched.messages();
  await server.send(mailed.email);
  await server.advance(20);
  assert.deepEqual(
    [await isStored(fetched), await isStored(mailed)],
    [true, false],
  );
});

test('an overdue address is refused, and its name is free, before the job has run', async () => {
  const wish = {local_part: 'overdue', domain: 'dewpost.test'};
  const address = await server.createAddress(wish);
  await server.deliver(address);
  await clock.advance(31);

  await assertRefused(address.get('/v1/messages'), 401, 'address_unavailable');
  assert.deepEqual(await server.replyCodes(address), [550]);
  assert.equal(await isStored(address), true);
  assert.deepEqual(await (await server.createAddress(wish)).messages(), []);
});

test('subscribed addresses never expire', async () => {
  const address = await server.createSubscriber({renews: true});
  await server.advance(400);
  assert.equal((await address.addresses())[0].expires_at, null);
});

test('the 30 days run from the later of the lapse and last use, and listing uses no sibling', async () => {
  const first = await server.createSubscriber({plan: 'week'});
  const second = await first.add();
  await server.advance(36);
  assert.equal((await second.addresses()).length, 2);

  await clock.advance(2);
  assert.deepEqual(await server.replyCodes(first, second), [550, 250]);
  await server.advance(0);
  assert.deepEqual(
    [await isStored(first), await isStored(second)],
    [false, true],
  );
});

test('a purchase does not bring back an overdue address', async () => {
  const first = await server.createSubscriber({plan: 'week'});
  const second = await first.add();
  await server.advance(36);
  await first.messages();
  await clock.advance(2);
  await server.subscribe(first);
  await assertRefused(second.get('/v1/messages'), 401, 'address_unavailable');
});

test('the job works through more addresses than one batch holds', async () => {
  await server.sql(
    `with made as (
       insert into devices (created_at) select '2001-01-01' from generate_series(1, 350) returning id
     )
     insert into addresses (device_id, local_part, domain, place, secret_hash, created_at, last_seen_at)
     select id, id, 'bulk.test', 1, '', '2001-01-01', '2001-01-01' from made`,
  );
  const fresh = await server.createAddress();
  await server.advance(1);
  assert.deepEqual(
    await server.sql("select from addresses where domain = 'bulk.test'"),
    [],
  );
  assert.equal(await isStored(fresh), true);
});
