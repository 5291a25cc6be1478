import {ENTER, IS, PROOF, YOUR} from '../words/code.js';
import {pattern} from '../words/terms.js';
import {asksForProof, mentionsCode, splitJoint} from './labels.js';

export const TIES = {
  announced: 4.5, // Your code is 1234
  named: 4, // code 1234; 1234 is your code
  entered: 3, // Enter 1234
  implied: 2.5, // To sign in: 1234
  alone: 2,
  near: 1.5,
  none: 0,
};

const QUALIFIER = pattern`^(?: d[ei'] ?\S+)?$|${PROOF}$`;
const ENDS_WITH_ENTER = pattern`${ENTER}(?: \S{1,6}){0,2}[\s:*"«“]*$`;
const STARTS_WITH_ENTER = pattern`^\S{0,3} ?${ENTER}`;
const STARTS_WITH_IS = pattern`^[\s*"»”]*(?:${IS}|[:–—-]|(?:as|als|comme|como) ${YOUR})`;

const isEntered = ({head, tail, lead}) =>
  (head ? ENDS_WITH_ENTER.test(head.slice(-40)) : ENTER.test(lead)) ||
  STARTS_WITH_ENTER.test(tail) ||
  (ENTER.test(tail) && (!head || mentionsCode(tail.slice(0, 12))));

/** How firmly its own sentence presents a number as a code. */
export const codeTie = (around, label) => {
  const {head, tail, lead} = around;
  const {words, announces} = splitJoint(label?.after ?? lead);
  const isAlone = !head && !tail;
  if (label && (announces || isAlone)) {
    return TIES.announced;
  }
  if (
    (label && QUALIFIER.test(words)) ||
    (STARTS_WITH_IS.test(tail) && mentionsCode(tail))
  ) {
    return TIES.named;
  }
  if (isEntered(around)) {
    return TIES.entered;
  }
  if (announces && (ENTER.test(lead) || asksForProof(lead))) {
    return TIES.implied;
  }
  if (isAlone) {
    return TIES.alone;
  }
  return !head || (!tail && asksForProof(words.slice(-16))) || label?.proof
    ? TIES.near
    : TIES.none;
};
