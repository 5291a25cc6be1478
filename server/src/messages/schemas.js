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

const listed = {
  id: uuid,
  from: string,
  from_name: string,
  subject: string,
  snippet: string,
  received_at: time,
  read: boolean,
  has_attachments: boolean,
  code: nullable(string),
};

const bytes = type => ({
  description: 'A download',
  content: {[type]: {schema: {...string, format: 'binary'}}},
});

export const list = {
  summary:
    'List the inbox, waiting up to `wait` seconds while its revision is `after`',
  querystring: fields({
    after: {...string, pattern: '^\\d{0,15}$'},
    wait: {...string, pattern: '^\\d*(\\.\\d+)?$'},
  }),
  response: {
    200: answer({revision: integer, messages: listOf(answer(listed))}),
  },
};

export const open = {
  summary: 'Get a message, without marking it as read',
  params: byId,
  response: {
    200: answer({
      ...listed,
      to: string,
      size_bytes: integer,
      text: nullable(string),
      html: nullable(string),
      link: nullable(string),
      link_purpose: nullable(oneOf(['confirm', 'sign_in', 'reset'])),
      unreadable: boolean,
      headers: listOf(answer({name: string, value: string})),
      attachments: listOf(
        answer({
          id: uuid,
          filename: string,
          content_type: string,
          size_bytes: integer,
        }),
      ),
    }),
  },
};

export const mark = {
  summary: 'Mark a message as read or unread',
  params: byId,
  body: fields({read: boolean}, ['read']),
  response: {204: nothing},
};

export const remove = {
  summary: 'Delete a message',
  params: byId,
  response: {204: nothing},
};

export const source = {
  summary: 'Download a message as it was received',
  params: byId,
  response: {200: bytes('message/rfc822')},
};

export const attachment = {
  summary: 'Download an attachment',
  params: answer({id: uuid, attachment_id: uuid}),
  response: {200: bytes('*/*')},
};
