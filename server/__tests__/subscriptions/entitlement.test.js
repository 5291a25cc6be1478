import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY, later} from '../../src/units.js';
import {assertRefused, bodyOf} from '../support/api.js';
import {FAULTS} from '../support/faults.js';
import {testServer} from '../support/server.js';

const server = await testServer();
const {clock, verifier} = server.standIns;

const FREE = {is_premium: false, plan: null, expires_at: null, renews: false};

const redeem = (address, receipt) => address.put('/v1/entitlement', {receipt});
const isPremium = async address => (await address.entitlement()).is_premium;
const daysLeft = ({expires_at}) =>
  Math.round((new Date(expires_at) - clock.now()) / DAY);
const createPhones = length =>
  Promise.all(Array.from({length}, () => server.createAddress()));

test("only the verifier's word makes Premium", async () => {
  const address = await server.createAddress();
  const claim = {receipt: 'forged', is_premium: true, plan: 'month'};
  await assertRefused(
    address.put('/v1/entitlement', claim),
    400,
    'invalid_receipt',
  );
  assert.deepEqual(await address.entitlement(), FREE);

  const granted = await bodyOf(
    redeem(address, await verifier.issue({plan: 'month', renews: true})),
  );
  assert.deepEqual(
    [granted.is_premium, granted.plan, granted.renews, daysLeft(granted)],
    [true, 'month', true, 30],
  );
  assert.deepEqual(await address.entitlement(), granted);
});

test('a verifier that fails or talks nonsense grants nothing, and the receipt works later', async t => {
  const address = await server.createAddress();
  const receipt = await verifier.issue({plan: 'week'});
  for (const fault of [
    FAULTS.rejects,
    FAULTS.throws,
    () => undefined,
    () => ({plan: 'week'}),
  ]) {
    t.mock.method(verifier, 'verify', fault, {times: 1});
    await assertRefused(redeem(address, receipt), 503, 'billing_unavailable');
  }
  assert.equal(await isPremium(address), false);
  assert.equal((await bodyOf(redeem(address, receipt))).is_premium, true);
});

test('an expired receipt answers as free, and never shortens a running subscription', async () => {
  const address = await server.createSubscriber({plan: 'week'});
  await server.advance(8);
  assert.deepEqual(await address.entitlement(), FREE);
  assert.deepEqual(await bodyOf(redeem(address, address.receipt)), FREE);

  await server.subscribe(address, {plan: 'month'});
  await server.subscribe(address, {plan: 'week'});
  assert.equal(daysLeft(await bodyOf(redeem(address, address.receipt))), 30);
  await server.advance(8);
  assert.equal(daysLeft(await address.entitlement()), 22);
});

test('an older receipt of the same subscription changes nothing', async t => {
  const address = await server.createSubscriber({plan: 'month'});
  const current = await verifier.verify(address.receipt);
  for (const days of [-1, 1]) {
    const older = {...current, expiresAt: later(clock.now(), days * DAY)};
    t.mock.method(verifier, 'verify', () => older, {times: 1});
    assert.equal(daysLeft(await bodyOf(redeem(address, 'older'))), 30);
  }
});

test('a renewal with the app closed refuses no mail', async () => {
  const second = await (await server.createSubscriber({renews: true})).add();
  await clock.advance(8);
  assert.deepEqual(await server.replyCodes(second), [250]);
  await server.advance(0);
  assert.deepEqual(await server.replyCodes(second), [250]);
  assert.equal(daysLeft(await second.entitlement()), 6);
});

test('a store outage is not a lapse, and uses up none of the 30 days', async t => {
  const second = await (await server.createSubscriber()).add();
  const outage = t.mock.method(verifier, 'verify', FAULTS.rejects);
  await server.advance(50);
  assert.deepEqual(await server.replyCodes(second), [250]);

  outage.mock.restore();
  await server.advance(1);
  assert.deepEqual(await server.replyCodes(second), [450]);
});

test('a payment that comes after the lapse restores Premium with the app closed', async t => {
  const address = await server.createSubscriber();
  const verdict = await verifier.verify(address.receipt);
  await server.advance(8);
  assert.equal(await isPremium(address), false);

  const paid = {...verdict, expiresAt: later(clock.now(), 7 * DAY)};
  t.mock.method(verifier, 'verify', receipt =>
    receipt === address.receipt ? paid : null,
  );
  await server.advance(1);
  assert.equal(await isPremium(address), true);
});

test('Restore brings Premium to a new phone, but no address or mail', async () => {
  const oldPhone = await server.createSubscriber();
  await server.deliver(oldPhone);
  const newPhone = await server.createAddress();
  assert.equal(
    (await bodyOf(redeem(newPhone, oldPhone.receipt))).is_premium,
    true,
  );
  assert.deepEqual(
    (await newPhone.addresses()).map(({email}) => email),
    [newPhone.email],
  );
  assert.deepEqual(await newPhone.messages(), []);
});

test('a sixth device replaces the least recently seen', async () => {
  const receipt = await verifier.issue({plan: 'month'});
  const phones = await createPhones(6);
  for (const phone of phones.slice(0, 5)) {
    await redeem(phone, receipt);
  }
  await server.advance(1);
  await Promise.all([0, 1, 3, 4].map(index => phones[index].messages()));
  await redeem(phones[5], receipt);
  assert.deepEqual(await Promise.all(phones.map(isPremium)), [
    true,
    true,
    false,
    true,
    true,
    true,
  ]);
});

test('simultaneous restores seat five devices', async () => {
  const receipt = await verifier.issue({plan: 'month'});
  const phones = await createPhones(10);
  await Promise.all(phones.map(phone => bodyOf(redeem(phone, receipt))));
  assert.equal(
    (await Promise.all(phones.map(isPremium))).filter(Boolean).length,
    5,
  );
});
