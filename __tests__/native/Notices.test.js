import {freshPhone, PLATFORMS, settle} from './mocks/phone';
import {STATUS} from './mocks/tray';

const NOTICE = {
  id: 'm1',
  title: 'Paper & Pine',
  body: 'Use <b>now</b>',
  channelName: 'Neue E-Mails',
  data: {message_id: 'm1'},
};

const load = os => ({
  ...freshPhone(os),
  ...require('../../src/native/Notices'),
});

describe.each(PLATFORMS)('notices on %s', os => {
  test.each([
    ['allowed', true],
    ['provisional', true],
    ['denied', false],
  ])('the answer "%s" is %s', async (answer, allowed) => {
    const {notices, tray} = load(os);
    tray.answer = STATUS[answer];
    expect(await notices.permission()).toBe(false);
    expect(await notices.request()).toBe(allowed);
    expect(await notices.permission()).toBe(allowed);
  });

  test('a notice raised again can be tapped again', async () => {
    const {notices, tray} = load(os);
    const listener = jest.fn();
    notices.onOpen(listener);
    await settle();
    for (let round = 0; round < 2; round++) {
      await notices.show(NOTICE);
      await tray.tap(tray.shown.get('m1'));
    }
    expect(listener.mock.calls).toEqual([[NOTICE.data], [NOTICE.data]]);
  });

  test('clear empties the tray', async () => {
    const {notices, tray} = load(os);
    await notices.show(NOTICE);
    await notices.clear();
    expect(tray.shown.size).toBe(0);
  });
});

test('Android: the text is escaped, and the channel is heard', async () => {
  const {notices, tray} = load('android');
  await notices.show(NOTICE);
  expect(tray.native.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({
      id: 'mail',
      name: 'Neue E-Mails',
      sound: 'default',
    }),
  );
  expect(tray.shown.get('m1')).toMatchObject({
    title: 'Paper &amp; Pine',
    body: 'Use &lt;b&gt;now&lt;/b&gt;',
    android: {channelId: 'mail', pressAction: {launchActivity: 'default'}},
  });
});

test('iOS: the text goes as it is', async () => {
  const {notices, tray} = load('ios');
  await notices.show(NOTICE);
  expect(tray.shown.get('m1')).toMatchObject({
    title: NOTICE.title,
    body: NOTICE.body,
  });
});

test('Android: a blocked channel is a refusal, which settings can mend', async () => {
  const {notices, tray} = load('android');
  tray.channelBlocked = true;
  expect(await notices.request()).toBe(false);
  await notices.openSettings();
  expect(tray.native.openNotificationSettings).toHaveBeenCalledTimes(1);
});

test('iOS: settings open through Linking, as the library does nothing', async () => {
  await load('ios').notices.openSettings();
  expect(require('react-native').Linking.openSettings).toHaveBeenCalledTimes(1);
});
