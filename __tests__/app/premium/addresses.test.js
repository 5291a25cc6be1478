import {screen} from '@testing-library/react-native/pure';
import {startApp} from '../../support/app';
import {hang, lostReply, never, page, unreachable} from '../../support/faults';
import {
  diskText,
  phone,
  storedAddresses,
  storedEmails,
} from '../../support/phone';
import {callServer, emailsOnServer} from '../../support/server';
import {spoilStorage} from '../../support/storage';
import {pass, settle} from '../../support/time';
import {
  control,
  expectRows,
  isLoading,
  shown,
  shownAddress,
  switchTo,
  tap,
} from '../../support/user';
import {ANY, CREATE, POLL, wire} from '../../support/wire';
import {
  addCustomAddress,
  freeName,
  mailTo,
  startPremium,
} from '../../support/world';

test('five addresses fit, each can still change, and a sixth is refused', async () => {
  await startPremium(5);
  await tap('Change', 'Change', 'Add address');
  expect(shown()).toContain('Limit reached');
  expect(storedEmails()).toHaveLength(5);
  expect(await emailsOnServer(storedAddresses()[0])).toEqual(storedEmails());
});

test('chips count unread mail, and a switch needs no call to show it', async () => {
  const [first, second] = await startPremium(2);
  await mailTo(first, {subject: 'For the first'});
  await pass(10);
  await mailTo(second, {subject: 'For the second'});
  await tap('Open inbox');
  expectRows('For the second');
  wire.spoil(ANY, hang);
  await tap(`${first.email}, 1 unread`);
  expectRows('For the first');
  expect(control(`${second.email}, 1 unread`)).not.toBeSelected();
});

test("an inbox that is still loading never shows another's rows", async () => {
  const [first] = await startPremium();
  await mailTo(first);
  await tap('Open inbox');
  wire.spoil(POLL, hang);
  await tap('Add address', 'Random address');
  expectRows();
  expect(isLoading()).toBe(true);
});

test('equal names on different domains can be told apart', async () => {
  await startPremium();
  const name = freeName();
  const twins = [`${name}@dewbox.test`, `${name}@drizzle.test`];
  for (const email of twins) {
    await addCustomAddress(email);
  }
  twins.forEach(email => expect(control(email)).toHaveTextContent(email));
});

test('any address but the last can be removed, with its cached mail', async () => {
  const [first, second] = await startPremium(2);
  await mailTo(second, {subject: 'Private matter'});
  await tap('Remove address', 'Remove');
  expect(storedAddresses()).toEqual([first]);
  expect(await emailsOnServer(first)).toEqual([shownAddress()]);
  expect(diskText()).not.toContain('Private matter');
  expect(screen.queryByLabelText('Remove address')).toBeNull();
});

test('one address that is gone leaves the others working', async () => {
  const [first, second] = await startPremium(2);
  await callServer(`DELETE /v1/addresses/${second.address_id}`, {
    address: first,
  });
  await settle();
  expect(shown()).toContain('This address is no longer available');
  await switchTo(first);
  await mailTo(first);
  expectRows('Hello');
  await switchTo(second);
  await tap('Remove address');
  expect(storedAddresses()).toEqual([first]);
});

test.each([
  ['the network', unreachable],
  ['a proxy', page(504)],
])(
  'an added address whose reply %s lost is recovered once',
  async (_, fault) => {
    const [first] = await startPremium();
    wire.spoilOnce(CREATE, lostReply(fault));
    await tap('Add address', 'Random address');
    expect(await emailsOnServer(first)).toEqual([first.email, shownAddress()]);
    expect(storedEmails()).toEqual([first.email, shownAddress()]);
  },
);

test('a replacement is the active address, also after a death midway', async () => {
  const [first, second] = await startPremium(2);
  const mend = spoilStorage(phone.services.secrets.remove, 'address', never);
  await tap('Change', 'Change');
  mend();
  await startApp();
  expect(storedEmails()).toEqual([first.email, shownAddress()]);
  expect(shownAddress()).not.toBe(second.email);
});
