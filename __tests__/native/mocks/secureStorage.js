const NOT_FOUND = '-25300';
const LOCKED = '-25308';

const refuse = code =>
  Promise.reject(Object.assign(new Error('RNEncryptedStorageError'), {code}));

export const mockSecureStorage = os => {
  const items = new Map();
  const storage = {items, locked: false, refusesToAdd: () => false};

  storage.native = {
    getItem: async key => (storage.locked ? refuse(LOCKED) : items.get(key)),
    setItem: async (key, value) => {
      if (os === 'ios') {
        items.delete(key);
      }
      if (storage.locked || storage.refusesToAdd(key)) {
        return refuse(LOCKED);
      }
      items.set(key, value);
      return value;
    },
    removeItem: async key =>
      items.delete(key) || os === 'android' ? key : refuse(NOT_FOUND),
  };
  return storage;
};
