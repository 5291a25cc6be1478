import {clientOf} from '../limits/clients.js';
import {createTally} from '../limits/tally.js';
import {SECOND} from '../units.js';
import {tooManyConnections} from './replies.js';

/** Admits sessions, and ends slow ones through `hangUp(session, reason)`. */
export const createPeers = ({settings, metrics}, hangUp) => {
  const perClient = createTally(settings.SMTP_CLIENT_CONNECTIONS);
  metrics.gauge('smtp_connections', 'Open SMTP sessions', perClient.total);
  const peers = new Map();
  let draining = false;

  const dismiss = session => hangUp(session, 'Server shutting down');

  return {
    onConnect: (session, callback) => {
      const client = clientOf(session.remoteAddress);
      if (!perClient.enter(client)) {
        return callback(tooManyConnections());
      }
      // The idle limit alone would let a peer stay for ever at a byte a minute.
      const deadline = setTimeout(
        () => hangUp(session, 'Too slow: no mail was completed in time'),
        settings.SMTP_MAIL_SECONDS * SECOND,
      );
      peers.set(session, {client, deadline, sending: false});
      return callback();
    },

    onClose: session => {
      const peer = peers.get(session);
      if (peers.delete(session)) {
        clearTimeout(peer.deadline);
        perClient.leave(peer.client);
      }
    },

    /** `receive` takes one mail and replies to it. Draining waits for that. */
    whileSending: async (session, receive) => {
      const peer = peers.get(session);
      peer.sending = true;
      await receive();
      peer.sending = false;
      if (draining) {
        dismiss(session);
      } else {
        peers.get(session)?.deadline.refresh();
      }
    },

    drain: () => {
      draining = true;
      peers.forEach(({sending}, session) => sending || dismiss(session));
    },
  };
};
