import {livingAddresses} from '../stores/AddressStore';
import {checkInboxes} from './Inbox';
import {raisesLocalNotices} from './Notices';
import {whenSaved} from './PlainStorage';
import {loadSecrets, loadSettings} from './Startup';

const checkAll = async () => {
  await loadSettings();
  if (!raisesLocalNotices()) {
    return;
  }
  await loadSecrets();
  await checkInboxes(livingAddresses());
  await whenSaved();
};

/** The periodic task. With no screen to show a failure on, the next run retries. */
export const checkInBackground = () => checkAll().catch(() => {});
