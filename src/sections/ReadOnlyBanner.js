import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import Banner from '../components/Banner';
import {useActiveAddress} from '../hooks/useOverview';
import {useIsPremium} from '../stores/EntitlementStore';

const ReadOnlyBanner = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {status} = useActiveAddress();
  const isPremium = useIsPremium();
  if (!status?.read_only) {
    return null;
  }
  const lapse = isPremium ? 'surplus' : 'lapsed';
  const reason = status.read_only_reason === 'domain' ? 'domain' : lapse;
  const actions = {
    lapsed: [{label: t('premium.renew'), onPress: () => navigate('Premium')}],
    domain: [
      {label: t('domain.listTitle'), onPress: () => navigate('Domains')},
    ],
  };
  return (
    <Banner
      icon="lock"
      title={t('address.readOnly')}
      body={t(`address.readOnlyBecause.${reason}`)}
      actions={actions[reason]}
    />
  );
};

export default memo(ReadOnlyBanner);
