import {later} from '../units.js';
import {expiryCutoff, LIFETIME, LIVE_ADDRESSES} from './state.js';

export const listAddresses = async ({db, clock}, caller) => {
  const addresses = await db.rows(
    `select a.id as address_id, a.local_part || '@' || a.domain as email,
       a.revision, a.read_only_reason, a.is_premium, a.idle_since,
       (select count(*) from messages where address_id = a.id and not read) as unread
     from ${LIVE_ADDRESSES} a where a.device_id = $2 order by a.place`,
    [expiryCutoff(clock), caller.device_id],
  );
  return addresses.map(({is_premium, idle_since, ...address}) => ({
    ...address,
    read_only: address.read_only_reason !== null,
    expires_at: is_premium ? null : later(idle_since, LIFETIME),
  }));
};
