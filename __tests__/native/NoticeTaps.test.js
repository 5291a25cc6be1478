import {freshPhone, PLATFORMS, settle} from './mocks/phone';

const notice = id => ({id, data: {message_id: id}});

describe.each(PLATFORMS)('taps on %s', os => {
  let system;
  let tray;
  let opened;
  let listen;

  beforeEach(() => {
    ({system, tray} = freshPhone(os));
    const {onOpen} = require('../../src/native/NoticeTaps');
    opened = [];
    listen = () => onOpen(data => opened.push(data.message_id));
  });

  describe.each(['active', 'background'])('with the app %s', state => {
    beforeEach(() => system.moveAppTo(state));

    test('each tap arrives once, and a dismissal never', async () => {
      listen();
      await settle();
      await tray.tap(notice('a'));
      await tray.dismiss(notice('b'));
      await tray.tap(notice('c'));
      expect(opened).toEqual(['a', 'c']);
    });

    test('the tap that started the app arrives once', async () => {
      await tray.tap(notice('a'));
      listen();
      await settle();
      expect(opened).toEqual(['a']);
    });

    test('a new listener gets the tap it missed, and no earlier one', async () => {
      const unsubscribe = listen();
      await tray.tap(notice('a'));
      unsubscribe();
      await tray.tap(notice('b'));
      expect(opened).toEqual(['a']);
      listen();
      await settle();
      expect(opened).toEqual(['a', 'b']);
    });
  });
});
