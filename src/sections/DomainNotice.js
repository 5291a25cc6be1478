import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {displayDomain} from '@dewpost/rules';
import Banner from '../components/Banner';

/** What the domain's state means for the user, and the next step. */
const DomainNotice = ({
  domain: {name, status, suspended_reason, other_mx, records},
}) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  if (status === 'verified') {
    const create = () =>
      navigate('CustomAddress', {kind: 'create', domain: name});
    return (
      <Banner
        icon="circleCheck"
        tone="success"
        title={t('domain.readyTitle')}
        body={t('domain.readyBody')}
        actions={[{label: t('domain.createAddress'), onPress: create}]}
      />
    );
  }
  if (status === 'suspended') {
    return (
      <Banner
        icon="circleAlert"
        tone="danger"
        title={t('domain.suspendedTitle')}
        body={t(`domain.suspendedBecause.${suspended_reason}`)}
      />
    );
  }
  // Our own host with the zone appended is a slip, not somebody's mail.
  const ourHost = records.find(record => record.type === 'MX').value;
  const elsewhere = other_mx.find(exchange => !exchange.startsWith(ourHost));
  const subdomain = `inbox.${displayDomain(name)}`;
  return (
    <>
      {status === 'failed' && (
        <Banner
          icon="circleAlert"
          tone="danger"
          title={t('domain.failedTitle')}
          body={t('domain.failedBody')}
        />
      )}
      {elsewhere && (
        <Banner
          icon="triangleAlert"
          title={t('domain.inUseTitle')}
          body={t('domain.inUseBody', {host: elsewhere, subdomain})}
          actions={[
            {
              label: t('domain.useSubdomain'),
              onPress: () => navigate('AddDomain', {name: subdomain}),
            },
          ]}
        />
      )}
    </>
  );
};

export default memo(DomainNotice);
