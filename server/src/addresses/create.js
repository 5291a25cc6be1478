import {MAX_PREMIUM_ADDRESSES} from '@dewpost/rules';
import {withDevice} from '../devices/lock.js';
import {insertDevice} from '../devices/store.js';
import {addressTaken, limitReached, premiumRequired} from '../http/errors.js';
import {releaseOverdueName} from './expire.js';
import {chooseName} from './names.js';
import {deleteAddresses} from './remove.js';

const insertAddress = async (
  tx,
  {settings, clock},
  {place, hashes, ...choice},
) => {
  const name = await chooseName(tx, {settings, ...choice});
  await releaseOverdueName(tx, clock, name);
  const address = await tx.row(
    `insert into addresses (
       device_id, private_domain_id, local_part, domain, place,
       secret_hash, replay_hash, replay_salt, created_at, last_seen_at
     ) values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $9)
     on conflict do nothing returning id, local_part, domain`,
    [
      choice.device.id,
      name.domainId,
      name.localPart,
      name.domain,
      place,
      hashes.secretHash,
      hashes.replayHash,
      hashes.replaySalt,
      clock.now(),
    ],
  );
  if (!address) {
    throw addressTaken();
  }
  return address;
};

export const createFirstAddress = (context, order) =>
  context.db.transaction(async tx => {
    const device = await insertDevice(tx, context.clock, order.wish);
    return insertAddress(tx, context, {...order, device, place: 1});
  });

export const addAddress = (context, caller, order) =>
  withDevice(context, caller, (tx, device) => {
    const {addresses, is_premium: isPremium} = device;
    if (isPremium && addresses.length >= MAX_PREMIUM_ADDRESSES) {
      throw limitReached();
    }
    if (!isPremium && addresses.some(address => !address.read_only_reason)) {
      throw premiumRequired('A second address needs Premium');
    }
    const place = addresses.at(-1).place + 1;
    return insertAddress(tx, context, {...order, device, place});
  });

export const changeAddress = (context, caller, order) =>
  withDevice(context, caller, async (tx, device) => {
    const old = device.addresses.find(({id}) => id === caller.id);
    if (old.read_only_reason) {
      throw premiumRequired('A read-only address cannot be changed');
    }
    // Inserting first makes the address's own name "taken", which spares its mail.
    const address = await insertAddress(tx, context, {
      ...order,
      device,
      place: old.place,
      avoidDomain: old.domain,
    });
    await deleteAddresses(tx, 'id', old.id);
    return address;
  });
