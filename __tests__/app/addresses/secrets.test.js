import {leaveApp, returnToApp, startApp} from '../../support/app';
import {page, slowReply} from '../../support/faults';
import {
  diskText,
  phone,
  storedAddresses,
  storedEmails,
} from '../../support/phone';
import {spoilStorage} from '../../support/storage';
import {pass, settle} from '../../support/time';
import {
  control,
  expectRows,
  shown,
  shownAddress,
  tap,
} from '../../support/user';
import {ANY, CHANGE, CREATE, wire} from '../../support/wire';
import {mailTo, passDays, startFree} from '../../support/world';

const GONE = 'This address is no longer available';

test('a failed secure read is never taken for "no address"', async () => {
  const address = await startFree();
  const unlock = spoilStorage(phone.services.secrets.read, 'address.0');
  await startApp();
  await pass(11);
  expect(shown()).toContain('storage could not be read');
  expect(wire.calls(CREATE)).toHaveLength(1);
  unlock();
  await tap('Retry');
  expect(shownAddress()).toBe(address.email);
});

test.each([
  [200, 'Offline'],
  [401, 'Offline'],
  [511, 'Offline'],
  [503, 'Service unavailable'],
])(
  "someone else's %i page costs no address or mail",
  async (status, banner) => {
    const address = await startFree();
    await mailTo(address, {subject: 'Kept'});
    wire.spoil(ANY, page(status));
    await pass(11);
    expect(shown()).toContain(banner);
    expect(shownAddress()).toBe(address.email);
    expectRows('Kept');
    expect(storedAddresses()).toEqual([address]);

    wire.mend();
    await pass(16);
    expect(shown()).not.toContain(banner);
  },
);

test('our own 401 ends the address with its cached mail, and offers another', async () => {
  const address = await startFree();
  await mailTo(address, {subject: 'Private matter'});
  expect(diskText()).toContain('Private matter');
  await passDays(31);
  expect(shown()).toContain(GONE);
  expect(diskText()).not.toContain('Private matter');
  expect(control(/^Inbox/)).toHaveAccessibleName('Inbox');

  await tap('Get a new address');
  expect(shownAddress()).not.toBe(address.email);
  expect(storedEmails()).toEqual([shownAddress()]);
  await mailTo(storedAddresses()[0], {subject: 'Fresh start'});
  expectRows('Fresh start');
});

test('a reply that comes in the background is stored only on return', async () => {
  const {email} = await startFree();
  const reply = slowReply();
  wire.spoilOnce(CHANGE, reply);
  await tap('Change', 'Change');
  await leaveApp();
  const before = new Map(phone.keychain);
  await settle(reply.release);
  expect(phone.keychain).toEqual(before);

  await returnToApp();
  expect(shownAddress()).not.toBe(email);
  expect(storedEmails()).toEqual([shownAddress()]);
});

test('no secret or idempotency key is in a URL or in plain storage', async () => {
  const first = await startFree();
  await tap('Change', 'Change');
  const [second] = storedAddresses();
  await mailTo(second);
  await tap(/Hello/, 'Details', 'Save as .eml');

  const [{url}] = phone.services.files.save.mock.lastCall;
  const exposed = [
    diskText(),
    url,
    ...wire.calls().map(call => call.url),
  ].join();
  [first, second].forEach(({secret, claim_key}) => {
    expect(exposed).not.toContain(secret);
    expect(exposed).not.toContain(claim_key);
  });
});
