export const createSecrets = items => ({
  read: jest.fn(async key => items.get(key) ?? null),
  write: jest.fn(async (key, value) => items.set(key, value)),
  remove: jest.fn(async key => items.delete(key)),
});

/** Has no `getItem`, since the app reads in one batch. */
export const createStorage = items => ({
  getAllKeys: jest.fn(async () => [...items.keys()]),
  getMany: jest.fn(async keys =>
    Object.fromEntries(keys.map(key => [key, items.get(key) ?? null])),
  ),
  setItem: jest.fn(async (key, value) => items.set(key, value)),
  removeItem: jest.fn(async key => items.delete(key)),
});

const refuse = () => Promise.reject(new Error('Storage refused'));

/** Has a method do `fault` for keys with a prefix, and gives the way to mend it. */
export const spoilStorage = (method, prefix = '', fault = refuse) => {
  const sound = method.getMockImplementation();
  method.mockImplementation((key, value) =>
    String(key).startsWith(prefix) ? fault() : sound(key, value),
  );
  return () => method.mockImplementation(sound);
};
