import {create} from 'zustand';

export const useAddresses = create(() => ({
  // Oldest first, each with its secret and its secure-storage slot.
  held: [],
  activeId: null,
  // Refused by the server. Their secrets stay until the user moves on.
  goneIds: [],
  // Rises when the server comes to know this phone as a new device.
  deviceEpoch: 0,
  erased: false,
}));

export const selectActive = ({held, activeId}) =>
  held.find(address => address.address_id === activeId) ?? held[0];

export const selectIsGone = ({goneIds}, address) =>
  goneIds.includes(address?.address_id);

export const selectLiving = state =>
  state.held.filter(address => !selectIsGone(state, address));

export const selectActiveIsGone = state =>
  selectIsGone(state, selectActive(state));

export const selectHasDevice = state => selectLiving(state).length > 0;

export const activeAddress = () => selectActive(useAddresses.getState());

export const livingAddresses = () => selectLiving(useAddresses.getState());

export const livingAddress = id =>
  livingAddresses().find(address => address.address_id === id);

/** Any living address speaks for the device; the active one is in use anyway. */
export const deviceCredential = () =>
  livingAddress(activeAddress()?.address_id) ?? livingAddresses()[0];

export const activate = activeId => useAddresses.setState({activeId});
