import {randomUUID} from 'node:crypto';
import {extractAttachment} from '../mail/attachment.js';
import {render} from '../mail/render.js';
import {inspect} from './inspect.js';
import {toBuffer} from './toBuffer.js';
import {renderAsSource} from './unreadable.js';
import {warmUpParsers} from './warmUp.js';

await warmUpParsers();

export const inspectMail = ({raw}) => inspect(toBuffer(raw));

export const inspectMails = mails => Promise.all(mails.map(inspectMail));

export const extractPart = ({raw, part}) =>
  extractAttachment(toBuffer(raw), part);

/** The API's fields as JSON bytes, and the part behind each id. */
const toRendering = ({attachments: files, ...content}) => {
  const parts = {};
  const attachments = files.map(({part, filename, contentType, size}) => {
    const id = randomUUID();
    parts[id] = part;
    return {id, filename, content_type: contentType, size_bytes: size};
  });
  return {body: Buffer.from(JSON.stringify({...content, attachments})), parts};
};

export const renderMail = ({raw}) => render(toBuffer(raw)).then(toRendering);

export const renderSource = ({raw}) =>
  renderAsSource(toBuffer(raw)).then(toRendering);
