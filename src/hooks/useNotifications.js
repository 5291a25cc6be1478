import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {host} from '../services/Host';
import {
  openNoticeSettings,
  readPermission,
  reportIfFailed,
  requestPermission,
} from '../services/Notices';
import {useForeground} from '../stores/ConnectionStore';
import {useNotices} from '../stores/NoticeStore';
import {useSettings} from '../stores/SettingsStore';
import {showToast} from '../stores/ToastStore';

/** `on` is null while the system's permission is not yet known. */
export const useNoticeState = () => {
  const wanted = useSettings(settings => settings.notifications);
  const {allowed, asked} = useNotices();
  return {on: wanted && allowed, refused: wanted && asked && allowed === false};
};

/** The token that the server should hold: null for none, undefined until known. */
export const usePushToken = () => {
  const {on} = useNoticeState();
  const [token, setToken] = useState(host.pushChannel ? undefined : null);
  useEffect(() => {
    if (on && host.pushChannel) {
      const stop = host.pushChannel.onToken(setToken);
      // Without a token the background check takes over, so nothing is missed.
      host.pushChannel.register().catch(() => setToken(null));
      return stop;
    }
  }, [on]);
  if (on === null) {
    return undefined;
  }
  return on ? token : null;
};

export const useNoticeUpkeep = () => {
  const foreground = useForeground();
  const {on} = useNoticeState();
  useEffect(() => {
    // In the background too: iOS gives a relaunched app its check only on `start`.
    reportIfFailed(readPermission());
    if (foreground) {
      reportIfFailed(host.notices.clear());
    }
  }, [foreground]);
  useEffect(() => {
    if (on !== null) {
      reportIfFailed(
        on ? host.backgroundCheck.start() : host.backgroundCheck.stop(),
      );
    }
  }, [on]);
};

export const useNoticeToggle = () => {
  const {t} = useTranslation();
  const turnOn = async () => {
    if (!(await requestPermission())) {
      showToast(t('notices.blocked'), {
        icon: 'bellOff',
        action: {label: t('notices.settings'), onPress: openNoticeSettings},
      });
    }
  };
  return notifications => {
    useSettings.setState({notifications});
    if (notifications) {
      reportIfFailed(turnOn());
    }
  };
};
