const row = key => async user => {
  await user.back();
  await user.press(key);
};

export const more = {
  scenes: {
    more: user => user.tab('tab.More'),
    themes: user => user.press('theme.title'),
    languages: row('language.title'),
    faq: async user => {
      await row('faq.title')(user);
      await user.press('faq.entries.sending.question');
    },
    privacy: row('legal.title'),
    terms: user => user.tab('legal.page.terms'),
    feedback: row('feedback.title'),
    'feedback-too-long': async user => {
      await user.raiseKeyboard();
      await user.type('One more thing. '.repeat(126));
      await user.see('feedback.tooLong');
    },
    'delete-data': async user => {
      await user.lowerKeyboard();
      await user.back();
      await user.ask('erase.action');
    },
    'data-deleted': async user => {
      await user.answer('erase.confirm');
      await user.see('erase.doneTitle');
    },
  },
};
