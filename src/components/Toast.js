import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../Theme';
import {layout, RADIUS, SPACE} from '../Tokens';
import Icon from './Icon';
import TextLink from './TextLink';
import Txt from './Txt';

const Toast = ({text, icon, actionLabel, onAction}) => (
  <View
    role="alert"
    style={[
      layout.row,
      styles.toast,
      !actionLabel && styles.passive,
      {backgroundColor: useTheme().text},
    ]}>
    <Icon name={icon} size={18} tone="background" />
    <Txt
      size="secondary"
      font="medium"
      tone="background"
      numberOfLines={6}
      style={styles.text}>
      {text}
    </Txt>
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
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.button,
  },
  passive: {pointerEvents: 'none'},
  text: {flexShrink: 1, marginVertical: 14},
  action: {marginLeft: SPACE.lg},
});

export default memo(Toast);
