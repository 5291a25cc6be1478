import {storeOperatorMail} from '../feedback/operatorMail.js';
import {createDelivery} from '../messages/deliver.js';
import {MIB} from '../units.js';
import {hasOverlongLine} from './lines.js';
import {
  lineTooLong,
  operatorFull,
  tooComplex,
  tooManyCopies,
  unknownRecipient,
} from './replies.js';

const MAX_COPIED_BYTES = 200 * MIB;

/** One copy for each inbox, under the first name that it was addressed by. */
const inboxesOf = recipients =>
  recipients.filter(
    ({addressId}, index) =>
      addressId &&
      recipients.findIndex(other => other.addressId === addressId) === index,
  );

/** A function that commits a mail for its recipients, and gives the bytes stored. */
export const createAcceptor = context => {
  const deliver = createDelivery(context);

  return async (raw, recipients) => {
    const inboxes = inboxesOf(recipients);
    if (raw.length * inboxes.length > MAX_COPIED_BYTES) {
      throw tooManyCopies();
    }
    if (hasOverlongLine(raw)) {
      throw lineTooLong();
    }
    const {summary, refusal} = await context.workers.inspect(raw);
    if (refusal) {
      throw tooComplex(refusal);
    }
    const forOperator = recipients.some(({addressId}) => !addressId);
    if (forOperator && !(await storeOperatorMail(context, raw))) {
      throw operatorFull();
    }
    const delivered =
      inboxes.length && (await deliver({raw, summary, inboxes}));
    const copies = delivered + Number(forOperator);
    // Gone since RCPT. A retry would reach the name's next holder, so refuse for good.
    if (copies === 0) {
      throw unknownRecipient();
    }
    return copies * raw.length;
  };
};
