import libmime from 'libmime';
import {safeFilename} from '../filename.js';
import {bytesOf} from './decode.js';

const USUAL_NAMES = {
  'application/ics': 'event.ics',
  'application/ms-tnef': 'winmail.dat',
  'application/pgp-signature': 'signature.asc',
  'application/vnd.ms-tnef': 'winmail.dat',
  'message/delivery-status': 'delivery-status.txt',
  'message/global': 'message.eml',
  'message/rfc822': 'message.eml',
  'text/calendar': 'event.ics',
  'text/rfc822-headers': 'headers.txt',
};

// Read receipts and other reports are text, though no list of types says so.
const extensionOf = type => {
  const known = libmime.detectExtension(type);
  return known === 'bin' && /^(?:text|message)\//.test(type) ? 'txt' : known;
};

const nameOf = ({node, type, number}) => {
  const given = safeFilename(node.filename || '');
  if (!given) {
    return USUAL_NAMES[type] ?? `attachment-${number}.${extensionOf(type)}`;
  }
  // Mail programs name a forwarded mail by its bare subject.
  const isBare = type === 'message/rfc822' && !/\.eml$/i.test(given);
  return isBare ? safeFilename(`${given}.eml`) : given;
};

export const fileOf = part => ({
  filename: nameOf(part),
  contentType: part.type,
  content: bytesOf(part),
});
