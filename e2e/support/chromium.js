import {chromium} from 'playwright-core';
import which from 'which';
import {readEnvironment} from '../../server/src/settings/environment.js';

const USUAL_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

const findChromium = () => {
  const named = readEnvironment().CHROMIUM_PATH;
  const found = (named ? [named] : USUAL_NAMES)
    .map(name => which.sync(name, {nothrow: true}))
    .find(Boolean);
  if (!found) {
    throw new Error(
      named
        ? `CHROMIUM_PATH names ${named}, which is not a program: correct it, or unset it to search PATH.`
        : 'Chromium is not on PATH: install it, or set CHROMIUM_PATH in .env.',
    );
  }
  return found;
};

export const launchChromium = async () =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      // Software GPU emulation and the preloaded address bar pages triple the CPU cost of a context.
      '--disable-gpu',
      '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup',
      // Nothing that a mail links to or embeds may leave this machine.
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  });
