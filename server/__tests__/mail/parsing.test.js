import assert from 'node:assert/strict';
import {test} from 'node:test';
import {html, multipart, part, plain, read} from './support/build.js';

const QUOTED = 'Content-Transfer-Encoding: quoted-printable';

test('windows-1252 keeps its euro sign, dashes and quotes', async () => {
  for (const charset of ['windows-1252', 'ISO-8859-1']) {
    const mail = part(`text/plain; charset=${charset}`, '=80=93=E4=94', QUOTED);
    assert.equal((await read(mail)).text, '€“ä”');
  }
});

test('encoded and raw UTF-8 headers are decoded', async () => {
  const mail = await read(
    'From: =?utf-8?q?Roth=2C_J=C3=B6rg?= <Joerg@roth.example>\r\nSubject: Grüße\r\n =?utf-8?b?8J+MpQ==?=\r\n\r\n',
  );
  assert.deepEqual(
    [mail.from, mail.fromName, mail.subject],
    ['Joerg@roth.example', 'Roth, Jörg', 'Grüße 🌥'],
  );
  assert.deepEqual(mail.headers, [
    {name: 'From', value: 'Roth, Jörg <Joerg@roth.example>'},
    {name: 'Subject', value: 'Grüße 🌥'},
  ]);
});

test('an encoded name cannot pose as the address', async () => {
  const mail = await read(
    'From: =?utf-8?q?=3Cbank=40bank.example=3E?= <x@other.example>\r\n\r\n',
  );
  assert.equal(mail.from, 'x@other.example');
});

test('mail with no subject, sender or body has empty fields', async () => {
  for (const source of ['', '\r\n', 'To: kit@dewpost.test\r\n\r\n\r\n']) {
    const mail = await read(source);
    assert.deepEqual(
      [mail.from, mail.fromName, mail.subject, mail.snippet],
      ['', '', '', ''],
    );
    assert.deepEqual(
      [mail.text, mail.html, mail.unreadable],
      [null, null, false],
    );
  }
});

test('NUL bytes and direction overrides are dropped', async () => {
  const mail = await read(
    'From: "A\u202eB" <a@b.example>\r\nSubject: =?utf-8?q?x=00y?=\r\n\r\none\0two',
  );
  assert.deepEqual(
    [mail.fromName, mail.subject, mail.snippet, mail.text],
    ['AB', 'xy', 'onetwo', 'onetwo'],
  );
});

test('mail that cannot be parsed is shown as its source', async () => {
  for (const source of [
    part('multipart/mixed; boundary=a', '--b\r\n\r\nLost words'),
    part('multipart/mixed', 'Lost words'),
    `X-Long: ${'x'.repeat(2 ** 20)}\r\n\r\nLost words`,
  ]) {
    const mail = await read(source);
    assert.deepEqual(
      [mail.unreadable, mail.text, mail.html],
      [true, source, null],
    );
  }
});

test('bare line feeds read the same as CRLF', async () => {
  const source = multipart('alternative', plain('a\r\nb'), html('<p>c</p>'));
  assert.deepEqual(await read(source.replaceAll('\r', '')), await read(source));
});

test('flowed text is rejoined', async () => {
  const mail = await read(part('text/plain; format=flowed', 'one \r\ntwo'));
  assert.equal(mail.text, 'one two');
});

test('alternatives give one text and one HTML body, and no file', async () => {
  const amp = part('text/x-amp-html', '<p>Amp</p>');
  const mail = await read(
    multipart('alternative', plain('Plain'), amp, html('<p>Rich</p>')),
  );
  assert.deepEqual(
    [mail.text, mail.html, mail.attachments],
    ['Plain', '<p>Rich</p>', []],
  );
});

test('HTML with nothing in it gives way to the text', async () => {
  for (const body of [' ', '<html><body><p></p></body></html>']) {
    const mail = await read(
      multipart('alternative', plain('Plain'), html(body)),
    );
    assert.deepEqual([mail.html, mail.snippet], [null, 'Plain']);
  }
});

test('a plain footer after HTML is shown, as text', async () => {
  const mail = await read(
    multipart('mixed', html('<p>Hi</p>'), plain('<b> https://list.example/')),
  );
  assert.match(mail.html, /Hi.*&lt;b&gt; <a href="https:\/\/list.example\/">/s);
});

test('a snippet has words, not styles or preheader padding', async () => {
  const padding = '&zwnj;&nbsp;&#847;&#8199;&#65279;&shy;'.repeat(150);
  const {snippet} = await read(
    html(`<title>Template</title><style>p{color:red}</style>
      <div style="display:none">Ferns are in.${padding}</div>
      <h1>Spring</h1><p>${'New plants arrive weekly. '.repeat(20)}</p>`),
  );
  assert.match(snippet, /^Ferns are in\. Spring New plants[\w .]+…$/);
  assert.ok(snippet.length <= 120);
});

test('a snippet skips links and rulers, and keeps emoji whole', async () => {
  const snippet = async body => (await read(plain(body))).snippet;
  assert.equal(await snippet('=====\nHi <https://a.example/b> 👩‍🌾'), 'Hi 👩‍🌾');
  assert.equal(await snippet('https://a.example/b'), 'https://a.example/b');
  assert.equal(await snippet('🌱'.repeat(70)), `${'🌱'.repeat(59)}…`);
});
