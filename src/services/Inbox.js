import {livingAddress} from '../stores/AddressStore';
import {useInboxView} from '../stores/InboxViewStore';
import {announceArrivals} from './Arrivals';
import {callAs} from './Calls';
import {keys, queryClient} from './Queries';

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
