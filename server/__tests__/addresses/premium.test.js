import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertRefused, bodyOf, statusesOf} from '../support/api.js';
import {composeMail} from '../support/compose.js';
import {verifiedDomain} from '../support/domains.js';
import {testServer} from '../support/server.js';

const server = await testServer();

const reasonsOf = async address =>
  (await address.addresses()).map(({read_only, read_only_reason}) => {
    assert.equal(read_only, read_only_reason !== null);
    return read_only_reason;
  });

const remove = (caller, {address_id}) =>
  caller.delete(`/v1/addresses/${address_id}`);

test("a free device's second address needs Premium", async () => {
  const address = await server.createAddress();
  await assertRefused(address.post('/v1/addresses'), 403, 'premium_required');
});

test('a subscriber gets five addresses, however many calls race', async () => {
  const address = await server.createSubscriber();
  const add = () => address.post('/v1/addresses');
  assert.deepEqual(await statusesOf(12, add), {201: 4, 409: 8});
  assert.deepEqual(await bodyOf(add(), 409), {
    code: 'limit_reached',
    message: 'Limit reached',
  });
  assert.equal((await (await address.change()).addresses()).length, 5);
});

test("any address can be removed, but not the last or another device's", async () => {
  const first = await server.createSubscriber();
  const second = await first.add();
  await assertRefused(
    remove(await server.createAddress(), second),
    404,
    'not_found',
  );
  await bodyOf(remove(first, first), 204);
  await assertRefused(remove(second, second), 409, 'last_address');
  assert.deepEqual(await server.replyCodes(first, second), [550, 250]);
});

test('simultaneous removals leave one address', async () => {
  const first = await server.createSubscriber();
  const both = [first, await first.add()];
  assert.deepEqual(
    await statusesOf(2, index => remove(both[index], both[index])),
    {204: 1, 409: 1},
  );
});

test('after a lapse the others list, open, save and delete, but neither receive nor change', async () => {
  const first = await server.createSubscriber();
  const second = await first.add();
  const attachments = [{filename: 'note.bin', content: 'kept'}];
  const row = await server.deliver(
    second,
    await composeMail({text: 'Hi', attachments}),
  );
  await server.advance(8);

  assert.deepEqual(await reasonsOf(second), [null, 'lapsed']);
  assert.deepEqual(await server.replyCodes(first, second), [250, 450]);
  assert.deepEqual(await second.messages(), [row]);
  const path = `/v1/messages/${row.id}`;
  const [file] = (await second.open(row.id)).attachments;
  assert.equal(
    String(await bodyOf(second.get(`${path}/attachments/${file.id}`))),
    'kept',
  );
  await bodyOf(second.delete(path), 204);
  await assertRefused(
    second.post('/v1/addresses/current/change'),
    403,
    'premium_required',
  );
  await assertRefused(second.post('/v1/addresses'), 403, 'premium_required');
  await bodyOf(remove(first, second), 204);
});

test("a replacement keeps its predecessor's place, and the next in line takes over a removed one", async () => {
  const first = await server.createSubscriber();
  const second = await first.add();
  await server.advance(8);
  const replacement = await first.change();
  assert.deepEqual(
    (await second.addresses()).map(({email}) => email),
    [replacement.email, second.email],
  );
  assert.deepEqual(await server.replyCodes(replacement, second), [250, 450]);

  await bodyOf(remove(second, replacement), 204);
  assert.deepEqual(await server.replyCodes(second), [250]);
});

test('if no address works Add gives one, and renewing brings back the first five', async () => {
  const {owner, name: domain} = await verifiedDomain(server);
  const first = await owner.change({domain});
  await Promise.all([1, 2, 3, 4].map(() => first.add({domain})));
  await server.advance(8);

  const sixth = await first.add();
  assert.deepEqual(await reasonsOf(first), [...Array(5).fill('lapsed'), null]);
  assert.deepEqual(await server.replyCodes(first, sixth), [450, 250]);
  await assertRefused(first.post('/v1/addresses'), 403, 'premium_required');

  await server.subscribe(sixth);
  assert.deepEqual(await reasonsOf(first), [...Array(5).fill(null), 'lapsed']);
  assert.deepEqual(await server.replyCodes(first, sixth), [250, 450]);
});
