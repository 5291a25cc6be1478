import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {startRelay} from '../server/__tests__/support/relay.js';
import {until} from '../server/__tests__/support/until.js';
import {addRandomAddress, seeChips} from './steps/addresses.js';
import {addDomain, leaveDomain, openDomains} from './steps/domains.js';
import {seeMail} from './steps/mail.js';
import {subscribe} from './steps/premium.js';
import {inboxCall, storedText} from './steps/storage.js';
import {setUpUsers} from './steps/user.js';

const relay = await startRelay();
const {api, openApp, sendMail} = await setUpUsers({
  RELAY_URL: relay.url,
  OPERATOR_EMAIL: 'team@operator.example',
});
after(relay.close);

const openFeedback = async user => {
  await user.openTab('More');
  await user.press('Send feedback');
};

const draft = user => user.find('textbox', 'Your message').inputValue();

const forwarded = words =>
  until(() => relay.mails.find(({text}) => text.includes(words))?.text.trim());

const eraseData = async user => {
  await user.openTab('More');
  await user.press('Delete my data');
  await user.see(/subscription goes on until you cancel it/);
  await user.answer('Delete all your data?', 'Delete everything');
};

test('feedback is counted and checked, and reaches the operator with the version', async t => {
  const user = await openApp(t);
  await openFeedback(user);
  await user.type('Your message', '   Too short   ');
  await user.see('9 / 2000');
  await user.seeButton('Send', {disabled: true});
  await user.type('Your message', 'x'.repeat(2001));
  await user.see('Shorten it to 2000 characters.');
  await user.seeButton('Send', {disabled: true});

  await user.type('Your message', 'Schön 👍 <b>quick</b>');
  await user.see('20 / 2000');
  await user.press('Send');
  await user.see('Thank you. Your feedback was sent.');
  assert.match(
    await forwarded('Schön'),
    /^Schön 👍 <b>quick<\/b>\n\nApp version: \d/,
  );
  await user.press('Send feedback');
  assert.equal(await draft(user), '');
});

test('a feedback draft outlasts a failure and a restart, and can omit the version', async t => {
  const user = await openApp(t);
  const words = 'Written in a tunnel';
  await openFeedback(user);
  await user.type('Your message', words);
  await user.set({connected: false});
  await user.press('Send');
  await user.see(/^No connection/);

  await user.set({connected: true});
  await user.restart();
  await openFeedback(user);
  assert.equal(await draft(user), words);
  await user.toggle(/^Attach app version/);
  await user.press('Send');
  assert.equal(await forwarded(words), words);
});

test('the FAQ unfolds its answers, and privacy and terms are a tap away', async t => {
  const user = await openApp(t);
  await user.openTab('More');
  await user.press('FAQ');
  await user.press('Can someone else get my old address?');
  await user.see(/They never see your earlier mail/);
  await user.press('Back');
  await user.press('Privacy and terms');
  await user.see('On our server');
  await user.openTab('Terms');
  await user.see(/newest 50 messages of up to 10 MB/);
});

test('Delete my data empties the server and the phone, and Premium goes on', async t => {
  const user = await openApp(t);
  await subscribe(user);
  const emails = [await user.address(), await addRandomAddress(user)];
  const inboxes = await Promise.all(
    emails.map(email => inboxCall(user, email)),
  );
  await addDomain(user, 'studio.example');
  await leaveDomain(user);
  await sendMail({to: emails[1], subject: 'Payslip'});
  await seeMail(user, ['Payslip']);

  await eraseData(user);
  await user.see('Your data is deleted');
  for (const inbox of inboxes) {
    await assert.rejects(api(inbox), {status: 401});
  }
  await assert.rejects(sendMail({to: emails}), {responseCode: 550});
  assert.doesNotMatch(
    await storedText(user),
    new RegExp([...emails, 'Payslip', 'studio'].join('|')),
  );

  await user.press('Get a new address');
  await user.see('Kept while you subscribe');
  await seeChips(user, [await user.address()]);
  await openDomains(user);
  await user.see('No domains yet');
});

test('Delete my data says so when it is offline, and deletes nothing', async t => {
  const user = await openApp(t);
  const to = await user.address();
  await user.set({connected: false});
  await eraseData(user);
  await user.see(/^No connection/);

  await user.set({connected: true});
  await user.openTab('Home');
  await sendMail({to, subject: 'Still here'});
  await seeMail(user, ['Still here']);
});
