import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, SPACE} from '../Tokens';
import Chip from './Chip';

/** `titles` maps each segment's id to its title. */
const Segments = ({titles, chosen, onChoose}) => (
  <View role="tablist" style={[layout.wrap, styles.segments]}>
    {Object.entries(titles).map(([id, title]) => (
      <Chip
        key={id}
        role="tab"
        text={title}
        selected={id === chosen}
        onPress={() => onChoose(id)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({segments: {rowGap: 0, columnGap: SPACE.sm}});

export default memo(Segments);
