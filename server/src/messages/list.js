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

/**
 * Sends the inbox on `reply` unless it is at `skippedRevision`, and returns whether it did.
 * Bytes returned to a long poll's old stack frame would live until the next major GC.
 */
const sendInbox = async (
  context,
  credential,
  {reply, skippedRevision, shouldCache},
) => {
  const {responseCache} = context;
  const cached = responseCache.getEntry(credential.addressId);
  const {revision, messages} = await authenticate(context, credential, INBOX, [
    skippedRevision,
    cached?.revision,
  ]);
  if (revision === skippedRevision) {
    return false;
  }
  if (revision === cached?.revision) {
    reply.send(cached.bytes);
    return true;
  }
  const bytes = Buffer.from(`{"revision":${revision},"messages":${messages}}`);
  if (shouldCache) {
    responseCache.setEntry(credential.addressId, {revision, bytes});
  }
  reply.send(bytes);
  return true;
};

/**
 * Sends the inbox as JSON, once its revision is not `after` or `seconds` have passed.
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
      const isSent = await sendInbox(context, credential, {
        reply,
        skippedRevision: mayWait ? after : null,
        // A long poll's next request waits for a later revision.
        shouldCache: after === null,
      });
      if (isSent) {
        return;
      }
      await watch.wait(
        Math.max(Math.ceil(deadline - performance.now()), 0) + 1,
      );
    }
  } finally {
    watch.stop();
  }
};
