import {linkKind} from '@dewpost/rules';
import {memo, useState} from 'react';
import {WebView} from 'react-native-webview';

const OWN_URL = 'about:blank';
// iOS may escape the `#` of an `about:` URL.
const ANCHOR = /^about:blank(#|%23)/;
// The library itself opens whatever is not on this list.
const EVERY_ORIGIN = ['*'];
// A mail that crashes the renderer each time is not retried for ever.
const MAX_RESTARTS = 3;

const MailView = ({document, label, onLink}) => {
  const [restarts, setRestarts] = useState(0);
  const restart = () => setRestarts(restarts + 1);

  const shouldLoad = ({url, navigationType}) => {
    if (url === OWN_URL) {
      // iOS asks about the document's own load too.
      return navigationType === 'other';
    }
    if (ANCHOR.test(url)) {
      return true;
    }
    onLink(url);
    return false;
  };

  // Android follows a link when JavaScript takes over 250 ms to refuse it.
  const undoNavigation = ({nativeEvent}) => {
    if (linkKind(nativeEvent.url) !== 'blocked') {
      restart();
    }
  };

  const replaceRenderer = () => {
    if (restarts < MAX_RESTARTS) {
      restart();
    }
  };

  return (
    <WebView
      key={restarts}
      accessibilityLabel={label}
      source={{html: document, baseUrl: OWN_URL}}
      javaScriptEnabled={false}
      incognito
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      originWhitelist={EVERY_ORIGIN}
      // Otherwise `target="_blank"` skips the handler on Android.
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={shouldLoad}
      onLoadStart={undoNavigation}
      onError={undoNavigation}
      onContentProcessDidTerminate={replaceRenderer}
      onRenderProcessGone={replaceRenderer}
    />
  );
};

export default memo(MailView);
