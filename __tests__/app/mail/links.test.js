import {Linking} from 'react-native';
import {screen} from '@testing-library/react-native/pure';
import {composeMail} from '../../../server/__tests__/support/compose';
import {control, dialog, fire, shown, tap} from '../../support/user';
import {mailTo, startFree} from '../../support/world';

const CONFIRM = 'https://id.acme.example/confirm?t=a%2Bb&next=%2Fhome';

const opened = () => Linking.openURL.mock.calls.flat();

const open = async mail => {
  await mailTo(await startFree(), await composeMail(mail));
  await tap(/Hello/);
};

const follow = url => fire(screen.getByLabelText('Message text'), 'link', url);

test('a link in plain text opens without the marks around it', async () => {
  await open({text: 'See <https://acme.example/news?a=1&b=2>.'});
  await tap('https://acme.example/news?a=1&b=2');
  expect(opened()).toEqual(['https://acme.example/news?a=1&b=2']);
});

test.each([
  ['Sign in to Acme', 'login', 'Sign in'],
  ['Reset your password', 'reset', 'Set password'],
])(
  'the link "%s" to /%s gets the button label "%s"',
  async (text, path, expectedLabel) => {
    await open({
      html: `<a href="https://id.acme.example/${path}?token=k3J9x7Qm2Lp8Zr4T">${text}</a>`,
    });
    expect(control(expectedLabel)).toHaveTextContent(
      `${expectedLabel}id.acme.example`,
    );
  },
);

describe('in HTML mail', () => {
  beforeEach(() =>
    open({html: `<a href="${CONFIRM}">Confirm your email address</a>`}),
  );

  test('the main link is a button with its host, and keeps its query', async () => {
    expect(control('Confirm')).toHaveTextContent(/id\.acme\.example$/);
    await tap('Confirm');
    await follow(CONFIRM);
    expect(opened()).toEqual([CONFIRM, CONFIRM]);
  });

  test('an app link opens only after a confirmation', async () => {
    await follow('myapp://verify?t=x');
    await tap('Cancel');
    expect(opened()).toEqual([]);
    await follow('myapp://verify?t=x');
    await tap('Open');
    expect(opened()).toEqual(['myapp://verify?t=x']);
  });

  test('unsafe links never open', async () => {
    for (const scheme of ['JavaScript', 'data', 'file', 'intent', 'content']) {
      await follow(`${scheme}://x`);
      expect(dialog()).toBeUndefined();
    }
    expect(opened()).toEqual([]);
    expect(shown()).toContain('not safe to open');
  });

  test('a link that no app takes says so', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
    await follow(CONFIRM);
    expect(shown()).toContain('No app on this phone can open this link');
  });
});
