import {expiryCutoff, LIVE_ADDRESSES} from '../addresses/state.js';
import {addressUnavailable} from '../http/errors.js';

export const lockDevices = (tx, ids) =>
  tx.rows(
    'select id, is_premium from devices where id = any($1) order by id for update',
    [ids],
  );

/**
 * Runs `work(tx, device)` with the caller's device locked, so that its limits
 * hold across processes. `device.addresses` are its live ones, oldest first.
 */
export const withDevice = ({db, clock}, caller, work) =>
  db.transaction(async tx => {
    const [device] = await lockDevices(tx, [caller.device_id]);
    const addresses = await tx.rows(
      `select a.id, a.domain, a.private_domain_id, a.place, a.read_only_reason
       from ${LIVE_ADDRESSES} a where a.device_id = $2 order by a.place`,
      [expiryCutoff(clock), caller.device_id],
    );
    if (!addresses.some(({id}) => id === caller.id)) {
      throw addressUnavailable();
    }
    return work(tx, {...device, addresses});
  });
