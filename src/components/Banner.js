import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, RADIUS, SPACE} from '../Tokens';
import Card from './Card';
import Icon from './Icon';
import TextLink from './TextLink';
import Txt from './Txt';

/** `actions` are `{label, onPress}`. */
const Banner = ({icon, tone = 'warning', title, body, actions = []}) => (
  <Card role="status" aria-live="polite" style={styles.banner}>
    <Icon name={icon} tone={tone} />
    <View style={layout.fill}>
      <Txt size="secondary" font="semibold" tone={tone}>
        {title}
      </Txt>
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
    </View>
  </Card>
);

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.button,
  },
  actions: {
    rowGap: 0,
    columnGap: SPACE.xl,
    marginTop: -SPACE.xs,
    marginBottom: -SPACE.md,
  },
});

export default memo(Banner);
