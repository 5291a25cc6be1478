import {locale, platform} from '../devices/schemas.js';
import {
  answer,
  boolean,
  byId,
  fields,
  integer,
  listOf,
  nothing,
  nullable,
  oneOf,
  string,
  time,
  uuid,
} from '../http/schemas.js';

const name = {local_part: nullable(string), domain: nullable(string)};

const issuing = {
  headers: fields({
    'idempotency-key': {...string, minLength: 32, maxLength: 512},
  }),
  response: {201: answer({address_id: uuid, secret: string, email: string})},
};

export const sharedDomains = {
  summary: 'List the shared domains',
  security: [],
  response: {200: answer({domains: listOf(string)})},
};

export const create = {
  ...issuing,
  summary: "Make an address, on a new device or on the caller's",
  security: [{}, {address: []}],
  body: fields({...name, platform, locale}),
};

export const change = {
  ...issuing,
  summary: 'Replace the calling address',
  body: fields(name),
};

const address = answer({
  address_id: uuid,
  email: string,
  read_only: boolean,
  read_only_reason: nullable(oneOf(['lapsed', 'domain'])),
  unread: integer,
  revision: integer,
  expires_at: nullable(time),
});

export const list = {
  summary: "List the device's addresses, oldest first",
  response: {200: answer({addresses: listOf(address)})},
};

export const remove = {
  summary: 'Remove an address and its mail',
  params: byId,
  response: {204: nothing},
};
