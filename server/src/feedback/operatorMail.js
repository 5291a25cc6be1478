import {lockUntilCommit} from '../db/locks.js';
import {DAY, earlier, MIB} from '../units.js';
import {forwardSoon} from './forward.js';

export const OPERATOR_MAILS_PER_DAY = 200;
const OPERATOR_BYTES_PER_DAY = 100 * MIB;
const KEPT_FOR = 30 * DAY;

export const hasRoomForOperatorMail = async ({db, clock}) => {
  const {mails, bytes} = await db.row(
    `select count(*) as mails, coalesce(sum(length(mail)), 0) as bytes
     from feedback where mail is not null and created_at > $1`,
    [earlier(clock.now(), DAY)],
  );
  return mails < OPERATOR_MAILS_PER_DAY && bytes < OPERATOR_BYTES_PER_DAY;
};

/** Keeps a mail to postmaster or abuse. False when the day's cap is reached. */
export const storeOperatorMail = async (context, raw) => {
  const {db, clock} = context;
  const stored = await db.transaction(async tx => {
    await lockUntilCommit(tx, 'operator mail');
    const hasRoom = await hasRoomForOperatorMail({db: tx, clock});
    if (hasRoom) {
      await tx.rows(
        'insert into feedback (mail, created_at, forward_at) values ($1, $2, $2)',
        [raw, clock.now()],
      );
    }
    return hasRoom;
  });
  forwardSoon(context);
  return stored;
};

export const pruneOperatorMail = ({db, clock}) =>
  db.rows('delete from feedback where mail is not null and created_at < $1', [
    earlier(clock.now(), KEPT_FOR),
  ]);
