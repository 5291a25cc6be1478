import {
  addAddress,
  fillInbox,
  openDomains,
  submitDomain,
  subscribe,
  verifyWith,
} from './steps.js';
import {mail} from './tours/mail.js';
import {more} from './tours/more.js';
import {premium} from './tours/premium.js';

const home = async user => {
  await user.app.getByText('Banner slot').waitFor();
  await fillInbox(user, await user.address(), 2);
  await user.app.getByText('Lumen Music').waitFor();
};

const inbox = async user => {
  await subscribe(user);
  await user.stack.sendSample('link', await user.address());
  await addAddress(user, 'orders', 'dewpost');
  await fillInbox(user, await user.address());
  await mail.scenes.inbox(user);
  for (const sender of [/Paper/, /Trailhead/]) {
    await user.press(sender);
    await user.page.locator('iframe').waitFor();
    await user.back();
  }
  await user.find('tab', /^Inbox, 2/).waitFor();
};

const message = async user => {
  await home(user);
  await mail.scenes.message(user);
};

const customAddress = async user => {
  await user.press('custom.title');
  await user.choose(/mistmail/);
  await user.type('spring.trial');
};

const privateDomain = async user => {
  await subscribe(user);
  await openDomains(user);
  await user.press('domain.add');
  const domain = await submitDomain(user, 'studio.example');
  await verifyWith(user, domain, 'MX only');
  await user.see('domain.incomplete');
  await user.skipToast();
};

export const STRIPS = {
  'overview.png': [
    {name: 'Home', theme: 'light', reach: home},
    {name: 'Inbox', theme: 'dark', reach: inbox},
    {name: 'Message', theme: 'ocean', reach: message},
    {name: 'Custom address', theme: 'forest', reach: customAddress},
  ],
  'premium.png': [
    {name: 'Premium', theme: 'grape', reach: premium.scenes.premium},
    {name: 'Private domain', theme: 'light', reach: privateDomain},
    {
      name: 'Themes',
      theme: 'rose',
      reach: user =>
        more.scenes.more(user).then(() => more.scenes.themes(user)),
    },
    {name: 'More', theme: 'black', reach: more.scenes.more},
  ],
};

export const PREVIEW = {
  phone: {withPanel: true, viewport: {width: 1360, height: 1080}},
  scenes: {home},
};
