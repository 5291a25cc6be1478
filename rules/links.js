import {LinkifyIt} from 'linkify-it';

const WEB_SCHEMES = ['http', 'https'];
const BLOCKED_SCHEMES = [
  'javascript',
  'vbscript',
  'data',
  'blob',
  'file',
  'intent',
  'content',
  'about',
];

const linkify = new LinkifyIt({fuzzyEmail: false});

/** `web` opens at once, `app` after a confirmation, `blocked` never. */
export const linkKind = url => {
  const scheme = /^([a-z][a-z0-9+.-]*):/i.exec(url)?.[1].toLowerCase();
  if (!scheme || BLOCKED_SCHEMES.includes(scheme)) {
    return 'blocked';
  }
  return WEB_SCHEMES.includes(scheme) ? 'web' : 'app';
};

/** The host that a link really leads to, without user name or port. */
export const linkHost = url => {
  const authority = /^[^:]*:[/\\]*([^/\\?#]*)/.exec(url)?.[1] ?? '';
  return authority
    .slice(authority.lastIndexOf('@') + 1)
    .replace(/:\d*$/, '')
    .toLowerCase();
};

/** The links in plain text, as `{url, start, end}`. */
export const findLinks = text =>
  (linkify.match(text) ?? []).map(({url, index, lastIndex}) => ({
    url,
    start: index,
    end: lastIndex,
  }));
