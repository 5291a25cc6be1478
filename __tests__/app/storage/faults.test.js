import {startApp} from '../../support/app';
import {diskText, phone} from '../../support/phone';
import {spoilStorage} from '../../support/storage';
import {pass} from '../../support/time';
import {announced, expectRows} from '../../support/user';
import {goOffline, mailTo, startFree} from '../../support/world';

test('one damaged entry costs none of the others', async () => {
  await mailTo(await startFree());
  phone.disk.set('dewpost.settings', '{"theme":');
  await goOffline();
  await startApp();
  expectRows('Hello');
});

test("another library's entries are not read", async () => {
  phone.disk.set('ads.cache', 'large');
  await startFree();
  expect(phone.storage.getMany).toHaveBeenCalledWith([]);
});

test('a write that fails is reported once, and made good when it can be', async () => {
  const address = await startFree();
  const mend = spoilStorage(phone.storage.setItem, 'dewpost.cache.inbox');
  await mailTo(address, {subject: 'Hard to keep'});
  await pass(21);
  expect(announced().filter(text => /Could not save/.test(text))).toHaveLength(
    1,
  );
  mend();
  await pass(15);
  expect(diskText()).toContain('Hard to keep');
});
