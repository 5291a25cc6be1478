import {backstage} from '../backstage.js';
import {phone} from '../phone/state.js';
import {postPush} from '../phone/tray.js';

let seen = Infinity;

const takeNewPushes = async signal => {
  const {pushes} = await backstage.get('/dev/pushes', {signal});
  const fresh = pushes.slice(seen);
  seen = pushes.length;
  return fresh;
};

/** What was pushed while the app was in the foreground shows no notice. */
export const skipPushes = () => takeNewPushes();

/** Shows what the server has handed its push sender for this phone since. */
export const showPushes = async ({signal}) => {
  // A push waits for a phone that is offline.
  const fresh = phone.connected.get() ? await takeNewPushes(signal) : [];
  if (phone.hasPush.get() && phone.permission.get() === 'allowed') {
    fresh
      .filter(({token}) => token === phone.pushToken.get())
      .forEach(({payload}) => postPush(payload));
  }
  return seen;
};
