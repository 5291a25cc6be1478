import {headersOf, senderOf, subjectOf} from '../mail/mime/headers.js';
import {splitMail} from '../mail/mime/split.js';
import {storable} from '../mail/text.js';
import {KIB} from '../units.js';

// Little enough that reading it needs no time limit.
const HEADER_BYTES = 32 * KIB;

const rootOf = async raw => {
  const start = raw.toString('latin1', 0, HEADER_BYTES);
  const [headers] = start.split(/(?:^|\n)\r?\n/, 1);
  const [root] = await splitMail(Buffer.from(`${headers}\n\n`, 'latin1'));
  return root;
};

/** The row of a mail that could not be parsed, from its headers alone. */
export const summariseHeaders = async raw => {
  const root = await rootOf(raw);
  return {
    ...senderOf(root),
    subject: subjectOf(root),
    snippet: '',
    code: null,
    hasAttachments: false,
  };
};

export const renderAsSource = async raw => ({
  text: storable(raw.toString()),
  html: null,
  link: null,
  link_purpose: null,
  headers: headersOf(await rootOf(raw)),
  unreadable: true,
  attachments: [],
});
