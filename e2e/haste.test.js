import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  addRandomAddress,
  chips,
  seeAddress,
  seeChips,
  tryChangeTo,
} from './steps/addresses.js';
import {holdCalls} from './steps/network.js';
import {subscribe} from './steps/premium.js';
import {setUpUsers} from './steps/user.js';

const {api, openApp, sendMail} = await setUpUsers();

test('a double tap on Change only asks, wherever the second tap lands', async t => {
  // At this size the dialog's own Change appears over a part of the first.
  const user = await openApp(t, {viewport: {width: 320, height: 568}});
  await subscribe(user);
  const email = await user.address();
  for (const y of [44, 8]) {
    await user.find('button', 'Change').dblclick({position: {x: 40, y}});
    assert.equal(
      await user.find('dialog').count(),
      1,
      'The second tap answered the dialog',
    );
    await user.answer('Change address?', 'Cancel');
  }
  await seeAddress(user, email);
});

test('a double tap buys, creates and sends once', async t => {
  const user = await openApp(t);
  await user.address();
  const posts = [];
  user.page.on('request', request => {
    if (request.method() === 'POST') {
      posts.push(new URL(request.url()).pathname);
    }
  });
  const tapTwice = async (button, call) => {
    await user.find('button', button).dblclick();
    await user.find('tab', 'Home').waitFor();
    assert.deepEqual(posts.splice(0), [call]);
  };

  await user.press('Add address');
  await tapTwice(/^Buy/, '/dev/receipts');
  await user.press('Add address');
  await user.answer('Add address', 'Custom address');
  await user.type('Name', 'twice');
  await tapTwice('Create', '/v1/addresses');
  await user.openTab('More');
  await user.press('Send feedback');
  await user.type('Your message', 'Once is enough');
  await tapTwice('Send', '/v1/feedback');
});

test('after Back during Create, Change waits for the outcome and a refusal is told', async t => {
  await api.post('/v1/addresses', {
    local_part: 'popular',
    domain: 'dewbox.test',
  });
  const user = await openApp(t);
  const release = await holdCalls(user, 'POST', '**/change');
  await tryChangeTo(user, 'popular@dewbox.test');
  await user.seeButton('Create', {disabled: true});
  await user.press('Back');
  // A second Change would name this address, and end the one on its way.
  assert.ok(
    await user.find('button', 'Change').isDisabled(),
    'Change is on offer',
  );

  release();
  await user.see('Address taken');
  await user.seeButton('Change', {disabled: false});
});

test('a chip keeps its unread count when the user switches away', async t => {
  const user = await openApp(t);
  await subscribe(user);
  const [first, second] = [await user.address(), await addRandomAddress(user)];
  await holdCalls(user, 'GET', '**/v1/addresses');
  await sendMail({to: second, subject: 'Ticket'});
  await seeChips(user, [first, `${second}, 1 unread`]);

  await user.openTab(first);
  await seeAddress(user, first);
  assert.equal(
    await chips(user).last().getAttribute('aria-label'),
    `${second}, 1 unread`,
  );
});
