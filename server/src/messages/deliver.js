import {randomUUID} from 'node:crypto';
import {MAX_MESSAGES} from '@dewpost/rules';
import {createBatcher} from '../db/batcher.js';
import {pushArrival} from '../devices/push.js';
import {LARGE_MAIL_BYTES} from '../limits/byteBudget.js';
import {MIB} from '../units.js';

const BATCH_BYTES = 4 * MIB;
// The ids of a batch must fit the 8000 bytes of one NOTIFY.
const BATCH_COPIES = 200;

const weigh = ({raw, inboxes}) =>
  inboxes.length * Math.max(raw.length, BATCH_BYTES / BATCH_COPIES);

// PostgreSQL refuses half of a surrogate pair in JSON.
const wellFormed = (key, value) =>
  typeof value === 'string' ? value.toWellFormed() : value;

const copiesOf = mails => {
  let end = 0;
  return mails.flatMap(({raw, summary, inboxes}) => {
    const place = {start: end, size: raw.length};
    end += raw.length;
    return inboxes.map(inbox => ({
      id: randomUUID(),
      ...inbox,
      ...place,
      ...summary,
    }));
  });
};

const storeBatch = async (context, mails) => {
  const copies = copiesOf(mails);
  const stored = await context.db.rows(
    'select inbox, token from store_mail($1, $2, $3, $4, $5)',
    [
      copies.map(({addressId}) => addressId),
      JSON.stringify(copies, wellFormed),
      Buffer.concat(mails.map(({raw}) => raw)),
      context.clock.now(),
      MAX_MESSAGES,
    ],
  );
  const tokens = new Map(stored.map(({inbox, token}) => [inbox, token]));
  return mails.map(({summary, inboxes}) => {
    const reached = inboxes.filter(({addressId}) => tokens.has(addressId));
    reached.forEach(({addressId}) =>
      pushArrival(context, tokens.get(addressId), summary),
    );
    return reached.length;
  });
};

/**
 * A function that commits `{raw, summary, inboxes: [{addressId, recipient}]}`
 * and gives the number of those inboxes that still exist.
 */
export const createDelivery = context => {
  const queue = lanes =>
    createBatcher({
      run: mails => storeBatch(context, mails),
      capacity: BATCH_BYTES,
      lanes,
      weigh,
    });
  // Apart, so that a code never waits behind attachments.
  const small = queue(2);
  const large = queue(2);
  return mail => (weigh(mail) > LARGE_MAIL_BYTES ? large(mail) : small(mail));
};
