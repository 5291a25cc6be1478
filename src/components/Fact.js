import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../Tokens';
import Label from './Label';
import Txt from './Txt';

const Fact = ({name, value, font = 'mono'}) => (
  <View style={styles.fact}>
    <Label>{name}</Label>
    <Txt size="secondary" font={font} selectable>
      {value}
    </Txt>
  </View>
);

const styles = StyleSheet.create({
  fact: {gap: 2, paddingHorizontal: SPACE.lg, paddingVertical: 10},
});

export default memo(Fact);
