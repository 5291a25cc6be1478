import {findCode} from './finders/code.js';
import {senderOf, subjectOf} from './mime/headers.js';
import {plainTextOf, readMail} from './read.js';
import {snippetOf} from './snippet.js';

/** What an inbox row shows. Rejects with `MailLimitError` past a MIME limit. */
export const summarise = async raw => {
  const {root, parts, page, attached} = await readMail(raw);
  const subject = subjectOf(root);
  const text = page?.text || (plainTextOf(parts) ?? '');
  return {
    ...senderOf(root),
    subject,
    snippet: snippetOf(`${page?.preheader ?? ''} ${text}`),
    code: findCode(subject, text),
    hasAttachments: attached.length > 0,
  };
};
