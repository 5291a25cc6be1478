import {randomUUID} from 'node:crypto';
import {render} from '../../../src/mail/render.js';
import {summarise} from '../../../src/mail/summarise.js';

/** A one-pixel GIF, in base64. */
export const PIXEL = 'R0lGODlhAQABAIAAAAAAAP///ywAAAAAAQABAAACAUwAOw==';

export const part = (type, body, ...headers) =>
  [`Content-Type: ${type}`, ...headers, '', body].join('\r\n');

export const multipart = (subtype, ...parts) => {
  const boundary = randomUUID();
  const body = parts.map(each => `--${boundary}\r\n${each}\r\n`).join('');
  return part(
    `multipart/${subtype}; boundary=${boundary}`,
    `${body}--${boundary}--\r\n`,
  );
};

export const image = (
  id,
  {type = 'image/gif', data = PIXEL, headers = []} = {},
) =>
  part(
    type,
    data,
    `Content-ID: <${id}>`,
    'Content-Transfer-Encoding: base64',
    ...headers,
  );

export const plain = body => part('text/plain', body);

export const html = body => part('text/html', body);

/** The summary and the full view of a mail, as one object. */
export const read = async source => {
  const raw = Buffer.from(source);
  return structuredClone({...(await summarise(raw)), ...(await render(raw))});
};

export const sanitised = async body => (await read(html(body))).html ?? '';
