import {callService} from '../callService.js';
import {forgetPushToken} from './store.js';

/** Tells a device of a stored mail. Nothing waits for it. */
export const pushArrival = (context, token, {from, fromName, subject}) => {
  const {pushSender, background, settings, db} = context;
  if (!pushSender || !token) {
    return;
  }
  background.run('push', async () => {
    const outcome = await callService(settings.SERVICE_SECONDS, () =>
      pushSender.send(token, {sender: fromName || from, subject}),
    );
    if (outcome?.dead) {
      await forgetPushToken(db, token);
    }
  });
};
