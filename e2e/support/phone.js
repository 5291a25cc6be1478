import {returnToForeground} from '../../dev/web/phone/foreground.js';
import {phone} from '../../dev/web/phone/state.js';
import {writeStored} from '../../dev/web/phone/storedValue.js';

export const PHONE = {width: 390, height: 844};
const LAPTOP = {width: 1280, height: 720};

const entriesOf = state =>
  Object.entries(state).map(([name, value]) => ({key: phone[name].key, value}));

const storageWith = (origin, state) => ({
  cookies: [],
  origins: [
    {
      origin,
      localStorage: entriesOf(state).map(({key, value}) => ({
        name: key,
        value: JSON.stringify(value),
      })),
    },
  ],
});

/**
 * Opens the app on a new phone. `state` presets values of dev/web/phone/state.js,
 * `withPanel` shows the frame and panel, and the rest goes to `newContext`.
 */
export const openPhone = async (
  {browser, url},
  {state = {}, withPanel = false, ...options} = {},
) => {
  const context = await browser.newContext({
    viewport: withPanel ? LAPTOP : PHONE,
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: storageWith(url, state),
    ...options,
  });
  const errors = [];
  context.on('weberror', event => errors.push(event.error()));
  const page = await context.newPage();
  await page.goto(withPanel ? url : `${url}/app.html`);
  const app = withPanel ? page.frameLocator('iframe[name=app]') : page;

  return {
    page,
    app,
    errors,
    card: name => page.getByRole('region', {name, exact: true}),
    address: () => app.getByTestId('address').textContent(),
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    set: changes =>
      Promise.all(
        entriesOf(changes).map(entry => page.evaluate(writeStored, entry)),
      ),
    returnToApp: () => (page.frame('app') ?? page).evaluate(returnToForeground),
    close: () => context.close(),
  };
};
