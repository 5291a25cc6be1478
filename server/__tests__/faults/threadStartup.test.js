import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {openThreads} from '../../src/workers/threads.js';

test('a pool can close at any point while its thread loads', async () => {
  const errors = [];
  const context = {
    settings: {PARSE_MIB: 512},
    log: {error: ({err}) => errors.push(err)},
  };
  for (let delayMs = 0; delayMs <= 300; delayMs += 15) {
    const threads = openThreads(context, 1);
    await sleep(delayMs);
    await threads.close();
  }
  assert.deepEqual(errors, []);
});
