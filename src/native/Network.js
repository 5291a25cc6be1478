import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

// By default the library probes a Google host.
NetInfo.configure({reachabilityShouldRun: () => false});

const onChange = listener => {
  let reported;
  const unsubscribe = NetInfo.addEventListener(({isConnected}) => {
    // An unknown state counts as linked: a failed call will say otherwise.
    const linked = isConnected !== false;
    if (linked !== reported) {
      reported = linked;
      listener(linked);
    }
  });
  // iOS does not report what changed while the app was suspended.
  const returning = AppState.addEventListener('change', state => {
    if (state === 'active') {
      NetInfo.refresh();
    }
  });
  return () => {
    unsubscribe();
    returning.remove();
  };
};

export const network = {onChange};
