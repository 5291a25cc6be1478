import {randomBytes} from 'node:crypto';
import {plainMail, sendMail} from '../../server/__tests__/support/smtp';
import {startApp} from './app';
import {unreachable} from './faults';
import {phone, storedAddresses} from './phone';
import {callServer, issueReceipt, smtpPort} from './server';
import {pass, settle} from './time';
import {tap, type} from './user';
import {ANY, wire} from './wire';

/** Sends over SMTP. `mail` is `{from, subject, body}`, or the mail's bytes. */
export const mailTo = async ({email}, mail) => {
  const raw = Buffer.isBuffer(mail) ? mail : plainMail(mail);
  expect(await sendMail(smtpPort, email, raw)).toMatchObject({code: 250});
  await settle();
};

export const goOffline = () =>
  settle(() => {
    wire.spoil(ANY, unreachable);
    phone.events.emit('link', false);
  });

export const goOnline = () =>
  settle(() => {
    wire.mend();
    phone.events.emit('link', true);
  });

/** Moves the server's clock, and gives a running app one poll to notice. */
export const passDays = async days => {
  await callServer('POST /dev/clock', {body: {advance_days: days}});
  await pass(10);
};

/** A first launch. Gives the address with its secret. */
export const startFree = async () => {
  await startApp();
  return storedAddresses()[0];
};

/** A first launch with a week of Premium. Gives its addresses; the last is active. */
export const startPremium = async (count = 1) => {
  phone.receipt = await issueReceipt();
  await startApp();
  for (let held = 1; held < count; held += 1) {
    await tap('Add address', 'Random address');
  }
  return storedAddresses();
};

/** A name that no other test holds. */
export const freeName = () => `u${randomBytes(5).toString('hex')}`;

export const addCustomAddress = async email => {
  await tap('Add address', 'Custom address');
  await type('Name', email);
  await tap('Create');
};
