import {earlier, HOUR} from '../units.js';
import {checkDomain} from './check.js';
import {pendingCutoff} from './present.js';

const AT_ONCE = 20;
// A run that resumes after a restart must not count a second failure for the day.
const RECENT = 12 * HOUR;

/** Checks every holder, and every subscriber's claim that is still pending. */
export const recheckDomains = async (context, signal) => {
  const {db, clock, background} = context;
  const startedAt = clock.now();
  let due;
  do {
    due = await db.rows(
      `update private_domains set rechecked_at = $1 where id = any(array(
         select p.id from private_domains p join devices d on d.id = p.device_id
         where p.rechecked_at < $2
           and (p.holds_name or (p.state = 'pending' and p.created_at > $3 and d.is_premium))
         limit ${AT_ONCE} for no key update of p skip locked
       )) returning id, name`,
      [startedAt, earlier(startedAt, RECENT), pendingCutoff(clock)],
    );
    await Promise.all(
      due.map(domain =>
        background.run('resolver', () =>
          checkDomain(context, domain, {countsFailure: true}),
        ),
      ),
    );
  } while (due.length > 0 && !signal.aborted);
};
