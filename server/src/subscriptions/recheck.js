import {later, MINUTE} from '../units.js';
import {grantPremium, lapseSubscription, saveSubscription} from './store.js';
import {askVerifier} from './verdict.js';

const AT_ONCE = 20;
const RETRY_DELAY = 5 * MINUTE;

const renew = ({db, clock}, {id, receipt}, verdict) =>
  db.transaction(async tx => {
    // Its last device may have been deleted while the store was being asked.
    if (
      await tx.row('select id from subscriptions where id = $1 for update', [
        id,
      ])
    ) {
      await saveSubscription(tx, receipt, {...verdict, subscriptionId: id});
      await grantPremium(tx, clock, id);
    }
  });

const recheck = async (context, subscription) => {
  const {db, clock} = context;
  const {id, receipt, expires_at: paidUntil} = subscription;
  const verdict = await askVerifier(context, receipt).catch(async error => {
    await db.rows('update subscriptions set outage_at = $2 where id = $1', [
      id,
      clock.now(),
    ]);
    throw error;
  });
  if (verdict?.expiresAt > clock.now()) {
    await renew(context, subscription, verdict);
  } else {
    const endedAt =
      verdict?.expiresAt > paidUntil ? verdict.expiresAt : paidUntil;
    await lapseSubscription(context, id, endedAt);
  }
};

/** Asks the verifier about each subscription whose paid time is over. */
export const recheckSubscriptions = async (context, signal) => {
  const {db, clock, background} = context;
  const startedAt = clock.now();
  let due;
  do {
    due = await db.rows(
      `update subscriptions set check_at = $2 where id = any(array(
         select id from subscriptions where check_at <= $1
         order by check_at limit ${AT_ONCE} for no key update skip locked
       )) returning id, receipt, expires_at`,
      [startedAt, later(clock.now(), RETRY_DELAY)],
    );
    await Promise.all(
      due.map(one => background.run('verifier', () => recheck(context, one))),
    );
  } while (due.length > 0 && !signal.aborted);
};
