import {AccessibilityInfo} from 'react-native';
import {senderOf, subjectOf} from '../Format';
import i18n from '../I18n';
import {activeAddress} from '../stores/AddressStore';
import {inForeground} from '../stores/ConnectionStore';
import {useInboxView} from '../stores/InboxViewStore';
import {showToast} from '../stores/ToastStore';
import {host} from './Host';
import {showMessage} from './Navigator';
import {raisesLocalNotices} from './Notices';
import {whenSaved} from './PlainStorage';

const raiseNotice = ({address_id}, message) =>
  host.notices.show({
    id: message.id,
    title: senderOf(message),
    body: subjectOf(message),
    channelName: i18n.t('notices.channel'),
    data: {address_id, message_id: message.id},
  });

const tellInApp = ({address_id}, message) => {
  const text = i18n.t('notices.newMail', {sender: senderOf(message)});
  if (
    useInboxView.getState().views > 0 &&
    activeAddress().address_id === address_id
  ) {
    AccessibilityInfo.announceForAccessibility(text);
  } else {
    showToast(text, {
      icon: 'mail',
      action: {
        label: i18n.t('action.open'),
        onPress: () => showMessage(address_id, message.id),
      },
    });
  }
};

/** A mail is new only until it is in the cached inbox, so it is told once. */
export const announceArrivals = async (address, messages, {firstCheck}) => {
  if (messages.length === 0) {
    return;
  }
  if (inForeground()) {
    if (!firstCheck) {
      tellInApp(address, messages[0]);
    }
  } else if (raisesLocalNotices()) {
    await whenSaved();
    for (const message of [...messages].reverse()) {
      await raiseNotice(address, message);
    }
  }
};
