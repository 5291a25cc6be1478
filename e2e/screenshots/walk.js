import axios from 'axios';
import {openPhone} from '../support/phone.js';
import {startStack} from '../support/stack.js';
import {enlargeText} from './largeText.js';
import {visitorOf} from './visitor.js';

const presetTheme = theme => {
  localStorage['dewpost.settings'] ??= JSON.stringify({theme});
};

/** A browser whose phones have the look before the app first draws. */
const dressed = (browser, {theme, textScale}) => ({
  newContext: async options => {
    const context = await browser.newContext(options);
    await context.clock.install();
    await context.addInitScript(presetTheme, theme);
    if (textScale !== 1) {
      await enlargeText(context, textScale);
    }
    return context;
  },
});

const setInsets = async (page, insets) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
};

const walkOn = async (stack, {tour, look, visit}) => {
  const {locale, viewport, insets, pixelRatio = 1} = look;
  const phone = await openPhone(
    {url: stack.url, browser: dressed(stack.browser, look)},
    {
      locale,
      viewport,
      deviceScaleFactor: pixelRatio,
      reducedMotion: 'reduce',
      ...tour.phone,
    },
  );
  const api = axios.create({baseURL: stack.server.httpUrl, proxy: false});
  const user = {...visitorOf(phone, look), stack, api};
  try {
    if (insets) {
      await setInsets(phone.page, insets);
    }
    let handedOn;
    for (const [name, reach] of Object.entries(tour.scenes)) {
      handedOn = await reach(user, handedOn).catch(cause => {
        throw new Error(`The scene ${name} was not reached.`, {cause});
      });
      await visit(name, phone.page);
    }
  } finally {
    await phone.close();
  }
};

/**
 * Takes a new phone through a tour, and calls `visit(name, page)` at each
 * scene. A scene goes on from the one before, and gets what that one returned.
 */
export const walk = async (stack, trip) => {
  if (!trip.tour.movesClock) {
    return walkOn(stack, trip);
  }
  const ownStack = await startStack();
  return walkOn(ownStack, trip).finally(ownStack.close);
};
