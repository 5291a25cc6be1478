import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  addCustomAddress,
  addRandomAddress,
  changeTo,
  seeChips,
} from './steps/addresses.js';
import {
  addDomain,
  addVerifiedDomain,
  leaveDomain,
  openDomains,
  pasteRecords,
  publish,
} from './steps/domains.js';
import {seeMail} from './steps/mail.js';
import {subscribe} from './steps/premium.js';
import {moveServerClock} from './steps/time.js';
import {setUpUsers} from './steps/user.js';

const {api, openApp, sendMail} = await setUpUsers();

const openAsOwner = async (t, domain, options) => {
  const user = await openApp(t, options);
  await subscribe(user);
  await addVerifiedDomain(user, api, domain);
  await leaveDomain(user);
  return user;
};

const removeDomain = async (user, domain, emails) => {
  await openDomains(user);
  await user.press(`${domain} Verified`);
  await user.press('Remove domain');
  await user.see(emails.join(' '));
  await user.answer(`Remove ${domain}?`, 'Remove');
};

const seeOnlySharedAddress = async (user, lost) => {
  await user.see('No domains yet');
  await user.press('Back');
  await user.openTab('Home');
  const to = await user.address();
  await seeChips(user, [to]);
  await assert.rejects(sendMail({to: lost}), {responseCode: 550});
  await sendMail({to, subject: 'Welcome'});
  await seeMail(user, ['Welcome']);
};

test('removing a domain names the addresses that go with it', async t => {
  const user = await openAsOwner(t, 'shop.example');
  const emails = ['orders@shop.example', 'returns@shop.example'];
  for (const email of emails) {
    await addCustomAddress(user, email);
  }
  await removeDomain(user, 'shop.example', emails);
  await seeOnlySharedAddress(user, emails);
});

for (const [holding, domain, names] of [
  ['the only address', 'solo.example', ['ada']],
  ['all five addresses', 'band.example', ['ada', 'ben', 'cyd', 'dot', 'eli']],
]) {
  test(`removing the domain of ${holding} gives a shared address first`, async t => {
    const user = await openAsOwner(t, domain);
    const emails = names.map(name => `${name}@${domain}`);
    await changeTo(user, emails[0]);
    for (const email of emails.slice(1)) {
      await addCustomAddress(user, email);
    }
    await removeDomain(user, domain, emails);
    await user.answer('You need one address', 'Get a shared address');
    await seeOnlySharedAddress(user, emails);
  });
}

test('three days without records suspend a domain, and Verify brings it back', async t => {
  const user = await openAsOwner(t, 'flaky.example', {withPanel: true});
  const to = 'ada@flaky.example';
  await addCustomAddress(user, to);
  await publish(user, 'No records');
  await moveServerClock(user, '+1 day');
  await moveServerClock(user, '+1 day');
  await sendMail({to, subject: 'Second day'});
  await moveServerClock(user, '+1 day');
  await user.see(/because its domain is suspended/);
  await assert.rejects(sendMail({to}), {responseCode: 450});

  await user.press('Private domains');
  await user.press('flaky.example Suspended');
  await user.see(/three days in a row/);
  await publish(user, 'Both records, correct');
  await user.press('Verify');
  await user.see('Ready for mail');
  await leaveDomain(user);
  await user.seeNo('Read-only');
  await sendMail({to, subject: 'Mended'});
  await seeMail(user, ['Mended', 'Second day']);
});

test('a lapse suspends a domain, a free address fills in, and renewing restores it', async t => {
  const user = await openAsOwner(t, 'lapse.example', {state: {renews: false}});
  const own = 'ada@lapse.example';
  await changeTo(user, own);
  await openDomains(user);
  await user.press('lapse.example Verified');
  await api.post('/dev/clock', {advance_days: 8});
  await user.returnToApp();
  await user.see(/^Premium has ended\. Renew it/);
  await assert.rejects(sendMail({to: own}), {responseCode: 450});

  await leaveDomain(user);
  await user.see('Read-only');
  const shared = await addRandomAddress(user);
  await seeChips(user, [`${own}, Read-only`, shared]);

  await subscribe(user);
  await seeChips(user, [own, shared]);
  await user.openTab(own);
  await sendMail({to: own, subject: 'Welcome back'});
  await seeMail(user, ['Welcome back']);
});

test('a domain left unverified for a week has failed, and can still be verified', async t => {
  const user = await openApp(t);
  await subscribe(user);
  await addDomain(user, 'late.example');
  await api.post('/dev/clock', {advance_days: 8});
  await user.returnToApp();
  await user.see('Not verified within a week');

  await pasteRecords(user, api);
  await user.press('Verify');
  await user.see('Ready for mail');
});
