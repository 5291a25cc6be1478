import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {test} from 'node:test';
import {promisify} from 'node:util';
import {samples} from '../dev/samples/index.js';
import {composeMail} from '../server/__tests__/support/compose.js';
import {mailView, openMail, row, saveFile} from './steps/mail.js';
import {intercept, openedOutside} from './steps/network.js';
import {setUpUsers} from './steps/user.js';

const {openApp, sendMail, server} = await setUpUsers();

const sendWithCurl = (to, bytes) => {
  const sending = promisify(execFile)('curl', [
    ...['--silent', '--show-error', '--noproxy', '*', '--upload-file', '-'],
    ...['--mail-from', 'bounces@sender.example', '--mail-rcpt', to],
    `smtp://127.0.0.1:${server.smtpPort}`,
  ]);
  sending.child.stdin.end(bytes);
  return sending;
};

test('a 1 MB PDF from curl opens with its formatting and link, and saves whole', async t => {
  const user = await openApp(t, {reducedMotion: 'no-preference'});
  const to = await user.address();
  const invoice = await samples.pdf();
  await user.openTab('Inbox');
  await sendWithCurl(to, await composeMail({...invoice, to}));

  await user.press(/^Unread, Paper & Pine, Your invoice, With attachment/);
  await user.see('orders@paperandpine.example');
  await user.see('1.0 MB');
  const styleOf = (words, property) =>
    mailView(user)
      .getByText(words, {exact: true})
      .evaluate((element, name) => getComputedStyle(element)[name], property);
  assert.equal(await styleOf('tomorrow', 'fontWeight'), '700');
  assert.equal(
    await styleOf('Track your parcel', 'backgroundColor'),
    'rgb(111, 68, 35)',
  );
  assert.equal(
    await openedOutside(user, () => mailView(user).getByRole('link').click()),
    'https://paperandpine.example/orders/track',
  );

  const {name, bytes} = await saveFile(user, 'Save Invoice.pdf');
  assert.equal(name, 'Invoice.pdf');
  assert.ok(bytes.equals(invoice.attachments[0].content));
});

test('Details has the tagged recipient, headers and text, and saves the .eml as sent', async t => {
  const user = await openApp(t);
  const tagged = (await user.address()).replace('@', '+run+7@');
  const sent = await composeMail({
    to: 'testers@acme.example',
    subject: 'Build passed',
    headers: {'X-Build': 'nightly-arm'},
    text: 'Only in the text part\n.\nafter a lone dot',
    html: '<p>All green</p>',
  });
  await sendWithCurl(tagged, sent);
  await openMail(user, 'Build passed');
  await user.press('Details');

  await user.see(tagged);
  await user.see(/^x-build$/i);
  await user.see('nightly-arm');
  await user.openTab('Plain text');
  await user.see(/Only in the text part/);
  const {name, bytes} = await saveFile(user, 'Save as .eml');
  assert.match(name, /\.eml$/);
  assert.equal(bytes.toString('latin1'), sent.toString('latin1'));
});

test('several attachments fold into a list, and a failed Save can be retried', async t => {
  const user = await openApp(t);
  const attachments = [
    {filename: 'Fahrplan März.csv', content: 'Köln;08:15'},
    {filename: 'map.txt', content: 'North exit'},
  ];
  await sendMail({
    to: await user.address(),
    subject: 'Your trip',
    text: 'Attached',
    attachments,
  });
  await openMail(user, 'Your trip');
  await user.press(/^2 attachments/);
  await user.seeButton('Save map.txt');

  await user.set({connected: false});
  await user.press('Save Fahrplan März.csv');
  await user.see('Not saved');
  await user.set({connected: true});
  await user.seeNo('Offline');
  assert.deepEqual(await saveFile(user, 'Retry Fahrplan März.csv'), {
    name: 'Fahrplan März.csv',
    bytes: Buffer.from('Köln;08:15'),
  });
});

test('a mail with no sender, subject or text opens with placeholders', async t => {
  const user = await openApp(t);
  await sendWithCurl(await user.address(), 'MIME-Version: 1.0\r\n\r\n');
  await openMail(user, 'No subject');
  await user.see('Unknown sender');
  await user.see('This message has no text.');
});

test('a message that went as it was tapped says so, and leads to the Inbox', async t => {
  const user = await openApp(t);
  await sendMail({to: await user.address(), subject: 'Fleeting'});
  await intercept(user, 'GET', '**/v1/messages/*', async route => {
    await route.fetch({method: 'DELETE'});
    await route.fallback();
  });
  await row(user, 'Fleeting').click();
  await user.see('This message is gone');
  await user.press('Open inbox');
  await user.see('Waiting for mail…');
});
