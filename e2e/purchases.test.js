import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addRandomAddress, nextAddress, seeChips} from './steps/addresses.js';
import {seeMail} from './steps/mail.js';
import {badGateway, intercept} from './steps/network.js';
import {AD, openPremium, subscribe} from './steps/premium.js';
import {setUpUsers} from './steps/user.js';

const {openApp, sendMail} = await setUpUsers();

const FREE_LIFETIME = 'Removed after 30 days without use';

const seePremiumHome = async user => {
  await user.see('Your address');
  await user.see('Kept while you subscribe');
  await user.seeNo(AD);
};

test('a cancelled, failed or pending purchase says so and leaves the user free', async t => {
  const user = await openApp(t, {withPanel: true});
  for (const [outcome, message] of [
    ['Cancelled', /^Purchase cancelled/],
    ['Failed', /^The purchase failed/],
    ['Pending', /^Your purchase is waiting for approval/],
  ]) {
    await user.card('Store').getByLabel(outcome).check();
    await user.press('Add address');
    await user.press('Buy for $4.99 a month');
    await user.see(message);
    await user.press('Back');
    await user.see(FREE_LIFETIME);
    await user.see(AD);
  }

  await user.pressOnPanel('Store', 'Complete');
  await seePremiumHome(user);
});

test('a purchase that the server missed is sent again at the next start', async t => {
  const user = await openApp(t);
  const mend = await intercept(user, 'PUT', '**/v1/entitlement', badGateway);
  await user.press('Add address');
  await user.press(/^Buy/);
  await user.see(/^Your purchase is safe/);
  await user.press('Back');
  await user.see(FREE_LIFETIME);

  await mend();
  await user.restart();
  await seePremiumHome(user);
  await seeChips(user, [await user.address(), await addRandomAddress(user)]);
});

test('Restore grants Premium only for a receipt that the store issued', async t => {
  const buyer = await openApp(t);
  const [bought] = await Promise.all([
    buyer.page.waitForResponse('**/dev/receipts'),
    subscribe(buyer),
  ]);
  const user = await openApp(t);
  await user.see(AD);
  await user.press('Add address');
  await user.see(/Restore brings back Premium, but no addresses or mail/);

  await user.press('Restore purchases');
  await user.see('This store account has no active subscription.');
  await user.set({receipt: 'made-up'});
  await user.press('Restore purchases');
  await user.see(/^The store did not confirm this purchase/);
  await user.set(await bought.json());
  await user.press('Restore purchases');
  await seePremiumHome(user);
  await seeChips(user, [await user.address()]);
});

test('a new phone on the same store account has Premium, but no old address or mail', async t => {
  const user = await openApp(t, {withPanel: true});
  await subscribe(user);
  await sendMail({to: await user.address(), subject: 'Ticket'});
  await seeMail(user, ['Ticket']);

  user.page.once('dialog', dialog => dialog.accept());
  const fresh = await nextAddress(user, () =>
    user.pressOnPanel('Phone', 'Start over'),
  );
  await seePremiumHome(user);
  await seeChips(user, [fresh]);
  await user.see('Waiting for mail…');
});

test('the banner never flashes for a subscriber at launch', async t => {
  const user = await openApp(t);
  await user.page.addInitScript(words => {
    new MutationObserver(() => {
      window.sawAd ||= document.body?.textContent.includes(words);
    }).observe(document, {childList: true, subtree: true});
  }, AD);
  const sawAd = () => user.page.evaluate(() => window.sawAd);
  await user.restart();
  await user.see(AD);
  assert.equal(await sawAd(), true);

  await subscribe(user);
  await user.restart();
  await seePremiumHome(user);
  await openPremium(user);
  await user.seeButton('Manage subscription');
  assert.equal(await sawAd(), false);
});
