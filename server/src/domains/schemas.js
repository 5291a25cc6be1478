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

const record = answer(
  {
    type: oneOf(['MX', 'TXT']),
    host: string,
    value: string,
    ok: boolean,
    found: listOf(string),
    hint: nullable(
      oneOf(['zone_appended', 'other_priority', 'wrong_target', 'old_token']),
    ),
  },
  {priority: integer},
);

const domain = answer({
  id: uuid,
  name: string,
  status: oneOf(['pending', 'verified', 'failed', 'suspended']),
  suspended_reason: nullable(oneOf(['dns', 'premium', 'moved'])),
  checked_at: nullable(time),
  other_mx: listOf(string),
  records: listOf(record),
});

export const list = {
  summary: "List the device's private domains",
  response: {200: answer({domains: listOf(domain)})},
};

export const add = {
  summary: 'Claim a private domain',
  body: fields({name: string}, ['name']),
  response: {201: domain},
};

export const verify = {
  summary: "Check a domain's DNS records",
  params: byId,
  response: {200: domain},
};

export const remove = {
  summary: 'Remove a domain with its addresses and their mail',
  params: byId,
  response: {204: nothing},
};
