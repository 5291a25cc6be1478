import {EXPIRY_DAYS, MAX_PREMIUM_ADDRESSES} from '@dewpost/rules';
import {DAY, earlier} from '../units.js';

export const LIFETIME = EXPIRY_DAYS * DAY;

/** An address whose idle time began before this is overdue. */
export const expiryCutoff = clock => earlier(clock.now(), LIFETIME);

/** SQL for when an address on device `d` began to idle: never, while subscribed. */
export const idleSince = address =>
  `greatest(${address}.last_seen_at, d.premium_until)`;

const OLDER = `
  from addresses older
  where older.device_id = a.device_id and older.place < a.place
    and ${idleSince('older')} >= $1`;

/**
 * SQL for every address that is not overdue, with all that is derived about it.
 * `$1` is the expiry cutoff. PostgreSQL computes only the columns that are used.
 */
export const LIVE_ADDRESSES = `(
  select a.*, d.is_premium, ${idleSince('a')} as idle_since,
    case
      when a.moved then 'domain'
      when a.private_domain_id is not null and (
        select state from private_domains where id = a.private_domain_id
      ) <> 'verified' then 'domain'
      when d.is_premium then
        case when (select count(*) ${OLDER}) >= ${MAX_PREMIUM_ADDRESSES} then 'lapsed' end
      when a.private_domain_id is not null then 'lapsed'
      when (select count(*) ${OLDER} and older.private_domain_id is null) > 0 then 'lapsed'
    end as read_only_reason
  from addresses a join devices d on d.id = a.device_id
  where ${idleSince('a')} >= $1
)`;
