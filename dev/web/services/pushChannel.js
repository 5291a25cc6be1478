import {phone} from '../phone/state.js';
import {onNoticeTap} from '../phone/tray.js';

const {pushToken} = phone;

/** The app's end of the stand-in. The frame collects what the server pushes. */
export const pushChannel = {
  register: async () =>
    pushToken.set(pushToken.get() ?? `preview-${crypto.randomUUID()}`),
  onToken: listener => pushToken.subscribe(() => listener(pushToken.get())),
  onOpen: listener => onNoticeTap('push', listener),
};
