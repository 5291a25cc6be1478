import {useTranslation} from 'react-i18next';
import {displayDomain} from '@dewpost/rules';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import LinkRow from '../components/LinkRow';
import LoadFailure from '../components/LoadFailure';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import StatusBadge from '../components/StatusBadge';
import {useDomains} from '../hooks/useDomains';
import BackBar from '../sections/BackBar';
import SkeletonRows from '../sections/SkeletonRows';
import TroubleBanner from '../sections/TroubleBanner';
import {useIsPremium} from '../stores/EntitlementStore';

const DomainsScreen = ({navigation: {navigate}}) => {
  const {t} = useTranslation();
  const isPremium = useIsPremium();
  const {data: domains, error, refetch} = useDomains();

  const content = () => {
    if (domains?.length > 0) {
      return (
        <>
          <TroubleBanner />
          <RowGroup>
            {domains.map(({id, name, status}) => (
              <LinkRow
                key={id}
                font="medium"
                title={displayDomain(name)}
                badge={<StatusBadge status={status} />}
                onPress={() => navigate('Domain', {id})}
              />
            ))}
          </RowGroup>
        </>
      );
    }
    if (!isPremium) {
      return (
        <EmptyState
          icon="globe"
          title={t('premium.feature.domain')}
          body={t('domain.upsellBody')}
        />
      );
    }
    if (domains) {
      return (
        <EmptyState
          icon="globe"
          title={t('domain.emptyTitle')}
          body={t('domain.emptyBody')}
        />
      );
    }
    return error ? (
      <LoadFailure failure={error} onRetry={refetch} />
    ) : (
      <SkeletonRows plain count={2} />
    );
  };

  const footer = isPremium ? (
    <Button
      icon="plus"
      label={t('domain.add')}
      onPress={() => navigate('AddDomain')}
    />
  ) : (
    <Button label={t('premium.get')} onPress={() => navigate('Premium')} />
  );
  return (
    <Screen header={<BackBar title={t('domain.listTitle')} />} footer={footer}>
      {content()}
    </Screen>
  );
};

export default DomainsScreen;
