import {CONFIRMATION, PASSWORD, PROOF} from '../words/code.js';
import {
  ACCOUNT,
  CONFIRM,
  FINISH,
  MAILBOX,
  SIGN_IN,
  SIGN_UP,
} from '../words/link.js';
import {IF, LOOSE, NOT, REFUSE} from '../words/otherLinks.js';
import {OFFER, PURCHASE} from '../words/otherNumbers.js';

export const isAboutAccess = words =>
  SIGN_UP.test(words) || PASSWORD.test(words);

export const isAboutAccount = words =>
  ACCOUNT.test(words) || isAboutAccess(words);

export const asksToConfirm = words =>
  CONFIRM.test(words) || (FINISH.test(words) && isAboutAccess(words));

/** The same request as a heading puts it: "Address confirmation". */
export const namesRequest = words =>
  (CONFIRMATION.test(words) && MAILBOX.test(words)) ||
  (PROOF.test(words) && PASSWORD.test(words));

export const asksToAct = words => asksToConfirm(words) || SIGN_IN.test(words);

/** As in "Unlock more" or "Forgot something?". */
export const isSlogan = words => LOOSE.test(words) && !isAboutAccount(words);

export const isTrade = words =>
  (OFFER.test(words) || PURCHASE.test(words)) && !isAboutAccount(words);

/** As in "If that was not you, change your password". */
export const isWarning = words =>
  ((IF.test(words) && NOT.test(words)) || REFUSE.test(words)) &&
  PASSWORD.test(words);
