import assert from 'node:assert/strict';
import {randomBytes, randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {assertRefused, bodyOf} from '../support/api.js';
import {composeMail} from '../support/compose.js';
import {testServer} from '../support/server.js';

const server = await testServer();

const pdf = randomBytes(1024 * 1024);
const invoice = await composeMail({
  subject: 'Confirm your account',
  html: '<p><b>Welcome</b></p><script>alert(1)</script><a href="https://acme.example/confirm?t=1">Confirm your email</a>',
  attachments: [{filename: 'Gebühr €.pdf', content: pdf}],
});

const receiveInvoice = async () => {
  const address = await server.createAddress();
  const row = await server.deliver(address, invoice);
  return {address, row, path: `/v1/messages/${row.id}`};
};

test('a message opens sanitised, the same each time, and stays unread', async () => {
  const {address, row} = await receiveInvoice();
  const message = await address.open(row.id);
  assert.deepEqual({...message, ...row}, message);
  assert.match(message.html, /<b>Welcome<\/b>/);
  assert.doesNotMatch(message.html, /alert/);
  assert.equal(message.link, 'https://acme.example/confirm?t=1');
  assert.equal(message.size_bytes, invoice.length);
  assert.equal(message.unreadable, false);
  assert.ok(
    message.headers.some(({value}) => value === 'Confirm your account'),
  );
  assert.deepEqual(await address.open(row.id), message);
  assert.deepEqual(await address.messages(), [{...row, read: false}]);
});

test('an attachment and the source download byte for byte', async () => {
  const {address, row, path} = await receiveInvoice();
  const [{id, ...file}] = (await address.open(row.id)).attachments;
  assert.deepEqual(file, {
    filename: 'Gebühr €.pdf',
    content_type: 'application/pdf',
    size_bytes: pdf.length,
  });

  const {body, headers} = await address.get(`${path}/attachments/${id}`);
  assert.ok(body.equals(pdf));
  assert.equal(headers.get('content-type'), 'application/pdf');
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.match(
    headers.get('content-disposition'),
    /^attachment;.*Geb%C3%BChr%20%E2%82%AC\.pdf/,
  );
  assert.ok((await bodyOf(address.get(`${path}/source`))).equals(invoice));
});

test('a file with a hostile name and type still downloads', async () => {
  const address = await server.createAddress();
  const row = await server.deliver(
    address,
    `Content-Type: ☃/\x01x\r\nContent-Disposition: attachment; filename*=utf-8''a%0D%0AX-Evil%3A%201%22\r\n\r\nbytes\r\n`,
  );
  const [{id}] = (await address.open(row.id)).attachments;
  const {status, headers} = await address.get(
    `/v1/messages/${row.id}/attachments/${id}`,
  );
  assert.deepEqual([status, headers.get('x-evil')], [200, null]);
});

test('simultaneous first opens agree on attachment ids', async () => {
  const {address, row} = await receiveInvoice();
  const opened = await Promise.all(
    [1, 2, 3, 4].map(() => address.open(row.id)),
  );
  assert.equal(
    new Set(opened.map(({attachments}) => attachments[0].id)).size,
    1,
  );
});

test('the revision rises with each arrival, read and delete', async () => {
  const address = await server.createAddress();
  const state = async () => {
    const [{revision, unread}] = await address.addresses();
    return [revision, unread];
  };
  assert.deepEqual(await state(), [0, 0]);
  const path = `/v1/messages/${(await server.deliver(address)).id}`;
  assert.deepEqual(await state(), [1, 1]);
  for (const [read, expected] of [
    [true, [2, 0]],
    [true, [2, 0]],
    [false, [3, 1]],
  ]) {
    await bodyOf(address.patch(path, {read}), 204);
    assert.deepEqual(await state(), expected);
  }
  await bodyOf(address.delete(path), 204);
  assert.deepEqual(await state(), [4, 0]);
});

const assertAllMissing = (caller, path, attachmentId) =>
  Promise.all(
    [
      caller.get(path),
      caller.get(`${path}/source`),
      caller.get(`${path}/attachments/${attachmentId}`),
      caller.patch(path, {read: true}),
      caller.delete(path),
    ].map(call => assertRefused(call, 404, 'not_found')),
  );

test("another inbox's message is 404 on every route, on the same device too", async () => {
  const {address, row, path} = await receiveInvoice();
  const [file] = (await address.open(row.id)).attachments;
  await server.subscribe(address);
  await assertAllMissing(await address.add(), path, file.id);

  const other = await receiveInvoice();
  await assertAllMissing(other.address, path, file.id);
  await other.address.open(other.row.id);
  await assertRefused(
    other.address.get(`${other.path}/attachments/${file.id}`),
    404,
    'not_found',
  );
  assert.deepEqual(await address.messages(), [row]);
});

test('a deleted message takes its source and attachments with it', async () => {
  const {address, row, path} = await receiveInvoice();
  const [file] = (await address.open(row.id)).attachments;
  await bodyOf(address.delete(path), 204);
  await assertAllMissing(address, path, file.id);
  assert.deepEqual(
    await server.sql('select from message_sources where message_id = $1', [
      row.id,
    ]),
    [],
  );
});

test('an id that is no uuid is 404', async () => {
  await assertAllMissing(
    await server.createAddress(),
    '/v1/messages/1%00',
    randomUUID(),
  );
});
