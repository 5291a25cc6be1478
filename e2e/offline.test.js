import assert from 'node:assert/strict';
import {test} from 'node:test';
import {until} from '../server/__tests__/support/until.js';
import {changeAddress, seeAddress, tryChangeTo} from './steps/addresses.js';
import {openMail, seeMail} from './steps/mail.js';
import {badGateway, intercept, loseReply} from './steps/network.js';
import {setUpUsers} from './steps/user.js';

const {openApp, sendMail} = await setUpUsers();

const openWithMail = async (t, options) => {
  const user = await openApp(t, options);
  const to = await user.address();
  await sendMail({to, subject: 'Ticket', text: 'Show this on board'});
  await seeMail(user, ['Ticket']);
  return {user, to};
};

test('in airplane mode the Inbox keeps its list, and Change is off and says why', async t => {
  const {user} = await openWithMail(t, {withPanel: true});
  await user.openTab('Inbox');
  await user.card('Phone').getByLabel('Connection').uncheck();
  await user.see('Offline');
  await user.seeNo('Live');
  await seeMail(user, ['Ticket']);

  await user.openTab('Home');
  await user.see(/Changing it needs a connection/);
  await user.seeButton('Change', {disabled: true});
  await user.seeButton('Custom address', {disabled: true});
});

test('a cold start offline has the address and the list, and recovers with no tap', async t => {
  const {user, to} = await openWithMail(t);
  await user.set({connected: false});
  await user.restart();
  await user.see('Offline');
  await sendMail({to, subject: 'Delay'});
  assert.equal(await user.copy('Copy'), to);
  await seeMail(user, ['Ticket']);

  await user.set({connected: true});
  await seeMail(user, ['Delay', 'Ticket']);
  await user.seeNo('Offline');
  await user.seeButton('Change', {disabled: false});
});

test('a message opened offline loads by itself once the connection is back', async t => {
  const {user} = await openWithMail(t);
  await user.set({connected: false});
  await user.see('Offline');
  await openMail(user, 'Ticket');
  await user.see('Could not load');
  await user.set({connected: true});
  await user.see('Show this on board');
});

test('a first launch offline offers Retry, and goes on by itself when online', async t => {
  const user = await openApp(t, {state: {connected: false}});
  await user.see('No connection – retry');
  await Promise.all([
    user.page.waitForEvent('requestfailed'),
    user.press('Retry'),
  ]);
  await user.seeButton('Retry', {disabled: false});

  await user.set({connected: true});
  await sendMail({to: await user.address(), subject: 'Welcome'});
  await seeMail(user, ['Welcome']);
});

const loginPage = status => route =>
  route.fulfill({
    status,
    contentType: 'text/html',
    body: '<h1>Hotel Wi-Fi</h1>',
  });

test('a hotspot’s login page or a 502 costs neither the address nor its mail', async t => {
  const {user, to} = await openWithMail(t);
  for (const [answer, banner] of [
    [loginPage(200), 'Offline'],
    [loginPage(401), 'Offline'],
    [badGateway, 'Service unavailable'],
  ]) {
    const mend = await intercept(user, 'GET', '**/v1/**', answer);
    await user.restart();
    await user.see(banner);
    await seeAddress(user, to);
    await seeMail(user, ['Ticket']);
    await mend();
    await user.seeNo(banner);
  }
  await sendMail({to, subject: 'Delay'});
  await seeMail(user, ['Delay', 'Ticket']);
});

test('a Change whose reply was lost still ends in a working address', async t => {
  const {user} = await openWithMail(t);
  await user.page.route('**/change', loseReply, {times: 1});
  const to = await changeAddress(user);
  await sendMail({to, subject: 'Welcome'});
  await seeMail(user, ['Welcome']);
});

test('an app that died during a Change starts with the chosen address', async t => {
  const {user} = await openWithMail(t);
  let firstCall;
  await intercept(user, 'POST', '**/change', route =>
    firstCall ? route.fallback() : (firstCall = route.fetch()),
  );
  await tryChangeTo(user, 'phoenix@dewbox.test');
  await until(() => firstCall);
  await user.seeButton('Create', {disabled: true});
  await user.restart();

  await seeAddress(user, 'phoenix@dewbox.test');
  await sendMail({to: 'phoenix@dewbox.test', subject: 'Welcome'});
  await seeMail(user, ['Welcome']);
});
