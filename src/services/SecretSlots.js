import {whenInForeground} from '../stores/ConnectionStore';
import {failAs} from './Failure';
import {host} from './Host';
import {createQueue} from './Timing';

// Fixed, because secure storage cannot list its keys. A lapsed device can
// hold more than five addresses, and a change needs one slot to spare.
export const ADDRESS_SLOTS = Array.from(
  {length: 8},
  (_, index) => `address.${index}`,
);
export const CLAIM_SLOT = 'claim';

/** Whatever writes secrets takes its turn here. */
export const inTurn = createQueue();

export const readSlot = slot =>
  host.secrets.read(slot).then(JSON.parse).catch(failAs('storage_read'));

// A locked iPhone can delete a secret and then fail to write it.
const alter = change =>
  whenInForeground().then(change).catch(failAs('storage_write'));

export const writeSlot = (slot, value) =>
  alter(() => host.secrets.write(slot, JSON.stringify(value)));

export const clearSlot = slot => alter(() => host.secrets.remove(slot));
