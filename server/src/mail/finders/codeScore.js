import {CAUTION, CONFIRMATION, ENTER, STRICT_CAUTION} from '../words/code.js';
import {CALL, NUMBER, OFFER, PURCHASE} from '../words/otherNumbers.js';
import {weigh} from './best.js';
import {codeTie, TIES} from './codeTie.js';
import {isOtherNumber} from './codeVeto.js';
import {asksForProof, labelsIn, mentionsCode} from './labels.js';
import {YEARS} from './numbers.js';
import {surroundings} from './sentences.js';

/** The evidence that a number is the code. */
export const codeScore = ({
  written,
  digits,
  before,
  after,
  elsewhere,
  pointedAt,
}) => {
  const around = surroundings(before, after);
  const {head, tail, lead, previous, next} = around;
  const leadLabel = labelsIn(lead).at(-1);
  const label = leadLabel ?? labelsIn(tail)[0];
  const tie = Math.max(
    codeTie(around, leadLabel),
    pointedAt ? TIES.entered : TIES.none,
  );
  if (
    tie === TIES.none ||
    label?.other ||
    isOtherNumber({written, before}, around, leadLabel)
  ) {
    return 0;
  }
  const passage = [previous, lead, tail, next].join('\n');
  const context = [elsewhere, before, after].join('\n');
  // Where a purchase has its own number, the code is not that number.
  const isPurchase = PURCHASE.test(context) && !/\d{4}/.test(lead);
  const speaksOfProof = words =>
    asksForProof(words) || (!isPurchase && CONFIRMATION.test(words));
  const provesHere = label?.proof || speaksOfProof(`${lead} ${tail}`);
  const proves = provesHere || speaksOfProof(context);
  const cautions = CAUTION.test(context);
  const mayBeCoupon =
    !provesHere && !(proves && STRICT_CAUTION.test(`${passage}\n${after}`));
  const isPromised = labelsIn(elsewhere).some(({proof}) => proof);
  const nearby = isPromised ? `${lead} ${tail}` : passage;
  const looksLikeRecord = !(
    proves ||
    cautions ||
    label?.bare ||
    ENTER.test(lead)
  );
  // Any word can stand beside "code", so an unknown one needs support.
  const isUnexplained =
    label?.qualified &&
    !(provesHere || cautions || ENTER.test(context)) &&
    !(mentionsCode(elsewhere) || speaksOfProof(elsewhere));
  return (
    tie +
    weigh([
      [1, proves],
      [1, label || mentionsCode(context)],
      [
        1,
        provesHere &&
          tie > TIES.near &&
          (label || tie > TIES.implied || NUMBER.test(lead)),
      ],
      [0.5, label?.bare],
      [1, tie >= TIES.entered && elsewhere.includes(written)],
      [
        2,
        tie === TIES.alone &&
          mentionsCode(proves ? context : `${elsewhere}\n${passage}\n${after}`),
      ],
      [STRICT_CAUTION.test(context) ? 1 : 0.5, cautions],
      [ENTER.test(head) ? 1 : 0.5, ENTER.test(context)],
      [digits.length === 6 ? 1.5 : 0.5, digits.length > 4],
      [
        -2,
        YEARS.test(written) && tie < (provesHere ? TIES.named : TIES.announced),
      ],
      [-5, mayBeCoupon && OFFER.test(proves ? nearby : context)],
      [-2.5, isUnexplained],
      [-4, looksLikeRecord && isPurchase],
      [-4, !label?.proof && CALL.test(lead.slice(-30))],
    ])
  );
};
