import {namesOtherNumber} from './labels.js';
import {YEARS} from './numbers.js';

const RATING_SCALE = /^(?:0 )?1 2 3 4 5(?: 6 7)?$/;
const BARE_NUMBER = /^\d{4} ?\d{0,4}$/;

// In a row of a table or a list of backup codes, no label is this number's own.
const isOneOfSeveral = (written, {head, tail, lead, next}) =>
  !head &&
  !tail &&
  [lead, next].some(
    line => line !== written && BARE_NUMBER.test(line) && !YEARS.test(line),
  );

// A finished sentence does not name the number on the line below.
const isLed = (before, {head}) => head || !/[.!?。]\s*$/.test(before.slice(-8));

/** Whether a number is no code, however many points it would collect. */
export const isOtherNumber = ({written, before}, around, label) =>
  RATING_SCALE.test(written) ||
  isOneOfSeveral(written, around) ||
  (isLed(before, around) && namesOtherNumber(around, label));
