import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Banner from '../components/Banner';
import Screen from '../components/Screen';
import TextLink from '../components/TextLink';
import BackBar from '../sections/BackBar';
import PremiumOffer from '../sections/PremiumOffer';
import PremiumPitch from '../sections/PremiumPitch';
import Subscription from '../sections/Subscription';
import {canPurchase} from '../services/Billing';
import {useIsPremium} from '../stores/EntitlementStore';
import {layout, SPACE} from '../Tokens';

const PremiumScreen = ({navigation: {navigate}}) => {
  const {t} = useTranslation();
  const isPremium = useIsPremium();
  const offer = canPurchase() ? (
    <PremiumOffer />
  ) : (
    <View style={layout.grow}>
      <Banner
        icon="info"
        tone="text"
        title={t('premium.unavailable')}
        body={t('premium.unavailableBody')}
      />
    </View>
  );
  return (
    <Screen header={<BackBar />}>
      <PremiumPitch
        tagline={isPremium ? t('premium.active') : t('premium.tagline')}
      />
      {isPremium ? <Subscription /> : offer}
      <View style={[layout.wrap, styles.links]}>
        {['terms', 'privacy'].map(page => (
          <TextLink
            key={page}
            tone="muted"
            label={t(`legal.page.${page}`)}
            onPress={() => navigate('Legal', {page})}
          />
        ))}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  links: {
    justifyContent: 'center',
    columnGap: SPACE.xxl,
    rowGap: 0,
    marginTop: -SPACE.md,
    marginBottom: -SPACE.lg,
  },
});

export default PremiumScreen;
