export const secretKey = key => `secret.${key}`;

export const secrets = {
  read: async key => localStorage.getItem(secretKey(key)),
  write: async (key, value) => localStorage.setItem(secretKey(key), value),
  remove: async key => localStorage.removeItem(secretKey(key)),
};
