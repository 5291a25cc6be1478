import {fillInbox} from '../steps.js';

/** The message is deleted elsewhere just as the app asks for it. */
const deleteFirst = async route => {
  await route.fetch({method: 'DELETE'});
  await route.continue();
};

export const trouble = {
  scenes: {
    'message-loading': async user => {
      await fillInbox(user, await user.address());
      await user.see(/^Lumen/);
      await user.page.route('**/v1/messages/*', deleteFirst);
      const release = await user.hold('**/v1/messages/*');
      await user.press(/Harbor/);
      await user.seeLoading();
      return release;
    },
    'message-gone': async (user, release) => {
      release();
      await user.see('message.gone');
    },
    'inbox-unavailable': async user => {
      await user.press('home.openInbox');
      await user.fail('**/v1/**');
      await user.page.reload();
      await user.tab('tab.Inbox');
      await user.see('status.trouble.unavailable');
    },
    'inbox-offline': async user => {
      await user.mend();
      await user.set({connected: false});
      await user.see('status.trouble.offline');
    },
    'message-offline': async user => {
      await user.press(/Lumen/);
      await user.see('status.loadFailed');
    },
    'home-offline': async user => {
      await user.back();
      await user.tab('tab.Home');
    },
    'premium-offline': async user => {
      await user.press('address.add');
      await user.scrollTo('status.needsConnection');
    },
    'feedback-offline': async user => {
      await user.back();
      await user.tab('tab.More');
      await user.press('feedback.title');
      await user.type('The code was there before I had switched apps.');
      await user.press('feedback.send');
      await user.see('error.offline');
    },
  },
};
