import {addAddress, fillInbox, LONGEST_NAME} from '../steps.js';

export const premium = {
  phone: {state: {purchaseOutcome: 'failed'}},
  scenes: {
    premium: async user => {
      await user.press('address.add');
      await user.see('premium.per.month');
    },
    'purchase-failed': async user => {
      await user.press('premium.buy.month');
      await user.see('error.purchase_failed');
    },
    purchased: async user => {
      await user.set({purchaseOutcome: 'purchased'});
      await user.press('premium.buy.month');
      await user.see('address.label');
    },
    'add-address': async user => {
      await user.skipToast();
      await user.ask('address.add');
    },
    'home-longest-name': async user => {
      await user.answer('action.cancel');
      await addAddress(user, LONGEST_NAME, 'morningdew');
    },
    'inbox-longest-name': async user => {
      await user.tab('tab.Inbox');
      await user.see('inbox.waiting');
    },
    'remove-address': async user => {
      await user.tab('tab.Home');
      await user.ask('address.remove');
    },
    'equal-names': async user => {
      await user.answer('action.cancel');
      await addAddress(user, 'forums', 'drizzle');
      await addAddress(user, 'orders', 'dewpost');
      await addAddress(user, 'orders', 'dewbox');
      await fillInbox(user, await user.address());
      await user.see(/^Lumen/);
    },
    'limit-reached': user => user.ask('address.add'),
    subscriber: async user => {
      await user.answer('action.close');
      await user.tab('tab.More');
      await user.press('premium.title');
    },
  },
};
