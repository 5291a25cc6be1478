import {randomUUID} from 'node:crypto';
import {extractAttachment} from '../mail/attachment.js';
import {render} from '../mail/render.js';
import {inspect} from './inspect.js';
import {toBuffer} from './toBuffer.js';

export const inspectMail = ({raw}) => inspect(toBuffer(raw));

export const extractPart = ({raw, part}) =>
  extractAttachment(toBuffer(raw), part);

/** The API's fields as JSON that is ready to send, and the part behind each id. */
export const renderMail = async ({raw}) => {
  const {attachments: files, ...content} = await render(toBuffer(raw));
  const parts = {};
  const attachments = files.map(({part, filename, contentType, size}) => {
    const id = randomUUID();
    parts[id] = part;
    return {id, filename, content_type: contentType, size_bytes: size};
  });
  return {body: JSON.stringify({...content, attachments}), parts};
};
