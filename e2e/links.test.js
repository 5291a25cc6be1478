import assert from 'node:assert/strict';
import {test} from 'node:test';
import {PNG} from 'pngjs';
import {becomes} from './steps/becomes.js';
import {mailView, openMail} from './steps/mail.js';
import {intercept, openedOutside} from './steps/network.js';
import {setUpUsers} from './steps/user.js';

const {openApp, sendMail} = await setUpUsers();

const read = async (user, message) => {
  await sendMail({to: await user.address(), ...message});
  await openMail(user, message.subject);
};

test('the confirm link is a button with its real host, and keeps its query', async t => {
  const user = await openApp(t);
  const url = 'https://id.northline.example/confirm?t=a%2Bb&next=%2Ftrips';
  await read(user, {
    subject: 'Confirm your email',
    text: `Confirm your email: <${url}>.`,
  });

  for (const name of ['Confirm id.northline.example', url]) {
    const tap = () => user.find('link', name).click();
    assert.equal(await openedOutside(user, tap), url);
  }
});

test('an app link opens only after a confirmation', async t => {
  const user = await openApp(t);
  const url = 'northline://verify?t=x&step=2';
  await read(user, {
    subject: 'One more step',
    html: `<a href="${url}">Continue in the app</a>`,
  });
  // Chromium has no app for the scheme, so the link is caught as it leaves.
  const opened = await user.page.evaluateHandle(() => {
    const urls = [];
    window.open = link => urls.push(link);
    return urls;
  });

  await mailView(user).getByRole('link').click();
  await user.see(url);
  await user.answer('Open in another app?', 'Cancel');
  assert.deepEqual(await opened.jsonValue(), []);

  await mailView(user).getByRole('link').click();
  await user.answer('Open in another app?', 'Open');
  await becomes(() => opened.jsonValue(), [url]);
});

test('a link within the mail jumps to its place', async t => {
  const user = await openApp(t);
  await read(user, {
    subject: 'Timetable',
    html: '<a href="#late">Evening</a><p style="height:2000px">Day</p><p id="late">Last train</p>',
  });
  await mailView(user).getByRole('link').click();
  assert.deepEqual(await user.find('alert').allInnerTexts(), []);
  const isInView = line =>
    line.getBoundingClientRect().top < window.innerHeight;
  await becomes(
    () => mailView(user).getByText('Last train').evaluate(isInView),
    true,
  );
});

test('with Remote images off the sender hears nothing, and enclosed images stay', async t => {
  const user = await openApp(t);
  const png = PNG.sync.write(new PNG({width: 40, height: 40}));
  const requests = [];
  await intercept(user, 'GET', 'https://cdn.example/**', route => {
    requests.push(route.request());
    return route.fulfill({contentType: 'image/png', body: png});
  });
  const readPoster = subject =>
    read(user, {
      subject,
      html: `<img src="https://cdn.example/${subject}.png"><img src="cid:logo">`,
      attachments: [{cid: 'logo', filename: 'logo.png', content: png}],
    });
  const widths = () =>
    mailView(user)
      .locator('img')
      .evaluateAll(images =>
        images.map(image => image.complete && image.naturalWidth),
      );

  await readPoster('Spring');
  await becomes(widths, [40, 40]);
  await user.press('Back');
  await user.openTab('More');
  await user.toggle('Remote images');
  await user.restart();
  await readPoster('Autumn');
  await becomes(widths, [0, 40]);

  assert.deepEqual(
    requests.map(request => request.url()),
    ['https://cdn.example/Spring.png'],
  );
  assert.ok(!requests[0].headers().referer);
});
