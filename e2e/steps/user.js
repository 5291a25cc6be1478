import {until} from '../../server/__tests__/support/until.js';
import {setUpJourneys} from '../support/journeys.js';

// Screens beneath the top one stay mounted.
const ON_TOP = ':not([aria-hidden=true] *):visible';

/** A string names the whole text or label; a pattern may match a part. */
const asUser = phone => {
  const {app, page} = phone;
  const find = (role, name, scope = app) =>
    scope.getByRole(role, {name, exact: true});
  const onTop = locator => locator.and(app.locator(ON_TOP));
  const text = words => onTop(app.getByText(words, {exact: true})).first();

  return {
    ...phone,
    find,
    onTop,
    see: words => text(words).waitFor(),
    seeNo: words => text(words).waitFor({state: 'detached'}),
    seeButton: (name, state) =>
      app.getByRole('button', {name, exact: true, ...state}).waitFor(),
    press: name => find('button', name).click(),
    /** Presses a button, and gives what that puts on the clipboard. */
    copy: async name => {
      await page.evaluate(() => navigator.clipboard.writeText(''));
      await find('button', name).click();
      return until(phone.clipboard);
    },
    choose: name => find('radio', name).click(),
    toggle: name => find('switch', name).click(),
    type: (label, words) => find('textbox', label).fill(words),
    openTab: name => find('tab', new RegExp(`^${name}(,|$)`)).click(),
    answer: async (title, choice) => {
      const dialog = find('dialog', title);
      await find('button', choice, dialog).click();
      await dialog.waitFor({state: 'detached'});
    },
    restart: () => page.reload(),
    pressOnPanel: (card, name) =>
      find('button', name, phone.card(card)).click(),
  };
};

/** `setUpJourneys`, plus `openApp(t, options?)`, which gives a user with a phone. */
export const setUpUsers = async env => {
  const stack = await setUpJourneys(env);
  return {
    ...stack,
    // The empty inbox ripples without end, which would keep a core busy.
    openApp: async (t, options) =>
      asUser(await stack.openPhone(t, {reducedMotion: 'reduce', ...options})),
  };
};
