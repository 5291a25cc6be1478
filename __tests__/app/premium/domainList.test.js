import {addAddressOnOwnDomain, publishRecords} from '../../support/domains';
import {hang} from '../../support/faults';
import {storedAddresses, storedEmails} from '../../support/phone';
import {callServer} from '../../support/server';
import {
  control,
  dialog,
  shown,
  shownAddress,
  switchTo,
  tap,
} from '../../support/user';
import {WAIT, wire} from '../../support/wire';
import {
  addCustomAddress,
  passDays,
  startFree,
  startPremium,
} from '../../support/world';

const startOnOwnDomainOnly = async () => {
  const [shared] = await startPremium();
  const domain = await addAddressOnOwnDomain();
  await switchTo(shared);
  await tap('Remove address', 'Remove');
  return domain;
};

const openDomain = name => tap('More', 'Private domains', name);

test('a free user is led to Premium', async () => {
  await startFree();
  await tap('More', 'Private domains', 'Get Premium');
  expect(control(/^Buy/)).toBeEnabled();
});

test('a suspended domain and its address say why', async () => {
  await startPremium();
  const {name} = await addAddressOnOwnDomain();
  await publishRecords({name});
  for (let day = 0; day < 3; day += 1) {
    await passDays(1);
  }
  expect(shown()).toContain('because its domain is suspended');
  await tap('Private domains', name);
  expect(shown()).toContain('Put them back, then tap Verify');
});

test('Remove names the addresses that go with the domain', async () => {
  const [shared] = await startPremium();
  const {name} = await addAddressOnOwnDomain();
  await openDomain(name);
  await tap('Remove domain');
  expect(dialog()).toHaveTextContent(`support@${name}`, {exact: false});
  await tap('Remove');
  expect(shown()).toContain('No domains yet');
  expect(storedAddresses()).toEqual([shared]);
});

test.each([1, 5])(
  'with all of %i addresses on it, a shared one comes first',
  async count => {
    const {name} = await startOnOwnDomainOnly();
    for (let held = 1; held < count; held += 1) {
      await addCustomAddress(`box${held}@${name}`);
    }
    await openDomain(name);
    await tap('Remove domain', 'Remove', 'Get a shared address');
    expect(shown()).toContain('No domains yet');
    expect(storedEmails()).toEqual([expect.stringMatching(/\.test$/)]);
  },
);

test('a phone that is left with no address gets a new one', async () => {
  wire.spoil(WAIT, hang);
  const {name} = await startOnOwnDomainOnly();
  await openDomain(name);
  await callServer('DELETE /v1/device', {address: storedAddresses()[0]});
  await tap('Remove domain', 'Remove');
  expect(shownAddress()).toMatch(/\.test$/);
});
