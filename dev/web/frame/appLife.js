import {flushSync} from 'react-dom';
import {returnToForeground} from '../phone/foreground.js';
import {phone} from '../phone/state.js';
import {skipPushes} from './pushes.js';

export const APP_FRAME = 'app';

export const openApp = () => phone.appOpen.set(true);

export const closeApp = async () => {
  await skipPushes();
  phone.appOpen.set(false);
};

/** Makes a change that the app can meet only at a cold start. */
export const restartApp = change => {
  flushSync(() => phone.appOpen.set(false));
  change();
  openApp();
};

/** On a phone, whoever changes something outside the app then returns to it. */
export const returnToApp = async () => {
  const frame = window.frames[APP_FRAME];
  if (frame) {
    await returnToForeground(frame.document);
  }
};
