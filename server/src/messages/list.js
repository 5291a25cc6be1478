import {MAX_WAIT_SECONDS} from '@dewpost/rules';
import {authenticate, callerWith} from '../addresses/authenticate.js';
import {hasHungUp, whenOver} from '../http/lifetime.js';
import {SECOND} from '../units.js';
import {LIST_COLUMNS} from './columns.js';

// No list is built for the revision that the caller is about to wait on.
const INBOX = callerWith(`
  a.revision,
  case when a.revision is distinct from $3 then array_to_json(array(
    select listed from messages m, lateral (select ${LIST_COLUMNS}) listed
    where m.address_id = a.id order by m.arrival desc
  ))::text end as messages`);

/**
 * The inbox as JSON, once its revision is not `after` or `seconds` have passed.
 * A wait holds no database connection, and ends when the caller hangs up.
 */
export const listMessages = async (
  context,
  credential,
  {after, seconds, reply},
) => {
  const {inboxes} = context;
  const deadline =
    performance.now() + Math.min(seconds, MAX_WAIT_SECONDS) * SECOND;
  const watch = inboxes.watch(credential.addressId);
  whenOver(reply, watch.interrupt);
  try {
    while (true) {
      const mayWait =
        performance.now() < deadline &&
        inboxes.allowsWaits() &&
        !hasHungUp(reply);
      const {revision, messages} = await authenticate(
        context,
        credential,
        INBOX,
        [mayWait ? after : null],
      );
      if (messages) {
        return `{"revision":${revision},"messages":${messages}}`;
      }
      await watch.wait(
        Math.max(Math.ceil(deadline - performance.now()), 0) + 1,
      );
    }
  } finally {
    watch.stop();
  }
};
