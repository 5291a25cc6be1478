import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import LinkRow from '../components/LinkRow';
import RowGroup from '../components/RowGroup';
import ToggleRow from '../components/ToggleRow';
import {useNoticeState, useNoticeToggle} from '../hooks/useNotifications';
import {LANGUAGE_NAMES} from '../I18n';
import {useIsPremium} from '../stores/EntitlementStore';
import {useSettings} from '../stores/SettingsStore';

const setRemoteImages = remoteImages => useSettings.setState({remoteImages});

const SettingRows = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {theme, language, remoteImages} = useSettings();
  const {on} = useNoticeState();
  const toggleNotices = useNoticeToggle();
  const isPremium = useIsPremium();
  return (
    <RowGroup>
      <LinkRow
        icon="palette"
        title={t('theme.title')}
        value={t(`theme.name.${theme}`)}
        onPress={() => navigate('Theme')}
      />
      <LinkRow
        icon="languages"
        title={t('language.title')}
        value={LANGUAGE_NAMES[language] ?? t('language.system')}
        onPress={() => navigate('Language')}
      />
      <ToggleRow
        icon="bell"
        title={t('notices.title')}
        on={Boolean(on)}
        onToggle={toggleNotices}
      />
      <ToggleRow
        icon="image"
        title={t('more.remoteImages')}
        on={remoteImages}
        onToggle={setRemoteImages}
      />
      <LinkRow
        icon="globe"
        title={t('domain.listTitle')}
        value={!isPremium && t('premium.tag')}
        onPress={() => navigate('Domains')}
      />
    </RowGroup>
  );
};

export default memo(SettingRows);
