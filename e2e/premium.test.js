import assert from 'node:assert/strict';
import {test} from 'node:test';
import {until} from '../server/__tests__/support/until.js';
import {
  addCustomAddress,
  addRandomAddress,
  changeAddress,
  changeTo,
  chips,
  removeAddress,
  seeAddress,
  seeChips,
} from './steps/addresses.js';
import {openMail, saveFile, seeMail, subjects} from './steps/mail.js';
import {AD, buyWeek, openPremium, subscribe} from './steps/premium.js';
import {storedText} from './steps/storage.js';
import {moveServerClock} from './steps/time.js';
import {setUpUsers} from './steps/user.js';

const {api, openApp, sendMail} = await setUpUsers();

test('Add address leads a free user to Premium, then up to five addresses', async t => {
  const user = await openApp(t);
  const emails = [await user.address()];
  await user.see(AD);
  await user.press('Add address');
  await user.see('Up to 5 addresses at once');
  await user.see('$4.99');
  await buyWeek(user);
  await user.see('Kept while you subscribe');
  await user.seeNo(AD);

  while (emails.length < 5) {
    emails.push(await addRandomAddress(user));
  }
  await user.press('Add address');
  await user.answer('Limit reached', 'Close');
  await seeChips(user, emails);

  await removeAddress(user);
  await assert.rejects(sendMail({to: emails.pop()}), {responseCode: 550});
  await seeChips(user, [...emails, await addRandomAddress(user)]);
});

test('equal names are told apart, and each chip shows its own mail alone', async t => {
  const user = await openApp(t);
  const [work, home] = ['robin@dewbox.test', 'robin@drizzle.test'];
  const inboxes = {[work]: ['Agenda', 'Payslip'], [home]: ['Recipe']};
  await changeTo(user, work);
  await subscribe(user);
  await addCustomAddress(user, home);
  assert.deepEqual(await chips(user).allInnerTexts(), [work, home]);

  await sendMail({to: work, subject: 'Payslip'});
  await sendMail({to: work, subject: 'Agenda'});
  await sendMail({to: home, subject: 'Recipe'});
  await user.openTab('Inbox');
  await user.press('Refresh');
  await until(async () => (await storedText(user)).includes('Agenda'));
  await seeChips(user, [`${work}, 2 unread`, `${home}, 1 unread`]);

  await user.set({connected: false});
  for (const email of [work, home, work, home]) {
    await user.openTab(email);
    const strays = (await subjects(user)).filter(
      subject => !inboxes[email].includes(subject),
    );
    assert.deepEqual(strays, []);
    await seeMail(user, inboxes[email]);
  }
  await user.restart();
  await seeAddress(user, home);
});

test('a lapse leaves the oldest address working, and renewing brings back the rest', async t => {
  const user = await openApp(t, {withPanel: true});
  const oldest = await user.address();
  await user.card('Store').getByLabel('Renews').uncheck();
  await subscribe(user);
  const second = await addRandomAddress(user);
  const attachments = [{filename: 'seat.txt', content: '41A'}];
  await sendMail({
    to: second,
    subject: 'Ticket',
    text: 'Attached',
    attachments,
  });
  await seeMail(user, ['Ticket']);

  await moveServerClock(user, '+8 days');
  await user.see(/^Premium has ended, so this address receives no mail/);
  await user.see(AD);
  await user.seeButton('Change', {disabled: true});
  await user.seeButton('Remove address', {disabled: false});
  await assert.rejects(sendMail({to: second}), {responseCode: 450});
  await openMail(user, 'Ticket');
  assert.equal(String((await saveFile(user, 'Save seat.txt')).bytes), '41A');
  await user.press('Back');

  await user.openTab(oldest);
  await seeAddress(user, oldest);
  const replacement = await changeAddress(user);
  await sendMail({to: replacement, subject: 'Welcome'});
  await seeChips(user, [`${replacement}, 1 unread`, `${second}, Read-only`]);

  await user.openTab(second);
  await user.press('Renew Premium');
  await buyWeek(user);
  await user.seeNo('Read-only');
  await sendMail({to: second, subject: 'Delay'});
  await seeMail(user, ['Delay', 'Ticket']);
});

test('a read-only address does not claim to be waiting for mail', async t => {
  const user = await openApp(t, {state: {renews: false}});
  await subscribe(user);
  await addRandomAddress(user);
  await user.see('Waiting for mail…');
  await api.post('/dev/clock', {advance_days: 8});
  await user.returnToApp();

  for (const tab of ['Inbox', 'Home']) {
    await user.openTab(tab);
    await user.see('Read-only');
    assert.equal(
      await user.onTop(user.app.getByText('Waiting for mail…')).count(),
      0,
      `${tab} is waiting`,
    );
  }
});

test('a plan that renews keeps every address through two unused months', async t => {
  const user = await openApp(t, {withPanel: true});
  const first = await user.address();
  await subscribe(user);
  const second = await addRandomAddress(user);
  await user.pressOnPanel('Phone', 'Close app');
  await moveServerClock(user, '+31 days');
  await moveServerClock(user, '+31 days');
  await sendMail({to: second, subject: 'Still here'});

  await user.pressOnPanel('Phone', 'Open app');
  await seeChips(user, [first, `${second}, 1 unread`]);
  await openPremium(user);
  await user.see('7 days');
  await user.see('Renews on');
  await user.seeButton('Manage subscription');
});
