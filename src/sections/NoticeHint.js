import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '../components/Banner';
import {useNoticeState, useNoticeToggle} from '../hooks/useNotifications';
import {openNoticeSettings} from '../services/Notices';

const NoticeHint = () => {
  const {t} = useTranslation();
  const toggle = useNoticeToggle();
  return (
    useNoticeState().refused && (
      <Banner
        icon="bellOff"
        tone="text"
        title={t('notices.hintTitle')}
        body={t('notices.hintBody')}
        actions={[
          {label: t('notices.openSettings'), onPress: openNoticeSettings},
          {
            label: t('notices.keepOff'),
            tone: 'muted',
            onPress: () => toggle(false),
          },
        ]}
      />
    )
  );
};

export default memo(NoticeHint);
