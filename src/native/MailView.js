import {linkKind} from '@dewpost/rules';
import {memo, useRef, useState} from 'react';
import {WebView} from 'react-native-webview';

const OWN_URL = 'about:blank';
// iOS may escape the `#` of an `about:` URL.
const ANCHOR = /^about:blank(#|%23)/;
// The library itself opens whatever is not on this list.
const EVERY_ORIGIN = ['*'];
// The library warns when this is a new array.
const NO_DETECTORS = ['none'];
// A mail that crashes the renderer each time is not retried for ever. Only
// recent deaths count, since the system also ends renderers to free memory.
const MAX_RECENT_DEATHS = 3;
const RECENT_MS = 60_000;

const MailView = ({document, label, onLink}) => {
  const [restarts, setRestarts] = useState(0);
  const deaths = useRef([]);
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
    const now = Date.now();
    deaths.current = [
      ...deaths.current.filter(at => now - at < RECENT_MS),
      now,
    ];
    if (deaths.current.length <= MAX_RECENT_DEATHS) {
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
      dataDetectorTypes={NO_DETECTORS}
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
