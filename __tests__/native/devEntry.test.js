import {freshPhone, settle} from './mocks/phone';

jest.mock('../../src/Launch', () => ({launch: jest.fn()}));
jest.mock('../../dev/standIns/AdSlot', () => 'AdSlot');
jest.mock('axios', () => ({get: jest.fn()}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const load = async (scriptURL = 'http://localhost:8081/dev/index.bundle') => {
  const {tray} = freshPhone('android');
  const {DevSettings, NativeModules} = require('react-native');
  NativeModules.SourceCode = {getConstants: () => ({scriptURL})};
  const menu = {};
  DevSettings.addMenuItem = (title, action) => (menu[title] = action);
  DevSettings.reload = jest.fn();

  require('../../dev/index');
  await settle();
  const [services] = require('../../src/Launch').launch.mock.lastCall;
  return {...services, tray, menu};
};

test.each([
  ['http://10.0.2.2:8081/dev/index.bundle?a=b', 'http://10.0.2.2:3000'],
  ['http://laptop.local/dev/index.bundle', 'http://laptop.local:3000'],
  ['file:///Dewpost.app/main.jsbundle', 'http://localhost:3000'],
])('a bundle from %s uses %s', async (scriptURL, expected) => {
  delete process.env.PORT;
  expect((await load(scriptURL)).serverUrl).toBe(expected);
});

test('the menu switches the fake token on and off', async () => {
  const {pushChannel, menu} = await load();
  const onToken = jest.fn();
  pushChannel.onToken(onToken);

  await expect(pushChannel.register()).rejects.toThrow('dev menu');
  await menu['Push: use a fake token']();
  await pushChannel.register();
  await menu['Push: use the background check']();
  await expect(pushChannel.register()).rejects.toThrow('dev menu');
  expect(onToken.mock.calls).toEqual([[expect.stringMatching(/^phone-/)]]);
});

test("the test notice is this phone's latest push, and opens as one", async () => {
  const {pushChannel, notices, menu, tray} = await load();
  const [onToken, onPush, onLocal] = [jest.fn(), jest.fn(), jest.fn()];
  pushChannel.onToken(onToken);
  pushChannel.onOpen(onPush);
  notices.onOpen(onLocal);
  await menu['Push: use a fake token']();
  await pushChannel.register();

  const [token] = onToken.mock.lastCall;
  const payload = {sender: 'Lumen', subject: 'Your code'};
  const pushes = [{token}, {token, payload}, {token: 'another'}];
  require('axios').get.mockResolvedValue({data: {pushes}});
  await menu['Push: show a test notice']();
  await tray.tap(tray.shown.get('test-push'));
  await tray.tap({id: 'm1', data: {message_id: 'm1'}});

  expect(onPush.mock.calls).toEqual([[payload]]);
  expect(onLocal.mock.calls).toEqual([[{message_id: 'm1'}]]);
});
