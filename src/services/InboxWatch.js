import {CALL_TIMEOUT_MS, RETRY_MS, WAIT_SECONDS} from '../Config';
import {useConnection} from '../stores/ConnectionStore';
import {cachedInbox, checkInbox} from './Inbox';
import {pause} from './Timing';

const waitingCall = after => ({
  params: {after, wait: WAIT_SECONDS},
  timeout: WAIT_SECONDS * 1000 + CALL_TIMEOUT_MS,
  // A proxy may cut it on a good connection; the plain call after it decides.
  quiet: true,
});

/** Holds a waiting call open on the inbox until the signal aborts. */
export const watchInbox = async (address, signal) => {
  let misses = 0;
  let failed = false;
  while (!signal.aborted) {
    const known = cachedInbox(address.address_id);
    const waits = known && !failed && !useConnection.getState().trouble;
    const startedAt = Date.now();
    const inbox = await checkInbox(address, {
      signal,
      ...(waits && waitingCall(known.revision)),
    }).catch(() => null);
    failed = !inbox;
    // A stopping server answers early with no news, which must not spin.
    const cutShort =
      waits && inbox === known && Date.now() - startedAt < RETRY_MS.longest;
    if (failed || cutShort) {
      const longest = Math.min(RETRY_MS.first * 2 ** misses, RETRY_MS.longest);
      misses += 1;
      await pause(longest * (0.5 + Math.random() / 2), signal);
    } else if (waits) {
      misses = 0;
    }
  }
};
