import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, SPACE} from '../Tokens';
import IconButton from './IconButton';
import Txt from './Txt';
import {useCopyIcon} from './useCopyIcon';

const CopyField = ({name, value, copyLabel, onCopy}) => (
  <View style={styles.field}>
    <View style={[layout.fill, layout.spread]}>
      <Txt size="caption" tone="muted" style={styles.name}>
        {name}
      </Txt>
      <Txt size="secondary" font="mono" selectable style={styles.value}>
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
  name: {minWidth: 58},
  value: {flexGrow: 1, flexShrink: 1, flexBasis: 140, minWidth: 0},
});

export default memo(CopyField);
