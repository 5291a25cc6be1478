import {MAX_SUBSCRIPTION_DEVICES} from '@dewpost/rules';
import {addressUnavailable, invalidReceipt} from '../http/errors.js';
import {
  grantPremium,
  lapseSubscription,
  RUNNING,
  saveSubscription,
  withdrawPremium,
} from './store.js';
import {askVerifier} from './verdict.js';

const FREE = {is_premium: false, plan: null, expires_at: null, renews: false};

export const readEntitlement = async ({db}, caller) =>
  (await db.row(
    `select d.is_premium, longest.* from devices d, lateral (
       select s.plan, s.expires_at, s.renews ${RUNNING} order by s.expires_at desc limit 1
     ) longest where d.id = $1`,
    [caller.device_id],
  )) ?? FREE;

/** Seats a device, in place of the least recently seen one if all seats are taken. */
const takeSeat = async (tx, subscriptionId, deviceId, now) => {
  const seated = await tx.row(
    `insert into seats (subscription_id, device_id, claimed_at)
     select $1, id, $3 from devices where id = $2 for update
     on conflict (subscription_id, device_id) do update set claimed_at = $3
     returning true`,
    [subscriptionId, deviceId, now],
  );
  if (!seated) {
    throw addressUnavailable();
  }
  const unseated = await tx.rows(
    `delete from seats where subscription_id = $1 and device_id in (
       select device_id from seats other
       where subscription_id = $1 and device_id <> $2
       order by greatest(claimed_at, (
         select max(last_seen_at) from addresses where device_id = other.device_id
       )) desc
       offset ${MAX_SUBSCRIPTION_DEVICES - 1}
     ) returning device_id`,
    [subscriptionId, deviceId],
  );
  await withdrawPremium(
    tx,
    unseated.map(seat => seat.device_id),
    now,
  );
};

export const redeemReceipt = async (context, caller, receipt) => {
  const {db, clock} = context;
  const verdict = await askVerifier(context, receipt);
  if (!verdict) {
    throw invalidReceipt();
  }
  const {subscriptionId, expiresAt} = verdict;
  if (expiresAt <= clock.now()) {
    await lapseSubscription(context, subscriptionId, expiresAt);
    return;
  }
  await db.transaction(async tx => {
    await saveSubscription(tx, receipt, verdict);
    await takeSeat(tx, subscriptionId, caller.device_id, clock.now());
    await grantPremium(tx, clock, subscriptionId);
  });
};
