import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openMail, row, seeMail, subjects} from './steps/mail.js';
import {intercept, neverAnswer} from './steps/network.js';
import {skip, takeOverClock} from './steps/time.js';
import {setUpUsers} from './steps/user.js';

const {openApp, sendMail, server} = await setUpUsers();

const PLAIN_CALL = /\/v1\/messages$/;
const WAITING_CALL = /\/v1\/messages\?.*wait=/;

test('a fresh install has an address on a shared domain, and Copy copies it', async t => {
  const user = await openApp(t);
  const email = await user.address();
  const [name, domain] = email.split('@');
  assert.match(name, /^[a-z0-9]{10}$/);
  assert.ok(server.settings.SHARED_DOMAINS.includes(domain));

  const [copied] = await Promise.all([user.copy('Copy'), user.see('Copied')]);
  assert.equal(copied, email);

  await user.openTab('Inbox');
  await user.see('Waiting for mail…');
  await user.see('Copy your address and use it anywhere.');
});

test('a sign-up takes two taps in the app: the address, then the code', async t => {
  const user = await openApp(t, {
    withPanel: true,
    reducedMotion: 'no-preference',
  });
  const form = user.card('Try a sign-up');

  await form.getByLabel('Email').fill(await user.copy('Copy'));
  await user.pressOnPanel('Try a sign-up', 'Send code');
  await form.getByLabel('Code').fill(await user.copy(/^Copy code/));
  await user.pressOnPanel('Try a sign-up', 'Sign up');

  await form.getByText('You are signed up').waitFor();
  await user.see('Your address');
});

test('mail appears through the waiting call alone, newest first and unread', async t => {
  const user = await openApp(t);
  const to = await user.address();
  await user.openTab('Inbox');
  await user.see('Waiting for mail…');
  await intercept(user, 'GET', PLAIN_CALL, neverAnswer);

  await sendMail({to, subject: 'Your seat', text: 'Coach C, by the window'});
  await user.see('Northline Rail');
  await user.see('Coach C, by the window');
  await sendMail({to: to.toUpperCase(), subject: 'Your platform'});
  await seeMail(user, ['Your platform', 'Your seat']);
  await user.find('tab', 'Inbox, 2 unread').waitFor();

  await openMail(user, 'Your seat');
  await user.see('Coach C, by the window');
  await user.press('Back');
  await user.find('tab', 'Inbox, 1 unread').waitFor();
  await user.seeButton(/^Northline Rail, Your seat/);
  await user.seeButton(/^Unread, Northline Rail, Your platform/);
});

test('where the waiting call hangs, the poll and Refresh bring the mail', async t => {
  const user = await openApp(t);
  await intercept(user, 'GET', WAITING_CALL, neverAnswer);
  await takeOverClock(user);
  const to = await user.address();
  await user.openTab('Inbox');
  await user.see('Waiting for mail…');

  await sendMail({to, subject: 'Polled'});
  await skip(user, 10_000);
  await seeMail(user, ['Polled']);

  // With the next poll hanging too, only Refresh is left.
  await intercept(user, 'GET', PLAIN_CALL, neverAnswer);
  await Promise.all([user.page.waitForRequest(PLAIN_CALL), skip(user, 10_000)]);
  await sendMail({to, subject: 'Refreshed'});
  await intercept(user, 'GET', PLAIN_CALL, route => route.continue());
  await user.press('Refresh');
  await seeMail(user, ['Refreshed', 'Polled']);
});

test('a full inbox stays at 50, and the oldest mail makes room', async t => {
  const user = await openApp(t);
  const to = await user.address();
  const scrollToOldest = async () => {
    await user.app.getByText(/^50 of 50/).scrollIntoViewIfNeeded();
    await row(user, 'Second oldest').waitFor();
  };
  await sendMail({to, subject: 'Very first'});
  await sendMail({to, subject: 'Second oldest'});
  await Promise.all(
    Array.from({length: 48}, () => sendMail({to, subject: 'Timetable'})),
  );
  await user.openTab('Inbox');
  await scrollToOldest();
  await user.see('Very first');

  await sendMail({to, subject: 'One more'});
  await user.seeNo('Very first');
  await scrollToOldest();
  assert.equal((await subjects(user)).at(-1), 'Second oldest');
  await user.openTab('Home');
  await seeMail(user, ['One more', 'Timetable', 'Timetable']);
  await user.find('tab', 'Inbox, 50 unread').waitFor();
});

test('mail that arrives behind another screen is announced, with a way to it', async t => {
  const user = await openApp(t);
  const to = await user.address();
  await user.see('Waiting for mail…');
  await user.openTab('More');
  await user.press('FAQ');
  await sendMail({to, subject: 'Delay', text: 'Ten minutes late'});
  await user.see('New mail from Northline Rail');
  await user.press('Open');
  await user.find('heading', 'Delay').waitFor();
  await user.see('Ten minutes late');
});
