import assert from 'node:assert/strict';
import {connect} from 'node:net';
import {test} from 'node:test';
import {MIB} from '../../src/units.js';
import {assertRefused, bodyOf} from '../support/api.js';
import {mailOfSize} from '../support/compose.js';
import {testServer} from '../support/server.js';
import {until} from '../support/until.js';

test('stuck downloads defer only large reads, and free their share on hanging up', async t => {
  const server = await testServer({BUFFER_MIB: 16}, t);
  const buffered = bytes =>
    until(async () => (await server.metric('http_buffered_bytes')) === bytes);
  const address = await server.createAddress();
  const small = await server.deliver(address);
  const large = await server.deliver(address, mailOfSize(4 * MIB));
  const source = `/v1/messages/${large.id}/source`;

  // Answers leave in order, so the downloads are stuck behind the waiting call.
  const socket = connect(new URL(server.httpUrl).port, '127.0.0.1');
  for (const path of ['/v1/messages?after=2&wait=30', source, source, source]) {
    socket.write(
      `GET ${path} HTTP/1.1\r\nHost: x\r\nAuthorization: ${address.authorization}\r\n\r\n`,
    );
  }
  await buffered(12 * MIB);
  await assertRefused(address.get(source), 503, 'unavailable');
  assert.match((await address.open(small.id)).text, /Good morning/);

  socket.destroy();
  await buffered(0);
  assert.equal((await bodyOf(address.get(source))).length, 4 * MIB);
});
