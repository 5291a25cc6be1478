import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../Theme';
import {RADIUS} from '../Tokens';

const RadioMark = ({checked}) => {
  const {accent, muted} = useTheme();
  return (
    <View
      style={[
        styles.ring,
        checked && styles.checked,
        {borderColor: checked ? accent : muted},
      ]}
    />
  );
};

const styles = StyleSheet.create({
  ring: {width: 22, height: 22, borderRadius: RADIUS.round, borderWidth: 2},
  checked: {borderWidth: 7},
});

export default memo(RadioMark);
