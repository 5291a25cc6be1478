import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertRefused, bodyOf, statusesOf} from '../support/api.js';
import {claimDomain, verifiedDomain} from '../support/domains.js';
import {testServer} from '../support/server.js';

const server = await testServer();
const {resolver} = server.standIns;

const add = (owner, name) => owner.post('/v1/domains', {name});

test('a free device cannot add a domain', async () => {
  await assertRefused(
    add(await server.createAddress(), 'free.example'),
    403,
    'premium_required',
  );
});

test('a new domain is pending, with two unchecked records', async () => {
  const domain = await claimDomain(server, {name: 'mail.user.co.uk'});
  const unchecked = {host: 'mail.user.co.uk', ok: false, found: [], hint: null};
  assert.deepEqual(
    [domain.status, domain.checked_at, domain.other_mx],
    ['pending', null, []],
  );
  assert.match(domain.token, /^dewpost-verify=[0-9a-f]{32}$/);
  assert.deepEqual(domain.records, [
    {type: 'MX', value: 'mx.dewpost.test', priority: 10, ...unchecked},
    {type: 'TXT', value: domain.token, ...unchecked},
  ]);
});

test('however a name is typed, it is the same domain', async () => {
  const owner = await server.createSubscriber();
  const answers = await Promise.all(
    [' Example.COM. ', 'https://example.com/', '@example.com'].map(name =>
      bodyOf(add(owner, name), 201),
    ),
  );
  const listed = await owner.domains();
  assert.equal(listed[0].name, 'example.com');
  answers.forEach(answer => assert.deepEqual([answer], listed));
});

test('a name that cannot be owned is refused with its reason', async () => {
  const owner = await server.createSubscriber();
  for (const [name, reason] of [
    ['192.0.2.1', 'ip_address'],
    ['intranet', 'single_label'],
    ['co.uk', 'public_suffix'],
    ['a\0b.example', 'malformed'],
    ['Dewbox.test', 'ours'],
    ['deep.sub.mistmail.test', 'ours'],
    ['mx.dewpost.test', 'ours'],
  ]) {
    await assertRefused(add(owner, name), 400, 'invalid_domain', reason);
  }
});

test('a device has ten domains, however many calls race', async () => {
  const owner = await server.createSubscriber();
  assert.deepEqual(
    await statusesOf(13, index => add(owner, `n${index}.example`)),
    {201: 10, 409: 3},
  );
  await assertRefused(add(owner, 'eleventh.example'), 409, 'limit_reached');
  await bodyOf(add(owner, (await owner.domains())[0].name), 201);
});

test('adding tells of mail that goes elsewhere, and works while DNS is down', async () => {
  await resolver.publish('busy.example', {
    mx: [{exchange: 'MX.Other.example.', priority: 1}],
  });
  const busy = await claimDomain(server, {name: 'busy.example'});
  assert.deepEqual(
    [busy.other_mx, busy.checked_at],
    [['mx.other.example'], null],
  );

  await resolver.publish('down.example', {error: 'ESERVFAIL'});
  assert.deepEqual(
    (await claimDomain(server, {name: 'down.example'})).other_mx,
    [],
  );
});

test('a domain takes addresses once verified, from its own device alone', async () => {
  const {owner, name, publish, verify} = await claimDomain(server);
  const create = (caller, local_part) =>
    caller.post('/v1/addresses', {local_part, domain: name});
  await assertRefused(create(owner, 'early'), 400, 'invalid_domain', 'unknown');
  await publish();
  await verify();

  await assertRefused(
    create(await server.createSubscriber(), 'theirs'),
    400,
    'invalid_domain',
    'unknown',
  );
  await assertRefused(
    create(owner, 'admin'),
    400,
    'invalid_local_part',
    'reserved',
  );
  const address = await bodyOf(create(owner, 'support'), 201);
  assert.deepEqual(
    await server.replyCodes(address, {email: `other@${name}`}),
    [250, 550],
  );
});

test('an international name is stored as ASCII and receives in both spellings', async () => {
  const {owner, name} = await verifiedDomain(server, {name: 'Müller.example'});
  assert.equal(name, 'xn--mller-kva.example');
  const address = await owner.add({
    local_part: 'post',
    domain: 'müller.example',
  });
  const spellings = ['post@müller.example', 'POST@XN--MLLER-KVA.example'].map(
    email => ({email}),
  );
  assert.deepEqual(
    await server.replyCodes(address, ...spellings),
    [250, 250, 250],
  );
});

test("another device's domain is 404", async () => {
  const {path} = await claimDomain(server);
  const stranger = await server.createSubscriber();
  await assertRefused(stranger.post(`${path}/verify`), 404, 'not_found');
  await assertRefused(stranger.delete(path), 404, 'not_found');
  assert.deepEqual(await stranger.domains(), []);
});

test('a domain goes with its addresses, after a lapse too, unless they are the last', async () => {
  const {owner, name, path} = await verifiedDomain(server);
  const only = await owner.change({domain: name});
  await server.advance(8);
  await assertRefused(only.delete(path), 409, 'last_address');

  const shared = await only.add();
  await bodyOf(only.delete(path), 204);
  assert.deepEqual(await shared.domains(), []);
  assert.deepEqual(await server.replyCodes(only, shared), [550, 250]);
});

test('a suspended domain that has all five addresses goes once one has made room for a shared one', async () => {
  const {owner, name, path, publish} = await verifiedDomain(server);
  const first = await owner.change({domain: name});
  const [spare] = await Promise.all(
    Array.from({length: 4}, () => first.add({domain: name})),
  );
  await publish({txt: []});
  for (let day = 0; day < 3; day += 1) {
    await server.advance(1);
  }
  assert.deepEqual(await server.replyCodes(first), [450]);
  await assertRefused(first.delete(path), 409, 'last_address');
  await assertRefused(first.post('/v1/addresses'), 409, 'limit_reached');

  await bodyOf(first.delete(`/v1/addresses/${spare.address_id}`), 204);
  const shared = await first.add();
  await bodyOf(shared.delete(path), 204);
  assert.deepEqual(await server.replyCodes(first, shared), [550, 250]);
});
