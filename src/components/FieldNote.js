import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, SPACE} from '../Tokens';
import Txt from './Txt';

const FieldNote = ({hint, error, counter}) => (
  <View style={styles.note}>
    <Txt
      size="caption"
      tone={error ? 'danger' : 'muted'}
      role={error ? 'alert' : undefined}
      aria-live="polite"
      style={layout.fill}>
      {error || hint}
    </Txt>
    {counter && (
      <Txt size="caption" tone="muted">
        {counter}
      </Txt>
    )}
  </View>
);

const styles = StyleSheet.create({note: {flexDirection: 'row', gap: SPACE.md}});

export default memo(FieldNote);
