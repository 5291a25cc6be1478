import {once} from 'node:events';
import {MAX_MAIL_BYTES} from '@dewpost/rules';
import {SMTPServer} from 'smtp-server';
import {bind} from '../bind.js';
import {KIB, SECOND} from '../units.js';
import {createHandlers} from './handlers.js';
import {createPeers} from './peers.js';

export const MAX_RECIPIENTS = 100;
export const MAX_COMMAND_BYTES = 4 * KIB;

// The last three are the library's jokes.
const NEVER_OFFERED = ['AUTH', 'WIZ', 'SHELL', 'KILL'];

export const startSmtp = async context => {
  const {settings, certificates, log} = context;
  const peers = createPeers(context, (session, reason) =>
    [...smtp.connections]
      .find(connection => connection.session === session)
      ?.send(421, reason),
  );
  const pair = certificates.load('TLS', renewed =>
    smtp.updateSecureContext(renewed),
  );

  const smtp = new SMTPServer({
    ...pair,
    ...createHandlers(context, peers),
    onConnect: peers.onConnect,
    onClose: peers.onClose,
    name: settings.MX_HOST,
    // Without our own certificate the library would use its published key.
    disabledCommands: pair ? NEVER_OFFERED : [...NEVER_OFFERED, 'STARTTLS'],
    size: MAX_MAIL_BYTES,
    maxRecipients: MAX_RECIPIENTS,
    maxCommandLength: MAX_COMMAND_BYTES,
    maxClients: settings.SMTP_CONNECTIONS,
    socketTimeout: settings.SMTP_IDLE_SECONDS * SECOND,
    closeTimeout: 20 * SECOND,
    greetingDelay: 0,
    disableReverseLookup: true,
    lenientAddressParsing: true,
    logger: false,
  });
  smtp.on('error', err => log.debug({err}, 'SMTP connection failed'));
  await bind(settings, ['SMTP_HOST', 'SMTP_PORT'], at =>
    once(smtp.listen(at), 'listening'),
  );

  return {
    port: smtp.server.address().port,
    isListening: () => smtp.server.listening,
    close: () =>
      new Promise(resolve => {
        smtp.close(resolve);
        peers.drain();
      }),
  };
};
