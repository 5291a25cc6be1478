import {useNotices} from '../stores/NoticeStore';
import {useSettings} from '../stores/SettingsStore';
import {showFailure} from '../stores/ToastStore';
import {failAs} from './Failure';
import {host} from './Host';

export const reportIfFailed = job =>
  job.catch(failAs('notices_failed')).catch(showFailure);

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
    await reportIfFailed(requestPermission());
  }
};

export const openNoticeSettings = () =>
  reportIfFailed(host.notices.openSettings());
