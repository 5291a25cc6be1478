import assert from 'node:assert/strict';
import {test} from 'node:test';
import {extractAttachment} from '../../src/mail/attachment.js';
import {composeMail} from '../support/compose.js';
import {
  html,
  image,
  multipart,
  part,
  PIXEL,
  plain,
  read,
} from './support/build.js';

const disposition = value => `Content-Disposition: ${value}`;

const SAVABLE = [
  [
    'Übersicht für März.pdf',
    'application/pdf',
    disposition(
      `attachment; filename*0*=utf-8''%C3%9Cbersicht%20f%C3;\r\n filename*1*=%BCr%20M%C3%A4rz; filename*2=".pdf"`,
    ),
  ],
  ['test.txt', 'text/plain', disposition('inline; filename="test.txt"')],
  ['message.eml', 'message/rfc822', disposition('inline')],
  [
    'Re_ Plans.eml',
    'message/rfc822',
    disposition('attachment; filename="Re: Plans"'),
  ],
  ['event.ics', 'text/calendar'],
  ['winmail.dat', 'application/ms-tnef'],
  [
    'attachment-3.pdf',
    'application/pdf',
    disposition('attachment; filename=".."'),
  ],
  ['notes', 'text/plain', disposition('attachment; filename="../../notes"')],
  [
    'afdp.apk',
    'text/plain',
    disposition("attachment; filename*=utf-8''C%3A%5Ca%E2%80%AE%00fdp.apk"),
  ],
];

for (const [filename, contentType, ...headers] of SAVABLE) {
  test(`${contentType} can be saved as ${filename}`, async () => {
    const content = Buffer.from('Subject: Inner\r\n\r\nContent');
    const source = multipart(
      'mixed',
      plain('Body'),
      part(contentType, content, ...headers),
    );
    const mail = await read(source);
    assert.deepEqual([mail.text, mail.hasAttachments], ['Body', true]);
    assert.deepEqual(mail.attachments, [
      {part: 3, filename, contentType, size: content.length},
    ]);
    assert.deepEqual(await extractAttachment(Buffer.from(source), 3), {
      filename,
      contentType,
      content,
    });
  });
}

test('every byte of a file comes back, and other parts are no files', async () => {
  const content = Buffer.from(Array.from({length: 70001}, (_, i) => i % 256));
  const raw = await composeMail({
    text: 'Hi',
    attachments: [{filename: 'a.bin', content}],
  });
  assert.deepEqual((await extractAttachment(raw, 3)).content, content);
  for (const other of [0, 1, 2, 4, 'x']) {
    assert.equal(await extractAttachment(raw, other), null);
  }
});

const EMBEDDED = {
  'with no file name': ['<img src="cid:a@b">', image('a@b')],
  'marked as an attachment': [
    '<img src="cid:a">',
    image('a', {headers: [disposition('attachment; filename=a.gif')]}),
  ],
  'with a vague type': [
    '<img src="cid:a">',
    image('a', {type: 'application/octet-stream'}),
  ],
  'named with escapes': ['<img src=" CID:Logo%40b">', image('logo@b')],
  'behind a table': ['<table background="cid:a"></table>', image('a')],
  'in a style': ['<p style="background:url(&quot;cid:a&quot;)">Hi', image('a')],
  'in a style block': [
    "<style>p{background:url('cid:a')}</style><p>Hi",
    image('a'),
  ],
};

for (const [name, [body, picture]] of Object.entries(EMBEDDED)) {
  test(`a cid image ${name} is shown, not listed`, async () => {
    const mail = await read(multipart('related', html(body), picture));
    assert.ok(mail.html.includes(`;base64,${PIXEL}`));
    assert.deepEqual([mail.attachments, mail.hasAttachments], [[], false]);
  });
}

test('an image that the page does not show is listed', async () => {
  for (const [body, type] of [
    ['<!--[if mso]><img src="cid:a"><![endif]-->Hi'],
    ['Write src="cid:a" or url(cid:a)'],
    ['Hi <img src="cid:a">', 'image/tiff'],
  ]) {
    const mail = await read(
      multipart('related', html(body), image('a', {type})),
    );
    assert.ok(!mail.html.includes(PIXEL));
    assert.deepEqual([mail.attachments.length, mail.hasAttachments], [1, true]);
  }
});
