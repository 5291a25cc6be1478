import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMutation, useQuery} from '@tanstack/react-query';
import {ErrorCode} from '@dewpost/rules';
import {cachedInbox} from '../services/Inbox';
import {fetchMessage, markRead, saveFile} from '../services/Messages';
import {keys} from '../services/Queries';
import {selectLiving, useAddresses} from '../stores/AddressStore';
import {showFailure, showToast} from '../stores/ToastStore';

/** `summary` is the list's row, which stands in until `message` has loaded. */
export const useMessage = ({addressId, messageId}) => {
  const address = useAddresses(state =>
    selectLiving(state).find(held => held.address_id === addressId),
  );
  const listed = cachedInbox(addressId)?.messages.find(
    ({id}) => id === messageId,
  );
  const {data, error, refetch} = useQuery({
    queryKey: [...keys.opened(addressId), messageId],
    queryFn: ({signal}) => fetchMessage(address, messageId, signal),
    enabled: Boolean(address),
    // A mail never changes, so only one that has left the list is asked for again.
    staleTime: listed ? Infinity : 0,
  });
  const gone = !address || error?.code === ErrorCode.NOT_FOUND;
  return gone
    ? {gone}
    : {address, message: data, summary: listed ?? data, error, retry: refetch};
};

export const useMarkRead = ({address, message, summary}) => {
  const unreadId = message && !summary.read && message.id;
  // A failure leaves the row unread, which is all that it needs to say.
  const {mutate} = useMutation({mutationFn: id => markRead(address, id)});
  useEffect(() => {
    if (unreadId) {
      mutate(unreadId);
    }
  }, [unreadId, mutate]);
};

export const useSaveFile = (address, file) => {
  const {t} = useTranslation();
  const [progress, setProgress] = useState(0);
  const {mutate, isPending, isError} = useMutation({
    mutationFn: () => saveFile(address, file, setProgress),
    onSuccess: saved => saved && showToast(t('message.saved')),
    onError: showFailure,
    onSettled: () => setProgress(0),
  });
  return {save: mutate, saving: isPending, failed: isError, progress};
};
