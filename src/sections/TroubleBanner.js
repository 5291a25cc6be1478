import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '../components/Banner';
import {useTrouble} from '../stores/ConnectionStore';

/** `body` says what the lost connection means on this screen. */
const TroubleBanner = ({body}) => {
  const {t} = useTranslation();
  const trouble = useTrouble();
  return (
    trouble && (
      <Banner
        icon={trouble === 'offline' ? 'wifiOff' : 'cloudOff'}
        title={t(`status.trouble.${trouble}`)}
        body={body ?? t('status.needsConnection')}
      />
    )
  );
};

export default memo(TroubleBanner);
