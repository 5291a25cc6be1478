import {ErrorCode} from '@dewpost/rules';
import {useAddresses} from '../stores/AddressStore';
import {failure} from './Failure';
import {keys, queryClient} from './Queries';
import {ADDRESS_SLOTS, clearSlot, readSlot, writeSlot} from './SecretSlots';

const dropCachedMail = addressId => {
  queryClient.removeQueries({queryKey: keys.inbox(addressId)});
  queryClient.removeQueries({queryKey: keys.opened(addressId)});
};

export const loadAddresses = async () => {
  const records = await Promise.all(ADDRESS_SLOTS.map(readSlot));
  const held = records
    .flatMap((record, index) =>
      record ? {...record, slot: ADDRESS_SLOTS[index]} : [],
    )
    .sort((a, b) => Date.parse(a.created_at) - Date.parse(b.created_at));
  useAddresses.setState({held});

  // The app may have died between clearing a slot and its cached mail.
  queryClient
    .getQueriesData({queryKey: ['inbox']})
    .map(([[, addressId]]) => addressId)
    .filter(id => !held.some(address => address.address_id === id))
    .forEach(dropCachedMail);
};

export const freeSlot = () => {
  const {held} = useAddresses.getState();
  const slot = ADDRESS_SLOTS.find(
    name => !held.some(address => address.slot === name),
  );
  if (!slot) {
    throw failure(ErrorCode.LIMIT_REACHED);
  }
  return slot;
};

/** Stores a new address, in its predecessor's place if any, and shows it. */
export const keepAddress = async (granted, predecessorId) => {
  const {held} = useAddresses.getState();
  const old = held.find(address => address.address_id === predecessorId);
  const record = {
    ...granted,
    created_at: old?.created_at ?? new Date().toISOString(),
  };
  const kept = {...record, slot: freeSlot()};
  await writeSlot(kept.slot, record);
  if (old) {
    await clearSlot(old.slot);
  }
  useAddresses.setState({
    held: old
      ? held.map(address => (address === old ? kept : address))
      : [...held, kept],
    activeId: kept.address_id,
    erased: false,
  });
};

export const forgetAddresses = async ids => {
  const isListed = address => ids.includes(address.address_id);
  const leaving = useAddresses.getState().held.filter(isListed);
  await Promise.all(leaving.map(address => clearSlot(address.slot)));
  useAddresses.setState(({held, goneIds}) => ({
    held: held.filter(address => !isListed(address)),
    goneIds: goneIds.filter(id => !ids.includes(id)),
  }));
  ids.forEach(dropCachedMail);
};

export const markGone = addressId => {
  useAddresses.setState(({goneIds}) => ({goneIds: [...goneIds, addressId]}));
  dropCachedMail(addressId);
};
