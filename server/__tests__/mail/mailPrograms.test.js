import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  html,
  image,
  multipart,
  part,
  PIXEL,
  plain,
  read,
} from './support/build.js';

const PDF = part(
  'application/pdf',
  '%PDF',
  'Content-Disposition: inline; filename=plan.pdf',
);

const filesOf = ({attachments}) => attachments.map(({filename}) => filename);

test('HTML that Apple Mail splits around a file is shown whole', async () => {
  const mail = await read(
    multipart(
      'alternative',
      plain('One Two'),
      multipart('mixed', html('<p>One</p>'), PDF, html('<p>Two</p>')),
    ),
  );
  assert.deepEqual(
    [mail.html, filesOf(mail)],
    ['<p>One</p>\n<p>Two</p>', ['plan.pdf']],
  );
});

test('a Mac file is listed once, without its Finder data', async () => {
  const fork = part('application/applefile; name=plan.pdf', 'Finder');
  const {attachments} = await read(multipart('appledouble', fork, PDF));
  assert.deepEqual(
    attachments.map(({contentType}) => contentType),
    ['application/pdf'],
  );
});

test('signed mail shows its nested body, image and files', async () => {
  const page = multipart('related', html('Hi<img src="cid:a">'), image('a'));
  const content = multipart(
    'mixed',
    multipart('alternative', plain('Hi'), page),
    PDF,
  );
  const mail = await read(
    multipart('signed', content, part('application/pgp-signature', 'Seal')),
  );
  assert.ok(mail.html.includes(PIXEL));
  assert.deepEqual(
    [mail.text, filesOf(mail)],
    ['Hi', ['plan.pdf', 'signature.asc']],
  );
});

test('what is meant for Outlook alone is left out', async () => {
  const mail = await read(
    html(
      '<!--[if mso]><p>Outlook</p><![endif]--><!--[if !mso]><!--><p>Others</p><!--<![endif]-->',
    ),
  );
  assert.deepEqual([mail.html, mail.snippet], ['<p>Others</p>', 'Others']);
});

test('a report saves as text, and lends no code from the mail it returns', async () => {
  const mail = await read(
    multipart(
      'report',
      plain('Seen'),
      part('message/disposition-notification', 'Disposition: displayed'),
      part('message/rfc822', plain('Your code is 482913')),
    ),
  );
  assert.deepEqual(
    [mail.code, filesOf(mail)],
    [null, ['attachment-3.txt', 'message.eml']],
  );
});

test('the untyped parts of a digest are mails', async () => {
  const mail = await read(
    multipart('digest', plain('Topics'), '\r\nSubject: Ferns\r\n\r\nHi'),
  );
  assert.deepEqual([mail.text, filesOf(mail)], ['Topics', ['message.eml']]);
});

test('a raw Latin-1 header reads the same in the list of headers', async () => {
  const mail = await read(Buffer.from('Subject: Grüße\r\n\r\n', 'latin1'));
  assert.deepEqual(
    [mail.subject, mail.headers],
    ['Grüße', [{name: 'Subject', value: 'Grüße'}]],
  );
});

test('a flowed paragraph may end in a space', async () => {
  const mail = await read(part('text/plain; format=flowed', 'Hi, \r\n\r\nBye'));
  assert.equal(mail.text, 'Hi,\n\nBye');
});

test('a self-closed title, style or script hides nothing', async () => {
  for (const tag of ['<title/>', '<style type="text/css" />', '<script/>']) {
    const mail = await read(html(`${tag}<p>Hi</p>`));
    assert.deepEqual([mail.html, mail.snippet], ['<p>Hi</p>', 'Hi']);
  }
});

test('the paragraphs of a preheader stay apart', async () => {
  const mail = await read(html('<div hidden><p>One</p><p>two</p></div>three'));
  assert.equal(mail.snippet, 'One two three');
});

test('line breaks that CSS keeps part a code from the next number', async () => {
  const mail = await read(
    html(
      '<p style="white-space:pre-line">Your code:\n4829\n10 minutes left</p>',
    ),
  );
  assert.equal(mail.code, '4829');
});
