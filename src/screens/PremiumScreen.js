import {useTranslation} from 'react-i18next';
import Banner from '../components/Banner';
import PremiumFrame from '../sections/PremiumFrame';
import PremiumOffer from '../sections/PremiumOffer';
import Subscription from '../sections/Subscription';
import {canPurchase} from '../services/Billing';
import {useIsPremium} from '../stores/EntitlementStore';

const PremiumScreen = () => {
  const {t} = useTranslation();
  if (useIsPremium()) {
    return <Subscription />;
  }
  return canPurchase() ? (
    <PremiumOffer />
  ) : (
    <PremiumFrame>
      <Banner
        icon="info"
        tone="text"
        title={t('premium.unavailable')}
        body={t('premium.unavailableBody')}
      />
    </PremiumFrame>
  );
};

export default PremiumScreen;
