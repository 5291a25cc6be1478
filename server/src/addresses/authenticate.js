import {timingSafeEqual} from 'node:crypto';
import {addressUnavailable} from '../http/errors.js';
import {UUID} from '../http/schemas.js';
import {MINUTE} from '../units.js';
import {sha256} from './secrets.js';
import {expiryCutoff, LIVE_ADDRESSES} from './state.js';

const BEARER = new RegExp(`^bearer +(${UUID})\\.(\\S+)$`, 'i');

/** True for a call without a well-formed credential, to a route that needs one. */
export const lacksCredential = ({headers, routeOptions: {url, schema}}) =>
  url.startsWith('/v1/') &&
  !schema.security &&
  !BEARER.test(headers.authorization);

export const credentialOf = ({headers}) => {
  const [, id, secret] = BEARER.exec(headers.authorization) ?? [];
  if (!id) {
    throw addressUnavailable();
  }
  return {addressId: id.toLowerCase(), secret};
};

/**
 * SQL for `authenticate` that also selects `columns` about the caller `a`, which
 * saves a round trip. Their parameters start at `$3`.
 */
export const callerWith = columns => `
  select a.id, a.device_id, a.secret_hash, a.last_seen_at,
    a.replay_salt is not null as replayable, ${columns}
  from ${LIVE_ADDRESSES} a where a.id = $2`;

const CALLER = callerWith('a.is_premium');

/** The calling address. The call counts as its use, which also ends replays. */
export const authenticate = async (
  {db, clock},
  {addressId, secret},
  sql = CALLER,
  values = [],
) => {
  const caller = await db.row(sql, [expiryCutoff(clock), addressId, ...values]);
  const offered = sha256(secret);
  if (!caller || !timingSafeEqual(caller.secret_hash, offered)) {
    throw addressUnavailable();
  }
  const now = clock.now();
  // A write on every read would cost more than the read.
  if (caller.replayable || now - caller.last_seen_at >= MINUTE) {
    await db.rows(
      `update addresses set last_seen_at = $2, replay_hash = null, replay_salt = null
       where id = $1`,
      [caller.id, now],
    );
  }
  return caller;
};

export const callerOf = (context, request) =>
  authenticate(context, credentialOf(request));
