import {StyleSheet} from 'react-native';

export const SPACE = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32};
export const RADIUS = {tile: 10, button: 14, card: 20, round: 999};
export const SIZE = {
  target: 44,
  button: 52,
  avatar: 40,
  column: 600,
  hairline: 1,
};
export const MAX_TEXT_SCALE = 2;

// Named by file, with no fontWeight, so that both platforms find the face.
export const FONT = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'JetBrainsMono-Regular',
  monoBold: 'JetBrainsMono-SemiBold',
};

export const TYPE = {
  title: {
    fontFamily: FONT.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  subtitle: {
    fontFamily: FONT.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  heading: {fontFamily: FONT.semibold, fontSize: 18, lineHeight: 24},
  body: {fontFamily: FONT.regular, fontSize: 16, lineHeight: 22},
  secondary: {fontFamily: FONT.regular, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: FONT.regular, fontSize: 13, lineHeight: 18},
};

export const layout = StyleSheet.create({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  shrink: {flexShrink: 1},
  center: {alignItems: 'center', justifyContent: 'center'},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.sm},
  wrap: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md},
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  stack: {gap: SPACE.md},
  tight: {gap: SPACE.sm},
  padded: {padding: SPACE.lg},
  column: {
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
  },
});
