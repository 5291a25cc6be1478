import {fillInbox} from '../steps.js';

const open = async (user, sender) => {
  await user.press(sender);
  await user.page.locator('iframe').waitFor();
};

const touch = async (user, sender) => {
  const position = {x: 240, y: 24};
  const row = user.find('button', sender);
  await row.hover({position});
  const {x, y} = await row.boundingBox();
  await user.page.mouse.down();
  return {x: x + position.x, y: y + position.y};
};

export const mail = {
  scenes: {
    home: async user => {
      await user.see(/^Banner slot/);
      await fillInbox(user, await user.address());
      await user.see(/^Lumen/);
    },
    inbox: async user => {
      await user.tab('tab.Inbox');
      await user.see(/^Paper/);
    },
    message: user => open(user, /Lumen/),
    details: user => user.press('details.title'),
    'details-text': user => user.tab('details.text'),
    'message-attachment': async user => {
      await user.back();
      await user.back();
      await open(user, /Paper/);
    },
    'message-newsletter': async user => {
      await user.back();
      await open(user, /Trailhead/);
    },
    'row-held': async user => {
      await user.back();
      await touch(user, /Harbor/);
      await user.page.getByRole('dialog').waitFor();
      await user.page.mouse.up();
    },
    'row-swiped': async user => {
      await user.answer('action.cancel');
      const {x, y} = await touch(user, /Harbor/);
      await user.page.mouse.move(x - 110, y, {steps: 5});
      await user.page.mouse.up();
      await user.find('button', 'action.delete').waitFor();
    },
    'row-deleted': async user => {
      await user.press('action.delete');
      await user.see('inbox.deleted');
    },
  },
};
