import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate} from 'node:timers/promises';
import {createBatcher} from '../../src/batcher.js';

/** A batcher whose batches never finish, and the list of those that started. */
const createBlockedBatcher = () => {
  const startedBatches = [];
  const enqueue = createBatcher({
    run: items => new Promise(() => startedBatches.push(items)),
    concurrency: 2,
    maxSize: 2,
  });
  const enqueueAll = items => {
    items.forEach(item => enqueue(item));
    return setImmediate();
  };
  return {enqueueAll, startedBatches};
};

test('items of one event loop iteration share a batch', async () => {
  const {enqueueAll, startedBatches} = createBlockedBatcher();
  await enqueueAll(['a', 'b']);
  assert.deepEqual(startedBatches, [['a', 'b']]);
});

test('a partial batch waits for the running one', async () => {
  const {enqueueAll, startedBatches} = createBlockedBatcher();
  await enqueueAll(['a']);
  await enqueueAll(['b']);
  assert.deepEqual(startedBatches, [['a']]);
});

test('full batches start beside the running one, up to the concurrency', async () => {
  const {enqueueAll, startedBatches} = createBlockedBatcher();
  await enqueueAll(['a']);
  await enqueueAll(['b', 'c', 'd', 'e', 'f']);
  assert.deepEqual(startedBatches, [['a'], ['b', 'c']]);
});

test('a retryable error rejects only the item that caused it', async () => {
  const parseJson = createBatcher({
    run: async texts => texts.map(text => JSON.parse(text)),
    concurrency: 1,
    maxSize: 3,
    isRetryable: error => error instanceof SyntaxError,
  });
  const results = await Promise.allSettled(['1', '{', '3'].map(parseJson));
  assert.deepEqual(
    results.map(({value, reason}) => value ?? reason.name),
    [1, 'SyntaxError', 3],
  );
});
