import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../Theme';
import {layout, RADIUS, SPACE} from '../Tokens';
import Txt from './Txt';
import {useRoom} from './useRoom';

const MAX_SCALE = 1.5;

const Step = ({number, text}) => {
  const side = 24 * Math.min(useRoom().textScale, MAX_SCALE);
  return (
    <View accessible style={styles.step}>
      <View
        style={[
          layout.center,
          styles.disc,
          {width: side, height: side, backgroundColor: useTheme().accent},
        ]}>
        <Txt
          size="caption"
          font="bold"
          tone="onAccent"
          maxFontSizeMultiplier={MAX_SCALE}>
          {number}
        </Txt>
      </View>
      <Txt style={[layout.fill, styles.text]}>{text}</Txt>
    </View>
  );
};

const styles = StyleSheet.create({
  step: {flexDirection: 'row', gap: SPACE.md},
  disc: {borderRadius: RADIUS.round},
  text: {fontSize: 15},
});

export default memo(Step);
