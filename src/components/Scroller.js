import {memo, useRef, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useTheme} from '../Theme';
import {SIZE, SPACE} from '../Tokens';

/**
 * Draws a line at each edge that has content behind it. With `openEnd` the
 * lower edge needs none.
 */
const Scroller = ({openEnd, style, ...props}) => {
  const {border, background} = useTheme();
  const measures = useRef({offset: 0, frame: Infinity, content: 0});
  const [above, setAbove] = useState(false);
  const [below, setBelow] = useState(false);
  const note = change => {
    const {offset, frame, content} = Object.assign(measures.current, change);
    setAbove(offset > SPACE.sm);
    setBelow(content - frame - offset > SPACE.lg);
  };
  const lines = {
    borderTopColor: above ? border : background,
    borderBottomColor: below ? border : background,
  };
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({nativeEvent}) => note({offset: nativeEvent.contentOffset.y})}
      onLayout={({nativeEvent}) => note({frame: nativeEvent.layout.height})}
      onContentSizeChange={(_, content) => note({content})}
      style={[styles.top, !openEnd && styles.bottom, lines, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  top: {borderTopWidth: SIZE.hairline, marginTop: -SIZE.hairline},
  bottom: {borderBottomWidth: SIZE.hairline},
});

export default memo(Scroller);
