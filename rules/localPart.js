import {LOCAL_PART_LENGTH} from './limits.js';

const RESERVED_EVERYWHERE = ['admin', 'postmaster', 'abuse'];

const RESERVED_ON_SHARED = [
  ...RESERVED_EVERYWHERE,
  // Certificate authorities validate a domain by mail to these three.
  'administrator',
  'webmaster',
  'hostmaster',
  'root',
  'security',
  'noc',
  'mailer-daemon',
  'noreply',
  'no-reply',
  'support',
];

export const foldLocalPart = typed => typed.trim().toLowerCase();

/** The one rule that a folded name breaks, or null. */
export const localPartProblem = (name, {shared}) => {
  if (/[^a-z0-9._-]/.test(name)) {
    return 'characters';
  }
  if (name.includes('..')) {
    return 'double_dot';
  }
  if (name.startsWith('.') || name.endsWith('.')) {
    return 'edge_dot';
  }
  if (name.length < LOCAL_PART_LENGTH.min) {
    return 'too_short';
  }
  if (name.length > LOCAL_PART_LENGTH.max) {
    return 'too_long';
  }
  const reserved = shared ? RESERVED_ON_SHARED : RESERVED_EVERYWHERE;
  return reserved.includes(name) ? 'reserved' : null;
};

/** Splits at the last `@`. Without one, `domain` is null. */
export const splitEmail = email => {
  const at = email.lastIndexOf('@');
  return at < 0
    ? {localPart: email, domain: null}
    : {localPart: email.slice(0, at), domain: email.slice(at + 1)};
};
