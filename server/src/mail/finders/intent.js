import {PASSWORD} from '../words/code.js';
import {
  ACCOUNT,
  CONFIRM,
  FINISH,
  IF,
  NOT,
  SIGN_IN,
  SIGN_UP,
} from '../words/link.js';
import {OFFER, PURCHASE} from '../words/otherNumbers.js';

export const isAboutAccess = words =>
  SIGN_UP.test(words) || PASSWORD.test(words);

export const isAboutAccount = words =>
  ACCOUNT.test(words) || isAboutAccess(words);

export const asksToConfirm = words =>
  CONFIRM.test(words) || (FINISH.test(words) && isAboutAccess(words));

export const asksToAct = words => asksToConfirm(words) || SIGN_IN.test(words);

export const isTrade = words =>
  (OFFER.test(words) || PURCHASE.test(words)) && !isAboutAccount(words);

/** "If that was not you, change your password", in mail about something else. */
export const isWarning = (words, subject) =>
  IF.test(words) &&
  NOT.test(words) &&
  PASSWORD.test(words) &&
  !PASSWORD.test(subject);
