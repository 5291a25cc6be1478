import assert from 'node:assert/strict';
import {test} from 'node:test';
import {findLinks, linkHost, linkKind} from '../index.js';

const urls = text => findLinks(text).map(({url}) => url);

test('links are told apart by their scheme', () => {
  assert.equal(linkKind('HTTPS://a.example'), 'web');
  assert.equal(linkKind('myapp://verify?t=x'), 'app');
  assert.equal(linkKind('/relative'), 'blocked');
  for (const scheme of ['JavaScript', 'data', 'file', 'intent', 'content']) {
    assert.equal(linkKind(`${scheme}:x`), 'blocked');
    assert.deepEqual(urls(`Open ${scheme}://x/y`), []);
  }
});

test('the host is the one that a browser would call', () => {
  assert.equal(
    linkHost('https://bank.example@Other.example:8443/a'),
    'other.example',
  );
  assert.equal(
    linkHost('https://other.example\\@bank.example'),
    'other.example',
  );
  assert.equal(linkHost('https://b\u0430nk.example/'), 'xn--bnk-6cd.example');
});

test('a link in text ends before the punctuation around it', () => {
  for (const url of [
    'https://a.example/b?c=1&d=%2F+x==#e',
    'https://a.example/Fern_(plant)',
    'https://a.example/t/ab-_',
    'http://localhost:3000/confirm',
    'myapp://verify?t=x',
    'com.acme.app:///sign_in',
    'mailto:kit@a.example',
  ]) {
    for (const text of [
      '<U>.',
      '(U)',
      'See U.',
      'U, then',
      '"U"',
      '[Go](U)',
      '打开U。',
    ]) {
      assert.deepEqual(urls(text.replace('U', url)), [url]);
    }
  }
});

test('links come in order with their places, and never overlap', () => {
  assert.deepEqual(
    findLinks('app://go?to=https://a.example here.https://b.example'),
    [
      {url: 'app://go?to=https://a.example', start: 0, end: 29},
      {url: 'https://b.example', start: 35, end: 52},
    ],
  );
});

test('text that only resembles a link is left alone', () => {
  assert.deepEqual(
    urls('Note: a // b, //a.example, https:// and ://c, index.md'),
    [],
  );
});
