import {Linking} from 'react-native';
import {leaveApp, returnToApp, startApp} from '../../support/app';
import {unreachable} from '../../support/faults';
import {acceptPurchase, phone} from '../../support/phone';
import {issueReceipt} from '../../support/server';
import {pass} from '../../support/time';
import {control, shown, tap} from '../../support/user';
import {wire} from '../../support/wire';

const BUY = 'Buy for €3.99 a month';
const PREMIUM_HOME = /Your address[^]*Kept while you subscribe/;
const FREE_HOME = /Your address[^]*Removed after 30 days/;

const store = () => phone.services.billing;

const openOffer = async () => {
  await startApp();
  await tap('Add address');
};

test('Add address leads to the offer, and a purchase leads back', async () => {
  await openOffer();
  expect(shown()).toMatch(/€1\.49[^]*€3\.99[^]*but no addresses or mail/);
  await acceptPurchase({renews: true});
  await tap('7 days', 'Buy for €1.49 a week');
  expect(store().purchase).toHaveBeenCalledWith('week');
  expect(shown()).toMatch(PREMIUM_HOME);

  await tap('More', 'Dewpost Premium');
  expect(shown()).toMatch(/Plan\n7 days\nRenews on\n\w+ \d+, \d{4}/);
  await tap('Manage subscription');
  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://apps.apple.com/account/subscriptions',
  );
});

test.each([
  ['Purchase cancelled', async () => ({status: 'cancelled'})],
  ['waiting for approval', async () => ({status: 'pending'})],
  ['The purchase failed', () => Promise.reject(new Error('Declined'))],
  [
    'The store did not confirm',
    async () => ({status: 'purchased', receipt: 'forged'}),
  ],
])('"%s" leaves the user free', async (message, outcome) => {
  await openOffer();
  store().purchase.mockImplementation(outcome);
  await tap(BUY);
  expect(shown()).toContain(message);
  await tap('Back');
  expect(shown()).toMatch(FREE_HOME);
});

test('a pending purchase completes on the next return to the app', async () => {
  await startApp();
  await leaveApp();
  phone.receipt = await issueReceipt();
  await returnToApp();
  expect(shown()).toMatch(PREMIUM_HOME);
});

test.each([
  ['by itself', () => pass(10)],
  ['at the next launch', () => startApp()],
])('a purchase that the server missed is sent again %s', async (_, chance) => {
  await openOffer();
  await acceptPurchase();
  wire.spoil('PUT /v1/entitlement', unreachable);
  await tap(BUY, 'Back');
  expect(shown()).toContain('Your purchase is safe');
  expect(shown()).toMatch(FREE_HOME);
  wire.mend();
  await chance();
  expect(shown()).toMatch(PREMIUM_HOME);
});

test('it is sent again also while the store cannot be asked', async () => {
  await openOffer();
  await acceptPurchase();
  store().currentEntitlement.mockRejectedValue(new Error('No store'));
  wire.spoilOnce('PUT /v1/entitlement', unreachable);
  await tap(BUY, 'Back');
  await pass(10);
  expect(shown()).toMatch(PREMIUM_HOME);
});

test('Restore brings Premium, or says that there is none', async () => {
  await openOffer();
  await tap('Restore purchases');
  expect(shown()).toContain('no active subscription');
  phone.receipt = await issueReceipt();
  await tap('Restore purchases');
  expect(shown()).toContain('Premium restored');
  expect(shown()).toMatch(PREMIUM_HOME);
});

test.each([
  ['does not answer', () => Promise.reject(new Error('No store'))],
  ['has no plans', async () => []],
])('a store that %s can be asked again', async (_, answer) => {
  store().getPlans.mockImplementationOnce(answer);
  await openOffer();
  expect(shown()).toContain('Prices could not be loaded');
  await tap('Retry');
  expect(control(BUY)).toBeEnabled();
});

test('with no Billing, purchases are unavailable', async () => {
  delete phone.services.billing;
  await openOffer();
  expect(shown()).toContain('Purchases are unavailable');
  expect(shown()).not.toContain('Restore purchases');
});
