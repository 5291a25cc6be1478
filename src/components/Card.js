import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../Theme';
import {RADIUS, SIZE} from '../Tokens';

const Card = ({ground = 'surface', edge = 'border', style, ...props}) => {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.card,
        {backgroundColor: theme[ground], borderColor: theme[edge]},
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: SIZE.hairline,
    overflow: 'hidden',
  },
});

export default memo(Card);
