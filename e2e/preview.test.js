import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createSignUp} from '../dev/preview/signUp.js';
import {addDomain, publish} from './steps/domains.js';
import {mailView, row, saveFile} from './steps/mail.js';
import {openedOutside} from './steps/network.js';
import {subscribe} from './steps/premium.js';
import {waitForPushToken} from './steps/storage.js';
import {setUpUsers} from './steps/user.js';
import {PHONE} from './support/phone.js';

const {openApp} = await setUpUsers();

const openPanel = async (t, options) => {
  const user = await openApp(t, {withPanel: true, ...options});
  await user.address();
  return user;
};

const allowNotifications = async user => {
  await user.card('Notifications').getByLabel('Allowed').check();
  await waitForPushToken(user, {isRegistered: true});
};

test('a phone-sized window shows the app alone', async t => {
  const {page} = await openApp(t, {withPanel: true, viewport: PHONE});
  await page.getByTestId('address').waitFor();
  assert.equal(await page.locator('iframe, aside').count(), 0);
});

test('the panel sends each sample mail', async t => {
  const user = await openPanel(t);
  const openSample = async (sample, subject) => {
    await user.pressOnPanel('Send a mail', sample);
    await row(user, subject).click();
  };

  await t.test('with a code', async () => {
    await user.pressOnPanel('Send a mail', 'Sign-in code');
    assert.match(await user.copy(/^Copy code/), /^\d{6}$/);
  });

  await t.test('with a confirmation link', async () => {
    await openSample('Confirm link', 'Confirm your email');
    const url = await openedOutside(user, () =>
      mailView(user).getByRole('link').click(),
    );
    assert.match(url, /^https:\/\/harbor\.example\/confirm\?token=/);
    await user.press('Back');
  });

  await t.test('with inline images', async () => {
    await openSample(/^Newsletter/, 'Three walks');
    await mailView(user).getByText('Moonlit Saddle').first().waitFor();
    const widths = await mailView(user)
      .locator('img')
      .evaluateAll(images =>
        Promise.all(
          images.map(image => image.decode().then(() => image.naturalWidth)),
        ),
      );
    assert.deepEqual(widths, [800, 400, 400]);
    await user.press('Back');
  });

  await t.test('with a 1 MB PDF', async () => {
    await openSample('1 MB PDF', 'Your invoice');
    const {bytes} = await saveFile(user, /^Save /);
    assert.match(bytes.toString('latin1'), /^%PDF-.*%%EOF\n$/s);
    assert.equal((bytes.length / 2 ** 20).toFixed(1), '1.0');
  });
});

test('the sign-up form takes only the code that it mailed', async t => {
  const user = await openPanel(t);
  const form = user.card('Try a sign-up');
  const submitField = async (label, text) => {
    await form.getByLabel(label).fill(text);
    await form.getByLabel(label).press('Enter');
  };

  await submitField('Email', 'nobody@dewpost.test');
  await form.getByText('The server refused it: 550').waitFor();
  await submitField('Email', (await user.address()).toUpperCase());
  await submitField('Code', '000000');
  await form.getByText('That is not the code').waitFor();
  await submitField('Code', ` ${await user.copy(/^Copy code/)} `);
  await form.getByText('You are signed up').waitFor();
});

test('a sign-up code works once, and for ten minutes', async () => {
  const email = 'ada@dewpost.test';
  let code;
  let minutes = 0;
  const signUp = createSignUp({
    sendMail: ({text}) => ([code] = /\d{6}/.exec(text)),
    now: () => minutes * 60_000,
  });

  await signUp.mailCode(email);
  minutes += 10;
  assert.equal(signUp.redeem(email, code), null);
  assert.match(signUp.redeem(email, code), /expired/);
  await signUp.mailCode(email);
  minutes += 11;
  assert.match(signUp.redeem(email, code), /expired/);
});

test('turning Connection off fails the long poll, and the panel still sends mail', async t => {
  const user = await openPanel(t);
  const connection = user.card('Phone').getByLabel('Connection');
  const [longPoll] = await Promise.all([
    user.page.waitForRequest(/\/v1\/messages\?.*after=1/),
    user.pressOnPanel('Send a mail', 'Sign-in code'),
  ]);

  await connection.uncheck();
  assert.equal(await longPoll.response(), null);
  await user.see('Offline');
  await assert.rejects(
    user.page.frame('app').evaluate(() => fetch('/v1/shared-domains')),
    /Failed to fetch/,
  );
  await user.pressOnPanel('Send a mail', 'Confirm link');
  await user
    .card('Send a mail')
    .getByText('Delivered “Confirm your email”')
    .waitFor();
  assert.equal(await row(user, 'Confirm your email').count(), 0);

  await connection.check();
  await row(user, 'Confirm your email').waitFor();
});

test('turning Push off restarts the app without a push token', async t => {
  const user = await openPanel(t, {state: {permission: 'unasked'}});
  await allowNotifications(user);
  await user.card('Notifications').getByLabel('Push').uncheck();
  await waitForPushToken(user, {isRegistered: false});
});

test('the test notice needs the permission, and opens the Inbox', async t => {
  const user = await openPanel(t, {state: {permission: 'refused'}});
  const showButton = user.find('button', 'Show it', user.card('Notifications'));
  assert.equal(await showButton.isDisabled(), true);
  await allowNotifications(user);
  await showButton.click();
  await user.find('button', /This is a test notice/, user.page).click();
  await user.find('heading', 'Inbox').waitFor();
});

test('the panel publishes missing and foreign DNS records', async t => {
  const user = await openPanel(t);
  await subscribe(user);
  await addDomain(user, 'mail.studio.example');

  for (const [records, expectedText] of [
    ['No records', 'Records not found'],
    ['MX only', /^Not ready yet/],
    ['Mail goes elsewhere', /^Mail goes to another server/],
  ]) {
    await publish(user, records);
    await user.press('Verify');
    await user.see(expectedText);
  }
});
