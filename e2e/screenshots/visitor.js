import {wordsIn} from './words.js';

// Screens beneath the top one stay mounted.
const IN_VIEW = ':not([aria-hidden=true] *):visible';
const LONGEST_TOAST_MS = 6000;

/** What a scene can do. It names things by locale key, or by a pattern. */
export const visitorOf = (phone, {locale, viewport, insets, keyboard}) => {
  const {page} = phone;
  const words = wordsIn(locale);
  const find = (role, key) => page.getByRole(role, {name: words(key)}).last();
  const text = key =>
    page.getByText(words(key)).and(page.locator(IN_VIEW)).first();
  const press = key => find('button', key).click();
  const dialog = page.getByRole('dialog');

  return {
    ...phone,
    find,
    press,
    see: key => text(key).waitFor(),
    back: () => press('action.back'),
    tab: key => find('tab', key).click(),
    choose: key => find('radio', key).click(),
    type: typed => page.getByRole('textbox').last().fill(typed),
    scrollTo: key =>
      text(key).evaluate(at => at.scrollIntoView({block: 'center'})),
    ask: key => press(key).then(() => dialog.waitFor()),
    answer: key => press(key).then(() => dialog.waitFor({state: 'detached'})),
    seeLoading: () => find('progressbar', 'status.loading').waitFor(),
    skipToast: () => page.clock.fastForward(LONGEST_TOAST_MS),

    /** Leaves only the room that a screen has above the keyboard. */
    raiseKeyboard: () =>
      page.setViewportSize({
        width: viewport.width,
        height: viewport.height - keyboard + (insets?.bottom ?? 0),
      }),
    lowerKeyboard: () => page.setViewportSize(viewport),

    /** Holds the matching calls back, until the function it gives is called. */
    hold: async url => {
      let release;
      const released = new Promise(resolve => (release = resolve));
      await page.route(url, route => released.then(() => route.fallback()));
      return release;
    },
    fail: url => page.route(url, route => route.fulfill({status: 502})),
    mend: () => page.unrouteAll(),
  };
};
