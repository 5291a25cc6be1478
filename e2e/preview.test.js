import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {createSignUp} from '../dev/preview/signUp.js';
import {setUpJourneys} from './support/journeys.js';
import {PHONE} from './support/phone.js';
import {button, press, see, shown} from './support/steps.js';

const {openPhone, sendSample} = await setUpJourneys();

const openPanel = async (t, options) => {
  const phone = await openPhone(t, {withPanel: true, ...options});
  await phone.address();
  return phone;
};

/** Does `action`, then waits until the server has heard whether there is a token. */
const untilPushToken = ({page}, present, action) =>
  Promise.all([
    page.waitForResponse(response => {
      const token = response.url().endsWith('/v1/device')
        ? response.request().postDataJSON().push_token
        : undefined;
      return present ? Boolean(token) : token === null;
    }),
    action(),
  ]);

const allowNotices = phone =>
  untilPushToken(phone, true, () =>
    phone.card('Notifications').getByLabel('Allowed').check(),
  );

const openPremium = async app => {
  await shown(app, 'More').click();
  await press(app, 'Dewpost Premium');
};

test('a phone-sized window shows the app alone', async t => {
  const {page} = await openPhone(t, {withPanel: true, viewport: PHONE});
  await page.getByTestId('address').waitFor();
  assert.equal(await page.locator('iframe, aside').count(), 0);
});

test('the samples arrive with their code, link, pictures and PDF', async t => {
  const {page, app, card} = await openPanel(t);
  const mail = app.frameLocator('iframe');
  const sendAndOpen = async (sample, subject) => {
    await press(card('Send a mail'), sample);
    await shown(app, subject).click();
  };

  await press(card('Send a mail'), 'Sign-in code');
  await button(app, /^Copy code/).waitFor();

  await sendAndOpen('Confirm link', 'Confirm your email');
  await page
    .context()
    .route('https://harbor.example/**', route => route.fulfill());
  const [site] = await Promise.all([
    page.context().waitForEvent('page'),
    mail.getByRole('link').click(),
  ]);
  await site.waitForURL(/^https:\/\/harbor\.example\/confirm\?token=/);
  await site.close();
  await see(mail, 'Welcome to the waterfront');
  await press(app, 'Back');

  await sendAndOpen('Newsletter', 'Three walks');
  await see(mail, 'Moonlit Saddle');
  const widths = await mail
    .locator('img')
    .evaluateAll(images =>
      Promise.all(
        images.map(image => image.decode().then(() => image.naturalWidth)),
      ),
    );
  assert.deepEqual(widths, [800, 400, 400]);
  await press(app, 'Back');

  await sendAndOpen('1 MB PDF', 'Your invoice');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(app, 'Save'),
  ]);
  const pdf = await readFile(await download.path(), 'latin1');
  assert.match(pdf, /^%PDF-.*%%EOF\n$/s);
  assert.equal((pdf.length / 2 ** 20).toFixed(1), '1.0');
});

test('the sign-up form takes only the code that it mailed', async t => {
  const {app, card, address, clipboard} = await openPanel(t);
  const form = card('Try a sign-up');
  const submit = async (label, text) => {
    await form.getByLabel(label).fill(text);
    await form.getByLabel(label).press('Enter');
  };

  await submit('Email', 'nobody@dewpost.test');
  await see(form, 'The server refused it: 550');
  await submit('Email', (await address()).toUpperCase());
  await submit('Code', '000000');
  await see(form, 'That is not the code');
  await press(app, /^Copy code/);
  await submit('Code', ` ${await clipboard()} `);
  await see(form, 'You are signed up');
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

test('a cut fails the waiting call and spares the panel', async t => {
  const {page, app, card} = await openPanel(t);
  const connection = card('Phone').getByLabel('Connection');
  const [waiting] = await Promise.all([
    page.waitForRequest(/\/v1\/messages\?.*after=1/),
    press(card('Send a mail'), 'Sign-in code'),
  ]);

  await connection.uncheck();
  assert.equal(await waiting.response(), null);
  await see(app, 'Offline');
  await assert.rejects(
    page.frame('app').evaluate(() => fetch('/v1/shared-domains')),
    /Failed to fetch/,
  );
  await press(card('Send a mail'), 'Confirm link');
  await see(card('Send a mail'), 'Delivered “Confirm your email”');
  assert.equal(await app.getByText('Confirm your email').count(), 0);

  await connection.check();
  await see(app, 'Confirm your email');
});

for (const source of ['Push', 'Background check']) {
  test(`${source}: mail for the closed app gives one notice, which opens it`, async t => {
    const phone = await openPanel(t, {state: {permission: 'unasked'}});
    const {page, app, card} = phone;
    await allowNotices(phone);
    if (source !== 'Push') {
      await untilPushToken(phone, false, () =>
        card('Notifications').getByLabel('Push').uncheck(),
      );
    }
    await press(card('Send a mail'), 'Confirm link');
    await see(app, 'Confirm your email');

    await press(card('Phone'), 'Close app');
    await see(page, 'Open Dewpost');
    await press(card('Send a mail'), 'Sign-in code');
    const tray = page.getByRole('list', {name: 'Notices'});
    await see(tray, 'Your sign-in code');
    assert.deepEqual(await tray.getByRole('button').allInnerTexts(), [
      `Lumen Music\n${source}\nYour sign-in code`,
    ]);

    await press(tray, 'Lumen Music');
    await see(app.frameLocator('iframe'), 'Your music is waiting');
  });
}

test('the test notice needs the permission, and opens the Inbox', async t => {
  const phone = await openPanel(t, {state: {permission: 'refused'}});
  const showIt = button(phone.card('Notifications'), 'Show it');
  assert.equal(await showIt.isDisabled(), true);
  await allowNotices(phone);
  await showIt.click();
  await press(phone.page, 'This is a test notice');
  await phone.app.getByRole('heading', {name: 'Inbox'}).waitFor();
});

test('the store cancels, fails and defers, and its account outlasts the phone', async t => {
  const {page, app, card, address} = await openPanel(t);
  const first = await address();
  await openPremium(app);
  for (const [outcome, message] of [
    ['Cancelled', 'Purchase cancelled'],
    ['Failed', 'The purchase failed'],
    ['Pending', 'waiting for approval'],
  ]) {
    await card('Store').getByLabel(outcome).check();
    await press(app, /^Buy/);
    await see(app, message);
  }
  await press(card('Store'), 'Complete');
  await see(app, /Manage subscription|Your subscription is active/);

  page.once('dialog', dialog => dialog.accept());
  await press(card('Phone'), 'Start over');
  assert.notEqual(await address(), first);
  await openPremium(app);
  await see(app, 'Manage subscription');
});

test('moving the clock 31 days expires a free address', async t => {
  const {app, card, address} = await openPanel(t);
  const to = await address();
  await press(card('Server clock'), '+31 days');
  await see(app, 'This address is no longer available');
  await assert.rejects(sendSample('code', to), {responseCode: 550});
});

test('each DNS answer gets its own verdict from Verify', async t => {
  const {app, card} = await openPanel(t);
  await openPremium(app);
  await press(app, /^Buy/);
  await press(app, 'Private domains');
  await press(app, 'Add Domain');
  await app.getByRole('textbox').fill('mail.studio.example');
  await press(app, 'Continue');

  for (const [answer, verdict] of [
    ['No records', 'Records not found'],
    ['MX only', 'Not ready yet'],
    ['Zone appended to the MX target', 'Your provider added your domain'],
    ['Another MX has priority', 'Another MX record'],
    ['An old token', 'This token is from an earlier set-up'],
    ['Mail goes elsewhere', 'Mail goes to another server'],
    ['Name server fails (SERVFAIL)', 'Could not check'],
    ['Both records, correct', 'Ready for mail'],
  ]) {
    await card('DNS').getByLabel('Records').selectOption(answer);
    await press(card('DNS'), 'Publish');
    await see(card('DNS'), `Published “${answer}”`);
    await press(app, /^Verify/);
    await see(app, verdict);
  }
});
