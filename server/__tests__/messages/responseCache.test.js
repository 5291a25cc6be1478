import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createResponseCache} from '../../src/messages/responseCache.js';
import {KIB} from '../../src/units.js';
import {assertRefused, bodyOf} from '../support/api.js';
import {testServer} from '../support/server.js';

const server = await testServer();

/** An address whose list and only message are in the cache of `server`. */
const createCachedInbox = async () => {
  const address = await server.createAddress();
  const {id} = await server.deliver(address);
  const message = await address.open(id);
  return {address, message, path: `/v1/messages/${id}`};
};

const startSecondServer = t =>
  testServer({DATABASE_URL: server.settings.DATABASE_URL}, t);

test('a cached message equals its first response', async () => {
  const {address, message} = await createCachedInbox();
  assert.deepEqual(await address.open(message.id), message);
});

test('a cached message is 404 for another inbox at the same revision', async () => {
  const {path} = await createCachedInbox();
  const {address: otherAddress} = await createCachedInbox();
  await assertRefused(otherAddress.get(path), 404, 'not_found');
});

test('a cached list is 401 for a wrong secret', async () => {
  const {address} = await createCachedInbox();
  const client = server.as({...address, secret: 'wrong'});
  await assertRefused(client.get('/v1/messages'), 401, 'address_unavailable');
});

test('marking a message read on another server updates both cached responses', async t => {
  const {address, message, path} = await createCachedInbox();
  const secondServer = await startSecondServer(t);
  await bodyOf(secondServer.as(address).patch(path, {read: true}), 204);
  assert.equal((await address.messages())[0].read, true);
  assert.equal((await address.open(message.id)).read, true);
});

test('a cached message is 404 once another server has deleted it', async t => {
  const {address, path} = await createCachedInbox();
  const secondServer = await startSecondServer(t);
  await bodyOf(secondServer.as(address).delete(path), 204);
  await assertRefused(address.get(path), 404, 'not_found');
});

test('the oldest entry is evicted past RESPONSE_CACHE_MIB', () => {
  const cache = createResponseCache({RESPONSE_CACHE_MIB: 1});
  const keys = ['first', 'second', 'third'];
  keys.forEach(key =>
    cache.setEntry(key, {revision: 1, bytes: Buffer.alloc(400 * KIB)}),
  );
  assert.deepEqual(keys.filter(cache.getEntry), ['second', 'third']);
});
