import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sanitised} from './support/build.js';

const anchor = href => `<a href="${href}">Go</a>`;

test('what lays a mail out survives unchanged', async () => {
  const body = [
    '<!DOCTYPE html><html lang="de"><head>',
    '<style media="all">@media (max-width:600px){td>a{color:red}}</style></head>',
    '<body bgcolor="#eee" style="margin:0"><table width="600" cellpadding="0"><tr>',
    '<td background="https://a.example/b.png"><button>Go</button><p hidden>Soon</p></td>',
    '</tr></table></body></html>',
  ].join('');
  assert.equal(await sanitised(body), body);
});

test('web, app and in-page links keep their whole address', async () => {
  for (const href of [
    'https://a.example/?a=1&amp;copy=%2F#b',
    'myapp://verify?t=x',
    'mailto:a@b.example',
    '#end',
  ]) {
    assert.equal(await sanitised(anchor(href)), anchor(href));
  }
});

test('a link is read as a browser would read it', async () => {
  for (const [written, meant] of [
    [' https://a.example/\r\nb ', 'https://a.example/b'],
    ['https://a.example/?a=1&copy=2', 'https://a.example/?a=1&amp;copy=2'],
    ['//a.example', 'https://a.example'],
    ['www.a.example', 'https://www.a.example'],
    ['/relative', '#'],
  ]) {
    assert.equal(await sanitised(anchor(written)), anchor(meant));
  }
});

test('links into the phone or the page lose their address', async () => {
  for (const scheme of ['JavaScript', 'data', 'file', 'intent', 'content']) {
    assert.equal(await sanitised(anchor(`${scheme}://x`)), '<a>Go</a>');
  }
});

test('a form goes and its words stay', async () => {
  assert.equal(
    await sanitised(
      '<form><p>Rate us</p><input><select><option>1</select></form>',
    ),
    '<p>Rate us</p>',
  );
});
