import {expireAddresses} from '../addresses/expire.js';
import {recheckDomains} from '../domains/recheck.js';
import {forwardFeedback} from '../feedback/forward.js';
import {pruneOperatorMail} from '../feedback/operatorMail.js';
import {recheckSubscriptions} from '../subscriptions/recheck.js';
import {DAY, HOUR} from '../units.js';

/**
 * In running order: a lapse decides what expires. Each `run(context, signal)`
 * returns early once the signal is aborted. A period of 0 means every tick.
 */
export const JOBS = [
  {name: 'subscriptions', period: 0, run: recheckSubscriptions},
  {name: 'expiry', period: HOUR, run: expireAddresses},
  {name: 'domains', period: DAY, run: recheckDomains},
  {name: 'operator mail', period: DAY, run: pruneOperatorMail},
  {name: 'feedback', period: 0, run: forwardFeedback},
];
