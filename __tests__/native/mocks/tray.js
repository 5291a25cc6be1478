const EVENT = 'app.notifee.notification-event';
const DISMISSED = 0;
const PRESS = 1;

export const STATUS = {unasked: -1, denied: 0, allowed: 1, provisional: 2};

export const mockTray = (os, system) => {
  const shown = new Map();
  const tray = {
    shown,
    status: os === 'ios' ? STATUS.unasked : STATUS.denied,
    answer: STATUS.allowed,
    channelBlocked: false,
  };
  let initial = null;

  const send = async (type, notification) => {
    const event = {type, detail: {notification}};
    if (system.isActive()) {
      system.emit(EVENT, event);
    } else if (os === 'ios') {
      system.emit(`${EVENT}-background`, event);
    } else {
      await system.runHeadless(EVENT, event);
    }
  };

  // Both platforms send the event and also keep the tap as the initial one.
  tray.tap = notification => {
    initial = {notification};
    return send(PRESS, notification);
  };
  tray.dismiss = notification => send(DISMISSED, notification);

  tray.native = {
    ...system.emitterMethods,
    getConstants: () => ({ANDROID_API_LEVEL: os === 'android' ? 36 : 0}),
    getNotificationSettings: async () => ({authorizationStatus: tray.status}),
    requestPermission: async () => {
      tray.status = tray.answer;
      return {authorizationStatus: tray.status};
    },
    isChannelBlocked: async () => tray.channelBlocked,
    openNotificationSettings: jest.fn(async () => {}),
    createChannel: jest.fn(async () => {}),
    displayNotification: async notification => {
      shown.set(notification.id, notification);
    },
    cancelDisplayedNotifications: async () => shown.clear(),
    getInitialNotification: async () => {
      const taken = initial;
      initial = null;
      return taken;
    },
  };
  return tray;
};
