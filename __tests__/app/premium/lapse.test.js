import {addAddressOnOwnDomain} from '../../support/domains';
import {acceptPurchase, storedAddresses} from '../../support/phone';
import {mailOnServer} from '../../support/server';
import {pass} from '../../support/time';
import {control, expectRows, shown, switchTo, tap} from '../../support/user';
import {mailTo, passDays, startPremium} from '../../support/world';

test('a lapse leaves a later address to read and delete, until a renewal', async () => {
  const [, later] = await startPremium(2);
  await mailTo(later, {body: 'Still readable'});
  await passDays(8);
  expect(shown()).toContain('Premium has ended, so this address receives no');
  expect(shown()).toContain('Advertisement');
  expect(control('Change')).toBeDisabled();
  expect(control('Remove address')).toBeEnabled();

  await tap(/Hello/);
  expect(shown()).toContain('Still readable');
  await tap('Delete');
  await pass(6);
  expect(await mailOnServer(later)).toEqual([]);
  expect(shown()).toContain('This address is not receiving');

  await tap('Renew Premium', 'Restore purchases');
  expect(shown()).toContain('no active subscription');
  await acceptPurchase();
  await tap(/^Buy/);
  expect(shown()).not.toMatch(/Read-only|Advertisement/);
  await mailTo(later);
  expectRows('Hello');
});

test('the oldest address works on after a lapse, and so does its replacement', async () => {
  const [oldest] = await startPremium(2);
  await passDays(8);
  await switchTo(oldest);
  await tap('Change', 'Change');
  expect(shown()).not.toContain('Read-only');
  await mailTo(storedAddresses()[0]);
  expectRows('Hello');
});

test('when no address works, Add address gives one without Premium', async () => {
  const [shared] = await startPremium();
  await addAddressOnOwnDomain();
  await switchTo(shared);
  await tap('Remove address', 'Remove');
  await passDays(8);
  await tap('Add address', 'Random address');
  await mailTo(storedAddresses()[1]);
  expectRows('Hello');
});
