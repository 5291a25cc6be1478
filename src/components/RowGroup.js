import {Children, memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../Theme';
import {SIZE} from '../Tokens';
import Card from './Card';

/** A card with a line between its children. */
const RowGroup = ({children, ...props}) => {
  const divider = [styles.divider, {borderColor: useTheme().border}];
  return (
    <Card {...props}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && divider}>
          {child}
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({divider: {borderTopWidth: SIZE.hairline}});

export default memo(RowGroup);
