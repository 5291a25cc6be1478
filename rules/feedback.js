import {FEEDBACK_LENGTH} from './limits.js';

export const foldFeedback = typed => typed.replace(/\r\n?/g, '\n').trim();

/** Counted in code points, so that an emoji is one character. */
export const feedbackLength = body => Array.from(body).length;

export const feedbackProblem = body => {
  const length = feedbackLength(body);
  if (length < FEEDBACK_LENGTH.min) {
    return 'too_short';
  }
  return length > FEEDBACK_LENGTH.max ? 'too_long' : null;
};
