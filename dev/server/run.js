import {runUntilStopped} from '../../server/src/runUntilStopped.js';
import {startDevServer} from './start.js';

const greet = ({httpUrl, smtpPort, settings}, links) => {
  const {SMTP_HOST} = settings;
  const host = SMTP_HOST.includes(':') ? `[${SMTP_HOST}]` : SMTP_HOST;
  const smtpUrl = `smtp://${host}:${smtpPort}`;
  const places = Object.entries({...links, API: httpUrl, SMTP: smtpUrl});
  return [
    '',
    'Dewpost is running. Ctrl-C stops it.',
    '',
    ...places.map(([label, url]) => `  ${label.padEnd(9)}${url}`),
    '',
    'Send a mail, with your address in place of ADDRESS:',
    '',
    `  printf 'From: you@example.com\\r\\nSubject: Your code is 482913\\r\\n\\r\\nHello\\r\\n' | curl -sS ${smtpUrl} --mail-from you@example.com -T - --mail-rcpt ADDRESS`,
    '',
  ].join('\n');
};

/**
 * Runs the dev server until Ctrl-C and prints where it is. `startBeside(server)`
 * may start more, and gives `{links: {label: url}, close}`. A `StartupError`
 * from either ends the process with its one sentence.
 */
export const runDevServer = startBeside =>
  runUntilStopped(async () => {
    const server = await startDevServer();
    const beside = await startBeside?.(server);
    console.log(greet(server, beside?.links));
    return {close: () => Promise.all([beside?.close(), server.close()])};
  });
