import {MAX_SEARCHED_CHARACTERS} from '../limits.js';
import {best} from './best.js';
import {codeScore} from './codeScore.js';
import {numbersIn, searchable} from './numbers.js';

const OPENING = 500;

const candidates = (text, other) =>
  numbersIn(text).map(number => ({
    ...number,
    elsewhere: other.slice(0, OPENING),
  }));

/** The digits that a person would copy from the subject or the body, or null. */
export const findCode = (subject, text) => {
  const title = searchable(subject);
  const body = searchable(text.slice(0, MAX_SEARCHED_CHARACTERS));
  const all = [...candidates(title, body), ...candidates(body, title)];
  return best(all, codeScore)?.digits ?? null;
};
