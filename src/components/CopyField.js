import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, SPACE} from '../Tokens';
import IconButton from './IconButton';
import Txt from './Txt';
import {useCopyIcon} from './useCopyIcon';
import {useRoom} from './useRoom';

const CopyField = ({name, value, copyLabel, onCopy}) => (
  <View style={styles.field}>
    <View style={[styles.words, !useRoom().narrow && styles.sideBySide]}>
      <Txt size="caption" tone="muted" style={styles.name}>
        {name}
      </Txt>
      <Txt size="secondary" font="mono" selectable style={layout.shrink}>
        {value}
      </Txt>
    </View>
    <IconButton
      label={copyLabel}
      tone="accent"
      size={18}
      {...useCopyIcon(() => onCopy(value))}
    />
  </View>
);

const styles = StyleSheet.create({
  field: {flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.md},
  words: {flex: 1, paddingVertical: 5},
  sideBySide: {flexDirection: 'row', gap: SPACE.sm},
  name: {minWidth: 58, lineHeight: 20},
});

export default memo(CopyField);
