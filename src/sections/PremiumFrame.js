import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import Screen from '../components/Screen';
import TextLink from '../components/TextLink';
import Txt from '../components/Txt';
import {layout, SPACE} from '../Tokens';
import BackBar from './BackBar';
import PremiumPitch from './PremiumPitch';

/** What every state of the Premium screen shares. `corner` ends its top bar. */
const PremiumFrame = ({tagline, corner, smallPrint, footer, children}) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return (
    <Screen header={<BackBar>{corner}</BackBar>} footer={footer}>
      <PremiumPitch tagline={tagline ?? t('premium.tagline')} />
      {children}
      <View style={styles.terms}>
        {smallPrint && (
          <Txt size="caption" tone="muted" centered>
            {smallPrint}
          </Txt>
        )}
        <View style={[layout.spread, styles.links]}>
          {['terms', 'privacy'].map(page => (
            <TextLink
              key={page}
              tone="muted"
              label={t(`legal.page.${page}`)}
              onPress={() => navigate('Legal', {page})}
            />
          ))}
        </View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  terms: {marginTop: 'auto', marginBottom: -SPACE.md},
  links: {justifyContent: 'center', columnGap: SPACE.xxl},
});

export default memo(PremiumFrame);
