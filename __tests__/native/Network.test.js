import {freshPhone, settle} from './mocks/phone';

let phone;
let seen;
let unsubscribe;

const setLink = isConnected =>
  phone.system.emit('netInfo.networkStatusDidChange', {isConnected});

beforeEach(async () => {
  global.fetch = jest.fn();
  phone = freshPhone('ios');
  seen = [];
  const {network} = require('../../src/native/Network');
  unsubscribe = network.onChange(linked => seen.push(linked));
  await settle();
});

test('the state comes after subscribing, then once for each change', () => {
  [false, false, true].forEach(setLink);
  unsubscribe();
  setLink(false);
  expect(seen).toEqual([true, false, true]);
});

test('an unknown state is not offline', () => {
  setLink(null);
  expect(seen).toEqual([true]);
});

test('no outside host is probed', () => {
  expect(global.fetch).not.toHaveBeenCalled();
});

test('a change during suspension is found on return', async () => {
  phone.native.RNCNetInfo.getCurrentState.mockResolvedValue({
    isConnected: false,
  });
  await phone.system.moveAppTo('active');
  await settle();
  expect(seen).toEqual([true, false]);
});
