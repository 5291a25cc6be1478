import {freshPhone, PLATFORMS} from './mocks/phone';

describe.each(PLATFORMS)('secrets on %s', os => {
  let storage;
  let secrets;

  beforeEach(async () => {
    ({storage} = freshPhone(os));
    ({secrets} = require('../../src/native/Secrets'));
    await secrets.write('slot', 'old');
  });

  const failToWrite = async refusesToAdd => {
    storage.refusesToAdd = refusesToAdd;
    await expect(secrets.write('slot', 'new')).rejects.toThrow();
  };

  test('a write replaces the value and leaves no copy', async () => {
    await secrets.write('slot', 'new');
    expect(await secrets.read('slot')).toBe('new');
    expect([...storage.items.values()]).toEqual(['new']);
  });

  test('a missing key reads as null and can be removed', async () => {
    await secrets.remove('other');
    expect(await secrets.read('other')).toBeNull();
  });

  test('locked storage rejects, and loses nothing', async () => {
    storage.locked = true;
    await expect(secrets.read('slot')).rejects.toThrow();
    await expect(secrets.write('slot', 'new')).rejects.toThrow();
    storage.locked = false;
    expect(await secrets.read('slot')).toBe('old');
  });

  test('the old value outlives writes that break off', async () => {
    await failToWrite(key => key === 'slot');
    await failToWrite(() => true);
    expect(await secrets.read('slot')).toBe('old');
  });

  test('removing also takes what a broken write left', async () => {
    await failToWrite(key => key === 'slot');
    await secrets.remove('slot');
    expect(storage.items.size).toBe(0);
  });

  test('any other failure to remove is passed on', async () => {
    storage.native.removeItem = () => Promise.reject(new Error('Disk full'));
    await expect(secrets.remove('slot')).rejects.toThrow('Disk full');
  });
});
