import {act, render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {mockPhone} from './mocks/phone';

// Jest resolves the iOS file, so each platform's component is picked by hand.
jest.mock('react-native-webview', () => ({}));

const {native} = mockPhone('ios');
const MailView = require('../../src/native/MailView').default;

const onLink = jest.fn();
const onFailure = jest.fn();
const warn = jest.spyOn(console, 'warn').mockImplementation();
const view = () => screen.getByLabelText('Mail');
const send = (handler, nativeEvent) =>
  act(() =>
    view().props[handler]({
      nativeEvent,
      persist: () => {},
      isDefaultPrevented: () => false,
    }),
  );

const mayLoad = (url, navigationType = 'click') => {
  send('onShouldStartLoadWithRequest', {
    url,
    navigationType,
    lockIdentifier: 1,
  });
  return native.RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock
    .lastCall[0];
};

const restartsOn = (handler, nativeEvent) => {
  const before = view();
  send(handler, nativeEvent);
  return view() !== before;
};

afterEach(() => jest.useRealTimers());

describe.each([
  ['android', 'onRenderProcessGone'],
  ['ios', 'onContentProcessDidTerminate'],
])('on %s', (os, onDeath) => {
  beforeEach(() => {
    require('react-native-webview').WebView = require(
      `react-native-webview/lib/WebView.${os}`,
    ).default;
    onLink.mockClear();
    onFailure.mockClear();
    render(
      <MailView
        document="<p>Hello</p>"
        label="Mail"
        onLink={onLink}
        onFailure={onFailure}
      />,
    );
  });

  test('the document shows with no scripts, cookies, previews or windows', () => {
    expect(view().props).toMatchObject({
      newSource: {html: '<p>Hello</p>'},
      javaScriptEnabled: false,
      incognito: true,
      allowsLinkPreview: false,
      dataDetectorTypes: ['none'],
      setSupportMultipleWindows: false,
    });
  });

  test.each([
    ['the first load', 'about:blank', 'other', true],
    ['an anchor', 'about:blank#terms', 'click', true],
    ['an escaped anchor', 'about:blank%23terms', 'click', true],
    ['a link that would blank the mail', 'about:blank', 'click', false],
  ])('%s is no link', (_, url, navigationType, loads) => {
    expect(mayLoad(url, navigationType)).toBe(loads);
    expect(onLink).not.toHaveBeenCalled();
  });

  test.each([
    'https://shop.example/confirm?a=1&b=%2F#about:blank',
    'myapp://verify?t=x',
    'mailto:help@shop.example',
    'data:text/html,hello',
  ])('%s goes to the handler alone', url => {
    expect(mayLoad(url, 'other')).toBe(false);
    expect(onLink.mock.calls).toEqual([[url]]);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  });

  test.each([
    ['onLoadingStart', 'about:blank', false],
    ['onLoadingStart', 'data:text/html;charset=utf-8;base64,', false],
    ['onLoadingStart', 'https://shop.example/', true],
    ['onLoadingError', 'myapp://verify', true],
  ])('%s for %s brings the mail back: %s', (handler, url, restarts) => {
    expect(restartsOn(handler, {url})).toBe(restarts);
  });

  test('the fourth renderer crash in a row calls onFailure instead of restarting', () => {
    const restarts = [1, 2, 3, 4].map(() => restartsOn(onDeath, {}));
    expect(restarts).toEqual([true, true, true, false]);
    expect(onFailure).toHaveBeenCalledTimes(1);
  });

  test('a renderer that dies now and then is always replaced', () => {
    jest.useFakeTimers();
    const restarts = [1, 2, 3, 4].map(() => {
      jest.advanceTimersByTime(60_000);
      send('onLoadingStart', {url: 'https://shop.example/'});
      return restartsOn(onDeath, {});
    });
    expect(restarts).toEqual([true, true, true, true]);
  });

  test('a new document shows without a warning', () => {
    warn.mockClear();
    screen.rerender(
      <MailView document="<p>Bye</p>" label="Mail" onLink={onLink} />,
    );
    expect(view().props.newSource.html).toBe('<p>Bye</p>');
    expect(warn).not.toHaveBeenCalled();
  });
});
