import assert from 'node:assert/strict';
import {Readable} from 'node:stream';
import {test} from 'node:test';
import {createByteBudget} from '../../src/limits/byteBudget.js';
import {collect} from '../../src/smtp/collect.js';

test('DATA that arrives one byte per chunk keeps its order', async () => {
  const bytes = Array.from({length: 5000}, (_, index) => index % 251);
  const stream = Readable.from(bytes.map(byte => Buffer.of(byte)));
  const share = createByteBudget({BUFFER_MIB: 16}).open();
  assert.deepEqual(await collect(stream, share), Buffer.from(bytes));
});
