import {leaveApp, returnToApp, startApp} from '../../support/app';
import {phone} from '../../support/phone';
import {control, expectRows, shown, tap} from '../../support/user';
import {mailTo, startFree} from '../../support/world';

test('permission is asked after the first Copy, and only then', async () => {
  const {notices, backgroundCheck} = phone.services;
  await startApp();
  expect(notices.request).not.toHaveBeenCalled();
  expect(backgroundCheck.start).not.toHaveBeenCalled();
  await tap('Copy');
  expect(backgroundCheck.start).toHaveBeenCalled();
  await startApp();
  await tap('Copy');
  expect(notices.request).toHaveBeenCalledTimes(1);
});

test('a refusal gives a hint that leads to settings, and mail still comes', async () => {
  phone.grantsNotices = false;
  const address = await startFree();
  await tap('Copy', 'Inbox');
  await mailTo(address);
  expectRows('Hello');
  await tap('Open settings');
  expect(phone.services.notices.openSettings).toHaveBeenCalled();

  await leaveApp();
  phone.allowsNotices = true;
  await returnToApp();
  expect(shown()).not.toContain('Notifications are off');
});

test('the toggle stays off, and says why, while the phone forbids notices', async () => {
  phone.grantsNotices = false;
  await startApp();
  await tap('More', 'Notifications');
  expect(control('Notifications')).not.toBeChecked();
  expect(shown()).toContain('Allow notifications for Dewpost');
});

test('the toggle stops the background check', async () => {
  phone.allowsNotices = true;
  await startApp();
  expect(phone.services.backgroundCheck.stop).not.toHaveBeenCalled();
  await tap('More', 'Notifications');
  expect(phone.services.backgroundCheck.stop).toHaveBeenCalled();
});

test('a question that the phone cannot ask is reported as such', async () => {
  phone.services.notices.request.mockRejectedValue(new Error('No activity'));
  await startApp();
  await tap('Copy');
  expect(shown()).toContain('Notifications could not be set up');
});
