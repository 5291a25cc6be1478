import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, SIZE, SPACE} from '../Tokens';
import IconTile from './IconTile';
import Tap from './Tap';
import Txt from './Txt';

/** A labelled row; `children` stand at its end. */
const Row = ({
  icon,
  leading,
  title,
  note,
  value,
  badge,
  tone,
  font,
  children,
  ...props
}) => {
  const Frame = props.onPress ? Tap : View;
  return (
    <Frame style={[layout.row, styles.row]} {...props}>
      {icon ? <IconTile icon={icon} /> : leading}
      <View style={[layout.fill, layout.spread, badge && styles.badged]}>
        <View style={layout.shrink}>
          <Txt tone={tone} font={font}>
            {title}
          </Txt>
          {note ? (
            <Txt size="secondary" tone="muted">
              {note}
            </Txt>
          ) : null}
        </View>
        {value ? (
          <Txt size="secondary" tone="muted">
            {value}
          </Txt>
        ) : null}
        {badge}
      </View>
      {children}
    </Frame>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.button,
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 11,
  },
  badged: {rowGap: 6},
});

export default memo(Row);
