import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../Theme';
import {layout, RADIUS, SIZE, SPACE} from '../Tokens';
import Icon from './Icon';
import Tap from './Tap';
import Txt from './Txt';
import {useBreakAtDomain} from './useBreakAtDomain';
import {useCopyIcon} from './useCopyIcon';

/** `kind` is `code` on a row, `mainCode` on a message, or `address`. */
const CopyChip = ({text, kind, onCopy, style, ...props}) => {
  const {icon, onPress} = useCopyIcon(() => onCopy(text));
  const [ground, tone] =
    kind === 'mainCode' ? ['accent', 'onAccent'] : ['accentSoft', 'accent'];
  const paint = {backgroundColor: useTheme()[ground]};
  // On a row, the chip looks smaller than its target.
  const [outer, inner] =
    kind === 'code'
      ? [null, [styles.small, paint]]
      : [[styles.large, paint], null];
  return (
    <Tap onPress={onPress} style={[styles.target, outer, style]} {...props}>
      <View style={[layout.row, layout.center, inner]}>
        <Txt
          font="monoBold"
          tone={tone}
          maxFontSizeMultiplier={1.5}
          style={[layout.shrink, styles[kind]]}>
          {useBreakAtDomain(text)}
        </Txt>
        <Icon name={icon} size={kind === 'code' ? 16 : 20} tone={tone} />
      </View>
    </Tap>
  );
};

const styles = StyleSheet.create({
  target: {minHeight: SIZE.target, justifyContent: 'center'},
  large: {
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
  },
  small: {
    minHeight: 36,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.tile,
  },
  code: {letterSpacing: 2},
  mainCode: {fontSize: 22, lineHeight: 28, letterSpacing: 3},
  address: {fontSize: 15},
});

export default memo(CopyChip);
