import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {layout, RADIUS, SIZE, SPACE} from '../Tokens';
import Card from './Card';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Tap from './Tap';
import Txt from './Txt';

const Chip = ({text, icon, count, selected, ...props}) => {
  const tone = selected ? 'onAccent' : 'text';
  const colours = selected && {ground: 'accent', edge: 'accent'};
  return (
    <Tap aria-selected={selected} style={styles.target} {...props}>
      <Card style={[layout.row, styles.chip]} {...colours}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Txt
          size="secondary"
          font="semibold"
          tone={tone}
          maxFontSizeMultiplier={1.5}
          style={layout.shrink}>
          {text}
        </Txt>
        {count > 0 && <CountBadge count={count} inverse={selected} />}
      </Card>
    </Tap>
  );
};

const styles = StyleSheet.create({
  target: {minHeight: SIZE.target, justifyContent: 'center'},
  chip: {
    minHeight: 36,
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.round,
  },
});

export default memo(Chip);
