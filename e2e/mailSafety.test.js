import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  html,
  image,
  multipart,
  read,
  sanitised,
} from '../server/__tests__/mail/support/build.js';
import {
  documentFor,
  mailDocument,
} from '../server/__tests__/mail/support/document.js';
import {HOSTILE} from '../server/__tests__/mail/support/hostile.js';
import {launchChromium} from './support/chromium.js';

const browser = await launchChromium();
after(() => browser.close());

/** Shows a document with scripts allowed, and notes what it runs and asks for. */
const watch = async (t, content) => {
  const page = await browser.newPage();
  t.after(() => page.close());
  const seen = {runs: 0, requests: []};
  page.on('console', line => (seen.runs += line.text() === 'ran' ? 1 : 0));
  await page.context().route('**', route => {
    seen.requests.push(route.request());
    return route.abort('aborted');
  });
  await page.route('https://view.example/', route =>
    route.fulfill({contentType: 'text/html', body: content}),
  );
  await page.goto('https://view.example/');
  await page.$$eval('a, button', all => all.forEach(each => each.click()));
  await page.waitForLoadState('networkidle');
  return {page, ...seen};
};

const urlsOf = requests => requests.map(request => request.url()).sort();

test('the hostile samples do run and fetch when nothing guards them', async t => {
  const {runs, requests} = await watch(t, HOSTILE.slice(0, 3).join(''));
  assert.deepEqual(
    [runs, urlsOf(requests)],
    [2, ['https://trap.example/script']],
  );
});

// Each is sanitised alone, so that no sample can swallow the next.
const CLEANED = (
  await Promise.all(HOSTILE.map(sample => sanitised(`${sample}Hi`)))
).join('');

test('hostile mail runs and fetches nothing', async t => {
  const {runs, requests} = await watch(
    t,
    mailDocument(CLEANED, {remoteImages: true}),
  );
  assert.deepEqual([runs, urlsOf(requests)], [0, []]);
});

test('sanitising alone stops every script', async t => {
  assert.equal((await watch(t, CLEANED)).runs, 0);
});

test('the policy alone stops every script, frame and style sheet', async t => {
  // No policy governs these two: only sanitising stops them.
  const raw = HOSTILE.filter(sample => !/refresh|target/.test(sample)).join('');
  const {runs, requests} = await watch(
    t,
    mailDocument(raw, {remoteImages: false}),
  );
  assert.deepEqual([runs, urlsOf(requests)], [0, []]);
});

const PICTURES = `<img id="own" src="cid:a"><img src="https://pics.example/1">
  <table background="https://pics.example/2"><tr><td>Hi</table>
  <p style="background:url(https://pics.example/3)">Hi</p>
  <style>td{background:image-set("https://pics.example/4" 1x)}</style>`;

for (const [remoteImages, loaded] of [
  [true, [1, 2, 3, 4]],
  [false, []],
]) {
  test(`remote images ${remoteImages ? 'load' : 'stay off'}`, async t => {
    const mail = await read(multipart('related', html(PICTURES), image('a')));
    const {page, requests} = await watch(
      t,
      mailDocument(mail.html, {remoteImages}),
    );
    assert.deepEqual(
      urlsOf(requests),
      loaded.map(name => `https://pics.example/${name}`),
    );
    assert.equal(await page.$eval('#own', own => own.naturalWidth), 1);
  });
}

test('an image is fetched with no referrer, whatever it asks', async t => {
  const body = '<img src="https://pics.example/1" referrerpolicy="unsafe-url">';
  const {requests} = await watch(t, await documentFor(body));
  assert.deepEqual(
    requests.map(request => request.headers().referer),
    [undefined],
  );
});

test('plain HTTP images are fetched over HTTPS, and links keep their scheme', async t => {
  const page = await browser.newPage();
  t.after(() => page.close());
  const requests = [];
  await page.route('**', route => {
    requests.push(route.request());
    return route.abort('aborted');
  });
  // On about:blank, as on a phone: an HTTPS page would upgrade them by itself.
  await page.setContent(
    await documentFor(`<img src="http://pics.example/1">
      <p style="background:url(http://pics.example/2)">
      <a href="http://shop.example/">Shop</a></p>`),
  );
  await Promise.all([
    page.waitForEvent('requestfailed', request =>
      request.isNavigationRequest(),
    ),
    page.$eval('a', link => link.click()),
  ]);
  assert.deepEqual(urlsOf(requests), [
    'http://shop.example/',
    'https://pics.example/1',
    'https://pics.example/2',
  ]);
});
