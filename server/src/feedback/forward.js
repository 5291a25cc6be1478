import {createRelay} from './relay.js';

// Claiming also books the retry: after 1, 2, 4… minutes, and at most about 4 hours.
const CLAIM_NEXT = `
  update feedback set attempts = attempts + 1,
    forward_at = $1::timestamptz + interval '1 minute' * 2 ^ least(attempts, 8)
  where id = (
    select id from feedback where forward_at <= $1
    order by forward_at limit 1 for update skip locked
  ) returning id, body, app_version, mail, created_at`;

const contentOf = ({body, app_version: version, mail}) =>
  mail
    ? {
        subject: 'Dewpost: mail to postmaster or abuse',
        text: 'The mail is attached as it was received.',
        attachments: [
          // Opaque, so that a malformed mail cannot make the relay refuse ours.
          {
            filename: 'received.eml',
            contentType: 'application/octet-stream',
            content: mail,
          },
        ],
      }
    : {
        subject: 'Dewpost feedback',
        text: version ? `${body}\n\nApp version: ${version}` : body,
      };

/** Mails the operator what is due, if a relay is set. It stops at the first failure. */
export const forwardFeedback = async ({db, clock, settings}, signal) => {
  const {RELAY_URL, OPERATOR_EMAIL, MX_HOST} = settings;
  if (!RELAY_URL) {
    return;
  }
  const relay = createRelay(settings);
  while (!signal?.aborted) {
    const feedback = await db.row(CLAIM_NEXT, [clock.now()]);
    if (!feedback) {
      return;
    }
    await relay.sendMail({
      ...contentOf(feedback),
      from: OPERATOR_EMAIL,
      to: OPERATOR_EMAIL,
      date: feedback.created_at,
      messageId: `<${feedback.id}@${MX_HOST}>`,
      headers: {'Auto-Submitted': 'auto-generated'},
    });
    await db.rows('update feedback set forward_at = null where id = $1', [
      feedback.id,
    ]);
  }
};

export const forwardSoon = context => {
  context.background.run('feedback', () => forwardFeedback(context));
};
