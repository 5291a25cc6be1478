import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addRandomAddress, seeAddress} from './steps/addresses.js';
import {becomes} from './steps/becomes.js';
import {seeMail} from './steps/mail.js';
import {subscribe} from './steps/premium.js';
import {phoneStorage, waitForPushToken} from './steps/storage.js';
import {setUpUsers} from './steps/user.js';

const {api, openApp, sendMail} = await setUpUsers();

const pushesAbout = async subject =>
  (await api.get('/dev/pushes')).data.pushes
    .map(({payload}) => payload)
    .filter(payload => payload.subject === subject);

const seeSwitch = (user, checked) =>
  user.app.getByRole('switch', {name: 'Notifications', checked}).waitFor();

for (const [source, hasPush] of [
  ['Push', true],
  ['Background check', false],
]) {
  // Every mail has the same sender and subject, which is all that a push carries.
  const closeAndTapNotice = async (user, to, text) => {
    const notices = user.find('list', 'Notices', user.page).getByRole('button');
    await user.pressOnPanel('Phone', 'Close app');
    await user.page.getByText('Open Dewpost').waitFor();
    await sendMail({to, subject: 'Delay', text});
    await becomes(
      () => notices.allInnerTexts(),
      [`Northline Rail\n${source}\nDelay`],
    );
    await notices.click();
    await user.find('heading', 'Delay').waitFor();
    await user.see(text);
  };

  test(`${source}: a notice opens the closed app on its message`, async t => {
    const user = await openApp(t, {withPanel: true, state: {hasPush}});
    const to = await user.address();
    await waitForPushToken(user, {isRegistered: hasPush});
    await sendMail({to, subject: 'Delay', text: 'Five minutes late'});
    await seeMail(user, ['Delay']);

    await t.test('for the active address', async () => {
      await closeAndTapNotice(user, to, 'Now an hour late');
      await user.press('Back');
      await user.find('heading', 'Inbox').waitFor();
    });

    await t.test('for another address, with no second notice', async () => {
      await user.openTab('Home');
      await subscribe(user);
      await addRandomAddress(user);
      await closeAndTapNotice(user, to, 'Now cancelled');
      assert.deepEqual(await user.find('alert').allInnerTexts(), []);
      await user.press('Back');
      await user.openTab('Home');
      await seeAddress(user, to);
    });
  });
}

test('permission is asked after the first Copy, and the switch ends pushes', async t => {
  const user = await openApp(t, {state: {permission: 'unasked'}});
  const to = await user.address();
  await user.openTab('More');
  await seeSwitch(user, false);
  await user.openTab('Home');
  assert.equal((await phoneStorage(user))['phone.permission'], '"unasked"');
  await user.press('Copy');
  await waitForPushToken(user, {isRegistered: true});
  await sendMail({to, subject: 'Pushed', text: 'Private words'});
  await becomes(
    () => pushesAbout('Pushed'),
    [{sender: 'Northline Rail', subject: 'Pushed'}],
  );

  await user.openTab('More');
  await seeSwitch(user, true);
  await user.toggle('Notifications');
  await waitForPushToken(user, {isRegistered: false});
  await sendMail({to, subject: 'Quiet'});
  await user.openTab('Inbox');
  await seeMail(user, ['Quiet', 'Pushed']);
  assert.deepEqual(await pushesAbout('Quiet'), []);
});

test('a refused permission leaves a hint that leads to the settings, and mail goes on', async t => {
  const user = await openApp(t, {state: {permission: 'refused'}});
  const to = await user.address();
  await user.press('Copy');
  await user.openTab('Inbox');
  await user.see('Notifications are off');
  await sendMail({to, subject: 'Ticket'});
  await seeMail(user, ['Ticket']);

  user.page.once('dialog', settings => settings.accept());
  await user.press('Open settings');
  await user.seeNo('Notifications are off');
  await waitForPushToken(user, {isRegistered: true});
});
