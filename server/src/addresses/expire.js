import {lockDevices} from '../devices/lock.js';
import {expiryCutoff, idleSince} from './state.js';

const DEVICES_PER_BATCH = 100;
const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

const OVERDUE = `
  from addresses a join devices d on d.id = a.device_id
  where ${idleSince('a')} < $1`;

/** Deletes these devices' overdue addresses, and each device that has none left. */
export const expireOn = async (tx, clock, deviceIds) => {
  await lockDevices(tx, deviceIds);
  await tx.rows(
    `delete from addresses where id = any(array(
       select a.id ${OVERDUE} and a.device_id = any($2) order by a.id for update of a
     ))`,
    [expiryCutoff(clock), deviceIds],
  );
  await tx.rows(
    `delete from devices d where id = any($1)
       and not exists (select from addresses where device_id = d.id)`,
    [deviceIds],
  );
};

/** An overdue name is free at once, without waiting for the job. */
export const releaseOverdueName = async (tx, clock, {localPart, domain}) => {
  const holder = await tx.row(
    `select d.id ${OVERDUE} and a.domain = $2 and a.local_part = $3 and not a.moved`,
    [expiryCutoff(clock), domain, localPart],
  );
  if (holder) {
    await expireOn(tx, clock, [holder.id]);
  }
};

export const expireAddresses = async ({db, clock}, signal) => {
  let after = LOWEST_ID;
  while (!signal.aborted) {
    const devices = await db.rows(
      `select d.id ${OVERDUE} and d.id > $2 and a.device_id > $2
       order by d.id limit ${DEVICES_PER_BATCH}`,
      [expiryCutoff(clock), after],
    );
    if (devices.length === 0) {
      return;
    }
    const ids = devices.map(({id}) => id);
    await db.transaction(tx => expireOn(tx, clock, ids));
    after = ids.at(-1);
  }
};
