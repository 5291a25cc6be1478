import escapeHtml from 'escape-html';
import {Linking, Platform} from 'react-native';
import notifee, {
  AndroidCategory,
  AndroidImportance,
  AuthorizationStatus,
} from 'react-native-notify-kit';
import {expectTap, onOpen} from './NoticeTaps';

const CHANNEL_ID = 'mail';

// Android reads a notice's title and body as HTML.
const literal = text => (Platform.OS === 'android' ? escapeHtml(text) : text);

const isAllowed = async ({authorizationStatus}) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
  !(await notifee.isChannelBlocked(CHANNEL_ID));

const permission = () => notifee.getNotificationSettings().then(isAllowed);

const request = () => notifee.requestPermission().then(isAllowed);

const openSettings = () =>
  Platform.OS === 'android'
    ? notifee.openNotificationSettings()
    : Linking.openSettings();

const show = async ({id, title, body, channelName, data}) => {
  // Creating the channel again renames it, so it follows the app's language.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  expectTap(id);
  await notifee.displayNotification({
    id,
    title: literal(title),
    body: literal(body),
    data,
    android: {
      channelId: CHANNEL_ID,
      category: AndroidCategory.EMAIL,
      importance: AndroidImportance.HIGH,
      smallIcon: 'ic_notification',
      showTimestamp: true,
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  });
};

const clear = () => notifee.cancelDisplayedNotifications();

export const notices = {permission, request, openSettings, show, onOpen, clear};
