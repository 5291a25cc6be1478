import {useCallback, useMemo} from 'react';
import {useFocusEffect} from '@react-navigation/native';
import {useMutation, useQuery} from '@tanstack/react-query';
import {checkInbox} from '../services/Inbox';
import {invalidate, keys} from '../services/Queries';
import {selectActive, useAddresses} from '../stores/AddressStore';
import {useInboxView} from '../stores/InboxViewStore';
import {showFailure} from '../stores/ToastStore';

/** The active address's inbox. Only `useLiveMail` has it fetched. */
export const useInboxQuery = options => {
  const address = useAddresses(selectActive);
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
  const {mutate, isPending} = useMutation({
    mutationFn: () => checkInbox(address),
    onSuccess: () => invalidate(keys.overview),
    onError: showFailure,
  });
  return {refresh: mutate, refreshing: isPending};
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
