import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  displayDomain,
  domainProblem,
  domainZone,
  foldDomain,
} from '../index.js';

for (const [typed, name] of [
  [' Example.COM. ', 'example.com'],
  ['https://example.com/', 'example.com'],
  ['HTTP://example.com:8080/a@b?c', 'example.com'],
  ['@example.com', 'example.com'],
  ['me@example.com\r\n', 'example.com'],
  ['MÜLLER.example', 'xn--mller-kva.example'],
  ['mu\u0308ller.example', 'xn--mller-kva.example'],
  ['ｅｘａｍｐｌｅ。com', 'example.com'],
]) {
  test(`${JSON.stringify(typed)} is the domain ${name}`, () => {
    assert.equal(foldDomain(typed), name);
    assert.equal(domainProblem(name), null);
  });
}

for (const [typed, problem] of [
  ['192.0.2.1', 'ip_address'],
  ['[2001:db8::1]', 'ip_address'],
  ['2001:db8::1', 'ip_address'],
  ['localhost', 'single_label'],
  ['co.uk', 'public_suffix'],
  ['github.io', 'public_suffix'],
  ['', 'malformed'],
  ['two words.example', 'malformed'],
  ['a..example', 'malformed'],
  ['-a.example', 'malformed'],
  [`${'a'.repeat(64)}.example`, 'malformed'],
  ['Dewpost.test', 'ours'],
  ['a.b.dewpost.test', 'ours'],
  ['notdewpost.test', null],
]) {
  test(`the domain ${JSON.stringify(typed)} gives ${problem}`, () => {
    assert.equal(domainProblem(foldDomain(typed), ['dewpost.test']), problem);
  });
}

test('the Host is relative to the registered domain', () => {
  assert.deepEqual(domainZone('mail.user.co.uk'), {
    zone: 'user.co.uk',
    host: 'mail',
  });
  assert.deepEqual(domainZone('user.co.uk'), {zone: 'user.co.uk', host: '@'});
});

test('a name is shown in its own script where it has one', () => {
  assert.equal(displayDomain('xn--mller-kva.example'), 'müller.example');
  assert.equal(displayDomain('xn--0.example'), 'xn--0.example');
});
