import {useStored} from '../phone/useStored.js';
import {onStorage, storedValue} from '../phone/storedValue.js';
import {secretKey} from '../services/secrets.js';

const choice = storedValue({key: 'dewpost.activeAddress', initial: {}});

const activeAddressText = () => {
  const slots = Object.entries(localStorage)
    .filter(([key]) => key.startsWith(secretKey('address.')))
    .map(([, text]) => text);
  const isActive = text =>
    JSON.parse(text).address_id === choice.get().activeId;
  return slots.find(isActive) ?? slots[0] ?? null;
};

/** The address that the app shows, read from the app's own storage. */
export const useActiveAddress = () =>
  JSON.parse(useStored({get: activeAddressText, subscribe: onStorage}));
