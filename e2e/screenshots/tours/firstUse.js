export const firstUse = {
  phone: {state: {connected: false, permission: 'refused'}},
  scenes: {
    'launch-offline': user => user.see('launch.offline'),
    'launch-failed': async user => {
      await user.fail('**/v1/addresses');
      await user.set({connected: true});
      await user.see('launch.failed');
    },
    launch: async user => {
      await user.hold('**/v1/addresses');
      await user.page.reload();
      await user.see('app.tagline');
    },
    'home-loading': async user => {
      await user.page.goto('about:blank');
      await user.mend();
      const release = await user.hold('**/v1/messages*');
      await user.page.goBack();
      await user.seeLoading();
      return release;
    },
    'inbox-loading': async (user, release) => {
      await user.tab('tab.Inbox');
      await user.seeLoading();
      return release;
    },
    'inbox-empty': async (user, release) => {
      release();
      await user.see('inbox.waiting');
    },
    'home-empty': user => user.tab('tab.Home'),
    copied: async user => {
      await user.press('action.copy');
      await user.see('action.copied');
    },
    'notifications-hint': async user => {
      await user.skipToast();
      await user.tab('tab.Inbox');
      await user.see('notices.hintTitle');
    },
    'notifications-blocked': async user => {
      await user.tab('tab.More');
      await user.find('switch', 'notices.title').click();
      await user.see('notices.blocked');
    },
  },
};
