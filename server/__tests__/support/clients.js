import assert from 'node:assert/strict';
import {withClient} from '../../src/db/connect.js';
import {asAddress, createAddress, createApi} from './api.js';
import {connectSmtp, sendMail} from './smtp.js';

/** Ways to talk to a running server and its database. */
export const clientsOf = ({httpUrl, smtpPort, metricsUrl}, databaseUrl) => ({
  api: createApi(httpUrl),
  createAddress: wish => createAddress(httpUrl, wish),
  /** Calls this server as an address that any server issued. */
  as: ({address_id, secret, email}) =>
    asAddress(httpUrl, {address_id, secret, email}),
  connectSmtp: () => connectSmtp(smtpPort),
  send: (to, raw) => sendMail(smtpPort, to, raw),

  /** Sends a mail that must be accepted, and gives its row in the list. */
  deliver: async (address, raw) => {
    const {code, text} = await sendMail(smtpPort, address.email, raw);
    assert.equal(code, 250, text);
    return (await address.messages())[0];
  },

  /** The SMTP reply code that a mail to each address gets. */
  replyCodes: (...addresses) =>
    Promise.all(
      addresses.map(async ({email}) => (await sendMail(smtpPort, email)).code),
    ),

  sql: (text, values) =>
    withClient(
      databaseUrl,
      async client => (await client.query(text, values)).rows,
    ),

  metric: async name => {
    const lines = (await (await fetch(metricsUrl)).text()).split('\n');
    const found = lines.find(line => line.startsWith(`dewpost_${name} `));
    return Number(found?.split(' ').at(-1) ?? 0);
  },
});
