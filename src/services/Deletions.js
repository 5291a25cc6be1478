import {TOAST_MS} from '../Config';
import i18n from '../I18n';
import {onLeave} from '../stores/ConnectionStore';
import {useInboxView} from '../stores/InboxViewStore';
import {hideToast, showFailure, showToast} from '../stores/ToastStore';
import {callAs, unlessGone} from './Calls';
import {failure} from './Failure';
import {messageUrl} from './Messages';
import {keys, queryClient} from './Queries';

// By message id: the deletes that the server has not been told of yet.
const undoable = new Map();

const unhide = messageId =>
  useInboxView.setState(({hiddenIds}) => ({
    hiddenIds: hiddenIds.filter(id => id !== messageId),
  }));

const take = messageId => {
  const deletion = undoable.get(messageId);
  undoable.delete(messageId);
  clearTimeout(deletion?.timer);
  return deletion;
};

const commit = async messageId => {
  const {address} = take(messageId);
  try {
    await callAs(address, {method: 'delete', url: messageUrl(messageId)}).catch(
      unlessGone,
    );
    queryClient.setQueryData(
      keys.inbox(address.address_id),
      inbox =>
        inbox && {
          ...inbox,
          messages: inbox.messages.filter(({id}) => id !== messageId),
        },
    );
  } catch (cause) {
    unhide(messageId);
    showFailure(failure('delete_failed', {cause}));
  }
};

// Timers stop in the background, and the app may never come back.
onLeave(() => {
  if (undoable.size > 0) {
    hideToast();
    [...undoable.keys()].forEach(commit);
  }
});

/** Hides a message at once, and deletes it when Undo is no longer offered. */
export const deleteMessage = (address, messageId) => {
  take(messageId);
  useInboxView.setState(({hiddenIds}) => ({
    hiddenIds: [...hiddenIds, messageId],
  }));
  showToast(i18n.t('inbox.deleted'), {
    icon: 'trash',
    action: {
      label: i18n.t('action.undo'),
      onPress: () => take(messageId) && unhide(messageId),
    },
  });
  undoable.set(messageId, {
    address,
    timer: setTimeout(() => commit(messageId), TOAST_MS.long),
  });
};
