import {screen} from '@testing-library/react-native/pure';
import {leaveApp, returnToApp} from '../../support/app';
import {
  addAddressOnOwnDomain,
  addDomain,
  publishRecords,
} from '../../support/domains';
import {slowReply} from '../../support/faults';
import {phone} from '../../support/phone';
import {pass, settle} from '../../support/time';
import {
  expectRows,
  field,
  shown,
  shownAddress,
  tap,
  type,
} from '../../support/user';
import {wire} from '../../support/wire';
import {freeName, mailTo, startPremium} from '../../support/world';

beforeEach(() => startPremium());

test('a verified domain takes an address, and its mail arrives', async () => {
  const {name} = await addAddressOnOwnDomain();
  expect(shownAddress()).toBe(`support@${name}`);
  await mailTo({email: shownAddress()});
  expectRows('Hello');
});

test('a pasted URL gives records to copy, and what to type as Host', async () => {
  const zone = `${freeName()}.co.uk`;
  const {mx, token} = await addDomain(` https://Mail.${zone}/ `);
  expect(shown()).toContain(`Most providers add ${zone} by themselves`);
  await tap('Copy MX Host', 'Copy MX Value', 'Copy TXT Value', 'Copy “mail”');
  expect(phone.services.clipboard.copy.mock.calls.flat()).toEqual([
    `mail.${zone}`,
    mx,
    token,
    'mail',
  ]);
});

test('a name that cannot be used gets the reason', async () => {
  await tap('More', 'Private domains');
  expect(shown()).toContain('No domains yet');
  await tap('Add Domain');
  for (const [name, reason] of [
    ['192.0.2.1', /IP address/],
    ['intranet', /ending is missing/],
    ['co.uk', /only an ending/],
    ['mail.dewpost.test', /belongs to Dewpost/],
  ]) {
    await type('Domain name', name);
    await tap('Continue');
    expect(screen.getByRole('alert')).toHaveTextContent(reason);
  }
});

test('every Verify tap answers, with a hint for each slip', async () => {
  const domain = await addDomain();
  const {name, mx, token} = domain;
  for (const [records, answer] of [
    [{name}, 'Records not found'],
    [{name, error: 'ESERVFAIL'}, 'Could not check'],
    [{...domain, mx: `${mx}.${name}`}, 'Your provider added your domain'],
    [{...domain, token: `${token}0`}, 'A token from an earlier set-up'],
    [domain, 'Domain verified'],
  ]) {
    await publishRecords(records);
    await tap('Verify');
    expect(shown()).toContain(answer);
  }
});

test('a pending domain is rechecked only while its screen is open', async () => {
  const domain = await addDomain();
  await publishRecords(domain);
  await tap('Back');
  await pass(21);
  expect(shown()).toContain('Pending');
  await tap(domain.name);
  await pass(21);
  expect(shown()).toContain('Ready for mail');
});

test('a slow list from before Verify does not undo it', async () => {
  const domain = await addDomain();
  const stale = slowReply();
  wire.spoilOnce('GET /v1/domains', stale);
  await leaveApp();
  await publishRecords(domain);
  await returnToApp();
  await tap('Verify');
  await settle(stale.release);
  expect(shown()).toContain('Ready for mail');
});

test('a domain with mail elsewhere gets a warning, and a subdomain to use', async () => {
  const name = `${freeName()}.example`;
  await publishRecords({name, mx: 'mx.provider.example'});
  await addDomain(name);
  expect(shown()).toContain('Its mail goes to mx.provider.example');
  await tap('Use a subdomain');
  expect(field('Domain name')).toHaveDisplayValue(`inbox.${name}`);
  await tap('Continue', 'Copy MX Host');
  expect(phone.clipboard).toBe(`inbox.${name}`);
});
