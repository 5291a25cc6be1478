import assert from 'node:assert/strict';
import {test} from 'node:test';
import {seeAddress} from './steps/addresses.js';
import {
  addDomain,
  addVerifiedDomain,
  openDomains,
  pasteRecords,
  publish,
  seeInRecord,
  submitDomain,
} from './steps/domains.js';
import {seeMail} from './steps/mail.js';
import {buyWeek, subscribe} from './steps/premium.js';
import {skip, takeOverClock} from './steps/time.js';
import {setUpUsers} from './steps/user.js';

const {api, openApp, sendMail} = await setUpUsers();

const SLIPS = [
  {
    records: 'Zone appended to the MX target',
    type: 'MX',
    found: '10 mx.dewpost.test.mail.studio.example',
    hint: /^Your provider added your domain/,
  },
  {
    records: 'Another MX has priority',
    type: 'MX',
    found: /^1 mx\.elsewhere\.example/,
    hint: /^Another MX record/,
  },
  {
    records: 'An old token',
    type: 'TXT',
    found: 'Found instead',
    hint: /^A token from an earlier set-up/,
  },
];

const openAsSubscriber = async t => {
  const user = await openApp(t);
  await subscribe(user);
  return user;
};

test('a domain goes from “Records not found”, through each slip, to real mail', async t => {
  const user = await openApp(t, {withPanel: true});
  await openDomains(user);
  await user.press('Get Premium');
  await buyWeek(user);
  await user.see('No domains yet');
  await user.press('Add Domain');
  await submitDomain(user, ' https://Mail.Studio.EXAMPLE/ ');
  await seeInRecord(user, 'MX', 'mx.dewpost.test');
  await seeInRecord(user, 'TXT', 'mail.studio.example');
  await user.press('Verify');
  await user.see('Records not found');

  for (const {records, type, found, hint} of SLIPS) {
    await publish(user, records);
    await user.press('Verify');
    await seeInRecord(user, type, hint);
    await seeInRecord(user, type, found);
    await seeInRecord(user, type === 'MX' ? 'TXT' : 'MX', 'Found');
  }
  await publish(user, 'Name server fails (SERVFAIL)');
  await user.press('Verify');
  await user.see(/^Could not check/);
  await seeInRecord(user, 'MX', 'Found');
  await user.see('Pending');

  await publish(user, 'Both records, correct');
  await user.press('Verify');
  await user.see('Verified');
  await user.press('Create an address');
  await user.type('Name', 'support');
  await user.press('Create');
  await seeAddress(user, 'support@mail.studio.example');
  await sendMail({to: 'Support+web@Mail.Studio.example', subject: 'Enquiry'});
  await seeMail(user, ['Enquiry']);
});

test('a pending domain verifies by itself while its screen is open', async t => {
  const user = await openAsSubscriber(t);
  await takeOverClock(user);
  await addDomain(user, 'patient.example');
  await user.see('Pending');
  await pasteRecords(user, api);
  await skip(user, 20_000);
  await user.see('Ready for mail');
});

test('a name that cannot be a private domain is refused with the reason', async t => {
  const user = await openAsSubscriber(t);
  await openDomains(user);
  await user.press('Add Domain');
  for (const [typed, reason] of [
    ['192.0.2.7', /^This is an IP address/],
    ['studio', /^The ending is missing/],
    ['co.uk', /^This is only an ending/],
    ['my studio.example', /^This is not a domain name/],
    ['mine.Dewbox.test', /^This domain belongs to Dewpost/],
  ]) {
    await submitDomain(user, typed);
    await user.see(reason);
  }

  await submitDomain(user, '@mail.example.co.uk.');
  await user.see(/^Open the DNS settings of example\.co\.uk,/);
  assert.equal(await user.copy('Copy “mail”'), 'mail');
});

test('a domain that receives mail elsewhere gets a warning, and a subdomain', async t => {
  await api.put('/dev/dns/busy.example', {
    mx: [{exchange: 'in.host.example', priority: 5}],
  });
  const user = await openAsSubscriber(t);
  await addDomain(user, 'busy.example');
  await user.see('This domain already receives mail');
  await user.see(/^Its mail goes to in\.host\.example/);
  await user.seeButton('Copy “@”');

  await user.press('Use a subdomain');
  await user.press('Continue');
  await seeInRecord(user, 'MX', 'inbox.busy.example');
  await user.seeNo('This domain already receives mail');
});

test('a domain with an umlaut receives mail, and is offered to its own phone alone', async t => {
  const user = await openAsSubscriber(t);
  await addVerifiedDomain(user, api, 'Müller.example');
  await seeInRecord(user, 'MX', 'xn--mller-kva.example');
  await user.press('Create an address');
  await user.choose('@müller.example');
  await user.type('Name', 'post');
  await user.press('Create');
  await user.see('Your address');
  await sendMail({to: 'post@müller.example', subject: 'Grüße'});
  await seeMail(user, ['Grüße']);

  const stranger = await openAsSubscriber(t);
  await Promise.all([
    stranger.page.waitForResponse('**/v1/domains'),
    stranger.press('Custom address'),
  ]);
  await stranger.choose('@dewbox.test');
  assert.equal(await stranger.find('radio').count(), 6);
});
