import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../Theme';
import {layout, RADIUS, SPACE} from '../Tokens';
import Txt from './Txt';

const Step = ({number, text}) => (
  <View accessible style={styles.step}>
    <View
      style={[
        layout.center,
        styles.disc,
        {backgroundColor: useTheme().accent},
      ]}>
      <Txt size="caption" font="bold" tone="onAccent" allowFontScaling={false}>
        {number}
      </Txt>
    </View>
    <Txt style={[layout.fill, styles.text]}>{text}</Txt>
  </View>
);

const styles = StyleSheet.create({
  step: {flexDirection: 'row', gap: SPACE.md},
  disc: {width: 24, height: 24, borderRadius: RADIUS.round},
  text: {fontSize: 15},
});

export default memo(Step);
