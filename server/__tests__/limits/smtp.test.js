import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import {MAX_MAIL_BYTES} from '@dewpost/rules';
import {MAX_MIME_DEPTH, MAX_MIME_PARTS} from '../../src/mail/limits.js';
import {MAX_LINE_BYTES} from '../../src/smtp/lines.js';
import {MAX_COMMAND_BYTES, MAX_RECIPIENTS} from '../../src/smtp/listener.js';
import {MIB} from '../../src/units.js';
import {mailOfSize} from '../support/compose.js';
import {testServer} from '../support/server.js';
import {plainMail} from '../support/smtp.js';
import {until} from '../support/until.js';

const server = await testServer({BUFFER_MIB: 16});
const address = await server.createAddress();

const buffered = () => server.metric('smtp_buffered_bytes');
const multipart = name =>
  `Content-Type: multipart/mixed; boundary=b${name}x\r\n\r\n--b${name}x\r\n`;

test('10 MiB is accepted, and one byte more is not', async () => {
  assert.equal(
    (await server.send(address.email, mailOfSize(MAX_MAIL_BYTES))).code,
    250,
  );
  const {text} = await server.send(
    address.email,
    mailOfSize(MAX_MAIL_BYTES + 1),
  );
  assert.equal(text, '552 Mail is larger than 10 MiB');

  const {say} = await server.connectSmtp();
  await say('EHLO sender.example');
  assert.equal(
    (await say(`MAIL FROM:<> SIZE=${MAX_MAIL_BYTES + 1}`)).code,
    552,
  );
});

test('a 200 MB stream is not kept, gets 552, and leaves the session usable', async () => {
  const session = await server.connectSmtp();
  await session.begin(address.email);
  const chunk = mailOfSize(MIB);
  for (let sent = 0; sent < 200; sent += 1) {
    if (!session.socket.write(chunk)) {
      await once(session.socket, 'drain');
    }
  }
  assert.equal(await buffered(), 0);
  assert.ok(process.memoryUsage().arrayBuffers < 150 * MIB);
  assert.equal((await session.say('.')).code, 552);
  await session.begin(address.email);
  assert.equal((await session.finish(plainMail())).code, 250);
});

test('when large mail fills the buffers, more of it is deferred and small mail passes', async () => {
  const hog = await server.connectSmtp();
  await hog.begin(address.email);
  hog.socket.write(mailOfSize(9.5 * MIB));
  await until(async () => (await buffered()) > 9 * MIB);

  const large = mailOfSize(4 * MIB);
  assert.equal((await server.send(address.email, large)).code, 452);
  assert.equal((await server.send(address.email)).code, 250);
  hog.socket.destroy();
  await until(async () => (await buffered()) === 0);
  assert.equal((await server.send(address.email, large)).code, 250);
});

test('a long command ends the session', async () => {
  const {say} = await server.connectSmtp();
  assert.match(
    (await say('x'.repeat(MAX_COMMAND_BYTES + 1))).text,
    /^421 .*too long/,
  );
});

test('a line of 2 MiB is accepted, and one byte more is refused with the cause', async () => {
  const sendLine = bytes => {
    const line = 'x'.repeat(bytes - '\r\n'.length);
    return server.send(address.email, plainMail({body: `${line}\r\nBye`}));
  };
  assert.equal((await sendLine(MAX_LINE_BYTES)).code, 250);
  assert.match(
    (await sendLine(MAX_LINE_BYTES + 1)).text,
    /^554 .*line longer than 2 MiB/,
  );
});

test('a mail reaches 100 inboxes, unless its copies come to over 200 MiB', async () => {
  const inboxes = await Promise.all(
    Array.from({length: MAX_RECIPIENTS + 1}, () => server.createAddress()),
  );
  const emails = inboxes.map(({email}) => email);
  const {code, recipients} = await server.send(emails);
  assert.deepEqual(
    [code, recipients],
    [250, [...Array(MAX_RECIPIENTS).fill(250), 452]],
  );
  assert.match(
    (await server.send(emails, mailOfSize(3 * MIB))).text,
    /^552 .*recipients/,
  );
  assert.equal((await inboxes[MAX_RECIPIENTS - 1].messages()).length, 1);
});

test('too many or too deeply nested parts are refused with the cause', async () => {
  const deep = Array.from({length: MAX_MIME_DEPTH + 2}, (_, depth) =>
    multipart(depth),
  ).join('');
  assert.match((await server.send(address.email, deep)).text, /^554 .*deep/);
  const wide =
    multipart(0) +
    '\r\nOne part of very many\r\n--b0x\r\n'.repeat(MAX_MIME_PARTS + 1);
  assert.match((await server.send(address.email, wide)).text, /^554 .*parts/);
});
