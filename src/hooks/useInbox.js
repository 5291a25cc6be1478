import {useCallback, useMemo, useState} from 'react';
import {useFocusEffect} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {checkInbox} from '../services/Inbox';
import {invalidate, keys} from '../services/Queries';
import {selectActive, selectIsGone, useAddresses} from '../stores/AddressStore';
import {useInboxView} from '../stores/InboxViewStore';
import {showFailure} from '../stores/ToastStore';

/** The inbox query of `address` (default: the active one). Only `useLiveMail` enables it. */
export const useInboxQuery = ({address: requestedAddress, ...options} = {}) => {
  const address = useAddresses(
    state => requestedAddress ?? selectActive(state),
  );
  // Forces a render: until then, the observer returns a removed query's data.
  useAddresses(state => selectIsGone(state, address));
  return useQuery({
    queryKey: keys.inbox(address.address_id),
    queryFn: ({signal}) => checkInbox(address, {signal}),
    enabled: false,
    ...options,
  });
};

/** Undefined until the inbox has been loaded once. */
export const useMessages = address => {
  const {data} = useInboxQuery({address});
  const hiddenIds = useInboxView(view => view.hiddenIds);
  return useMemo(
    () => data?.messages.filter(({id}) => !hiddenIds.includes(id)),
    [data, hiddenIds],
  );
};

/** Undefined until the inbox has been loaded once. */
export const useUnreadCount = address =>
  useMessages(address)?.filter(message => !message.read).length;

export const useRefresh = () => {
  const address = useAddresses(selectActive);
  // A mutation reports a turn late, by when a pulled list has snapped back.
  const [refreshing, setRefreshing] = useState(false);
  const refresh = async () => {
    setRefreshing(true);
    invalidate(keys.overview);
    await checkInbox(address).catch(showFailure);
    setRefreshing(false);
  };
  return {refresh, refreshing};
};

const countView = change =>
  useInboxView.setState(({views}) => ({views: views + change}));

/** For a screen on which new mail shows by itself, and so needs no toast. */
export const useShowsMail = () =>
  useFocusEffect(
    useCallback(() => {
      countView(1);
      return () => countView(-1);
    }, []),
  );
