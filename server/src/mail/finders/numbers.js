import {withoutInvisibles} from '../text.js';
import {PROOF_CODE} from '../words/code.js';
import {CURRENCY, STREET, UNIT} from '../words/otherNumbers.js';
import {fold, LETTER, pattern} from '../words/terms.js';
import {unwrap} from './sentences.js';

export const YEARS = /^(?:(?:19|20)\d\d[ -]?){1,2}$/;

const REACH = 300;
const ADDRESS =
  /(?::\/\/|www\.|[?&]\w{1,32}=)[!-~]+|(?<![\w.+-])[\w.+-]+@[\w.-]*\w/g;
const LOCAL_DIGIT = /[٠-٩۰-۹०-९০-৯๐-๙]/g;
const LOCAL_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const CELLS = /^\d{1,3}(?: ?\n[\s–-]{0,9}\d{1,3}(?= ?$)){1,16}/gm;
const BOXES = /(?<=\b\d)(?: ?[|·•] ?|\] ?\[| - )(?=\d\b)/g;
const DIGIT_RUN = /\d+(?:(?:[ .,:/'-]| [-–] (?=\d{3}\b))\d+){0,20}/g;
const CODE_SHAPE =
  /^(?:\d{4,8}|\d{3}(?:[ -]| [-–] )\d{3}|\d{4}[ -]\d{4}|\d\d(?:[ -]\d\d){2}|\d\d(?: \d\d){1,3}|\d(?:[ -]\d){3,7})$|^\d{5,8}(?=[ ,]\d\d?$)/;

// A single letter and a hyphen, as in G-123456, is a brand's mark on a code.
const JOINED_BEFORE = pattern`(?:${LETTER}|[#+/\\&]|\w[_.]|\w\w-(?<!${PROOF_CODE}-)|[x•]{2}[ -]?|\*{3}[ -]?|${CURRENCY} ?)$`;
const JOINED_AFTER = pattern`^(?:${LETTER}|[_./-][a-z\d]|\+| ?${CURRENCY}| ?${UNIT}|(?: ${LETTER}+){1,3} ${STREET})`;

const asciiDigit = digit => {
  const point = digit.charCodeAt(0);
  return point - LOCAL_ZEROS.findLast(zero => zero <= point);
};

/** Folded text without its addresses, and with boxed digits on one line. */
export const searchable = text =>
  fold(unwrap(withoutInvisibles(text).replaceAll('，', ', ')))
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ')
    .replace(ADDRESS, '@')
    .replace(LOCAL_DIGIT, asciiDigit)
    .replace(BOXES, ' ')
    .replace(CELLS, cells => cells.replace(/\D+/g, ' '));

/** The free-standing numbers that have a code's shape, with the text around. */
export const numbersIn = text =>
  [...text.matchAll(DIGIT_RUN)]
    .flatMap(({0: run, index}) => {
      const written = CODE_SHAPE.exec(run)?.[0];
      if (!written) {
        return [];
      }
      const end = index + written.length;
      return {
        written,
        digits: written.replace(/\D/g, ''),
        before: text.slice(Math.max(0, index - REACH), index),
        after: text.slice(end, end + REACH),
      };
    })
    .filter(
      ({before, after}) =>
        !JOINED_BEFORE.test(before.slice(-8)) && !JOINED_AFTER.test(after),
    );
