import {MAX_MESSAGES} from '@dewpost/rules';
import {v7 as createUuidV7} from 'uuid';
import {createBatcher} from '../batcher.js';
import {wasRolledBack} from '../db/database.js';
import {pushArrival} from '../devices/push.js';
import {LARGE_MAIL_BYTES} from '../limits/byteBudget.js';
import {MIB} from '../units.js';

const BATCH_BYTES = 4 * MIB;
// The ids of a batch must fit the 8000 bytes of one NOTIFY.
const BATCH_COPIES = 200;

const getBatchBytes = ({raw, inboxes}) =>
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
      // Time-ordered ids keep primary key inserts on the same few index pages.
      id: createUuidV7(),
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
  const createQueue = concurrency =>
    createBatcher({
      run: mails => storeBatch(context, mails),
      concurrency,
      maxSize: BATCH_BYTES,
      getSize: getBatchBytes,
      isRetryable: wasRolledBack,
    });
  // Apart, so that a code never waits behind attachments.
  const small = createQueue(1);
  const large = createQueue(3);
  return mail =>
    getBatchBytes(mail) > LARGE_MAIL_BYTES ? large(mail) : small(mail);
};
