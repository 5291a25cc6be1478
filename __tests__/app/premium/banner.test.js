import {startApp} from '../../support/app';
import {phone} from '../../support/phone';
import {shown, shownAddress, tap} from '../../support/user';
import {goOffline, startFree, startPremium} from '../../support/world';

test('a free user has the banner on Home and Inbox', async () => {
  await startFree();
  expect(shown()).toContain('Advertisement');
  await tap('Inbox');
  expect(shown()).toContain('Advertisement');
  await tap('More');
  expect(shown()).not.toContain('Advertisement');
});

test('so has one whose receipt the server refuses', async () => {
  phone.receipt = 'forged';
  await startFree();
  expect(shown()).toContain('Advertisement');
});

test('it never flashes for a subscriber: new, reinstalled or offline', async () => {
  await startPremium();
  phone.disk.clear();
  await startApp();
  await goOffline();
  await startApp();
  expect(shown()).toContain('Kept while you subscribe');
  expect(phone.services.AdSlot).not.toHaveBeenCalled();
});

test('with no AdSlot, the app works without one', async () => {
  delete phone.services.AdSlot;
  const {email} = await startFree();
  expect(shownAddress()).toBe(email);
});
