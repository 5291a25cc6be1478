import {composeMail} from '../../server/__tests__/support/compose';
import {sendMail} from '../../server/__tests__/support/smtp';
import {name} from '../../app.json';
import {freshPhone, PLATFORMS} from '../native/mocks/phone';
import {serverUrl, smtpPort} from '../support/server';

test.each(PLATFORMS)(
  'index.js boots on %s, through to an opened message',
  async os => {
    process.env.DEWPOST_SERVER_URL = serverUrl;
    const {native, storage} = freshPhone(os);
    require('../support/nativeViews');
    jest.doMock('@react-native-async-storage/async-storage', () =>
      require('@react-native-async-storage/async-storage/jest'),
    );
    const {AppRegistry} = require('react-native');
    const library = require('@testing-library/react-native/pure');
    const {settle} = require('../support/time');
    const {shownAddress, tap} = require('../support/user');
    const register = jest.spyOn(AppRegistry, 'registerComponent');

    require('../../index');
    const [registeredName, getApp] = register.mock.lastCall;
    expect(registeredName).toBe(name);
    const App = getApp();
    await library.renderAsync(<App />);
    await settle();
    const email = shownAddress();
    expect(storage.items.get('address.0')).toContain(email);

    const html = '<p>Your code is <b>482913</b></p>';
    await sendMail(smtpPort, email, await composeMail({html}));
    await settle();
    await tap(/Hello/, 'Copy code 482913');
    expect(native.RNCClipboard.setString).toHaveBeenCalledWith('482913');
    const view = library.screen.getByLabelText('Message text');
    expect(view.props.javaScriptEnabled).toBe(false);
    expect(view.props.newSource.html).toContain(html);
    await library.cleanupAsync();
  },
);
