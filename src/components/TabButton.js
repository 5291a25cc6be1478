import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../Theme';
import {layout, SPACE} from '../Tokens';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Tap from './Tap';
import Txt from './Txt';

const TabButton = ({title, icon, count, selected, ...props}) => {
  const {accentSoft, surface} = useTheme();
  const tone = selected ? 'accent' : 'muted';
  return (
    <Tap
      role="tab"
      aria-selected={selected}
      style={[layout.fill, layout.center, styles.tab]}
      {...props}>
      <View
        style={[
          layout.center,
          styles.pill,
          {backgroundColor: selected ? accentSoft : surface},
        ]}>
        <Icon name={icon} size={22} tone={tone} />
      </View>
      <Txt
        font="semibold"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}>
        {title}
      </Txt>
      {count > 0 && <CountBadge count={count} style={styles.badge} />}
    </Tap>
  );
};

const styles = StyleSheet.create({
  tab: {gap: 2, paddingVertical: SPACE.sm},
  pill: {width: 60, height: 32, borderRadius: 16},
  badge: {position: 'absolute', top: 6, left: '50%', marginLeft: 6},
  title: {fontSize: 12, lineHeight: 16},
});

export default memo(TabButton);
