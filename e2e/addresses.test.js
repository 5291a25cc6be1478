import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  changeAddress,
  changeTo,
  confirmChange,
  seeAddress,
  tryChangeTo,
} from './steps/addresses.js';
import {seeMail} from './steps/mail.js';
import {inboxCall, storedText} from './steps/storage.js';
import {moveServerClock} from './steps/time.js';
import {setUpUsers} from './steps/user.js';

const {api, openApp, sendMail, server} = await setUpUsers();

const domainOf = email => email.split('@')[1];

test('Change asks first, then ends the old address and its mail', async t => {
  const user = await openApp(t);
  const old = await user.address();
  const oldInbox = await inboxCall(user, old);
  await sendMail({to: old, subject: 'Ticket'});
  await user.press('Change');
  await user.see('Old address and its mail will be lost');
  await user.answer('Change address?', 'Cancel');
  await seeMail(user, ['Ticket']);
  await seeAddress(user, old);

  const fresh = await changeAddress(user);
  assert.notEqual(domainOf(fresh), domainOf(old));
  await assert.rejects(api(oldInbox), {status: 401});
  await assert.rejects(sendMail({to: old}), {responseCode: 550});
  await sendMail({to: fresh, subject: 'Welcome'});
  await seeMail(user, ['Welcome']);
  assert.doesNotMatch(await storedText(user), /Ticket/);
});

test('a custom name is checked as it is typed, against six domains', async t => {
  const user = await openApp(t);
  await user.press('Custom address');
  await user.choose('@drizzle.test');
  assert.deepEqual(
    await user.find('radio').allInnerTexts(),
    server.settings.SHARED_DOMAINS.map(domain => `@${domain}`),
  );

  for (const [name, problem] of [
    ['ab', 'Use at least 3 characters.'],
    ['a'.repeat(31), 'Use at most 30 characters.'],
    ['jörg m', 'Use only a–z, 0–9, dot, hyphen and underscore.'],
    ['ada..l', 'Two dots cannot follow each other.'],
    ['ada.', 'A name cannot start or end with a dot.'],
    [' Admin', 'This name is reserved. Choose another.'],
    ['ada@elsewhere.example', /^Type only the part before the @/],
  ]) {
    await user.type('Name', name);
    await user.see(problem);
    await user.seeButton('Create', {disabled: true});
  }
  await user.type('Name', ' Ada.L ');
  await user.see('ada.l@drizzle.test');
  await user.seeButton('Create', {disabled: false});
});

test('a pasted address fills both fields, receives mail and shows as a QR code', async t => {
  const user = await openApp(t);
  const email = 'spring.trial@mistmail.test';
  await user.press('Custom address');
  await user.choose('@drizzle.test');
  await user.type('Name', ' Spring.Trial@MistMail.TEST ');
  await user.see(email);
  await user.press('Create');
  await confirmChange(user);
  await seeAddress(user, email);

  await sendMail({to: email, subject: 'Welcome'});
  await seeMail(user, ['Welcome']);
  await user.press('Show QR code');
  await user.find('img', `QR code of ${email}`).waitFor();
});

test('a taken name is refused inline, and the address and its mail stay', async t => {
  await changeTo(await openApp(t), 'popular@dewbox.test');
  const user = await openApp(t);
  const to = await user.address();
  await sendMail({to, subject: 'Ticket'});
  await seeMail(user, ['Ticket']);

  await tryChangeTo(user, 'Popular@dewbox.test');
  await user.see('Address taken');
  await user.choose('@drizzle.test');
  await user.seeNo('Address taken');
  await user.press('Back');
  await seeAddress(user, to);
  await sendMail({to, subject: 'Delay'});
  await seeMail(user, ['Delay', 'Ticket']);
});

test('after 31 unused days an address is gone, and its name starts empty', async t => {
  const user = await openApp(t, {withPanel: true});
  const to = 'sleeper@dewpost.test';
  await changeTo(user, to);
  const oldInbox = await inboxCall(user, to);
  await user.pressOnPanel('Send a mail', 'Sign-in code');
  await seeMail(user, ['Your sign-in code']);

  await moveServerClock(user, '+31 days');
  await user.see('This address is no longer available');
  await assert.rejects(sendMail({to}), {responseCode: 550});
  await user.press('Get a new address');
  await changeTo(user, to);
  await user.see('Waiting for mail…');
  await assert.rejects(api(oldInbox), {status: 401});
  await sendMail({to, subject: 'Welcome back'});
  await seeMail(user, ['Welcome back']);
});
