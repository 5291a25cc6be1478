import nodemailer from 'nodemailer';
import {isLoopback} from '../limits/clients.js';
import {SECOND} from '../units.js';

export const createRelay = ({RELAY_URL, MX_HOST, SERVICE_SECONDS}) => {
  const {password, hostname} = new URL(RELAY_URL);
  const timeout = SERVICE_SECONDS * SECOND;
  return nodemailer.createTransport({
    url: RELAY_URL,
    name: MX_HOST,
    // Left to itself, the library logs in over plain text when STARTTLS is missing.
    requireTLS: password !== '' && !isLoopback(hostname),
    connectionTimeout: timeout,
    greetingTimeout: timeout,
    // A relay may scan a large mail for a while before it answers.
    socketTimeout: 5 * timeout,
  });
};
