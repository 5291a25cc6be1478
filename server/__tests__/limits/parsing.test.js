import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {createByteBudget} from '../../src/limits/byteBudget.js';
import {createOpener} from '../../src/messages/content.js';
import {open as openSchema} from '../../src/messages/schemas.js';
import {createMetrics} from '../../src/monitoring/metrics.js';
import {KIB, MIB, SECOND} from '../../src/units.js';
import {openMailWorkers} from '../../src/workers/pool.js';
import {mailOfSize} from '../support/compose.js';
import {testServer} from '../support/server.js';

const PARSE_SECONDS = 600;

const openWorkers = (t, PARSE_MIB = 512) => {
  const errors = [];
  const workers = openMailWorkers({
    settings: {PARSE_SECONDS, PARSE_MIB},
    log: {error: ({err}) => errors.push(err)},
    metrics: createMetrics(),
  });
  t.after(workers.close);
  const render = async raw => JSON.parse((await workers.render(raw)).body);
  return {render, errors};
};

test('a mail that always outlasts its time is accepted, and opens as its source', async t => {
  const server = await testServer({PARSE_SECONDS: 0.001}, t);
  const address = await server.createAddress();
  const raw = `From: Acme <hello@acme.example>\r\n${mailOfSize(4 * MIB)}`;
  const {id, from, subject} = await server.deliver(address, raw);
  assert.deepEqual([from, subject], ['hello@acme.example', 'Large']);

  const message = await address.open(id);
  assert.deepEqual([message.unreadable, message.text === raw], [true, true]);
  assert.deepEqual(
    Object.keys(message).sort(),
    openSchema.response[200].required.toSorted(),
  );
  await address.open(id);
  for (const task of ['summary', 'rendering']) {
    assert.equal(await server.metric(`failures_total{task="${task}"}`), 1);
  }
});

test("a mail that exhausts its thread's memory opens as its source, and the next as usual", async t => {
  const {render, errors} = openWorkers(t, 64);
  // Parsing these unclosed tags needs over 96 MiB, and showing their source under 32 MiB.
  const line = `${'<b>'.repeat(250)}\r\n`;
  const source = await render(
    Buffer.from(`Content-Type: text/html\r\n\r\n${line.repeat(5000)}`),
  );
  assert.equal(source.unreadable, true);
  assert.equal(errors[0].code, 'ERR_WORKER_OUT_OF_MEMORY');

  const next = await render(mailOfSize(300 * KIB));
  assert.equal(next.unreadable, false);
  assert.deepEqual(Object.keys(source).sort(), Object.keys(next).sort());
});

test('time spent waiting for a thread does not count against a mail', async t => {
  t.mock.timers.enable({apis: ['setTimeout']});
  const {render} = openWorkers(t);
  const renderings = Array.from({length: 6}, () =>
    render(mailOfSize(300 * KIB)),
  );
  await nextTurn();
  t.mock.timers.tick(PARSE_SECONDS * SECOND);
  const results = await Promise.all(renderings);
  assert.deepEqual(
    [results[0].unreadable, results.at(-1).unreadable],
    [true, false],
  );
});

test('simultaneous opens of one mail take one thread', async t => {
  const render = t.mock.fn(async () => ({body: Buffer.from('{"text":"Hi"}')}));
  const open = createOpener({
    db: {row: async () => ({raw: ''})},
    workers: {render},
  });
  const message = {id: 'one', head: '{"id":"one"}'};
  assert.deepEqual(
    await Promise.all([open(message), open(message)]),
    Array(2).fill(Buffer.from('{"id":"one","text":"Hi"}')),
  );
  assert.equal(render.mock.callCount(), 1);
});

test('a rendering that outgrows the whole buffer can be read, one at a time', () => {
  const {open} = createByteBudget({BUFFER_MIB: 16});
  assert.deepEqual(
    [open().growTo(20 * MIB), open().growTo(20 * MIB)],
    [true, false],
  );
});
