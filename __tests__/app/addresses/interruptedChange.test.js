import {leaveApp, returnToApp, startApp} from '../../support/app';
import {hang, lostReply, never, page, unreachable} from '../../support/faults';
import {
  diskText,
  phone,
  storedAddresses,
  storedEmails,
} from '../../support/phone';
import {emailsOnServer} from '../../support/server';
import {spoilStorage} from '../../support/storage';
import {pass} from '../../support/time';
import {
  announced,
  expectRows,
  shown,
  shownAddress,
  tap,
} from '../../support/user';
import {CHANGE, wire} from '../../support/wire';
import {goOffline, mailTo, startFree} from '../../support/world';

let old;

beforeEach(async () => {
  old = await startFree();
  await mailTo(old, {subject: 'Old news'});
});

const expectKept = () => {
  expect(shownAddress()).toBe(old.email);
  expect(storedAddresses()).toEqual([old]);
  expectRows('Old news');
};

const expectChanged = async () => {
  expect(shownAddress()).not.toBe(old.email);
  expect(storedEmails()).toEqual([shownAddress()]);
  expect(await emailsOnServer(storedAddresses()[0])).toEqual(storedEmails());
  expect(phone.keychain.size).toBe(1);
  expect(diskText()).not.toContain('Old news');
};

const inKeychain = (method, prefix) => fault =>
  spoilStorage(phone.services.secrets[method], prefix, fault);

const onWire = fault => () => {
  wire.spoil(CHANGE, fault);
  return wire.mend;
};

const STEPS = {
  'storing the key': inKeychain('write', 'claim'),
  'sending the call': onWire(hang),
  'awaiting the reply': onWire(lostReply(hang)),
  'storing the new secret': inKeychain('write', 'address'),
  'clearing the old secret': inKeychain('remove', 'address'),
  'clearing the old mail': fault =>
    spoilStorage(phone.storage.removeItem, '', fault),
  'clearing the key': inKeychain('remove', 'claim'),
};

const changeUntil = async (step, fault) => {
  const mend = STEPS[step](fault);
  await tap('Change', 'Change');
  mend();
};

test.each(Object.keys(STEPS).slice(0, 2))(
  'death while %s keeps the old address',
  async step => {
    await changeUntil(step, never);
    await startApp();
    expectKept();
  },
);

test.each(Object.keys(STEPS).slice(2))(
  'death while %s ends with the new address',
  async step => {
    await changeUntil(step, never);
    await startApp();
    await expectChanged();
  },
);

test('a new secret that is stored takes over with no connection', async () => {
  await changeUntil('clearing the old secret', never);
  await goOffline();
  await startApp();
  await expectChanged();
});

test('a key that cannot be stored stops the change before it is sent', async () => {
  await changeUntil('storing the key');
  expect(shown()).toContain('Could not save on this phone');
  expect(wire.calls(CHANGE)).toEqual([]);
  expectKept();
});

test.each(['storing the new secret', 'clearing the old secret'])(
  'a failure in %s is shown, then made good',
  async step => {
    await changeUntil(step);
    expect(shown()).toContain('Could not save on this phone');
    expect(shown()).not.toContain('no longer available');
    await pass(10);
    await expectChanged();
  },
);

test.each([
  ['the network', unreachable],
  ['a proxy', page(504)],
])(
  'a reply lost by %s is recovered, and the user is told',
  async (_, fault) => {
    wire.spoilOnce(CHANGE, lostReply(fault));
    await tap('Change', 'Change');
    await expectChanged();
    expect(announced().at(-1)).toBe('Your new address is ready');
  },
);

test('a change that never arrived is not sent again until the user asks', async () => {
  wire.spoilOnce(CHANGE, unreachable);
  await tap('Change', 'Change');
  expect(shown()).toContain('No connection');
  await pass(11);
  await leaveApp();
  await returnToApp();
  await startApp();
  expect(wire.calls(CHANGE)).toHaveLength(1);
  expectKept();

  await tap('Change', 'Change');
  await expectChanged();
});
