import {memo, useEffect, useRef} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../Theme';
import {layout, SPACE} from '../Tokens';
import Scroller from './Scroller';

/**
 * One centred column, between a header and a footer that stay in view. With
 * `fixed` the content scrolls itself; otherwise it returns to the top whenever
 * `backToTopOn` takes a new value.
 */
const Screen = ({header, footer, fixed, inTabs, backToTopOn, children}) => {
  const scroller = useRef(null);
  useEffect(() => {
    if (backToTopOn) {
      scroller.current?.scrollTo({y: 0, animated: false});
    }
  }, [backToTopOn]);
  const {top, bottom, left, right} = useSafeAreaInsets();
  const homeBar = inTabs ? 0 : Math.max(bottom, SPACE.lg);
  const scrollsUnderHomeBar = !fixed && !footer;
  const frame = {
    backgroundColor: useTheme().background,
    paddingTop: Math.max(top, SPACE.sm),
    paddingBottom: scrollsUnderHomeBar ? 0 : homeBar,
    paddingLeft: left,
    paddingRight: right,
  };
  const content = [layout.column, layout.stack, styles.content];
  const end = {paddingBottom: SPACE.md + (scrollsUnderHomeBar ? homeBar : 0)};
  return (
    <View style={[layout.fill, frame]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={SPACE.md}
        style={layout.fill}>
        <View style={layout.column}>{header}</View>
        {fixed ? (
          <View style={[content, layout.fill]}>{children}</View>
        ) : (
          <Scroller
            ref={scroller}
            openEnd={!footer}
            contentContainerStyle={[content, layout.grow, end]}>
            {children}
          </Scroller>
        )}
        {footer && (
          <View style={[layout.column, layout.tight, styles.footer]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: SPACE.sm},
  footer: {paddingTop: SPACE.md},
});

export default memo(Screen);
