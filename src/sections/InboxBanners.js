import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../Tokens';
import NoticeHint from './NoticeHint';
import ReadOnlyBanner from './ReadOnlyBanner';
import TroubleBanner from './TroubleBanner';

const InboxBanners = () => {
  const {t} = useTranslation();
  return (
    <View style={layout.stack}>
      <TroubleBanner body={t('inbox.offlineBody')} />
      <ReadOnlyBanner />
      <NoticeHint />
      {/* Makes the gap below the last banner, and none when there is none. */}
      <View />
    </View>
  );
};

export default memo(InboxBanners);
