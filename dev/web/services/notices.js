import {returnToForeground} from '../phone/foreground.js';
import {phone} from '../phone/state.js';
import {onNoticeTap, postNotice} from '../phone/tray.js';

const isAllowed = () => phone.permission.get() === 'allowed';

export const notices = {
  permission: async () => isAllowed(),
  request: async () => {
    if (phone.permission.get() === 'unasked') {
      phone.permission.set('allowed');
    }
    return isAllowed();
  },
  openSettings: async () => {
    // eslint-disable-next-line no-alert -- the browser's dialog plays the system's settings
    const allowed = window.confirm(
      'System settings: allow Dewpost to send notifications?',
    );
    phone.permission.set(allowed ? 'allowed' : 'refused');
    await returnToForeground();
  },
  show: async ({id, title, body, data}) => {
    if (isAllowed()) {
      postNotice({id, source: 'local', title, body, data});
    }
  },
  onOpen: listener => onNoticeTap('local', listener),
  clear: async () => phone.tray.set([]),
};
