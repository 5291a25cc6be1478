import {CAUTION, ENTER, IS, PROOF, YOUR} from '../words/code.js';
import {CONFIRM} from '../words/link.js';
import {OFFER, PURCHASE} from '../words/otherNumbers.js';
import {pattern} from '../words/terms.js';
import {weigh} from './best.js';
import {labelsIn, namesOtherNumber, splitJoint} from './labels.js';
import {surroundings} from './sentences.js';

const YEARS = /^(?:(?:19|20)\d\d[ -]?){1,2}$/;
const SCALE = '0 1 2 3 4 5 6 7 8 9 8 7 6 5 4 3 2 1';
const ENDS_WITH_ENTER = pattern`${ENTER}(?: \S{1,6}){0,2}[\s:*"«“]*$`;
const QUALIFIER = pattern`^(?: d[ei'] ?\S+)?$|${PROOF}$`;
const STARTS_WITH_IS = pattern`^[\s*"»”]*(?:${IS}|[:–—-]|(?:as|als|comme|como) ${YOUR})`;

const isCode = label => !label.other;
const mentionsCode = text => labelsIn(text).some(isCode);
const asksForProof = text => PROOF.test(text) || CONFIRM.test(text);

/** How firmly the sentence ties the number to a code: 0 to 4. */
const tie = ({head, tail, lead}, label, isAsked) => {
  const {words, announces} = splitJoint(label?.after ?? lead);
  if (label && (announces || QUALIFIER.test(words) || !(head || tail))) {
    return 4;
  }
  if (mentionsCode(tail) && STARTS_WITH_IS.test(tail)) {
    return 4;
  }
  const isEntered = head
    ? ENDS_WITH_ENTER.test(head.slice(-40))
    : ENTER.test(tail);
  if (isEntered || (isAsked && !head) || /^.{0,3}(?:入力|입력)/.test(tail)) {
    return 3;
  }
  if (announces && (isAsked || asksForProof(lead))) {
    return 2.5;
  }
  if (!head) {
    return tail ? 1.5 : 2;
  }
  return label ? 1 : 0;
};

/** The evidence that a number is the code. */
export const codeScore = ({written, digits, before, after, elsewhere}) => {
  const around = surroundings(before, after);
  const {head, tail, lead, previous, next} = around;
  const label = labelsIn(lead).at(-1);
  const isAsked = ENTER.test(lead);
  const ownLabel = label ?? labelsIn(tail)[0];
  // A finished sentence says nothing of the number on the line below.
  const isLed = head || !/[.!?。]\s*$/.test(before.slice(-8));
  if (
    ownLabel?.other ||
    (isLed && namesOtherNumber(head || `${lead}:`, label, isAsked))
  ) {
    return 0;
  }
  const strength = tie(around, label, isAsked);
  if (strength === 0) {
    return 0;
  }
  const passage = [previous, lead, tail, next].join('\n');
  const context = [elsewhere, before, after].join('\n');
  const isProof = ownLabel?.proof;
  const hasProof = isProof || asksForProof(context);
  const hasCaution = CAUTION.test(context);
  return (
    strength +
    weigh([
      [1, hasProof],
      [1, Boolean(ownLabel) || mentionsCode(context)],
      [1, isProof],
      [1, strength >= 3 && elsewhere.includes(written)],
      [0.5, hasCaution],
      [0.5, ENTER.test(context)],
      [digits.length === 6 ? 1.5 : 0.5, digits.length > 4],
      [-2, YEARS.test(written)],
      [-2, SCALE.includes(written)],
      [
        -5,
        !isProof &&
          !asksForProof(lead + tail) &&
          OFFER.test(hasProof ? passage : context),
      ],
      [
        -4,
        !isProof &&
          !isAsked &&
          !hasCaution &&
          !hasProof &&
          PURCHASE.test(context),
      ],
    ])
  );
};
