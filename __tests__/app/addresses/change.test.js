import {screen} from '@testing-library/react-native/pure';
import {
  diskText,
  phone,
  storedAddresses,
  storedEmails,
} from '../../support/phone';
import {lostReply, unreachable} from '../../support/faults';
import {emailsOnServer, mailOnServer} from '../../support/server';
import {pass} from '../../support/time';
import {
  control,
  dialog,
  expectRows,
  fire,
  shown,
  shownAddress,
  tap,
} from '../../support/user';
import {CHANGE, CREATE, wire} from '../../support/wire';
import {
  goOffline,
  goOnline,
  mailTo,
  startFree,
  startPremium,
} from '../../support/world';

test('Change asks first, then leaves nothing of the old address', async () => {
  const old = await startFree();
  await mailTo(old, {subject: 'Old news'});
  await tap('Change');
  expect(shown()).toContain('Old address and its mail will be lost');
  await tap('Change');

  expect(shownAddress()).not.toBe(old.email);
  expectRows();
  expect(storedEmails()).toEqual([shownAddress()]);
  expect(diskText() + [...phone.keychain]).not.toContain(old.address_id);
  await expect(mailOnServer(old)).rejects.toThrow('401');
  await mailTo(storedAddresses()[0], {subject: 'New news'});
  expectRows('New news');
});

test.each([
  ['Cancel', () => tap('Cancel')],
  ["Android's back button", () => fire(dialog(), 'requestClose')],
])('%s closes the dialog and changes nothing', async (_, backOut) => {
  const {email} = await startFree();
  await tap('Change');
  await backOut();
  expect(dialog()).toBeUndefined();
  expect(shownAddress()).toBe(email);
  expect(wire.calls(CHANGE)).toEqual([]);
});

test('offline, Copy works, and Change is disabled and says why', async () => {
  const {email} = await startFree();
  await goOffline();
  expect(shown()).toContain('Changing it needs a connection');
  expect(control('Change')).toBeDisabled();
  expect(control('Custom address')).toBeDisabled();
  await tap('Copy');
  expect(phone.clipboard).toBe(email);

  await goOnline();
  expect(control('Change')).toBeEnabled();
});

test('Change replaces the address that its dialog named, and no other', async () => {
  const [named] = await startPremium();
  wire.spoil(CREATE, unreachable);
  wire.spoilOnce(CREATE, lostReply());
  await tap('Add address', 'Random address');
  await tap('Change');
  wire.mend();
  await pass(10);
  await tap('Change');

  expect(storedEmails()).toHaveLength(2);
  expect(storedEmails()).not.toContain(named.email);
  expect(await emailsOnServer(storedAddresses()[0])).toEqual(storedEmails());
});

test('a Copy that fails says so', async () => {
  await startFree();
  phone.services.clipboard.copy.mockRejectedValue(new Error('Refused'));
  await tap('Copy');
  expect(shown()).toContain('Could not copy');
});

test('the address shows as a QR code on request', async () => {
  const {email} = await startFree();
  await tap('Show QR code');
  const code = screen.getByLabelText(`QR code of ${email}`);
  expect(code.findAllByProps({value: email})).not.toEqual([]);
});
