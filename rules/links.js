import {LinkifyIt} from 'linkify-it';
import punycode from 'punycode.js';

const WEB_SCHEMES = ['http', 'https'];
const BLOCKED_SCHEMES = [
  'javascript',
  'vbscript',
  'data',
  'blob',
  'file',
  'filesystem',
  'jar',
  'view-source',
  'intent',
  'android-app',
  'content',
  'about',
  'cid',
];
const MAX_HOST_LENGTH = 253;
const MAX_SCHEME_LENGTH = 64;
const WEB_OR_MAIL_SCHEME = /(?:https?|mailto):$/i;
const APP_SCHEME = /\b[a-z][a-z\d+-]*(?:\.[a-z\d+-]+)*:$/i;

const linkify = new LinkifyIt();

/** `web` opens at once, `app` after a confirmation, `blocked` never. */
export const linkKind = url => {
  const scheme = /^([a-z][a-z0-9+.-]*):/i.exec(url)?.[1].toLowerCase();
  if (!scheme || BLOCKED_SCHEMES.includes(scheme)) {
    return 'blocked';
  }
  return WEB_SCHEMES.includes(scheme) ? 'web' : 'app';
};

/**
 * The host that a link really leads to, without user name or port.
 * It is in ASCII, so that look-alike letters show.
 */
export const linkHost = url => {
  const authority = /^[^:]*:[/\\]*([^/\\?#]*)/.exec(url)?.[1] ?? '';
  const host = authority
    .slice(authority.lastIndexOf('@') + 1)
    .replace(/:\d*$/, '')
    .toLowerCase();
  return punycode.toASCII(host.slice(-MAX_HOST_LENGTH));
};

// An app link need have no host, so all of it is read as a path.
const pathLength = (text, from) => {
  const path = linkify.re.get_path_validator();
  path.lastIndex = from;
  return path.exec(text)[0].length;
};

const linkAround = (text, afterColon, earliest) => {
  const from = Math.max(earliest, afterColon - MAX_SCHEME_LENGTH);
  const before = text.slice(from, afterColon);
  const known = WEB_OR_MAIL_SCHEME.exec(before)?.[0];
  const scheme = known ?? APP_SCHEME.exec(before)?.[0] ?? '';
  if (linkKind(scheme) === 'blocked') {
    return null;
  }
  const length = known
    ? linkify.testSchemaAt(text, known, afterColon)
    : pathLength(text, afterColon);
  const [start, end] = [afterColon - scheme.length, afterColon + length];
  return length > '//'.length
    ? {url: text.slice(start, end), start, end}
    : null;
};

/** The web, mailto and app links in plain text, as `{url, start, end}`. */
export const findLinks = text => {
  const links = [];
  const colon = /:(?=\/\/)|mailto:/gi;
  let earliest = 0;
  while (colon.test(text)) {
    const link = linkAround(text, colon.lastIndex, earliest);
    if (link) {
      links.push(link);
      colon.lastIndex = link.end;
    }
    earliest = colon.lastIndex;
  }
  return links;
};
