import assert from 'node:assert/strict';
import {test} from 'node:test';
import {becomes} from './steps/becomes.js';
import {openMail} from './steps/mail.js';
import {setUpUsers} from './steps/user.js';

const {openApp, sendMail} = await setUpUsers();

const CLEAR = 'rgba(0, 0, 0, 0)';
const GROUNDS = {
  light: 'rgb(243, 246, 246)',
  dark: 'rgb(17, 23, 24)',
  grape: 'rgb(24, 15, 43)',
};

/** Of every ground, word, line and icon in view. */
const colours = async user => {
  const all = await user
    .onTop(user.app.locator('#root *'))
    .evaluateAll(elements =>
      elements.flatMap(element => {
        const style = getComputedStyle(element);
        return [
          style.backgroundColor,
          element.firstChild instanceof Text && style.color,
          style.borderTopWidth !== '0px' && style.borderTopColor,
          style.stroke !== 'none' && style.stroke,
        ];
      }),
    );
  return [...new Set(all)].filter(colour => colour && colour !== CLEAR);
};

/** The screen has the new ground, and none of the colours in `before`. */
const seeRecoloured = (user, before, ground) =>
  becomes(
    async () =>
      (await colours(user)).filter(colour =>
        [ground, ...before].includes(colour),
      ),
    [ground],
  );

test('Grape recolours every screen, and is still there at the next launch', async t => {
  const user = await openApp(t);
  await sendMail({
    to: await user.address(),
    subject: 'Sign in',
    text: 'Your code is 482913',
  });
  await user.openTab('Inbox');
  await user.seeButton('Copy code 482913');
  const light = await colours(user);
  assert.ok(light.includes(GROUNDS.light));
  const seeGrape = () => seeRecoloured(user, light, GROUNDS.grape);

  await user.openTab('More');
  await user.press(/^Theme/);
  await user.choose('Grape');
  assert.equal(await user.find('radio').count(), 8);
  await user.press('Back');
  for (const tab of ['More', 'Home', 'Inbox']) {
    await user.openTab(tab);
    await seeGrape();
  }
  await openMail(user, 'Sign in');
  await seeGrape();
  await user.restart();
  await user.see('Your address');
  await seeGrape();
});

test('the System theme follows the phone while the app is open', async t => {
  const user = await openApp(t, {colorScheme: 'dark'});
  await user.see('Your address');
  const dark = await colours(user);
  assert.ok(dark.includes(GROUNDS.dark));
  await user.page.emulateMedia({colorScheme: 'light'});
  await seeRecoloured(user, dark, GROUNDS.light);
});

test('German relabels the open screens, and is still there at the next launch', async t => {
  const user = await openApp(t);
  const attachments = [
    {filename: 'plan.bin', content: Buffer.alloc(1.5 * 2 ** 20)},
  ];
  await sendMail({
    to: await user.address(),
    subject: 'Ticket',
    text: 'Attached',
    attachments,
  });
  await user.see('Ticket');
  await user.openTab('More');
  await user.press(/^Language/);
  await user.choose(/^Deutsch/);
  await user.find('heading', 'Sprache').waitFor();
  await user.press('Zurück');
  await user.openTab('Start');
  await user.seeButton('Kopieren');
  await user.seeButton(/^Ungelesen, Northline Rail, Ticket, .*Heute/);

  await user.restart();
  await user.openTab('Posteingang');
  await openMail(user, 'Ticket');
  await user.see(/^1,5\sMB$/);
});

for (const [locale, copy] of [
  ['de-AT', 'Kopieren'],
  ['ja-JP', 'Copy'],
]) {
  test(`a phone set to ${locale} offers “${copy}”`, async t => {
    const user = await openApp(t, {locale});
    assert.equal(await user.copy(copy), await user.address());
  });
}
