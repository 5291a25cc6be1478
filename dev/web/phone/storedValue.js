/** Stands alone, so that the journeys can evaluate it in a page. */
export const writeStored = ({key, value}) => {
  localStorage.setItem(key, JSON.stringify(value));
  // The browser tells every window but the one that wrote.
  window.dispatchEvent(new StorageEvent('storage', {key}));
};

export const onStorage = listener => {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
};

/** A value that the panel's page and the app's frame both see. */
export const storedValue = ({key, initial}) => {
  let last = {text: null, value: initial};
  return {
    key,
    get: () => {
      const text = localStorage.getItem(key);
      if (text !== last.text) {
        last = {text, value: JSON.parse(text) ?? initial};
      }
      return last.value;
    },
    set: value => writeStored({key, value}),
    // An event without a key means that all was cleared.
    subscribe: listener =>
      onStorage(event => [key, null].includes(event.key) && listener()),
  };
};
