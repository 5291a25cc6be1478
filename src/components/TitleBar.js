import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../Tokens';
import Txt from './Txt';

/** The head of a tab; `children` stand at its end. */
const TitleBar = ({leading, title, children}) => (
  <View style={[layout.spread, styles.bar]}>
    <View style={[layout.row, styles.bar]}>
      {leading}
      <Txt size="title" role="heading" maxFontSizeMultiplier={1.3}>
        {title}
      </Txt>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({bar: {minHeight: 56}});

export default memo(TitleBar);
