import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../Theme';
import {layout, RADIUS, SIZE, SPACE} from '../Tokens';
import Icon from './Icon';
import Spinner from './Spinner';
import Tap from './Tap';
import Txt from './Txt';

const KINDS = {
  primary: {ground: 'accent', tone: 'onAccent'},
  soft: {ground: 'accentSoft', tone: 'accent'},
  danger: {ground: 'danger', tone: 'surface'},
  plain: {tone: 'accent'},
};

const Button = ({
  label,
  icon,
  kind = 'primary',
  small,
  iconOnly,
  busy,
  disabled,
  style,
  ...props
}) => {
  const {ground, tone} = KINDS[kind];
  const backgroundColor = useTheme()[ground];
  return (
    <Tap
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        layout.row,
        styles.button,
        small && styles.small,
        {backgroundColor},
        style,
      ]}
      {...props}>
      {busy ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      {!iconOnly && (
        <Txt font="semibold" tone={tone} centered style={layout.shrink}>
          {label}
        </Txt>
      )}
    </Tap>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  small: {minHeight: SIZE.target, paddingHorizontal: SPACE.md},
});

export default memo(Button);
