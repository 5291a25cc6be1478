import {
  killApp,
  leaveApp,
  returnToApp,
  runBackgroundCheck,
  startApp,
} from '../../support/app';
import {phone} from '../../support/phone';
import {settle} from '../../support/time';
import {
  control,
  dialog,
  expectRows,
  shown,
  switchTo,
  tap,
} from '../../support/user';
import {mailTo, startPremium} from '../../support/world';

let other;
let tapNotice;

beforeEach(async () => {
  phone.allowsNotices = true;
  [other] = await startPremium(2);
  await leaveApp();
  await mailTo(other, {body: 'Read me'});
  await runBackgroundCheck();
  const [{data}] = phone.tray;
  tapNotice = () => settle(() => phone.noticeTaps.deliver(data));
});

const expectMessageOverItsInbox = async () => {
  expect(shown()).toContain('Read me');
  await tap('Back');
  expect(control('Inbox')).toBeSelected();
  expect(control(other.email)).toBeSelected();
  expectRows('Hello');
};

test('a tap opens the message, past any screen and dialog', async () => {
  await returnToApp();
  await tap('More', 'Delete my data');
  await tapNotice();
  expect(dialog()).toBeUndefined();
  await expectMessageOverItsInbox();
});

test('a tap that starts the app opens the message', async () => {
  await killApp();
  await tapNotice();
  await startApp();
  await expectMessageOverItsInbox();
});

test('a tap for an address that was removed opens the Inbox', async () => {
  await returnToApp();
  await switchTo(other);
  await tap('Remove address', 'Remove');
  await tapNotice();
  expect(control('Inbox')).toBeSelected();
  expectRows();
});
