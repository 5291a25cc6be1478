import {CAUTION, ENTER} from '../words/code.js';
import {OFFER, PURCHASE} from '../words/otherNumbers.js';
import {weigh} from './best.js';
import {codeTie, TIES} from './codeTie.js';
import {
  asksForProof,
  labelsIn,
  mentionsCode,
  namesOtherNumber,
} from './labels.js';
import {surroundings} from './sentences.js';

const YEARS = /^(?:(?:19|20)\d\d[ -]?){1,2}$/;
const RATING_SCALE = /^(?:0 )?1 2 3 4 5(?: 6 7)?$/;

/** The evidence that a number is the code. */
export const codeScore = ({written, digits, before, after, elsewhere}) => {
  const around = surroundings(before, after);
  const {head, tail, lead, previous, next} = around;
  const leadLabel = labelsIn(lead).at(-1);
  const label = leadLabel ?? labelsIn(tail)[0];
  const tie = codeTie(around, leadLabel);
  // A finished sentence does not name the number on the line below.
  const isLed = head || !/[.!?。]\s*$/.test(before.slice(-8));
  if (
    tie === TIES.none ||
    label?.other ||
    RATING_SCALE.test(written) ||
    (isLed && namesOtherNumber(head || `${lead}:`, leadLabel))
  ) {
    return 0;
  }
  const passage = [previous, lead, tail, next].join('\n');
  const context = [elsewhere, before, after].join('\n');
  const provesHere = label?.proof || asksForProof(`${lead} ${tail}`);
  const proves = provesHere || asksForProof(context);
  const cautions = CAUTION.test(context);
  const looksLikeRecord = !(
    proves ||
    cautions ||
    label?.bare ||
    ENTER.test(lead)
  );
  return (
    tie +
    weigh([
      [1, proves],
      [1, label || mentionsCode(context)],
      [1, label?.proof && tie > TIES.near],
      [1, tie >= TIES.entered && elsewhere.includes(written)],
      [
        2,
        tie === TIES.alone &&
          mentionsCode(proves ? context : `${elsewhere}\n${passage}\n${after}`),
      ],
      [0.5, cautions],
      [0.5, ENTER.test(context)],
      [digits.length === 6 ? 1.5 : 0.5, digits.length > 4],
      [-2, YEARS.test(written) && tie < TIES.announced],
      [-5, !provesHere && OFFER.test(proves ? passage : context)],
      [-4, looksLikeRecord && PURCHASE.test(context)],
    ])
  );
};
