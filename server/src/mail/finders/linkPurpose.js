import {CONFIRMATION, PASSWORD} from '../words/code.js';
import {FINISH, NO_PASSWORD, RESET, SIGN_IN, VERIFY} from '../words/link.js';
import {pattern} from '../words/terms.js';
import {asksToConfirm} from './intent.js';
import {labelFacts, sentenceOf} from './linkFacts.js';
import {readPath} from './linkPath.js';
import {surroundings} from './sentences.js';

const SETS_PASSWORD = pattern`${FINISH}.{0,12}${PASSWORD}|${PASSWORD}.{0,5}${FINISH}`;

// "Verify your recovery address" resets nothing.
const asksToReset = words =>
  SETS_PASSWORD.test(words) ||
  (RESET.test(words) && (PASSWORD.test(words) || !VERIFY.test(words)));

const purposeIn = words =>
  (NO_PASSWORD.test(words) && 'sign_in') ||
  (asksToReset(words) && 'reset') ||
  ((asksToConfirm(words) || CONFIRMATION.test(words)) && 'confirm') ||
  (SIGN_IN.test(words) && 'sign_in');

/** `confirm`, `sign_in` or `reset`, by the nearest words that tell, or null. */
export const linkPurpose = ({url, label, before, after}, subject) => {
  const around = surroundings(before, after);
  const witnesses = [
    label,
    sentenceOf(label, around),
    subject,
    around.previous,
    readPath(url).path,
  ];
  return (
    witnesses.map(purposeIn).find(Boolean) ??
    (labelFacts({label}).agrees ? 'confirm' : null)
  );
};
