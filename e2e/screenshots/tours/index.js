import {addresses} from './addresses.js';
import {ageing} from './ageing.js';
import {domains} from './domains.js';
import {firstUse} from './firstUse.js';
import {mail} from './mail.js';
import {more} from './more.js';
import {oddMessages} from './oddMessages.js';
import {premium} from './premium.js';
import {trouble} from './trouble.js';

/** Every screen and state. A tour that `movesClock` gets a server to itself. */
export const TOURS = {
  'first-use': firstUse,
  mail,
  'odd-messages': oddMessages,
  addresses,
  premium,
  domains,
  ageing,
  trouble,
  more,
};
