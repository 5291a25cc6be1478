import assert from 'node:assert/strict';
import {test} from 'node:test';
import {feedbackProblem, foldFeedback} from '../index.js';

const problem = typed => feedbackProblem(foldFeedback(typed));

test('outer spaces do not count as feedback', () => {
  assert.equal(problem('   123456789   '), 'too_short');
  assert.equal(problem('1234567890'), null);
});

test('an emoji and a Windows line end are one character each', () => {
  assert.equal(problem('😀'.repeat(2000)), null);
  assert.equal(problem('a\r\n'.repeat(1000)), null);
  assert.equal(problem('😀'.repeat(2001)), 'too_long');
});
