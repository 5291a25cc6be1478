import {Headers} from '@zone-eu/mailsplit';
import libmime from 'libmime';
import parseAddresses from 'nodemailer/lib/addressparser';
import {MAX_SENDER_LENGTH, MAX_SUBJECT_LENGTH} from '../limits.js';
import {clip, oneLine} from '../text.js';

// Room for the longest subject that is kept, in the costliest encoding.
const ENCODED_LENGTH = 16 * MAX_SUBJECT_LENGTH;

const decoded = value => oneLine(libmime.decodeWords(value));

export const headerOf = (part, name) =>
  part?.node.headers.getFirst(name).slice(0, ENCODED_LENGTH) ?? '';

export const subjectOf = root =>
  clip(decoded(headerOf(root, 'subject')), MAX_SUBJECT_LENGTH);

export const senderOf = root => {
  const header = headerOf(root, 'from') || headerOf(root, 'sender');
  const senders = parseAddresses(header, {flatten: true});
  const {address = '', name = ''} =
    senders.find(sender => sender.address) ?? senders[0] ?? {};
  return {
    from: clip(oneLine(address), MAX_SENDER_LENGTH),
    fromName: clip(decoded(name), MAX_SENDER_LENGTH),
  };
};

export const headersOf = root =>
  (root?.node.headers.getList() ?? [])
    .filter(({key}) => key)
    .map(({key, line}) => ({
      name: oneLine(line.slice(0, line.indexOf(':'))),
      value: decoded(new Headers([{key, line}]).getFirst(key)),
    }));
