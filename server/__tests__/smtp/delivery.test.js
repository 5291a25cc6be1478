import assert from 'node:assert/strict';
import {test} from 'node:test';
import {bodyOf} from '../support/api.js';
import {whileLocked} from '../support/locks.js';
import {testServer} from '../support/server.js';
import {plainMail} from '../support/smtp.js';

const server = await testServer();

test('a mail is listed with its summary', async () => {
  const address = await server.createAddress();
  const {id, received_at, ...row} = await server.deliver(
    address,
    plainMail({subject: 'Sign in', body: 'Your verification code is 048213.'}),
  );
  assert.match(id, /^[0-9a-f-]{36}$/);
  assert.equal(new Date(received_at).toISOString(), received_at);
  assert.ok(Math.abs(new Date(received_at) - Date.now()) < 60_000);
  assert.deepEqual(row, {
    from: 'hello@acme.example',
    from_name: 'Acme',
    subject: 'Sign in',
    snippet: 'Your verification code is 048213.',
    read: false,
    has_attachments: false,
    code: '048213',
  });
});

test('case, tags, quotes and a final dot all reach the same inbox', async () => {
  const address = await server.createAddress({
    local_part: 'abc',
    domain: 'dewpost.test',
  });
  for (const to of [
    'ABC@Dewpost.TEST',
    'abc+shop+1@dewpost.test',
    '"abc"@dewpost.test',
    'abc@dewpost.test.',
  ]) {
    const {id} = await server.deliver({...address, email: to});
    assert.equal((await address.open(id)).to, to);
  }
});

test('the envelope routes a mail, and the To header does not', async () => {
  const named = await server.createAddress();
  const addressed = await server.createAddress();
  await server.deliver(addressed, `To: ${named.email}\r\n${plainMail()}`);
  assert.deepEqual(await named.messages(), []);
});

test('each inbox gets one copy of its own, and an unknown recipient fails no other', async () => {
  const first = await server.createAddress();
  const second = await server.createAddress();
  const {code, recipients} = await server.send([
    first.email,
    'nobody@dewpost.test',
    first.email.replace('@', '+again@'),
    second.email,
  ]);
  assert.deepEqual([code, recipients], [250, [250, 550, 250, 250]]);

  const copies = await first.messages();
  assert.equal(copies.length, 1);
  await bodyOf(first.delete(`/v1/messages/${copies[0].id}`), 204);
  const [kept] = await second.messages();
  assert.match((await second.open(kept.id)).text, /Good morning/);
});

test('unknown names and other domains get one and the same 550', async () => {
  const {email} = await server.createAddress();
  const replies = await Promise.all(
    [
      'nobody@dewpost.test',
      'someone@elsewhere.example',
      `${email}/path`,
      '+tag@dewpost.test',
    ].map(to => server.send(to)),
  );
  assert.deepEqual(
    [...new Set(replies.map(({text}) => text))],
    ['550 No such mailbox here'],
  );
});

test('mail with no headers, no body, NUL or half a surrogate pair is delivered', async () => {
  const address = await server.createAddress();
  for (const raw of [
    '',
    '\r\n',
    'Subject: a\0b\r\n\r\nc\0d\r\n',
    'Subject: =?utf-16le?B?PdhhAA==?=\r\n\r\n.\r\n..\r\n',
  ]) {
    const {id, from, from_name} = await server.deliver(address, raw);
    assert.deepEqual([from, from_name], ['', '']);
    assert.equal((await address.open(id)).size_bytes, raw.length);
    assert.equal(
      String(await bodyOf(address.get(`/v1/messages/${id}/source`))),
      raw,
    );
  }
});

test('250 waits for the commit', async () => {
  const address = await server.createAddress();
  let answered = false;
  let sending;
  await whileLocked(
    server.settings.DATABASE_URL,
    'lock message_sources',
    async blocked => {
      sending = server.send(address.email).finally(() => (answered = true));
      await blocked(1);
      assert.equal(answered, false);
    },
  );
  assert.equal((await sending).code, 250);
  assert.equal((await address.messages()).length, 1);
});

test('the 51st mail removes the oldest, with all of its bytes', async () => {
  const address = await server.createAddress();
  const oldest = await server.deliver(address);
  await address.open(oldest.id);
  const subjects = Array.from({length: 50}, (_, index) => `Mail ${index}`);
  for (const subject of subjects) {
    await server.send(address.email, plainMail({subject}));
  }
  assert.deepEqual(
    (await address.messages()).map(({subject}) => subject),
    subjects.reverse(),
  );
  const left = await server.sql(
    `select from message_sources where message_id = $1
     union all select from message_renderings where message_id = $1`,
    [oldest.id],
  );
  assert.equal(left.length, 0);
});

test('80 mails at once leave 50, each with its own source', async () => {
  const address = await server.createAddress();
  const mailFor = subject =>
    plainMail({subject, body: 'é'.repeat(subject * 70)});
  const replies = await Promise.all(
    Array.from({length: 80}, (_, index) =>
      server.send(address.email, mailFor(index)),
    ),
  );
  assert.ok(replies.every(({code}) => code === 250));

  const {revision, messages} = await bodyOf(address.get('/v1/messages'));
  assert.deepEqual([revision, messages.length], [80, 50]);
  for (const {id, subject} of messages) {
    const source = await bodyOf(address.get(`/v1/messages/${id}/source`));
    assert.equal(String(source), mailFor(subject));
  }
});

test('SIZE is advertised, and neither AUTH nor STARTTLS without a certificate', async () => {
  const {say} = await server.connectSmtp();
  const {text} = await say('EHLO sender.example');
  assert.match(text, /SIZE 10485760/);
  assert.doesNotMatch(text, /AUTH|STARTTLS/);
  assert.equal((await say('STARTTLS')).code, 500);
  assert.equal((await say('AUTH LOGIN')).code, 500);
});

test('bounces and odd senders are let in', async () => {
  const {say} = await server.connectSmtp();
  for (const sender of ['', 'odd..name.@mobile.example']) {
    await say('EHLO sender.example');
    assert.equal((await say(`MAIL FROM:<${sender}>`)).code, 250);
  }
});
