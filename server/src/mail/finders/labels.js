import {CODE, ENTER, IS, PROOF, PROOF_CODE, YOUR} from '../words/code.js';
import {
  HOLDING,
  LEAD_IN,
  NUMBER,
  NUMBERED,
  OFFER,
  PURCHASE,
} from '../words/otherNumbers.js';
import {CONFIRM} from '../words/link.js';
import {pattern} from '../words/terms.js';

const NEAR = 48;
const LABEL = new RegExp(pattern`(${PROOF_CODE})|${CODE}`, 'g');
const OTHER = pattern`${OFFER}|${PURCHASE}|${NUMBERED}`;
const ENDS_WITH_OTHER = pattern`${OTHER}[ -]?$`;
const OF = /^ d(?:'|[eiou]l? )/;
const STARTS_WITH_OTHER = pattern`^ (?:d' ?|d[eiou]l? (?:la |votre |tu |su )?|ال)?${OTHER}`;
const ENDS_WITH_OWNER = pattern`(?:${OTHER}|${HOLDING})-?$`;
const OPENS_WITH_OTHER = pattern`^${YOUR} ${OTHER}(?:,| \()`;
const ENDS_WITH_YOUR = pattern`${YOUR} $`;
const ENDS_WITH_NUMBER = pattern`${NUMBER}$`;
const ENDS_WITH_LEAD_IN = pattern`${LEAD_IN}$`;
const JOINT = pattern`(?:${IS}(?: le| el)?)?[\s:=.,*"'«»“„‘「『【(\[>→–—-]{0,12}$`;
const ANNOUNCING = pattern`${IS}|[:=→–—]| - `;

// `matchAll` clones its pattern, and cloning `LABEL` costs 20 times as much as matching it.
const matchLabels = sentence => {
  const matches = [];
  for (let match = LABEL.exec(sentence); match; match = LABEL.exec(sentence)) {
    matches.push(match);
  }
  return matches;
};

/**
 * The places where a sentence names a code. A label is `other` when the word
 * beside it gives it another purpose, as in "postal code" or "code promo".
 */
export const labelsIn = sentence =>
  matchLabels(sentence).map(({0: word, 1: isProof, index}) => {
    const before = sentence.slice(0, index);
    const after = sentence.slice(index + word.length);
    const phrase = before.slice(-NEAR / 2) + word + after.slice(0, NEAR / 2);
    const other =
      !isProof &&
      (ENDS_WITH_OTHER.test(before.slice(-NEAR)) ||
        STARTS_WITH_OTHER.test(after));
    return {
      before,
      after,
      other,
      bare: ENDS_WITH_YOUR.test(before.slice(-NEAR)),
      qualified:
        (/[a-z] $/.test(before.slice(-2)) || OF.test(after)) &&
        !YOUR.test(before.slice(-NEAR)),
      proof: Boolean(isProof) || PROOF.test(phrase),
    };
  });

export const mentionsCode = text => labelsIn(text).some(({other}) => !other);

export const asksForProof = text => PROOF.test(text) || CONFIRM.test(text);

/** Parts the words before a number from the "is" or colon that follows them. */
export const splitJoint = lead => {
  const near = lead.slice(-NEAR);
  const {0: joint, index} = JOINT.exec(near);
  return {
    words: near.slice(0, index).trimEnd(),
    announces: ANNOUNCING.test(joint),
  };
};

/** Whether the words before a number call it something other than a code. */
export const namesOtherNumber = ({head, lead}, label) => {
  // A line break announces a number as a colon does.
  const {words, announces} = splitJoint(
    (label?.after ?? lead) + (head ? '' : ':'),
  );
  if (
    ENDS_WITH_LEAD_IN.test(words) ||
    (!label && OPENS_WITH_OTHER.test(lead))
  ) {
    return true;
  }
  if (label?.proof && announces && !words.includes(',')) {
    return false;
  }
  if (ENDS_WITH_NUMBER.test(words)) {
    const owner = words.replace(ENDS_WITH_NUMBER, '').trim();
    return (
      ENDS_WITH_OWNER.test(owner) || !(ENTER.test(lead) || (label && !owner))
    );
  }
  // "For order 1234" is no code; "the code for your order is 1234" is one, and
  // "dear customer, 1234" may be.
  const isParted = (label && announces) || lead.endsWith(', ');
  return ENDS_WITH_OWNER.test(words) && !isParted;
};
