import {expireOn} from '../addresses/expire.js';
import {expiryCutoff} from '../addresses/state.js';
import {lockDevices} from '../devices/lock.js';
import {DAY, later} from '../units.js';

const SEATED = `
  from seats join subscriptions s on s.id = seats.subscription_id
  where seats.device_id = d.id`;

/** SQL for the subscriptions `s` that make device `d` Premium. */
export const RUNNING = `${SEATED} and not s.lapsed`;

const seatedOn = async (tx, id) => {
  const seats = await tx.rows(
    'select device_id from seats where subscription_id = $1',
    [id],
  );
  return seats.map(seat => seat.device_id);
};

/** Ends Premium where no subscription runs, as of the latest lapse or `unseatedAt`. */
export const withdrawPremium = async (tx, deviceIds, unseatedAt) => {
  await lockDevices(tx, deviceIds);
  await tx.rows(
    `update devices d set premium_until = greatest($2, (
       select max(greatest(s.expires_at, s.outage_at)) ${SEATED}
     ))
     where id = any($1) and is_premium and not exists (select ${RUNNING})`,
    [deviceIds, unseatedAt],
  );
};

/** Makes every device that is seated on a subscription Premium. */
export const grantPremium = async (tx, clock, subscriptionId) => {
  const deviceIds = await seatedOn(tx, subscriptionId);
  // Else an overdue address would come back, if the job had not yet reached it.
  await expireOn(tx, clock, deviceIds);
  await tx.rows(
    `update devices set premium_until = 'infinity' where id = any($1) and not is_premium`,
    [deviceIds],
  );
};

/** Records and locks a running subscription. An older receipt changes nothing. */
export const saveSubscription = (tx, receipt, verdict) =>
  tx.rows(
    `insert into subscriptions as s (id, receipt, plan, expires_at, renews, check_at)
     values ($1, $2, $3, $4, $5, $4)
     on conflict (id) do update
     set receipt = $2, plan = $3, expires_at = $4, renews = $5, check_at = $4, lapsed = false
     where s.expires_at <= $4`,
    [
      verdict.subscriptionId,
      receipt,
      verdict.plan,
      verdict.expiresAt,
      verdict.renews,
    ],
  );

/**
 * Lapses a subscription that ended at `endedAt`, unless it is known to run longer.
 * It is asked about daily while its addresses last, in case a payment comes late.
 */
export const lapseSubscription = ({db, clock}, id, endedAt) =>
  db.transaction(async tx => {
    const lapsed = await tx.row(
      `update subscriptions set lapsed = true, expires_at = $2,
         check_at = case when $2 > $3::timestamptz then $4::timestamptz end
       where id = $1 and expires_at <= $2
       returning true`,
      [id, endedAt, expiryCutoff(clock), later(clock.now(), DAY)],
    );
    if (lapsed) {
      await withdrawPremium(tx, await seatedOn(tx, id));
    }
  });
