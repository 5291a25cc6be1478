import {RefreshControl} from 'react-native';
import {fireEvent, screen} from '@testing-library/react-native/pure';
import {leaveApp, returnToApp} from '../../support/app';
import {hang, slowReply} from '../../support/faults';
import {phone} from '../../support/phone';
import {pass, settle} from '../../support/time';
import {
  announced,
  control,
  expectRows,
  isLoading,
  shown,
  tap,
} from '../../support/user';
import {POLL, WAIT, wire} from '../../support/wire';
import {mailTo, startFree} from '../../support/world';

test('the waiting call shows mail at once, and its code is one tap away', async () => {
  const address = await startFree();
  const mail = () => mailTo(address, {subject: 'Your code is 048213'});
  expect(await wire.callsDuring(mail, POLL)).toEqual([]);
  expect(announced()).toEqual(['New mail from Acme']);
  expect(control(/^Inbox/)).toHaveAccessibleName('Inbox, 1 unread');
  await tap('Copy code 048213');
  expect(phone.clipboard).toBe('048213');
});

test('Home has the latest three and Inbox all, newest first', async () => {
  const address = await startFree();
  for (const subject of ['One', 'Two', 'Three', 'Four']) {
    await mailTo(address, {subject});
  }
  expectRows('Four', 'Three', 'Two');
  await tap('Open inbox');
  expectRows('Four', 'Three', 'Two', 'One');
});

test('one waiting call follows another, with a poll every 10 s', async () => {
  await startFree();
  expect(await wire.callsDuring(() => pass(21), POLL)).toHaveLength(2);
  await pass(5);
  expect(wire.calls(WAIT)).toHaveLength(2);
  expect(wire.openCalls()).toEqual([wire.calls(WAIT)[1]]);
});

test('the poll brings mail that the waiting call does not', async () => {
  wire.spoil(WAIT, hang);
  await mailTo(await startFree());
  await pass(9);
  expectRows();
  await pass(1);
  expectRows('Hello');
});

test('no call is made or held in the background, and returning catches up', async () => {
  const address = await startFree();
  await leaveApp();
  expect(wire.openCalls()).toEqual([]);
  await mailTo(address, {subject: 'While away'});
  expect(await wire.callsDuring(() => pass(40))).toEqual([]);

  await returnToApp();
  expectRows('While away');
  await mailTo(address, {subject: 'Back again'});
  expectRows('Back again', 'While away');
});

test('an answer that a newer one overtook is ignored', async () => {
  const address = await startFree();
  const stale = slowReply();
  wire.spoilOnce(POLL, stale);
  await pass(10);
  await mailTo(address);
  await settle(stale.release);
  expectRows('Hello');
  await pass(10);
  expect(announced()).toEqual(['New mail from Acme']);
});

test('the Refresh button and a pull both fetch at once', async () => {
  const pull = () => screen.UNSAFE_getByType(RefreshControl);
  wire.spoil(WAIT, hang);
  const address = await startFree();
  await tap('Open inbox');
  await mailTo(address, {subject: 'One'});
  await tap('Refresh');
  expectRows('One');

  await mailTo(address, {subject: 'Two'});
  fireEvent(pull(), 'refresh');
  // A phone snaps the spinner back unless this holds in the same render.
  expect(pull().props.refreshing).toBe(true);
  await settle();
  expect(pull().props.refreshing).toBe(false);
  expectRows('Two', 'One');
});

test('a slow first call shows skeleton rows, and is tried again', async () => {
  wire.spoil(POLL, hang);
  await startFree();
  await tap('Open inbox');
  expect(isLoading()).toBe(true);
  wire.mend();
  await pass(16);
  expect(isLoading()).toBe(false);
  expect(shown()).toContain('Waiting for mail…');
  expect(shown()).not.toContain('Offline');
});

test('away from the inbox, new mail gives a toast that opens it', async () => {
  const address = await startFree();
  await tap('More');
  await mailTo(address, {
    from: '"$t(app.name) {{maxMessages}}" <odd@acme.example>',
    body: 'Read me',
  });
  expect(shown()).toContain('New mail from $t(app.name) {{maxMessages}}');
  await tap('Open');
  expect(control('Details')).toBeOnTheScreen();
  expect(shown()).toContain('Read me');
});
