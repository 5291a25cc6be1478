import notifee, {EventType} from 'react-native-notify-kit';
import {createTapQueue} from './TapQueue';

const taps = createTapQueue();
const tappedIds = new Set();
let listening = false;

// The tap that starts the app can come both as an event and as the initial
// notification.
const deliverOnce = ({id, data}) => {
  if (!tappedIds.has(id)) {
    tappedIds.add(id);
    taps.deliver(data);
  }
};

const handleEvent = async ({type, detail}) => {
  if (type === EventType.PRESS) {
    deliverOnce(detail.notification);
  }
};

// Android runs this one headless, so it cannot wait for a screen.
notifee.onBackgroundEvent(handleEvent);

/** A notice that is raised again under its id can be tapped again. */
export const expectTap = id => tappedIds.delete(id);

export const onOpen = listener => {
  if (!listening) {
    listening = true;
    notifee.onForegroundEvent(handleEvent);
    notifee
      .getInitialNotification()
      .then(initial => initial && deliverOnce(initial.notification));
  }
  return taps.subscribe(listener);
};
