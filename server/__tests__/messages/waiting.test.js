import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MAX_WAITS_PER_ADDRESS} from '../../src/messages/watch.js';
import {assertRefused, bodyOf} from '../support/api.js';
import {testServer} from '../support/server.js';
import {until} from '../support/until.js';

// With one connection, a wait that held it would block every other call.
const server = await testServer({DATABASE_CONNECTIONS: 1});

// Under the 30 s of a wait, so that a call that nothing wakes fails its test.
const WOKEN = {timeout: 25_000};

const waitingCalls = count =>
  until(async () => (await server.metric('waiting_calls')) === count);

const wait = (address, after, options) =>
  address.get(`/v1/messages?after=${after}&wait=30`, options);

const answerTo = async (address, after, act) => {
  const waiting = wait(address, after);
  await waitingCalls(1);
  await act();
  return waiting;
};

test('a waiting call wakes on arrival, read and delete', WOKEN, async () => {
  const address = await server.createAddress();
  const arrived = await answerTo(address, 0, () => server.send(address.email));
  const path = `/v1/messages/${arrived.body.messages[0].id}`;

  const read = await answerTo(address, 1, () =>
    address.patch(path, {read: true}),
  );
  assert.equal(read.body.messages[0].read, true);

  const deleted = await answerTo(address, 2, () => address.delete(path));
  assert.deepEqual(deleted.body, {revision: 3, messages: []});
});

test('a waiting call gets 401 when its address goes', WOKEN, async () => {
  for (const remove of [
    address => address.change(),
    address => address.delete('/v1/device'),
  ]) {
    const address = await server.createAddress();
    await assertRefused(
      answerTo(address, 0, () => remove(address)),
      401,
      'address_unavailable',
    );
  }
});

test('a mail that races the call is never missed', WOKEN, async () => {
  const address = await server.createAddress();
  for (let revision = 0; revision < 20; revision += 1) {
    const session = await server.connectSmtp();
    await session.begin(address.email);
    const [{body}] = await Promise.all([
      wait(address, revision),
      session.finish('\r\n'),
    ]);
    assert.equal(body.revision, revision + 1);
  }
});

test(
  'another revision, or none, is answered without waiting',
  WOKEN,
  async () => {
    const address = await server.createAddress();
    for (const after of [7, '']) {
      assert.deepEqual(await bodyOf(wait(address, after)), {
        revision: 0,
        messages: [],
      });
    }
  },
);

test('a wait that runs out answers with the whole unchanged list', async () => {
  const address = await server.createAddress();
  const row = await server.deliver(address);
  const startedAt = performance.now();
  const body = await bodyOf(address.get('/v1/messages?after=1&wait=0.2'));
  assert.ok(performance.now() - startedAt >= 200);
  assert.deepEqual(body, {revision: 1, messages: [row]});
});

test(
  'waits on one address are capped, and hanging up frees them',
  WOKEN,
  async () => {
    const address = await server.createAddress();
    const callers = Array.from(
      {length: MAX_WAITS_PER_ADDRESS},
      () => new AbortController(),
    );
    const calls = Promise.allSettled(
      callers.map(({signal}) => wait(address, 0, {signal})),
    );
    await waitingCalls(MAX_WAITS_PER_ADDRESS);
    await assertRefused(wait(address, 0), 429, 'rate_limited');
    assert.deepEqual(await address.messages(), []);

    callers.forEach(caller => caller.abort());
    await calls;
    await waitingCalls(0);
  },
);

test('a malformed revision or wait is refused', async () => {
  const address = await server.createAddress();
  for (const query of ['after=x', 'wait=-1', 'after=1&after=2']) {
    await assertRefused(
      address.get(`/v1/messages?${query}`),
      400,
      'invalid_request',
    );
  }
});
