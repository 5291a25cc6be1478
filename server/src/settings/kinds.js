import {existsSync} from 'node:fs';
import {isIP} from 'node:net';
import {domainProblem, foldDomain} from '@dewpost/rules';
import ipaddr from 'ipaddr.js';

const SHARED_DOMAIN_COUNT = 6;

const list = value => value.split(/[\s,]+/).filter(Boolean);
const domains = value => list(value).map(foldDomain);
const isDomain = name => domainProblem(name) === null;
const withoutPort = server =>
  server.replace(/^(?:\[(.+)\]|([\d.]+)):[1-9]\d{0,4}$/, '$1$2');

/** A kind of setting. `description` finishes the sentence "NAME must be …". */
export const text = (description, accepts = () => true, parse = String) => ({
  description,
  schema: {type: 'string'},
  accepts: value => accepts(parse(value)),
  parse,
});

export const port = {
  description: 'a port from 0 to 65535',
  schema: {type: 'integer', minimum: 0, maximum: 65535},
};

export const atLeast = minimum => ({
  description: `a whole number, ${minimum} or more`,
  schema: {type: 'integer', minimum},
});

export const count = atLeast(1);

export const seconds = {
  description: 'a number of seconds, above 0 and up to a day',
  schema: {type: 'number', minimum: 0.001, maximum: 86400},
};

export const url = (example, protocol) =>
  text(
    `a URL such as ${example}`,
    value => protocol.test(value) && URL.canParse(value),
  );

export const oneOf = values =>
  text(
    `one of ${values.join(', ')}`,
    value => values.includes(value),
    value => value.toLowerCase(),
  );

export const host = text(
  'an IP address or a host name',
  value => isIP(value) > 0 || /^[\w.-]+$/.test(value),
);

export const file = text('the path of a file that exists', existsSync);

export const email = text('an email address', value =>
  /^[^\s@]+@[^\s@]+$/.test(value),
);

export const domain = text(
  'a name such as mx.example.com',
  isDomain,
  foldDomain,
);

export const sixDomains = text(
  'six different domains, separated by commas',
  names =>
    names.length === SHARED_DOMAIN_COUNT &&
    new Set(names.filter(isDomain)).size === SHARED_DOMAIN_COUNT,
  domains,
);

export const networks = text(
  'IP addresses or CIDR ranges, separated by commas',
  items => items.every(item => isIP(item) || ipaddr.isValidCIDR(item)),
  list,
);

export const dnsServers = text(
  'IP addresses with optional ports, separated by commas',
  items => items.every(item => isIP(withoutPort(item))),
  list,
);
