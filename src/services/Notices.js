import {useNotices} from '../stores/NoticeStore';
import {useSettings} from '../stores/SettingsStore';
import {showFailure} from '../stores/ToastStore';
import {host} from './Host';

export const raisesLocalNotices = () =>
  useSettings.getState().notifications &&
  !useNotices.getState().registeredToken;

export const readPermission = async () =>
  useNotices.setState({allowed: await host.notices.permission()});

export const requestPermission = async () => {
  const allowed = await host.notices.request();
  useNotices.setState({allowed, asked: true});
  return allowed;
};

/** After the first Copy the user expects mail, so the question makes sense. */
export const askForPermissionOnce = async () => {
  if (useSettings.getState().notifications && !useNotices.getState().asked) {
    await requestPermission().catch(showFailure);
  }
};

export const openNoticeSettings = () =>
  host.notices.openSettings().catch(showFailure);
