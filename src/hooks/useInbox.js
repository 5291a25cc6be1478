import {useCallback, useMemo, useState} from 'react';
import {useFocusEffect} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {checkInbox} from '../services/Inbox';
import {invalidate, keys} from '../services/Queries';
import {
  selectActive,
  selectActiveIsGone,
  useAddresses,
} from '../stores/AddressStore';
import {useInboxView} from '../stores/InboxViewStore';
import {showFailure} from '../stores/ToastStore';

/** The active address's inbox. Only `useLiveMail` has it fetched. */
export const useInboxQuery = options => {
  const address = useAddresses(selectActive);
  // An observer holds on to a removed query's mail until it renders again.
  useAddresses(selectActiveIsGone);
  return useQuery({
    queryKey: keys.inbox(address.address_id),
    queryFn: ({signal}) => checkInbox(address, {signal}),
    enabled: false,
    ...options,
  });
};

/** Undefined until the inbox has been loaded once. */
export const useMessages = () => {
  const {data} = useInboxQuery();
  const hiddenIds = useInboxView(view => view.hiddenIds);
  return useMemo(
    () => data?.messages.filter(({id}) => !hiddenIds.includes(id)),
    [data, hiddenIds],
  );
};

export const useUnreadCount = () =>
  useMessages()?.filter(message => !message.read).length ?? 0;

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
