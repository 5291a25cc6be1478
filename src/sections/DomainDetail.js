import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {displayDomain} from '@dewpost/rules';
import Button from '../components/Button';
import IconButton from '../components/IconButton';
import LastChecked from '../components/LastChecked';
import Screen from '../components/Screen';
import StatusBadge from '../components/StatusBadge';
import {useRemoveDomain, useVerifyDomain} from '../hooks/useDomains';
import {useIsPremium} from '../stores/EntitlementStore';
import BackBar from './BackBar';
import DomainNotice from './DomainNotice';
import DomainSteps from './DomainSteps';
import TroubleBanner from './TroubleBanner';

const DomainDetail = ({domain}) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {verify, verifying} = useVerifyDomain(domain);
  const {remove, removing} = useRemoveDomain(domain);
  const mainAction = useIsPremium()
    ? {label: t('domain.verify'), busy: verifying, onPress: verify}
    : {label: t('premium.renew'), onPress: () => navigate('Premium')};
  return (
    <Screen
      header={
        <BackBar
          title={displayDomain(domain.name)}
          badge={<StatusBadge status={domain.status} />}>
          <IconButton
            icon="trash"
            label={t('domain.remove')}
            busy={removing}
            disabled={removing}
            onPress={remove}
          />
        </BackBar>
      }
      footer={
        <>
          <LastChecked
            at={domain.checked_at}
            phrase={ago =>
              ago ? t('domain.checked', {ago}) : t('domain.unchecked')
            }
          />
          <Button {...mainAction} />
        </>
      }>
      <TroubleBanner />
      <DomainNotice domain={domain} />
      <DomainSteps domain={domain} />
    </Screen>
  );
};

export default memo(DomainDetail);
