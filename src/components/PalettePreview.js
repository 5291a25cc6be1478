import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, SIZE, SPACE} from '../Tokens';

const paint = backgroundColor => ({backgroundColor});

/** The Home screen in miniature. */
const PalettePreview = ({palette}) => (
  <View style={[layout.fill, styles.ground, paint(palette.background)]}>
    <View
      style={[
        styles.card,
        paint(palette.surface),
        {borderColor: palette.border},
      ]}>
      <View style={[styles.name, paint(palette.text)]} />
      <View style={[styles.domain, paint(palette.muted)]} />
      <View style={styles.buttons}>
        <View style={[styles.button, styles.main, paint(palette.accent)]} />
        <View style={[styles.button, paint(palette.accentSoft)]} />
      </View>
    </View>
  </View>
);

const styles = StyleSheet.create({
  ground: {padding: 10},
  card: {
    gap: 5,
    padding: SPACE.sm,
    borderRadius: 10,
    borderWidth: SIZE.hairline,
  },
  name: {width: '70%', height: 7, borderRadius: 4},
  domain: {width: '45%', height: 5, borderRadius: 3},
  buttons: {flexDirection: 'row', gap: SPACE.xs, marginTop: SPACE.xs},
  button: {flex: 2, height: 16, borderRadius: 5},
  main: {flex: 3},
});

export default memo(PalettePreview);
