import {notFound} from '../http/errors.js';

// A message can be deleted or trimmed between any two queries.
const existing = found => {
  if (!found) {
    throw notFound();
  }
  return found;
};

// The driver reads bytea as hex, which blocks the event loop longer than base64.
const SELECT_SOURCE = `select encode(raw, 'base64') as raw from message_sources where message_id = $1`;

export const readSource = async ({db}, {id}) =>
  Buffer.from(existing(await db.row(SELECT_SOURCE, [id])).raw, 'base64');

/** Of simultaneous first opens one is kept, so all give the same attachment ids. */
const renderOnce = async (context, message) => {
  const {db, workers} = context;
  const {body, parts} = await workers.render(
    await readSource(context, message),
  );
  const kept = await db.row(
    `insert into message_renderings (message_id, body, parts)
     select id, $2, $3 from messages where id = $1 for key share
     on conflict do nothing returning true`,
    [message.id, body, parts],
  );
  if (kept) {
    return body;
  }
  const stored = await db.row(
    'select body from message_renderings where message_id = $1',
    [message.id],
  );
  return Buffer.from(existing(stored).body);
};

/** A function to a whole message as JSON bytes, joined from two objects without parsing either. */
export const createOpener = context => {
  // Shared, so that retries of one slow mail cannot take every thread.
  const underWay = new Map();
  const render = message => {
    const {id} = message;
    if (!underWay.has(id)) {
      underWay.set(
        id,
        renderOnce(context, message).finally(() => underWay.delete(id)),
      );
    }
    return underWay.get(id);
  };

  return async message => {
    const body = message.body
      ? Buffer.from(message.body)
      : await render(message);
    const head = Buffer.from(`${message.head.slice(0, -1)},`);
    return Buffer.concat([head, body.subarray(1)]);
  };
};

export const readAttachment = async (context, message, attachmentId) => {
  const part = message.parts?.[attachmentId.toLowerCase()];
  if (part === undefined) {
    throw notFound();
  }
  const source = await readSource(context, message);
  return existing(await context.workers.extract(source, part));
};
