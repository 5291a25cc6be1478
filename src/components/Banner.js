import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, SPACE} from '../Tokens';
import Card from './Card';
import Note from './Note';
import TextLink from './TextLink';
import Txt from './Txt';

/** `actions` are `{label, onPress}`. */
const Banner = ({icon, tone = 'warning', title, body, actions = []}) => (
  <Card role="status" aria-live="polite" style={styles.banner}>
    <Note icon={icon} iconSize={18} text={title} font="semibold" tone={tone} />
    <Txt size="secondary" tone="muted">
      {body}
    </Txt>
    {actions.length > 0 && (
      <View style={[layout.wrap, styles.actions]}>
        {actions.map(action => (
          <TextLink key={action.label} {...action} />
        ))}
      </View>
    )}
  </Card>
);

const styles = StyleSheet.create({
  banner: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  actions: {
    rowGap: 0,
    columnGap: SPACE.xl,
    marginTop: -SPACE.sm,
    marginBottom: -10,
  },
});

export default memo(Banner);
