import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {useTheme} from '../../src/Theme.js';

const AdSlot = () => {
  const {muted} = useTheme();
  return (
    <View style={[styles.slot, {borderColor: muted}]}>
      <Text style={[styles.label, {color: muted}]}>Banner slot</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  // The size of a standard phone banner.
  slot: {
    width: 320,
    maxWidth: '100%',
    height: 50,
    marginVertical: 8,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: 10,
  },
  label: {fontFamily: 'Inter-Regular', fontSize: 13},
});

export default memo(AdSlot);
