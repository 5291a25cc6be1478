import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Banner from '../components/Banner';
import Button from '../components/Button';
import PlanCard from '../components/PlanCard';
import TextLink from '../components/TextLink';
import {describeFailure} from '../Format';
import {usePlans, usePurchase} from '../hooks/usePurchase';
import {layout} from '../Tokens';
import PremiumFrame from './PremiumFrame';
import SkeletonRows from './SkeletonRows';
import TroubleBanner from './TroubleBanner';

const PremiumOffer = () => {
  const {t} = useTranslation();
  const {data: plans, error, refetch} = usePlans();
  const {buy, restore, buying, restoring} = usePurchase();
  const [planId, setPlanId] = useState('month');
  const plan = plans?.find(({id}) => id === planId) ?? plans?.[0];
  return (
    <PremiumFrame
      smallPrint={t('premium.smallPrint')}
      corner={
        <TextLink
          label={t('premium.restore')}
          disabled={buying || restoring}
          onPress={restore}
          style={styles.restore}
        />
      }
      footer={
        plan && (
          <Button
            label={t(`premium.buy.${plan.id}`, {price: plan.price})}
            busy={buying}
            disabled={restoring}
            onPress={() => buy(plan.id)}
          />
        )
      }>
      <TroubleBanner />
      {plan && (
        <View
          role="radiogroup"
          aria-label={t('premium.planLabel')}
          style={layout.wrap}>
          {plans.map(each => (
            <PlanCard
              key={each.id}
              plan={each}
              checked={each === plan}
              onChoose={setPlanId}
            />
          ))}
        </View>
      )}
      {!plan && !error && <SkeletonRows plain count={2} />}
      {!plan && error && (
        <Banner
          icon="cloudOff"
          title={t('premium.noPrices')}
          body={describeFailure(error)}
          actions={[{label: t('action.retry'), onPress: refetch}]}
        />
      )}
    </PremiumFrame>
  );
};

const styles = StyleSheet.create({restore: {flexShrink: 1, marginRight: 10}});

export default memo(PremiumOffer);
