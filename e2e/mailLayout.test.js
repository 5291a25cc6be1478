import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {after, test} from 'node:test';
import {sanitised} from '../server/__tests__/mail/support/build.js';
import {
  corpusPath,
  NEEDS_CORPUS,
} from '../server/__tests__/mail/support/corpus.js';
import {documentFor} from '../server/__tests__/mail/support/document.js';
import {launchChromium} from './support/chromium.js';

const PHONE = {viewport: {width: 360, height: 640}};

const browser = await launchChromium();
after(() => browser.close());

const inPage = async (content, options, look) => {
  const page = await browser.newPage({...PHONE, ...options});
  await page.route('**', route => route.abort());
  await page.setContent(content);
  return look(page).finally(() => page.close());
};

const pixels = (content, options) =>
  inPage(content, options, page => page.screenshot({fullPage: true}));

const atTwoWidths = content =>
  inPage(content, {}, async page => {
    const narrow = await page.screenshot({fullPage: true});
    await page.setViewportSize({width: 800, height: 640});
    return Buffer.concat([narrow, await page.screenshot({fullPage: true})]);
  });

const WIDE = `<style>html,body{overflow:hidden}</style>
  <table width="800"><tr><td>Left<td align="right"><b>Right</b></table>`;

const endIsInView = () => {
  const {right} = document.querySelector('b').getBoundingClientRect();
  return right <= window.visualViewport.width;
};

test('an 800-pixel table fits a phone that zooms out', async () => {
  const fits = await inPage(await documentFor(WIDE), {isMobile: true}, page =>
    page.evaluate(endIsInView),
  );
  assert.equal(fits, true);
});

test('an 800-pixel table pans in a view that does not zoom', async () =>
  inPage(await documentFor(WIDE), {}, async page => {
    assert.equal(await page.evaluate(endIsInView), false);
    await page.mouse.wheel(800, 0);
    await page.waitForFunction(endIsInView);
  }));

test('unstyled mail gets a sans font and margins, and wraps', async () => {
  const long = 'x'.repeat(300);
  const content = await documentFor(
    `<p>${long}</p><pre>${long}</pre><img width="900" height="9" src="https://a.example/b">`,
  );
  const [font, left, width] = await inPage(content, {}, page =>
    page.$eval('p', p => [
      getComputedStyle(p).fontFamily,
      p.offsetLeft,
      document.documentElement.scrollWidth,
    ]),
  );
  assert.match(font, /sans-serif$/);
  assert.deepEqual([left, width], [16, 360]);
});

const HALF_DONE = [
  '<style>@media (prefers-color-scheme: dark){p{color:#fff}}</style>',
  '<style>@media screen and (PREFERS-COLOR-SCHEME:dark){body{background:#000}}</style>',
  '<style>@media not all and (prefers-color-scheme:light){p{color:#fff}}</style>',
  '<style media="(prefers-color-scheme: dark)">p{color:#fff}</style>',
  '<style>:root{color-scheme:light dark!important}</style>',
  '<html style="color-scheme:dark!important">',
  '<meta name="color-scheme" content="dark">',
];

test('half-done dark rules change nothing on a dark phone', async () => {
  const words = '<p>Your code is 482913</p>';
  const light = await pixels(await documentFor(words));
  for (const rules of HALF_DONE) {
    const dark = await pixels(await documentFor(rules + words), {
      colorScheme: 'dark',
    });
    assert.ok(dark.equals(light), rules);
  }
});

test("the sender's own ground fills the view", async () => {
  const shown = await pixels(
    await documentFor('<body bgcolor="#123456" style="color:transparent">Hi'),
  );
  assert.ok(shown.equals(await pixels('<body bgcolor="#123456">')));
});

test('public templates look the same once sanitised', NEEDS_CORPUS, async t => {
  const names = readdirSync(corpusPath('html'), {recursive: true});
  for (const name of names.filter(each => each.endsWith('.html'))) {
    await t.test(name, async () => {
      const original = readFileSync(corpusPath('html', name), 'utf8');
      const [was, is] = await Promise.all(
        [original, await sanitised(original)].map(atTwoWidths),
      );
      assert.ok(is.equals(was), 'Pixels differ');
    });
  }
});
