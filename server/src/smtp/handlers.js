import {RateLimiterMemory} from 'rate-limiter-flexible';
import {createByteBudget} from '../limits/byteBudget.js';
import {clientOf} from '../limits/clients.js';
import {HOUR, MIB, SECOND} from '../units.js';
import {createAcceptor} from './accept.js';
import {collect} from './collect.js';
import {createRouter} from './recipients.js';
import {overHourlyBytes, replyWith} from './replies.js';

/** The library's callbacks for MAIL, RCPT and DATA. */
export const createHandlers = (context, peers) => {
  const {settings, metrics} = context;
  const route = createRouter(context);
  const accept = createAcceptor(context);
  const budget = createByteBudget(settings);
  metrics.gauge('smtp_buffered_bytes', 'Mail on its way in', budget.total);
  const hourlyBytes = new RateLimiterMemory({
    points: settings.SMTP_CLIENT_MIB_PER_HOUR * MIB,
    duration: HOUR / SECOND,
  });

  const receive = async (stream, {envelope, remoteAddress}) => {
    const recipients = envelope.rcptTo.map(({address, addressId}) => ({
      recipient: address,
      addressId,
    }));
    const share = budget.open();
    try {
      const bytes = await accept(await collect(stream, share), recipients);
      await hourlyBytes.penalty(clientOf(remoteAddress), bytes);
    } finally {
      share.release();
    }
  };

  return {
    onMailFrom: async (sender, {remoteAddress}, callback) => {
      const used = await hourlyBytes.get(clientOf(remoteAddress));
      callback(used?.remainingPoints === 0 ? overHourlyBytes() : null);
    },

    onRcptTo: (recipient, session, callback) => {
      // From here on the mail belongs to this id, whoever holds the name later.
      const routed = route(recipient.address).then(
        id => (recipient.addressId = id),
      );
      replyWith(context, metrics.recipients, routed, callback);
    },

    onData: (stream, session, callback) =>
      peers.whileSending(session, () =>
        replyWith(context, metrics.mails, receive(stream, session), callback),
      ),
  };
};
