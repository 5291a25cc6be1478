import {useEffect} from 'react';
import {POLL_IN_TROUBLE_MS, POLL_MS} from '../Config';
import {cachedInbox, checkInbox, watchInbox} from '../services/Inbox';
import {
  activeAddress,
  livingAddresses,
  selectActive,
  selectActiveIsGone,
  selectHasDevice,
  useAddresses,
} from '../stores/AddressStore';
import {useConnection} from '../stores/ConnectionStore';
import {useInboxQuery} from './useInbox';
import {statusIn, useOverview} from './useOverview';

// A failure shows as the connection's banner, and the next change tries again.
const catchUpOthers = overview =>
  Promise.allSettled(
    livingAddresses()
      .filter(address => address !== activeAddress())
      .filter(address => {
        const status = statusIn(overview, address);
        return (
          !status ||
          status.revision !== cachedInbox(address.address_id)?.revision
        );
      })
      .map(address => checkInbox(address)),
  );

/** The waiting call on the active inbox, with the poll as the net beneath it. */
export const useLiveMail = () => {
  const address = useAddresses(selectActive);
  const gone = useAddresses(selectActiveIsGone);
  const hasDevice = useAddresses(selectHasDevice);
  const {foreground, trouble, relinks} = useConnection();
  const watches = foreground && !gone;
  const refetchInterval = trouble ? POLL_IN_TROUBLE_MS : POLL_MS;

  useInboxQuery({enabled: watches, refetchInterval, notifyOnChangeProps: []});
  const overview = useOverview({
    enabled: foreground && hasDevice,
    refetchInterval,
  });

  useEffect(() => {
    if (watches) {
      const watch = new AbortController();
      watchInbox(address, watch.signal);
      return () => watch.abort();
    }
  }, [address, watches, relinks]);

  useEffect(() => {
    if (overview && !trouble) {
      catchUpOthers(overview);
    }
  }, [overview, trouble]);
};
