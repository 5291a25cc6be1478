import {useEffect} from 'react';
import {POLL_IN_TROUBLE_MS, POLL_MS} from '../Config';
import {cachedInbox, checkInboxes} from '../services/Inbox';
import {watchInbox} from '../services/InboxWatch';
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

const catchUpOthers = overview =>
  checkInboxes(
    livingAddresses()
      .filter(address => address !== activeAddress())
      .filter(address => {
        const status = statusIn(overview, address);
        return (
          !status ||
          status.revision !== cachedInbox(address.address_id)?.revision
        );
      }),
  );

/** The waiting call on the active inbox, with the poll as the net beneath it. */
export const useLiveMail = () => {
  const address = useAddresses(selectActive);
  const gone = useAddresses(selectActiveIsGone);
  const hasDevice = useAddresses(selectHasDevice);
  const {foreground, trouble, relinks} = useConnection();
  const watches = foreground && !gone;
  const inTrouble = Boolean(trouble);
  const refetchInterval = inTrouble ? POLL_IN_TROUBLE_MS : POLL_MS;

  useInboxQuery({enabled: watches, refetchInterval, notifyOnChangeProps: []});
  const overview = useOverview({
    enabled: foreground && hasDevice,
    refetchInterval,
  });

  // Whatever failed another call may have left the waiting one hanging.
  useEffect(() => {
    if (watches) {
      const watch = new AbortController();
      watchInbox(address, watch.signal);
      return () => watch.abort();
    }
  }, [address, watches, relinks, inTrouble]);

  useEffect(() => {
    if (overview && foreground && !inTrouble) {
      catchUpOthers(overview);
    }
  }, [overview, foreground, inTrouble]);
};
