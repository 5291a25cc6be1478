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
// Counted per time window, because the OS also terminates renderers to free memory.
const MAX_CRASHES_PER_WINDOW = 3;
const CRASH_WINDOW_MS = 60_000;

const MailView = ({document, label, onLink, onFailure}) => {
  const [restarts, setRestarts] = useState(0);
  const crashTimes = useRef([]);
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
    crashTimes.current = [
      ...crashTimes.current.filter(time => now - time < CRASH_WINDOW_MS),
      now,
    ];
    if (crashTimes.current.length <= MAX_CRASHES_PER_WINDOW) {
      restart();
    } else {
      onFailure();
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
