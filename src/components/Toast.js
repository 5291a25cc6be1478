import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../Theme';
import {layout, RADIUS, SPACE} from '../Tokens';
import Icon from './Icon';
import TextLink from './TextLink';
import Txt from './Txt';

/** The action takes a line of its own where the text needs the width. */
const Toast = ({text, icon, actionLabel, onAction}) => (
  <View
    role="alert"
    style={[
      layout.spread,
      styles.toast,
      !actionLabel && styles.passive,
      {backgroundColor: useTheme().text},
    ]}>
    <View style={[layout.row, styles.message]}>
      <Icon name={icon} size={18} tone="background" />
      <Txt
        size="secondary"
        font="medium"
        tone="background"
        numberOfLines={8}
        style={layout.shrink}>
        {text}
      </Txt>
    </View>
    {actionLabel && (
      <TextLink
        label={actionLabel}
        tone="accentSoft"
        onPress={onAction}
        style={styles.action}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'center',
    justifyContent: 'flex-end',
    maxWidth: '100%',
    columnGap: SPACE.xl,
    rowGap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 14,
    borderRadius: RADIUS.button,
  },
  passive: {pointerEvents: 'none'},
  message: {flexShrink: 1, marginRight: 'auto'},
  action: {marginVertical: -SPACE.md},
});

export default memo(Toast);
