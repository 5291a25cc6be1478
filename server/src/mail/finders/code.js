import {MAX_SEARCHED_CHARACTERS} from '../limits.js';
import {SUBJECT_LINE} from '../words/code.js';
import {best} from './best.js';
import {codeScore} from './codeScore.js';
import {mentionsCode} from './labels.js';
import {numbersIn, searchable} from './numbers.js';

const OPENING = 500;

const candidates = (text, elsewhere, pointedAt) =>
  numbersIn(text).map(number => ({
    ...number,
    pointedAt,
    elsewhere,
  }));

/** The digits that a person would copy from the subject or the body, or null. */
export const findCode = (subject, text) => {
  const title = searchable(subject);
  const body = searchable(text.slice(0, MAX_SEARCHED_CHARACTERS));
  const opening = body.slice(0, OPENING);
  const pointsAtTitle = SUBJECT_LINE.test(opening) && mentionsCode(opening);
  const all = [
    ...candidates(title, opening, pointsAtTitle),
    ...candidates(body, title),
  ];
  return best(all, codeScore)?.digits ?? null;
};
