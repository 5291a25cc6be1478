import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, SPACE} from '../Tokens';
import Halo from './Halo';
import Icon from './Icon';
import Logo from './Logo';
import Txt from './Txt';
import {useRoom} from './useRoom';

/** Without an icon it shows the rippling mark. `children` are what to do next. */
const EmptyState = ({icon, title, body, children}) => {
  const {short} = useRoom();
  // The picture gives way, so that the next step stays in view.
  const scale = short ? 0.6 : 1;
  return (
    <View
      style={[layout.grow, layout.center, short ? styles.snug : styles.airy]}>
      <Halo size={(icon ? 132 : 188) * scale} ripples={!icon}>
        {icon ? (
          <Icon name={icon} size={38 * scale} tone="accent" />
        ) : (
          <Logo size={72 * scale} />
        )}
      </Halo>
      <View style={[layout.tight, styles.words]}>
        <Txt size="subtitle" role="heading" centered>
          {title}
        </Txt>
        <Txt tone="muted" centered>
          {body}
        </Txt>
      </View>
      {children && <View style={[layout.tight, styles.next]}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  snug: {gap: SPACE.md, paddingBottom: SPACE.md},
  airy: {gap: SPACE.xl, paddingVertical: SPACE.xl},
  words: {width: '100%', maxWidth: 340},
  next: {minWidth: 200, maxWidth: '100%'},
});

export default memo(EmptyState);
