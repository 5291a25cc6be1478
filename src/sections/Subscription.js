import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import Button from '../components/Button';
import Row from '../components/Row';
import RowGroup from '../components/RowGroup';
import {SUBSCRIPTION_PAGES} from '../Config';
import {formatDate} from '../Format';
import {openLink} from '../services/Links';
import {useEntitlement} from '../stores/EntitlementStore';
import PremiumFrame from './PremiumFrame';

const manage = () => openLink(Platform.select(SUBSCRIPTION_PAGES));

const Subscription = () => {
  const {t} = useTranslation();
  const {plan, expires_at, renews} = useEntitlement();
  return (
    <PremiumFrame
      tagline={t('premium.active')}
      footer={
        <Button
          icon="externalLink"
          label={t('premium.manage')}
          onPress={manage}
        />
      }>
      <RowGroup>
        <Row title={t('premium.planLabel')} value={t(`premium.plan.${plan}`)} />
        <Row
          title={renews ? t('premium.renewsOn') : t('premium.endsOn')}
          value={formatDate(expires_at)}
        />
      </RowGroup>
    </PremiumFrame>
  );
};

export default memo(Subscription);
