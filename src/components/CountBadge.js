import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../Theme';
import {layout, RADIUS} from '../Tokens';
import Txt from './Txt';

const CountBadge = ({count, inverse, style}) => {
  const [ground, tone] = inverse
    ? ['onAccent', 'accent']
    : ['accent', 'onAccent'];
  return (
    <View
      aria-hidden
      style={[
        layout.center,
        styles.badge,
        {backgroundColor: useTheme()[ground]},
        style,
      ]}>
      <Txt
        font="bold"
        tone={tone}
        maxFontSizeMultiplier={1.3}
        style={styles.count}>
        {count}
      </Txt>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {minWidth: 18, paddingHorizontal: 5, borderRadius: RADIUS.round},
  count: {fontSize: 11, lineHeight: 18},
});

export default memo(CountBadge);
