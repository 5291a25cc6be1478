import {once} from 'node:events';
import {buffer} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {render} from '../../src/mail/render.js';

/** The operator's SMTP server. It wants a login, and defers mail while `refusing`. */
export const startRelay = async () => {
  const relay = {mails: [], refusals: 0, refusing: false};
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    onAuth: ({username, password}, session, callback) =>
      callback(null, {user: password === 'p@ss' && username}),
    onData: async (stream, {envelope}, callback) => {
      const raw = await buffer(stream);
      const mail = {raw, ...(await render(raw))};
      if (relay.refusing) {
        relay.refusals += 1;
        return callback(new Error('Later'));
      }
      relay.mails.push({
        ...mail,
        recipients: envelope.rcptTo.map(({address}) => address),
      });
      return callback();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(relay, {
    url: `smtp://dewpost:p%40ss@127.0.0.1:${smtp.server.address().port}`,
    close: () => new Promise(resolve => smtp.close(resolve)),
  });
};
