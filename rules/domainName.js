import punycode from 'punycode.js';
import {parse} from 'tldts';

const MAX_NAME_LENGTH = 253;
const LABEL = /^(?!-)[a-z0-9-]{1,63}$/;

// Private suffixes count, because nobody owns the DNS of `github.io` itself.
const inspect = name => parse(name, {allowPrivateDomains: true});

/** The ASCII host in a typed name, pasted URL or pasted address. */
export const foldDomain = typed => {
  const authority = typed
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/^[a-z][a-z0-9+.-]*:\/\//, '')
    .split(/[/?#]/, 1)[0];
  const host = authority
    .slice(authority.lastIndexOf('@') + 1)
    .replace(/^([^:]*):\d+$/, '$1');
  // Punycode is quadratic, and a name this long is refused anyway.
  return host.length > MAX_NAME_LENGTH + 1
    ? host
    : punycode.toASCII(host).replace(/\.$/, '');
};

/** Why a folded name cannot be a private domain, or null. */
export const domainProblem = (name, ourNames = []) => {
  if (/^[\d.]*\d$|^\[?[0-9a-f]*:[0-9a-f:.]+\]?$/.test(name)) {
    return 'ip_address';
  }
  const labels = name.split('.');
  if (
    name.length > MAX_NAME_LENGTH ||
    !labels.every(label => LABEL.test(label) && !label.endsWith('-'))
  ) {
    return 'malformed';
  }
  if (labels.length === 1) {
    return 'single_label';
  }
  if (!inspect(name).domain) {
    return 'public_suffix';
  }
  const isOurs = ourNames.some(
    ours => name === ours || name.endsWith(`.${ours}`),
  );
  return isOurs ? 'ours' : null;
};

/** Where a name is managed, and its Host there: `@` or the part before the zone. */
export const domainZone = name => {
  const {domain, subdomain} = inspect(name);
  return {zone: domain, host: subdomain || '@'};
};

export const displayDomain = name => {
  try {
    return punycode.toUnicode(name);
  } catch {
    // An `xn--` label need not be valid Punycode to be a valid DNS name.
    return name;
  }
};
