import {freshPhone} from './mocks/phone';

const load = () => ({
  ...freshPhone('android'),
  ...require('../../src/native/SaveFolders'),
});

test('folders are in the cache, and no two are the same', async () => {
  const {createFolder} = load();
  const [first, second] = await Promise.all([createFolder(), createFolder()]);
  expect(first).toMatch(/^\/cache\//);
  expect(second).not.toBe(first);
});

test('cleaning up never rejects', async () => {
  const {disk, removeFolder, removeOldFolders} = load();
  disk.native.unlink = () => Promise.reject(new Error('EBUSY'));
  await expect(removeOldFolders()).resolves.toBeUndefined();
  await expect(removeFolder('/cache/saves/1')).resolves.toBeUndefined();
});
