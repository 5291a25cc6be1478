import EncryptedStorage from 'react-native-encrypted-storage';

const KEYCHAIN_ITEM_NOT_FOUND = '-25300';

const spareOf = key => `${key}.spare`;

const discard = key =>
  EncryptedStorage.removeItem(key).catch(error => {
    if (error.code !== KEYCHAIN_ITEM_NOT_FOUND) {
      throw error;
    }
  });

const read = async key =>
  (await EncryptedStorage.getItem(key)) ??
  (await EncryptedStorage.getItem(spareOf(key))) ??
  null;

// iOS deletes before it adds, so the old value waits under a spare key.
const write = async (key, value) => {
  const previous = await EncryptedStorage.getItem(key);
  if (previous) {
    await EncryptedStorage.setItem(spareOf(key), previous);
  }
  await EncryptedStorage.setItem(key, value);
  await discard(spareOf(key));
};

const remove = async key => {
  await discard(spareOf(key));
  await discard(key);
};

export const secrets = {read, write, remove};
