import {screen} from '@testing-library/react-native/pure';
import {leaveApp} from '../../support/app';
import {hang, page, slowReply} from '../../support/faults';
import {swipeLeft} from '../../support/gestures';
import {diskText} from '../../support/phone';
import {mailOnServer} from '../../support/server';
import {pass, settle} from '../../support/time';
import {
  announced,
  control,
  expectRows,
  fire,
  shown,
  tap,
} from '../../support/user';
import {POLL, WAIT, wire} from '../../support/wire';
import {mailTo, startFree} from '../../support/world';

const UNDO_SECONDS = 6;

const row = () => control(/Junk/);

const byScreenReader = () =>
  fire(row(), 'accessibilityAction', {nativeEvent: {actionName: 'delete'}});

const thenDelete = first => () => first().then(() => tap('Delete'));

let address;

beforeEach(async () => {
  address = await startFree();
  await mailTo(address, {subject: 'Keep'});
  await mailTo(address, {subject: 'Junk'});
  await tap('Open inbox');
});

test.each([
  ['a long swipe', () => swipeLeft(row(), 200)],
  ['a short swipe', thenDelete(() => swipeLeft(row(), 60))],
  ['a long press', thenDelete(() => fire(row(), 'longPress'))],
  ['the open message', thenDelete(() => tap(/Junk/))],
  ["a screen reader's action", byScreenReader],
])('%s deletes: at once on screen, then for good', async (_, remove) => {
  await remove();
  expect(screen.getByTestId('inbox-list')).toBeOnTheScreen();
  expectRows('Keep');
  expect(announced()).toContain('Message deleted');
  await pass(UNDO_SECONDS);
  expect(await mailOnServer(address)).toMatchObject([{subject: 'Keep'}]);
  expect(diskText()).not.toContain('Junk');
});

test('Undo brings the row back, and the server never hears of it', async () => {
  await byScreenReader();
  await tap('Undo');
  await pass(UNDO_SECONDS);
  expectRows('Junk', 'Keep');
  expect(wire.calls(/^DELETE/)).toEqual([]);
});

test('a refused delete comes back with a message', async () => {
  wire.spoil(/^DELETE/, page(503));
  await byScreenReader();
  await pass(UNDO_SECONDS);
  expectRows('Junk', 'Keep');
  expect(shown()).toContain('could not be deleted');
});

test('leaving the app sends the delete without waiting', async () => {
  await byScreenReader();
  await leaveApp();
  expect(await mailOnServer(address)).toHaveLength(1);
  expect(shown()).not.toContain('Undo');
});

test('a late answer neither shows nor announces a deleted message', async () => {
  const stale = slowReply();
  wire.spoil(WAIT, hang);
  wire.spoilOnce(POLL, stale);
  await byScreenReader();
  await tap('Refresh');
  await pass(UNDO_SECONDS);
  await settle(stale.release);
  expectRows('Keep');
  expect(announced().at(-1)).toBe('Message deleted');
});
