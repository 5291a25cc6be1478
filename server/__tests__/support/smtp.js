import {connect} from 'node:net';
import {createInterface} from 'node:readline';

export const plainMail = ({
  subject = 'Hello',
  from = 'Acme <hello@acme.example>',
  body = 'Good morning.',
} = {}) => `From: ${from}\r\nSubject: ${subject}\r\n\r\n${body}\r\n`;

/** A raw SMTP session. Each reply is `{code, text}`, with code 0 once it is closed. */
export const connectSmtp = async port => {
  const socket = connect({port, host: '127.0.0.1', noDelay: true});
  const reader = createInterface({input: socket, crlfDelay: Infinity});
  const lines = reader[Symbol.asyncIterator]();
  [socket, reader].forEach(source => source.on('error', () => {}));

  const reply = async (above = '') => {
    const {value: line = '0'} = await lines.next().catch(() => ({}));
    return line[3] === '-'
      ? reply(`${above}${line}\n`)
      : {code: Number(line.slice(0, 3)), text: above + line};
  };
  const say = line => {
    socket.write(`${line}\r\n`);
    return reply();
  };

  /** Goes as far as DATA, and gives the reply to each RCPT. */
  const begin = async recipients => {
    await say('EHLO sender.example');
    await say('MAIL FROM:<bounce@sender.example>');
    const replies = [];
    for (const recipient of [recipients].flat()) {
      replies.push(await say(`RCPT TO:<${recipient}>`));
    }
    await say('DATA');
    return replies;
  };

  /** Sends a mail that ends in a line break, and gives the reply. */
  const finish = raw => {
    const bytes = Buffer.from(raw).toString('latin1');
    socket.write(bytes.replace(/(^|\r\n)\./g, '$1..'), 'latin1');
    return say('.');
  };

  return {socket, greeting: await reply(), reply, say, begin, finish};
};

/** The reply to DATA, or to RCPT if all were refused, with each RCPT's code. */
export const sendMail = async (port, to, raw = plainMail()) => {
  const session = await connectSmtp(port);
  const replies = await session.begin(to);
  const recipients = replies.map(({code}) => code);
  const last = recipients.includes(250)
    ? await session.finish(raw)
    : replies[0];
  session.socket.end('QUIT\r\n');
  return {...last, recipients};
};
