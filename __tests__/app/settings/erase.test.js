import {page} from '../../support/faults';
import {
  diskText,
  phone,
  storedAddresses,
  storedEmails,
} from '../../support/phone';
import {mailOnServer} from '../../support/server';
import {spoilStorage} from '../../support/storage';
import {pass} from '../../support/time';
import {shown, shownAddress, tap, type} from '../../support/user';
import {wire} from '../../support/wire';
import {mailTo, startFree, startPremium} from '../../support/world';

const erase = () => tap('More', 'Delete my data', 'Delete everything');

test('Delete my data leaves nothing on phone or server, but the subscription', async () => {
  const addresses = await startPremium(2);
  await mailTo(addresses[1], {subject: 'Private matter'});
  await tap('More', 'Send feedback');
  await type('Your message', 'Private thought');
  await pass(2);
  await tap('Back', 'Delete my data');
  expect(shown()).toContain('subscription goes on until you cancel it');
  await tap('Delete everything');
  expect(await wire.callsDuring(() => pass(11))).toEqual([]);

  expect(shown()).toContain('Your data is deleted');
  expect(phone.keychain.size).toBe(0);
  expect(diskText()).not.toContain('Private');
  for (const address of addresses) {
    expect(diskText()).not.toContain(address.address_id);
    await expect(mailOnServer(address)).rejects.toThrow('401');
  }

  await tap('Get a new address');
  expect(shown()).toContain('Kept while you subscribe');
});

test('nothing goes from the phone unless the server has deleted it', async () => {
  const address = await startFree();
  wire.spoilOnce('DELETE /v1/device', page(200));
  await erase();
  expect(shown()).toContain('No connection');
  expect(storedAddresses()).toEqual([address]);
});

test('a secret that could not be cleared does not block a new address', async () => {
  await startFree();
  const mend = spoilStorage(phone.services.secrets.remove, 'address');
  await erase();
  mend();
  await tap('Get a new address');
  expect(storedEmails()).toEqual([shownAddress()]);
});
