import {MAX_WAIT_SECONDS} from '@dewpost/rules';
import {authenticate, callerWith} from '../addresses/authenticate.js';
import {hasHungUp, whenOver} from '../http/lifetime.js';
import {SECOND} from '../units.js';
import {LIST_COLUMNS} from './columns.js';

// `messages` is null at the revisions $3 and $4, whose list is not needed.
const INBOX = callerWith(`
  a.revision,
  case when a.revision in ($3, $4) then null else array_to_json(array(
    select listed from messages m, lateral (select ${LIST_COLUMNS}) listed
    where m.address_id = a.id order by m.arrival desc
  ))::text end as messages`);

/** The inbox as JSON bytes, or null if it is at `skippedRevision`. */
const readInbox = async (context, credential, skippedRevision) => {
  const {responseCache} = context;
  const cached = responseCache.getEntry(credential.addressId);
  const {revision, messages} = await authenticate(context, credential, INBOX, [
    skippedRevision,
    cached?.revision,
  ]);
  if (revision === skippedRevision) {
    return null;
  }
  if (revision === cached?.revision) {
    return cached.bytes;
  }
  const json = `{"revision":${revision},"messages":${messages}}`;
  return responseCache.storeJson(credential.addressId, revision, json);
};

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
      const bytes = await readInbox(
        context,
        credential,
        mayWait ? after : null,
      );
      if (bytes) {
        return bytes;
      }
      await watch.wait(
        Math.max(Math.ceil(deadline - performance.now()), 0) + 1,
      );
    }
  } finally {
    watch.stop();
  }
};
