import {livingAddresses} from '../stores/AddressStore';
import {checkInbox} from './Inbox';
import {raisesLocalNotices} from './Notices';
import {whenSaved} from './SavedState';
import {loadSecrets, loadSettings} from './Startup';

/** The periodic task. With no screen to show a failure on, the next run retries. */
export const checkInBackground = async () => {
  await loadSettings();
  if (!raisesLocalNotices()) {
    return;
  }
  await loadSecrets();
  await Promise.allSettled(
    livingAddresses().map(address => checkInbox(address)),
  );
  await whenSaved();
};
