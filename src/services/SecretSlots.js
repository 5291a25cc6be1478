import {failAs} from './Failure';
import {host} from './Host';

// Fixed, because secure storage cannot list its keys. A lapsed device can
// hold more than five addresses, and a change needs one slot to spare.
export const ADDRESS_SLOTS = Array.from(
  {length: 8},
  (_, index) => `address.${index}`,
);
export const CLAIM_SLOT = 'claim';

export const readSlot = slot =>
  host.secrets.read(slot).then(JSON.parse).catch(failAs('storage_read'));

export const writeSlot = (slot, value) =>
  host.secrets
    .write(slot, JSON.stringify(value))
    .catch(failAs('storage_write'));

export const clearSlot = slot =>
  host.secrets.remove(slot).catch(failAs('storage_write'));
