import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Logo from '../components/Logo';
import Row from '../components/Row';
import RowGroup from '../components/RowGroup';
import Txt from '../components/Txt';
import {useRoom} from '../components/useRoom';
import {layout, SPACE} from '../Tokens';

const FEATURE_ICONS = {
  addresses: 'layers',
  kept: 'infinity',
  domain: 'globe',
  noAds: 'eyeOff',
};

const PremiumPitch = ({tagline}) => {
  const {t} = useTranslation();
  return (
    <>
      <View style={[layout.center, styles.hero]}>
        {!useRoom().short && <Logo size={64} />}
        <Txt size="title" role="heading" centered>
          {t('premium.title')}
        </Txt>
        <Txt tone="muted" centered>
          {tagline}
        </Txt>
      </View>
      <RowGroup>
        {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
          <Row
            key={feature}
            icon={icon}
            title={t(`premium.feature.${feature}`)}
          />
        ))}
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  hero: {gap: SPACE.xs, marginTop: -SPACE.sm, marginBottom: SPACE.sm},
});

export default memo(PremiumPitch);
