import {returnToApp, startApp} from '../../support/app';
import {hang, lostReply, page} from '../../support/faults';
import {phone, storedEmails} from '../../support/phone';
import {spoilStorage} from '../../support/storage';
import {pass} from '../../support/time';
import {announced, shown, shownAddress, tap} from '../../support/user';
import {ANY, CREATE, forward, wire} from '../../support/wire';
import {goOffline, goOnline, startFree} from '../../support/world';

test('a first launch shows an address to copy, and the next keeps it', async () => {
  const {email} = await startFree();
  expect(email).toMatch(/^[a-z0-9]{10}@\w+\.test$/);
  expect(shown()).toContain('Waiting for mail…');
  await tap('Copy');
  expect(phone.clipboard).toBe(email);
  expect(shown()).toContain('Copied');
  expect(announced()).toEqual(['Copied']);

  await startApp();
  expect(shownAddress()).toBe(email);
  expect(wire.calls(CREATE)).toHaveLength(1);
});

test('offline, it says so and Retry gets the address', async () => {
  await goOffline();
  await startApp();
  expect(shown()).toContain('No connection – retry');
  wire.mend();
  await tap('Retry');
  expect(storedEmails()).toEqual([shownAddress()]);
});

test('offline, it needs no tap once the link is back', async () => {
  await goOffline();
  await startApp();
  await goOnline();
  expect(storedEmails()).toEqual([shownAddress()]);
});

test.each([
  ['a hotspot', page(200), 'No connection – retry'],
  ['a call that hangs', hang, 'No connection – retry'],
  ['a failing server', page(502), 'server is having trouble'],
])('behind %s, it says so and keeps trying', async (_, fault, message) => {
  wire.spoil(ANY, fault);
  await startApp();
  await pass(16);
  expect(shown()).toContain(message);
  wire.mend();
  await pass(10);
  expect(storedEmails()).toEqual([shownAddress()]);
});

test('an address whose reply was lost is the one that the next launch gets', async () => {
  wire.spoilOnce(CREATE, lostReply());
  await startApp();
  const made = JSON.parse((await forward(wire.calls(CREATE)[0])).text);
  await startApp();
  expect(shownAddress()).toBe(made.email);
  expect(phone.keychain.has('claim')).toBe(false);
});

test('an address that could not be stored is not shown, and not lost', async () => {
  const mend = spoilStorage(phone.services.secrets.write, 'address');
  await startApp();
  expect(shown()).toContain('Could not save on this phone');
  const made = JSON.parse((await forward(wire.calls(CREATE)[0])).text);
  mend();
  await tap('Retry');
  expect(shownAddress()).toBe(made.email);
});

test('started in the background, it makes no address until it is opened', async () => {
  await startApp('background');
  expect(wire.calls()).toEqual([]);
  await returnToApp();
  expect(storedEmails()).toEqual([shownAddress()]);
});

test('unreadable settings are reported, also if the app began in the background', async () => {
  const mend = spoilStorage(phone.storage.getMany);
  await startApp('background');
  await returnToApp();
  expect(shown()).toContain('storage could not be read');
  mend();
  await tap('Retry');
  expect(storedEmails()).toEqual([shownAddress()]);
});
