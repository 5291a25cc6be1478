import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as limits from '../../src/mail/limits.js';
import {html, image, multipart, plain, read} from './support/build.js';

const MEGABYTE = Buffer.alloc(2 ** 20).toString('base64');

const nested = depth =>
  depth === 1 ? plain('Core') : multipart('mixed', nested(depth - 1));

const withParts = count =>
  multipart('mixed', ...Array(count - 1).fill(plain('a')));

const refusal = cause => error =>
  error instanceof limits.MailLimitError && cause.test(error.message);

test('MIME may nest to the limit and no deeper', async () => {
  assert.equal((await read(nested(limits.MAX_MIME_DEPTH))).text, 'Core');
  await assert.rejects(
    read(nested(limits.MAX_MIME_DEPTH + 1)),
    refusal(/30 deep/),
  );
});

test('mail may have parts to the limit and no more', async () => {
  assert.match((await read(withParts(limits.MAX_MIME_PARTS))).snippet, /^a a/);
  await assert.rejects(
    read(withParts(limits.MAX_MIME_PARTS + 1)),
    refusal(/500 MIME parts/),
  );
});

test('long subjects and senders are cut', async () => {
  const long = 'é'.repeat(2000);
  const mail = await read(
    `Subject: ${long}\r\nFrom: ${long} <a@b.example>\r\n\r\n`,
  );
  assert.deepEqual(
    [mail.subject.length, mail.fromName.length, mail.from],
    [limits.MAX_SUBJECT_LENGTH, limits.MAX_SENDER_LENGTH, 'a@b.example'],
  );
});

test('HTML too deep or too large keeps its words, links and images', async () => {
  const link = 'https://a.example/confirm?t=1';
  const core = `Your code is 482913. <a href="${link}">Confirm</a><img src="cid:a">`;
  for (const padding of [
    '<div>'.repeat(5000),
    '<br>'.repeat(limits.MAX_HTML_NODES),
  ]) {
    const mail = await read(
      multipart('related', html(padding + core), image('a')),
    );
    assert.equal(
      mail.html,
      `<div style="white-space:pre-wrap">Your code is 482913. <a href="${link}">Confirm</a></div>`,
    );
    assert.deepEqual(
      [mail.code, mail.link, mail.hasAttachments, mail.attachments.length],
      ['482913', link, true, 1],
    );
  }
});

test('an image whose copies pass the cap is listed instead', async () => {
  const body = `${'<img src="cid:big">'.repeat(9)}<img src="cid:small">`;
  const mail = await read(
    multipart(
      'related',
      html(body),
      image('big', {data: MEGABYTE}),
      image('small'),
    ),
  );
  assert.equal(mail.html.match(/base64/g).length, 1);
  assert.deepEqual(
    mail.attachments.map(({size}) => size),
    [2 ** 20],
  );
  assert.equal(mail.hasAttachments, true);
});
