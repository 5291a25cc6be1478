import {
  authenticate,
  callerWith,
  credentialOf,
} from '../addresses/authenticate.js';
import {notFound} from '../http/errors.js';
import {LIST_COLUMNS} from './columns.js';

const OWN = 'where m.id = $3 and m.address_id = a.id';

const rendered = column => `(
  select r.${column} from messages m
  join message_renderings r on r.message_id = m.id ${OWN}
)`;

/** Every message route starts here, so none can reach into another inbox. */
const finder = (...columns) => {
  const sql = callerWith(
    [`(select m.size_bytes from messages m ${OWN})`, ...columns].join(),
  );
  return async (context, request, ...sqlValues) => {
    const {id} = request.params;
    const found = await authenticate(context, credentialOf(request), sql, [
      id,
      ...sqlValues,
    ]);
    const {size_bytes: size, revision, head, body, parts} = found;
    if (size === null) {
      throw notFound();
    }
    return {id, addressId: found.id, size, revision, head, body, parts};
  };
};

export const findMessage = finder();

/** With `parts`, which is null before the first open. */
export const findWithParts = finder(rendered('parts'));

/**
 * With the inbox `revision`, and `head` and `body` as JSON. `body` is null before the
 * first open, and when `revision` equals the third argument.
 */
export const findWithContent = finder(
  'a.revision',
  `(select row_to_json(head)::text from messages m, lateral (
      select ${LIST_COLUMNS}, m.recipient as "to", m.size_bytes
    ) head ${OWN}) as head`,
  `case when a.revision is distinct from $4 then ${rendered('body')} end as body`,
);
