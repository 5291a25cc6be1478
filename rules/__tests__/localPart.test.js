import assert from 'node:assert/strict';
import {test} from 'node:test';
import {foldLocalPart, localPartProblem, splitEmail} from '../index.js';

for (const [typed, problem] of [
  [' Spring.Trial\n', null],
  ['a_b-c', null],
  ['a'.repeat(30), null],
  ['', 'too_short'],
  ['ab', 'too_short'],
  ['a'.repeat(31), 'too_long'],
  ['two words', 'characters'],
  ['müller', 'characters'],
  ['me+tag', 'characters'],
  ['.lead', 'edge_dot'],
  ['trail.', 'edge_dot'],
  ['a..b', 'double_dot'],
]) {
  test(`the name ${JSON.stringify(typed)} gives ${problem}`, () => {
    assert.equal(
      localPartProblem(foldLocalPart(typed), {shared: true}),
      problem,
    );
  });
}

test('three names are reserved on every domain', () => {
  for (const name of ['admin', 'postmaster', 'abuse']) {
    assert.equal(localPartProblem(name, {shared: true}), 'reserved');
    assert.equal(localPartProblem(name, {shared: false}), 'reserved');
  }
});

test('role names are reserved on shared domains only', () => {
  const names =
    'administrator webmaster hostmaster root security noc mailer-daemon noreply no-reply support';
  for (const name of names.split(' ')) {
    assert.equal(localPartProblem(name, {shared: true}), 'reserved');
    assert.equal(localPartProblem(name, {shared: false}), null);
  }
});

test('an address splits at its last @', () => {
  assert.deepEqual(splitEmail('a@b@c.test'), {
    localPart: 'a@b',
    domain: 'c.test',
  });
  assert.deepEqual(splitEmail('name'), {localPart: 'name', domain: null});
});
