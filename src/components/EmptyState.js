import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, SPACE} from '../Tokens';
import Halo from './Halo';
import Icon from './Icon';
import Logo from './Logo';
import Txt from './Txt';

/** Without an icon it shows the rippling mark. `children` are what to do next. */
const EmptyState = ({icon, title, body, children}) => (
  <View style={[layout.grow, layout.center, styles.state]}>
    <Halo size={icon ? 132 : 188} ripples={!icon}>
      {icon ? <Icon name={icon} size={36} tone="accent" /> : <Logo size={72} />}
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

const styles = StyleSheet.create({
  state: {gap: SPACE.xl, paddingVertical: SPACE.xl},
  words: {width: '100%', maxWidth: 340},
  next: {minWidth: 200, maxWidth: '100%'},
});

export default memo(EmptyState);
