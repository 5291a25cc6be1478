import {CODE_MINUTES, codeMail, randomCode} from '../samples/codeMail.js';

const normalEmail = email => email.trim().toLowerCase();

/** The back end of the panel's sign-up form. */
export const createSignUp = ({sendMail, now = Date.now}) => {
  const waiting = new Map();
  return {
    mailCode: async email => {
      const address = normalEmail(email);
      const code = randomCode();
      await sendMail({...codeMail(code), to: {address}});
      waiting.set(address, {code, expiresAt: now() + CODE_MINUTES * 60_000});
    },

    /** Uses the code up and answers null, or answers why it is refused. */
    redeem: (email, code) => {
      const address = normalEmail(email);
      const sent = waiting.get(address);
      if (!sent || now() > sent.expiresAt) {
        return 'That code has expired. Ask for a new one.';
      }
      if (code.replace(/[\s-]/g, '') !== sent.code) {
        return 'That is not the code in the newest mail.';
      }
      waiting.delete(address);
      return null;
    },
  };
};
