import {ODD_MAIL} from '../oddMail.js';

const DOWNLOADS = '**/attachments/*';

const receive = async (user, kind, row) => {
  const to = await user.address();
  const {raw, from = 'robot@legacy.example'} = ODD_MAIL[kind];
  await user.stack.sendMail({
    ...ODD_MAIL[kind],
    ...(raw ? {envelope: {from, to}} : {to}),
  });
  await user.see(row);
  await user.page.getByTestId('mail-row').first().click();
  return to;
};

export const oddMessages = {
  scenes: {
    'plain-text': async user => {
      await receive(user, 'plain', /^Trip/);
      await user.see(/good journey,\sNorthline/);
    },
    placeholders: async user => {
      await user.back();
      await receive(user, 'blank', 'message.noSubject');
      await user.see('message.noBody');
    },
    malformed: async user => {
      await user.back();
      await receive(user, 'malformed', /^Nightly/);
      await user.see('message.unreadable');
    },
    crowded: async user => {
      await user.back();
      await receive(user, 'crowded', /^Action needed/);
      await user.see('message.attachmentCount_other');
    },
    'app-link': async user => {
      await user.page.frameLocator('iframe').getByText('Meeting notes').click();
      await user.see('link.title');
    },
    attachments: async user => {
      await user.answer('action.cancel');
      await user.press('message.attachmentCount_other');
    },
    'attachment-saving': async user => {
      await user.fail(DOWNLOADS);
      const release = await user.hold(DOWNLOADS);
      await user.press(/Agenda/);
      await user.see('message.progress');
      return release;
    },
    'attachment-failed': async (user, release) => {
      release();
      await user.see('message.notSaved');
    },
    'inbox-odd': async user => {
      await user.skipToast();
      await user.back();
      await user.back();
      const to = await user.address();
      await user.tab('tab.Inbox');
      await user.see(/^Nightly/);
      return to;
    },
    'new-mail-toast': async (user, to) => {
      await user.tab('tab.More');
      await user.stack.sendMail({...ODD_MAIL.plain, to});
      await user.see('notices.newMail');
    },
  },
};
