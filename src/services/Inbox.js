import {CALL_TIMEOUT_MS, RETRY_MS, WAIT_SECONDS} from '../Config';
import {livingAddress} from '../stores/AddressStore';
import {useConnection} from '../stores/ConnectionStore';
import {useInboxView} from '../stores/InboxViewStore';
import {announceArrivals} from './Arrivals';
import {callAs} from './Calls';
import {keys, queryClient} from './Queries';
import {pause} from './Timing';

export const cachedInbox = addressId =>
  queryClient.getQueryData(keys.inbox(addressId));

/** Keeps each unchanged message's object, so that its row does not render. */
const reuseUnchanged = (cached, fresh) => {
  const known = new Map(cached?.messages.map(message => [message.id, message]));
  const messages = fresh.messages.map(message =>
    known.get(message.id)?.read === message.read
      ? known.get(message.id)
      : message,
  );
  const isSame =
    cached?.revision === fresh.revision &&
    cached.messages.length === messages.length &&
    messages.every((message, index) => message === cached.messages[index]);
  return isSame ? cached : {revision: fresh.revision, messages};
};

// The library's own sharing goes by position, which a new first row shifts.
queryClient.setQueryDefaults(['inbox'], {
  ...queryClient.getQueryDefaults(['inbox']),
  structuralSharing: reuseUnchanged,
});

const arrivalsIn = (fresh, cached) =>
  fresh.messages.filter(
    ({id, read}) =>
      !read &&
      !cached?.messages.some(known => known.id === id) &&
      !useInboxView.getState().hiddenIds.includes(id),
  );

/** Fetches an inbox into the cache, and tells the user of what is new in it. */
export const checkInbox = async (address, call) => {
  const {address_id} = address;
  const before = cachedInbox(address_id);
  const fresh = await callAs(address, {
    url: '/v1/messages',
    expects: 'messages',
    ...call,
  });
  const cached = cachedInbox(address_id);
  // Only an overtaken answer is old: a restored backup also lowers the revision.
  if (cached !== before && cached?.revision > fresh.revision) {
    return cached;
  }
  if (livingAddress(address_id)) {
    queryClient.setQueryData(keys.inbox(address_id), fresh);
    await announceArrivals(address, arrivalsIn(fresh, cached), {
      firstCheck: !cached,
    });
  }
  return cachedInbox(address_id) ?? fresh;
};

/** A failure shows as the connection's banner, and holds up no other inbox. */
export const checkInboxes = addresses =>
  Promise.allSettled(addresses.map(address => checkInbox(address)));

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
