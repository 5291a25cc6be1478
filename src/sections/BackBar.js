import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import IconButton from '../components/IconButton';
import Txt from '../components/Txt';
import {layout, SPACE} from '../Tokens';

const ONE_LINE = {numberOfLines: 1, maxFontSizeMultiplier: 1.3};

/** The head of a pushed screen; `children` stand at its end. */
const BackBar = ({title, subtitle, badge, children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[layout.row, styles.bar]}>
      <IconButton
        icon="chevronLeft"
        size={26}
        label={t('action.back')}
        onPress={navigation.goBack}
      />
      <View style={[layout.fill, badge && [layout.spread, styles.badged]]}>
        {title ? (
          <Txt size="heading" role="heading" {...ONE_LINE}>
            {title}
          </Txt>
        ) : null}
        {subtitle ? (
          <Txt
            size="secondary"
            tone="muted"
            ellipsizeMode="middle"
            {...ONE_LINE}>
            {subtitle}
          </Txt>
        ) : null}
        {badge}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {minHeight: 56, gap: SPACE.xs, marginHorizontal: -10},
  badged: {rowGap: 2, paddingVertical: 6},
});

export default memo(BackBar);
