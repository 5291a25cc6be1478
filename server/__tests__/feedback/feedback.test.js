import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {OPERATOR_MAILS_PER_DAY} from '../../src/feedback/operatorMail.js';
import {extractAttachment} from '../../src/mail/attachment.js';
import {assertRefused, bodyOf} from '../support/api.js';
import {startRelay} from '../support/relay.js';
import {testServer} from '../support/server.js';
import {plainMail} from '../support/smtp.js';
import {until} from '../support/until.js';

const OPERATOR_EMAIL = 'operator@company.example';
const relay = await startRelay();
const server = await testServer({RELAY_URL: relay.url, OPERATOR_EMAIL});
after(relay.close);
const address = await server.createAddress();

const post = feedback => address.post('/v1/feedback', feedback);

/** All that the relay got since the last call, once nothing is left to forward. */
const forwarded = async () => {
  await until(
    async () =>
      (await server.sql('select from feedback where forward_at is not null'))
        .length === 0,
  );
  return relay.mails.splice(0);
};

test('feedback is stored, then mailed to the operator alone, as text', async () => {
  const body = 'Schöne App!\n.\nBcc: other@else.example <b>';
  const {id} = await bodyOf(
    post({body: ` ${body}\r\n`, app_version: '1.0\r\nBcc: x@else.example'}),
    201,
  );
  assert.deepEqual(
    await server.sql('select body from feedback where id = $1', [id]),
    [{body}],
  );

  const [mail, ...others] = await forwarded();
  assert.deepEqual(
    [mail.recipients, mail.html, others],
    [[OPERATOR_EMAIL], null, []],
  );
  assert.ok(mail.text.startsWith(`${body}\n\nApp version: 1.0`));
});

test('feedback takes 10 to 2000 characters', async () => {
  await assertRefused(
    post({body: '  too short  '}),
    400,
    'invalid_request',
    'too_short',
  );
  await assertRefused(
    post({body: 'x'.repeat(2001)}),
    400,
    'invalid_request',
    'too_long',
  );
  await assertRefused(post({body: 'a NUL \0 inside'}), 400, 'invalid_request');
  await bodyOf(post({body: 'x'.repeat(10)}), 201);
  await bodyOf(post({body: '💧'.repeat(2000)}), 201);
  assert.equal((await forwarded()).length, 2);
});

test('feedback that the relay defers is retried until it is taken, once', async () => {
  relay.refusing = true;
  await bodyOf(post({body: 'Worth a second try'}), 201);
  await until(() => relay.refusals === 1);
  await server.advance(0);
  assert.equal(relay.refusals, 1);
  await server.advance(0.1);
  assert.equal(relay.refusals, 2);

  relay.refusing = false;
  await server.advance(0.1);
  await server.advance(1);
  assert.deepEqual(
    (await forwarded()).map(({text}) => text.trim()),
    ['Worth a second try'],
  );
});

test('mail to postmaster and abuse on our own domains reaches the operator whole', async () => {
  for (const to of [
    'Postmaster@dewbox.test',
    'abuse@mx.dewpost.test',
    'postmaster',
  ]) {
    const raw = plainMail({subject: to});
    assert.equal((await server.send(to, raw)).code, 250);
    const [mail] = await forwarded();
    const {content} = await extractAttachment(
      mail.raw,
      mail.attachments[0].part,
    );
    assert.deepEqual(
      [mail.recipients, String(content)],
      [[OPERATOR_EMAIL], raw],
    );
  }
  assert.equal((await server.send('postmaster@elsewhere.example')).code, 550);
});

test('past its daily cap that mail is deferred, and other recipients are not', async () => {
  await server.sql(
    "insert into feedback (mail, created_at) select 'x', $1 from generate_series(1, $2)",
    [server.standIns.clock.now(), OPERATOR_MAILS_PER_DAY],
  );
  const {code, recipients} = await server.send([
    'abuse@dewpost.test',
    address.email,
  ]);
  assert.deepEqual([code, recipients], [250, [452, 250]]);
  await server.advance(1);
  assert.equal((await server.send('abuse@dewpost.test')).code, 250);

  await server.advance(31);
  assert.deepEqual(
    await server.sql('select from feedback where mail is not null'),
    [],
  );
});
