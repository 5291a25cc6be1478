import {livingAddress, livingAddresses} from '../stores/AddressStore';
import {host} from './Host';
import {cachedInbox, checkInboxes} from './Inbox';
import {showMessage, showTab} from './Navigator';

const openLocalNotice = ({address_id, message_id}) =>
  livingAddress(address_id)
    ? showMessage(address_id, message_id)
    : showTab('Inbox');

// A push names no id, so the newest mail with its sender and subject is meant.
const openPush = async ({sender, subject}) => {
  showTab('Inbox');
  await checkInboxes(livingAddresses());
  const [newest] = livingAddresses()
    .flatMap(({address_id}) =>
      (cachedInbox(address_id)?.messages ?? []).map(message => ({
        ...message,
        address_id,
      })),
    )
    .filter(
      mail =>
        (mail.from_name || mail.from) === sender && mail.subject === subject,
    )
    .sort((a, b) => Date.parse(b.received_at) - Date.parse(a.received_at));
  if (newest) {
    showMessage(newest.address_id, newest.id);
  }
};

export const followNoticeTaps = () => {
  const stops = [
    host.notices.onOpen(openLocalNotice),
    host.pushChannel?.onOpen(openPush),
  ];
  return () => stops.forEach(stop => stop?.());
};
