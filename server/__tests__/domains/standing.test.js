import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertRefused, bodyOf} from '../support/api.js';
import {claimDomain, verifiedDomain} from '../support/domains.js';
import {testServer} from '../support/server.js';

const server = await testServer();

const VERIFIED = ['verified', null];
const RENEWING = {renews: true};

const passDays = async count => {
  for (let day = 0; day < count; day += 1) {
    await server.advance(1);
  }
};

test('a failed Verify leaves a domain pending, and reports each record', async () => {
  const domain = await claimDomain(server);
  const outcome = async () => {
    const {status, checked_at, records} = await domain.verify();
    assert.notEqual(checked_at, null);
    return [status, ...records.map(({ok, found}) => [ok, ...found])];
  };
  assert.deepEqual(await outcome(), ['pending', [false], [false]]);
  await domain.publish({txt: [['odd\0text']]});
  assert.deepEqual(await outcome(), [
    'pending',
    [true, '10 mx.dewpost.test'],
    [false, 'odd\0text'],
  ]);
  await domain.publish({mx: []});
  assert.deepEqual(await outcome(), ['pending', [false], [true, domain.token]]);
});

test('after 7 days a pending domain has failed, and can still be verified', async () => {
  const domain = await claimDomain(server, RENEWING);
  await passDays(6);
  assert.deepEqual(await domain.standing(), ['pending', null]);
  await passDays(1);
  assert.deepEqual(await domain.standing(), ['failed', null]);
  await domain.publish();
  assert.equal((await domain.verify()).status, 'verified');
});

test('the daily job verifies a pending domain whose records came late', async () => {
  const domain = await claimDomain(server);
  await domain.publish();
  await passDays(1);
  assert.deepEqual(await domain.standing(), VERIFIED);
});

test('three daily failures in a row suspend, taps add none, and a success lifts it', async () => {
  const domain = await verifiedDomain(server, RENEWING);
  const address = await domain.owner.add({domain: domain.name});
  await domain.publish({txt: []});
  await passDays(2);
  await domain.publish();
  await passDays(1);

  await domain.publish({mx: []});
  await passDays(2);
  await Promise.all([domain.verify(), domain.verify(), server.advance(0.6)]);
  assert.deepEqual(await domain.standing(), VERIFIED);
  await passDays(1);
  assert.deepEqual(await domain.standing(), ['suspended', 'dns']);
  assert.equal((await address.addresses())[1].read_only_reason, 'domain');
  assert.deepEqual(await server.replyCodes(address), [450]);

  await domain.publish();
  await passDays(1);
  assert.deepEqual(await domain.standing(), VERIFIED);
  assert.deepEqual(await server.replyCodes(address), [250]);
});

test('a time-out or SERVFAIL changes nothing', async () => {
  const {owner, path, publish} = await verifiedDomain(server, RENEWING);
  const before = await owner.domains();
  for (const error of ['ETIMEOUT', 'ESERVFAIL']) {
    await publish({error});
    await assertRefused(owner.post(`${path}/verify`), 503, 'dns_unavailable');
    await passDays(2);
  }
  assert.deepEqual(await owner.domains(), before);
});

test('a lapse suspends the domain, and renewing restores it', async () => {
  const {owner, name, path, standing} = await verifiedDomain(server);
  const first = await owner.change({domain: name});
  const shared = await first.add();
  await server.advance(8);
  assert.deepEqual(await standing(shared), ['suspended', 'premium']);
  assert.deepEqual(await server.replyCodes(first, shared), [450, 250]);
  await assertRefused(shared.post(`${path}/verify`), 403, 'premium_required');

  await server.subscribe(shared);
  assert.deepEqual(await standing(shared), VERIFIED);
  assert.deepEqual(await server.replyCodes(first), [250]);
});

test("a pending claim blocks nobody, and another claim's records prove nothing", async () => {
  const squatter = await claimDomain(server);
  const holder = await verifiedDomain(server, {name: squatter.name});
  assert.equal((await squatter.verify()).status, 'pending');

  await bodyOf(holder.owner.delete(holder.path), 204);
  assert.equal((await squatter.verify()).status, 'pending');
});

test('of two claims that verify at once, one becomes the holder', async () => {
  const first = await claimDomain(server);
  const second = await claimDomain(server, {name: first.name});
  await first.publish({txt: [[first.token], [second.token]]});
  const outcomes = await Promise.all([first.verify(), second.verify()]);
  assert.deepEqual(outcomes.map(({status}) => status).sort(), [
    'pending',
    'verified',
  ]);
});

test('a domain moves once the old token is gone, and its mail stays behind', async () => {
  const old = await verifiedDomain(server);
  const wish = {local_part: 'hello', domain: old.name};
  const oldAddress = await old.owner.add(wish);
  const oldMail = await server.deliver(oldAddress);

  const claim = await claimDomain(server, {name: old.name});
  await claim.publish({txt: [[old.token], [claim.token]]});
  const contested = await claim.verify();
  assert.deepEqual(
    [contested.status, contested.records[1].hint],
    ['pending', 'old_token'],
  );

  await claim.publish();
  assert.equal((await claim.verify()).status, 'verified');
  assert.deepEqual(await old.standing(), ['suspended', 'moved']);
  assert.equal((await oldAddress.addresses())[1].read_only_reason, 'domain');
  assert.deepEqual(await server.replyCodes(oldAddress), [550]);

  const newAddress = await claim.owner.add(wish);
  assert.deepEqual(
    [await server.deliver(newAddress)],
    await newAddress.messages(),
  );
  assert.deepEqual(await oldAddress.messages(), [oldMail]);
});
