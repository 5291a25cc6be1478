import {
  CONFIRMATION,
  ENTER,
  IS,
  PREPOSITION,
  PROOF,
  YOUR,
} from '../words/code.js';
import {pattern} from '../words/terms.js';
import {asksForProof, mentionsCode, splitJoint} from './labels.js';

export const TIES = {
  announced: 4.5, // Your code is 1234
  named: 3.5, // code 1234; 1234 is your code
  entered: 3, // Enter 1234
  implied: 2.5, // To sign in: 1234
  alone: 2,
  near: 1.5,
  none: 0,
};

const QUALIFIER = pattern`^(?: d[ei'] ?\S+)?$|${PROOF}$`;
const ENDS_WITH_ENTER = pattern`${ENTER}(?: \S{1,6}){0,2}[\s:*"«“„]*$`;
const STARTS_WITH_ENTER = pattern`^\S{0,3} ?${ENTER}`;
const STARTS_WITH_IS = pattern`^[\s*"»”]*(?:${IS}|[:–—-]|(?:as|als|comme|como) ${YOUR})`;

const ENDS_WITH_PREPOSITION = pattern`${PREPOSITION} $`;
const STARTS_WITH_PREPOSITION = pattern`^ ${PREPOSITION}`;

// In "give us 1234 to sign in", the number neither counts nor follows "of".
const isHandedOver = ({head, tail}) =>
  STARTS_WITH_PREPOSITION.test(tail) &&
  !ENDS_WITH_PREPOSITION.test(head.slice(-8)) &&
  asksForProof(`${head} ${tail}`);

const isEntered = ({head, tail, lead}) =>
  (head ? ENDS_WITH_ENTER.test(head.slice(-40)) : ENTER.test(lead)) ||
  STARTS_WITH_ENTER.test(tail) ||
  (ENTER.test(tail) && (!head || mentionsCode(tail.slice(0, 12))));

/** How firmly its own sentence presents a number as a code. */
export const codeTie = (around, label) => {
  const {head, tail, lead, previous} = around;
  const {words, announces} = splitJoint(label?.after ?? lead);
  const isAlone = !head && !tail;
  const answersPrevious =
    announces && words.length < 6 && mentionsCode(previous);
  if (label ? announces || isAlone : answersPrevious && IS.test(head)) {
    return TIES.announced;
  }
  if (
    (label && QUALIFIER.test(words)) ||
    (isAlone && ENTER.test(lead)) ||
    (STARTS_WITH_IS.test(tail) && mentionsCode(tail))
  ) {
    return TIES.named;
  }
  if (isEntered(around) || isHandedOver(around)) {
    return TIES.entered;
  }
  if (announces && (ENTER.test(lead) || asksForProof(lead))) {
    return TIES.implied;
  }
  if (isAlone) {
    return TIES.alone;
  }
  const sentence = `${head} ${tail}`;
  return !head ||
    label?.proof ||
    asksForProof(sentence) ||
    CONFIRMATION.test(sentence)
    ? TIES.near
    : TIES.none;
};
